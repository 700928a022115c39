import { awaitsAcknowledgement } from '@glomera/shared';
import { useUser } from '../../session/app-context';
import { useInstructions } from '../instructions/use-instructions';
import { useThreads } from './use-threads';

/** What waits for the user. An unread instruction counts once, as an instruction. */
export function useChatNews(): { messages: number; instructions: number } {
  const threads = useThreads().data ?? [];
  const own = useUser().role === 'patient' ? threads[0] : undefined;
  const { data } = useInstructions(own?.id, { enabled: !!own });
  const open = (own && data?.filter(({ instruction }) => awaitsAcknowledgement(instruction))) ?? [];
  const unread = threads.reduce((total, thread) => total + thread.unread, 0);
  const counted = open.filter(({ readAt }) => !readAt).length;
  return { messages: Math.max(0, unread - counted), instructions: open.length };
}
