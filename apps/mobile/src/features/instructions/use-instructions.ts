import type { UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../../session/app-context';
import { useLocalQuery } from '../../session/use-local-query';
import {
  instructionMessagesIn,
  INSTRUCTIONS_TOPIC,
  type InstructionMessage,
} from '../../storage/chat/instructions';

/** Those of one thread or of all, the last revised first. */
export function useInstructions(
  threadId?: string,
  options: { enabled?: boolean } = {},
): UseQueryResult<InstructionMessage[]> {
  const { vault } = useAccount();
  return useLocalQuery(
    [INSTRUCTIONS_TOPIC],
    ['messages', threadId],
    () => vault.read((sql) => instructionMessagesIn(vault, sql, threadId)),
    options,
  );
}
