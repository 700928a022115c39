import type { User } from '@glomera/shared';
import type { QueryClient } from '@tanstack/react-query';
import { ApiClient, type Credentials } from '../api/api-client';
import type { HttpClient } from '../api/http-client';
import { SocketClient } from '../api/socket-client';
import type { RetryingTask } from '../domain/retrying-task';
import type { CorePorts } from '../platform/ports';
import { ProfileStore } from '../storage/profile-store';
import { openQueryCache } from '../storage/query-cache';
import { RecordStore } from '../storage/records/record-store';
import { Setting } from '../storage/setting';
import { createSyncTask } from '../storage/sync/sync-task';
import type { Vault } from '../storage/vault';

/** The signed-in user's storage and connections, on which every feature is built. */
export interface CoreAccount {
  vault: Vault;
  profile: ProfileStore;
  records: RecordStore;
  api: ApiClient;
  socket: SocketClient;
  sync: RetryingTask;
  queryClient: QueryClient;
  /** Registers what to stop at sign-out. */
  onClose(...cleanups: (() => void)[]): void;
  close(): void;
}

interface AccountSource {
  user: User;
  vault: Vault;
  http: HttpClient;
  credentials: Credentials;
}

const storedWriterId = new Setting('writer', '');

export async function openCoreAccount(
  ports: CorePorts,
  { user, vault, http, credentials }: AccountSource,
): Promise<CoreAccount> {
  const writerId =
    (await storedWriterId.get(vault)) ||
    (await storedWriterId.set(vault, ports.cryptography.randomId().slice(-12)));
  const api = new ApiClient(http, credentials);
  const socket = new SocketClient(ports.server, api);
  const profile = new ProfileStore(vault, user);
  const records = new RecordStore(vault, user.id, ports.clock);
  const cache = await openQueryCache(vault, ports.plainStore);
  const sync = createSyncTask({ api, vault, records, profile, writerId }, ports.clock);
  const cleanups: (() => void)[] = [];

  return {
    vault,
    profile,
    records,
    api,
    socket,
    sync,
    queryClient: cache.client,
    onClose: (...added) => void cleanups.push(...added),
    close() {
      cleanups.forEach((cleanup) => cleanup());
      sync.stop();
      socket.close();
      cache.close();
      vault.close();
    },
  };
}
