import { useApi } from '@glomera/backend/test';
import { describe } from 'vitest';
import { NodeNetwork } from '../device/node-network';
import { createMemoryServer } from '../memory-server';
import { accountsContract } from './accounts';
import { chatContract } from './chat';
import { recordsContract } from './records';
import { Subject } from './subject';

const api = useApi();
const memory = createMemoryServer(api.clock);
const clock = {
  instant: api.clock.instant,
  advance(ms: number) {
    api.clock.advance(ms);
    memory.sweep();
  },
};

describe.each([
  ['the backend', () => new NodeNetwork(api.url), (email: string) => api.codeFor(email)],
  ['the in-memory server and its sockets', () => memory, memory.codeFor],
])('%s', (_, server, codeFor) => {
  const subject = new Subject(server, clock, codeFor);
  for (const contract of [accountsContract, recordsContract, chatContract]) contract(subject);
});
