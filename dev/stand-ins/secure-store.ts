import type { KeyValueStore } from '@glomera/mobile/src/platform/ports';

/** A browser has no keychain, so this is not secure at all. */
export function browserSecureStore(plainStore: KeyValueStore): KeyValueStore {
  return {
    getItem: (key) => plainStore.getItem(`keychain:${key}`),
    setItem: (key, value) => plainStore.setItem(`keychain:${key}`, value),
    removeItem: (key) => plainStore.removeItem(`keychain:${key}`),
  };
}
