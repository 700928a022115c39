import type { Instruction } from '@glomera/shared';
import type { SqlConnection } from '../../platform/ports';
import type { Vault } from '../vault';
import { ChatTables } from './chat-tables';
import { chatOutbox, withUnsent, type ShownMessage } from './unsent-changes';

export { INSTRUCTIONS_TOPIC } from './chat-tables';

export type InstructionMessage = ShownMessage & { instruction: Instruction };

export function isInstruction(message: ShownMessage): message is InstructionMessage {
  return message.instruction !== null;
}

/** The instructions of one thread or of all, the last revised first. */
export async function instructionMessagesIn(
  vault: Vault,
  sql: SqlConnection,
  threadId?: string,
): Promise<InstructionMessage[]> {
  const held = await new ChatTables(vault).instructions(sql, threadId);
  const unsent = await chatOutbox(vault).under(sql, threadId ?? '');
  const revisedAt = ({ instruction }: InstructionMessage): number =>
    Date.parse(instruction.revisedAt);
  return withUnsent(held, unsent)
    .filter(isInstruction)
    .reverse()
    .sort((one, other) => revisedAt(other) - revisedAt(one));
}

/** Withdrawn ones too. */
export async function allInstructionsIn(vault: Vault, sql: SqlConnection): Promise<Instruction[]> {
  return (await instructionMessagesIn(vault, sql)).map(({ instruction }) => instruction);
}

export async function liveInstructions(vault: Vault): Promise<Instruction[]> {
  const instructions = await vault.read((sql) => allInstructionsIn(vault, sql));
  return instructions.filter(({ withdrawnAt }) => !withdrawnAt);
}
