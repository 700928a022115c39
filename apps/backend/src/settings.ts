import { isAbsolute } from 'node:path';
import { unescape } from 'node:querystring';
import { z } from 'zod';

export const SETTINGS = Symbol('settings');

export interface Settings {
  host: string;
  port: number;
  databaseUrl: string;
  databasePoolSize: number;
  /** Signs access tokens, and keys the hashes of codes. */
  secret: string;
  smtp: {
    host: string;
    port: number;
    secure: boolean;
    requireTLS: boolean;
    auth?: { user: string; pass: string };
  };
  mailFrom: string;
  filesDirectory: string;
  /** The proxies whose X-Forwarded-For is believed. */
  trustedProxies: string[];
  /** Failed attempts and mailed codes that one network address may cause in 15 minutes. */
  attemptsPerAddress: number;
  logLevel: 'info' | 'warn' | 'error' | 'silent';
}

const SECRET_MIN_CHARACTERS = 32;
const SECRET_MIN_DISTINCT = 10;

function toSmtp(address: string): Settings['smtp'] {
  const { protocol, hostname, port, username, password } = new URL(address);
  const secure = protocol === 'smtps:';
  return {
    host: hostname,
    port: Number(port) || (secure ? 465 : 587),
    secure,
    requireTLS: true,
    auth: username ? { user: unescape(username), pass: unescape(password) } : undefined,
  };
}

const networkSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
const wholeNumber = (min: number, max: number): z.ZodType<number> =>
  z.coerce.number(`must be a whole number from ${min} to ${max}`).int().min(min).max(max);

const environmentSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(0, 65_535).default(3000),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// address' }),
  // The job queue and the record listeners each hold one connection while others are in use.
  DATABASE_POOL_SIZE: wholeNumber(4, 500).default(10),
  AUTH_SECRET: z
    .string()
    .refine(
      (secret) =>
        secret.length >= SECRET_MIN_CHARACTERS && new Set(secret).size >= SECRET_MIN_DISTINCT,
      `is weak: use ${SECRET_MIN_CHARACTERS} or more random characters (openssl rand -hex 32)`,
    ),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, hostname: /./, error: 'must be an smtps:// or smtp:// address' })
    .transform(toSmtp),
  MAIL_FROM: z.email('must be an email address'),
  FILES_DIRECTORY: z.string().refine(isAbsolute, 'must be an absolute path'),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => (list === 'none' ? [] : list.split(',').map((entry) => entry.trim())))
    .refine(
      (entries) => entries.every((entry) => networkSchema.safeParse(entry).success),
      'must be "none", or the addresses or CIDR ranges of your proxies, separated by commas',
    ),
  ATTEMPTS_PER_ADDRESS: wholeNumber(1, 1_000_000).default(300),
  LOG_LEVEL: z
    .enum(['info', 'warn', 'error', 'silent'], 'must be info, warn, error or silent')
    .default('info'),
});

export class SettingsError extends Error {}

/** Throws with a line for each setting that is missing or unfit. No line repeats a value. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { data, error } = environmentSchema.safeParse(given);
  if (error) {
    const lines = error.issues.map(({ path, message }) => {
      const name = String(path[0]);
      return `${name} ${name in given ? message : 'is not set'}`;
    });
    throw new SettingsError(lines.join('\n'));
  }
  return {
    host: data.HOST,
    port: data.PORT,
    databaseUrl: data.DATABASE_URL,
    databasePoolSize: data.DATABASE_POOL_SIZE,
    secret: data.AUTH_SECRET,
    smtp: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    filesDirectory: data.FILES_DIRECTORY,
    trustedProxies: data.TRUSTED_PROXIES,
    attemptsPerAddress: data.ATTEMPTS_PER_ADDRESS,
    logLevel: data.LOG_LEVEL,
  };
}
