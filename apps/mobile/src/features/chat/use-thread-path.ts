import { usePathname } from 'expo-router';

/** A thread opened from a patient's overview stays in that tab, so that Back returns there. */
export function useThreadPath(threadId: string): string {
  return `${usePathname().startsWith('/patients') ? '/patients' : ''}/chat/${threadId}`;
}
