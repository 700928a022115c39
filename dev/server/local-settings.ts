import { randomBytes } from 'node:crypto';
import type { Settings } from '@glomera/backend';

export type LocalOptions = Pick<Settings, 'databaseUrl' | 'filesDirectory'> & Partial<Settings>;

/** Shared by the backends that one run starts, so that each accepts the others' tokens. */
export const RUN_SECRET = randomBytes(32).toString('hex');

/** Settings for a local backend that mails to a catcher. */
export function localSettings(mailPort: number, options: LocalOptions): Settings {
  return {
    host: '127.0.0.1',
    port: 0,
    databasePoolSize: 4,
    secret: RUN_SECRET,
    smtp: { host: '127.0.0.1', port: mailPort, secure: false, requireTLS: false },
    mailFrom: 'no-reply@glomera.test',
    trustedProxies: [],
    // Everyone comes from loopback here.
    attemptsPerAddress: 1_000_000,
    logLevel: 'warn',
    ...options,
  };
}
