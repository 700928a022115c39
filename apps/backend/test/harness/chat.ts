import { randomUUID } from 'node:crypto';
import type { ApiClient } from '@glomera/dev/server/api-client';
import {
  instructionRoutes,
  messageRoutes,
  threadRoutes,
  type InstructionInput,
} from '@glomera/shared';

export function say(sender: ApiClient, threadId: string, body: string, id: string = randomUUID()) {
  return sender.call(messageRoutes.send, { params: { threadId }, body: { id, body } });
}

export function instruct(
  doctor: ApiClient,
  threadId: string,
  fields: Partial<InstructionInput> = {},
) {
  const body = { id: randomUUID(), type: 'general' as const, title: 'Drink more', ...fields };
  return doctor.call(instructionRoutes.issue, { params: { threadId }, body });
}

export function changesOf(reader: ApiClient, threadId: string, query = {}) {
  return reader.call(threadRoutes.changes, { params: { threadId }, query });
}
