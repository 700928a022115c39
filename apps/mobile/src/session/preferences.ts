import type { Locale } from '@glomera/shared';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CorePorts } from '../platform/ports';

const KEY = 'preferences';

/** What belongs to the device rather than to an account. */
export interface Preferences {
  theme: 'system' | 'light' | 'dark';
  /** Used until someone signs in. From then on their profile decides. */
  locale: Locale;
}

export async function loadPreferences({
  plainStore,
  device,
}: CorePorts): Promise<StoreApi<Preferences>> {
  const saved = await plainStore.getItem(KEY).catch(() => null);
  const store = createStore<Preferences>(() =>
    saved ? (JSON.parse(saved) as Preferences) : { theme: 'system', locale: device.language() },
  );
  store.subscribe((preferences) => void plainStore.setItem(KEY, JSON.stringify(preferences)));
  return store;
}
