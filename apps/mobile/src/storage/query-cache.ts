import { ApiError, SECOND_MS } from '@glomera/shared';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type QueryFilters } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedClient,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { fromByteArray, toByteArray } from 'base64-js';
import { LOCAL_QUERIES, SERVER_QUERIES } from '../api/query-keys';
import type { KeyValueStore } from '../platform/ports';
import type { Vault } from './vault';

export const QUERY_CACHE_KEY = 'query-cache';

// Android reads a row of 2 MB at most. A character takes up to three bytes, and base64 adds a third.
const MOST_CHARACTERS_SAVED = 500_000;

interface QueryCache {
  client: QueryClient;
  close(): void;
}

function createClient(): QueryClient {
  const client = new QueryClient({ defaultOptions: { mutations: { networkMode: 'always' } } });
  client.setQueryDefaults([LOCAL_QUERIES], {
    networkMode: 'always',
    staleTime: Infinity,
    retry: false,
  });
  client.setQueryDefaults([SERVER_QUERIES], {
    // Offline, a query with nothing cached fails and offers Retry rather than loading for good.
    networkMode: 'always',
    refetchOnReconnect: true,
    staleTime: 30 * SECOND_MS,
    gcTime: Infinity,
    retry: (failures, error) => failures < 1 && !(error instanceof ApiError),
  });
  return client;
}

/** Invalidating alone would let a first read that began before the change stand as fresh. */
export async function readAgain(client: QueryClient, filters: QueryFilters): Promise<void> {
  await client.cancelQueries(filters);
  await client.invalidateQueries(filters);
}

function newestThatFit(saved: PersistedClient): PersistedClient {
  let room = MOST_CHARACTERS_SAVED;
  const queries = [...saved.clientState.queries]
    .sort((one, other) => other.state.dataUpdatedAt - one.state.dataUpdatedAt)
    // An error does not survive JSON, and the next start tries again anyway.
    .map((query) => ({
      ...query,
      state: { ...query.state, status: 'success' as const, error: null },
    }))
    .filter((query) => {
      const size = JSON.stringify(query).length;
      if (size > room) return false;
      room -= size;
      return true;
    });
  return { ...saved, clientState: { mutations: [], queries } };
}

/** What screens read: local queries follow the vault, and the server's answers are saved sealed. */
export async function openQueryCache(vault: Vault, store: KeyValueStore): Promise<QueryCache> {
  const client = createClient();
  let isClosed = false;

  const options: PersistQueryClientOptions = {
    queryClient: client,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ queryKey, state }) =>
        queryKey[0] === SERVER_QUERIES && state.data !== undefined,
    },
    persister: createAsyncStoragePersister({
      key: QUERY_CACHE_KEY,
      storage: {
        getItem: (key) => store.getItem(key),
        // A throttled save may still be due after sign-out.
        setItem: async (key, value) => (isClosed ? undefined : store.setItem(key, value)),
        removeItem: (key) => store.removeItem(key),
      },
      async serialize(saved) {
        const plain = new TextEncoder().encode(JSON.stringify(newestThatFit(saved)));
        return fromByteArray(await vault.cipher.seal(plain));
      },
      async deserialize(text) {
        const plain = await vault.cipher.open(toByteArray(text));
        return JSON.parse(new TextDecoder().decode(plain)) as PersistedClient;
      },
    }),
  };

  // A cache that cannot be read is dropped and fetched again. It must not keep the app shut.
  await persistQueryClientRestore(options).catch(() => undefined);

  const stopSaving = client.getQueryCache().subscribe(({ type, query }) => {
    const isChange = type === 'updated' || type === 'removed';
    if (isChange && query.queryKey[0] === SERVER_QUERIES) void persistQueryClientSave(options);
  });

  vault.onChange((topics) => {
    const touched = {
      queryKey: [LOCAL_QUERIES],
      predicate: ({ queryKey }: { queryKey: readonly unknown[] }) =>
        (queryKey[1] as string[]).some((topic) => topics.has(topic)),
    };
    void readAgain(client, touched);
  });

  return {
    client,
    close() {
      isClosed = true;
      stopSaving();
      client.clear();
    },
  };
}
