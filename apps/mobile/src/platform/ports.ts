import type { Clock, Locale } from '@glomera/shared';
import type { FilesPort } from './files-port';
import type { PushGateway } from './push-gateway';
import type { ScreenLock } from './screen-lock-port';
import type { Notifications } from './notifications-port';

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type SqlValue = string | number | null | Uint8Array;

export interface SqlConnection {
  /** Runs several statements that take no values. */
  script(sql: string): Promise<void>;
  query<Row>(sql: string, values?: SqlValue[]): Promise<Row[]>;
}

export interface Cipher {
  seal(plain: Uint8Array): Promise<Uint8Array>;
  open(sealed: Uint8Array): Promise<Uint8Array>;
}

export interface Cryptography {
  randomId(): string;
  generateKey(): Promise<string>;
  cipherFor(key: string): Promise<Cipher>;
}

export interface SocketListener {
  onOpen(): void;
  onFrame(text: string): void;
  onClose(): void;
}

export interface SocketConnection {
  send(text: string): void;
  close(): void;
}

export interface Server {
  url: string;
  fetch(url: string, init: RequestInit): Promise<Response>;
  connect(listener: SocketListener): SocketConnection;
}

export type Unsubscribe = () => void;

export interface Device {
  name(): string;
  language(): Locale;
  timeZone(): string;
  isInForeground(): boolean;
  onForegroundChange(listener: (inForeground: boolean) => void): Unsubscribe;
  onNetworkChange(listener: (connected: boolean) => void): Unsubscribe;
  openSettings(): Promise<void>;
  dial(phoneNumber: string): Promise<void>;
  copyText(text: string): Promise<void>;
}

/** What storage, sync and sign-in need. */
export interface CorePorts {
  clock: Clock;
  server: Server;
  device: Device;
  cryptography: Cryptography;
  /** Tokens and the encryption key. */
  secureStore: KeyValueStore;
  /** Theme, language and the sealed query cache. */
  plainStore: KeyValueStore;
  openDatabase(): Promise<SqlConnection>;
}

/** Everything that touches the device or the network. An entry point hands it to the app. */
export interface Ports extends CorePorts {
  files: FilesPort;
  screenLock: ScreenLock;
  push?: PushGateway;
  notifications: Notifications;
}
