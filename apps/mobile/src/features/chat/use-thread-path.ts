import type { Role } from '@glomera/shared';
import { usePathname } from 'expo-router';

/** A patient's one thread is the tab itself. */
export function chatTabPath(role: Role, threadId: string): string {
  return role === 'patient' ? '/chat' : `/chat/${threadId}`;
}

/** A thread opened from a patient's overview stays in that tab, so that Back returns there. */
export function useThreadPath(threadId: string): string {
  return `${usePathname().startsWith('/patients') ? '/patients' : ''}/chat/${threadId}`;
}
