import { randomBytes, randomUUID, webcrypto } from 'node:crypto';
import { createNotificationCentre } from '@glomera/dev/stand-ins/notifications';
import mitt from 'mitt';
import initSqlJs from 'sql.js';
import { nodeFiles } from './node-files';

const NONCE_BYTES = 12;

function memoryStore() {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async (key: string) => items.get(key) ?? null,
    setItem: async (key: string, value: string) => void items.set(key, value),
    removeItem: async (key: string) => void items.delete(key),
  };
}

const cryptography = {
  randomId: () => randomUUID(),
  generateKey: async () => randomBytes(32).toString('hex'),
  async cipherFor(hex: string) {
    const { subtle } = webcrypto;
    const key = await subtle.importKey('raw', Buffer.from(hex, 'hex'), 'AES-GCM', false, [
      'encrypt',
      'decrypt',
    ]);
    return {
      async seal(plain: Uint8Array) {
        const iv = randomBytes(NONCE_BYTES);
        const sealed = await subtle.encrypt({ name: 'AES-GCM', iv }, key, plain);
        return new Uint8Array(Buffer.concat([iv, new Uint8Array(sealed)]));
      },
      async open(sealed: Uint8Array) {
        const iv = sealed.subarray(0, NONCE_BYTES);
        return new Uint8Array(
          await subtle.decrypt({ name: 'AES-GCM', iv }, key, sealed.subarray(NONCE_BYTES)),
        );
      },
    };
  },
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
