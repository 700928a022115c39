import { expect, it } from 'vitest';
import { readSettings } from './settings';

const complete = {
  DATABASE_URL: 'postgres://glomera@db.example.test/glomera',
  AUTH_SECRET: '9f86d081884c7d659a2feaa0c55ad015',
  SMTP_URL: 'smtp://clinic%40example.test:p%23ss@mail.example.test',
  MAIL_FROM: 'no-reply@example.test',
  FILES_DIRECTORY: '/var/lib/glomera',
  TRUSTED_PROXIES: 'none',
};

it.each(Object.keys(complete))('names %s when it is missing or empty', (name) => {
  for (const value of [undefined, '']) {
    expect(() => readSettings({ ...complete, [name]: value })).toThrow(
      new RegExp(`^${name} is not set$`),
    );
  }
});

it.each([
  ['AUTH_SECRET', 'too-short-0123456789'],
  ['AUTH_SECRET', 'changeme'.repeat(8)],
  ['DATABASE_URL', 'mysql://glomera:hunter2@db.example.test'],
  ['SMTP_URL', 'mail.example.test:25'],
  ['FILES_DIRECTORY', 'uploads'],
  ['TRUSTED_PROXIES', 'true'],
  ['DATABASE_POOL_SIZE', '2'],
  ['PORT', 'eighty'],
])('names %s set to %s, without repeating the value', (name, value) => {
  const read = () => readSettings({ ...complete, [name]: value });
  expect(read).toThrow(new RegExp(`^${name} (must be|is weak)`));
  expect(read).not.toThrow(value);
});

it('requires TLS for mail, whatever the address asks for', () => {
  const { smtp } = readSettings({ ...complete, SMTP_URL: `${complete.SMTP_URL}?ignoreTLS=true` });
  expect(smtp).toEqual({
    host: 'mail.example.test',
    port: 587,
    secure: false,
    requireTLS: true,
    auth: { user: 'clinic@example.test', pass: 'p#ss' },
  });
});

it('reads a list of proxies', () => {
  expect(readSettings(complete).trustedProxies).toEqual([]);
  expect(readSettings({ ...complete, TRUSTED_PROXIES: '10.0.0.0/8, ::1' }).trustedProxies).toEqual([
    '10.0.0.0/8',
    '::1',
  ]);
});
