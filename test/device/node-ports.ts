import { randomBytes, randomUUID } from 'node:crypto';
import { createNotificationCentre } from '@glomera/dev/stand-ins/notifications';
import mitt from 'mitt';
import initSqlJs from 'sql.js';
import { open, seal } from '../../apps/mobile/test/node-expo-crypto';
import { nodeFiles } from './node-files';

function memoryStore() {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async (key: string) => items.get(key) ?? null,
    setItem: async (key: string, value: string) => void items.set(key, value),
    removeItem: async (key: string) => void items.delete(key),
  };
}

// Unlike Web Crypto it uses no other thread, so a simulated run is the same each time.
const cryptography = {
  randomId: () => randomUUID(),
  generateKey: async () => randomBytes(32).toString('hex'),
  cipherFor: async (hex: string) => ({
    seal: async (plain: Uint8Array) => seal(plain, Buffer.from(hex, 'hex')),
    open: async (sealed: Uint8Array) => open(sealed, Buffer.from(hex, 'hex')),
  }),
};

/** A phone's storage and signals in Node. They outlast the app, so a test can restart it. */
export async function createNodePhone({ server, clock, timeZone = 'Europe/Moscow' }) {
  const sqlite = new (await initSqlJs()).Database();
  const signals = mitt<{ foreground: boolean; network: boolean }>();
  const state = { inForeground: true, timeZone };
  const listenTo = (signal) => (listener) => {
    signals.on(signal, listener);
    return () => signals.off(signal, listener);
  };
  const notificationCentre = createNotificationCentre(clock, 'granted');

  const ports = {
    clock,
    server,
    cryptography,
    notifications: notificationCentre.port,
    files: nodeFiles(server),
    secureStore: memoryStore(),
    plainStore: memoryStore(),
    screenLock: {
      checkOwner: async () => 'confirmed' as const,
      hideInAppSwitcher: async () => {},
      onAwayChange: () => () => {},
    },
    device: {
      name: () => 'Test phone',
      language: () => 'en' as const,
      timeZone: () => state.timeZone,
      isInForeground: () => state.inForeground,
      onForegroundChange: listenTo('foreground'),
      onNetworkChange: listenTo('network'),
      openSettings: async () => {},
      dial: async () => {},
      copyText: async () => {},
    },
    openDatabase: async () => ({
      script: async (sql: string) => void sqlite.exec(sql),
      async query(sql: string, values = []) {
        const [result] = sqlite.exec(sql, values);
        return (result?.values ?? []).map((row) =>
          Object.fromEntries(result.columns.map((name, index) => [name, row[index]])),
        );
      },
    }),
  };

  return {
    ports,
    sqlite,
    notificationCentre,
    setForeground(inForeground: boolean) {
      state.inForeground = inForeground;
      signals.emit('foreground', inForeground);
    },
    listeners: () => [...signals.all.values()].flat(),
    setNetwork: (connected: boolean) => signals.emit('network', connected),
    moveTo: (zone: string) => void (state.timeZone = zone),
  };
}
