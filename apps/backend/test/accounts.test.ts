import { authRoutes, DAY_MS, MINUTE_MS, profileRoutes } from '@glomera/shared';
import { describe, expect, it } from 'vitest';
import { PASSWORD, refusal, useApi } from './harness';

const api = useApi();

const startSignUp = (email: string, fields = {}) =>
  api.nobody.call(authRoutes.signUp, {
    body: {
      email,
      password: PASSWORD,
      role: 'patient',
      displayName: 'Анна',
      locale: 'ru',
      timeZone: 'Europe/Moscow',
      acceptedDisclaimer: true,
      ...fields,
    },
  });
const requestCode = (email: string) => api.nobody.call(authRoutes.requestCode, { body: { email } });
const verify = (body: { challengeId: string; code: string; newPassword?: string }) =>
  api.nobody.call(authRoutes.verifyCode, { body });
const signIn = (email: string, password = PASSWORD) =>
  api.nobody.call(authRoutes.signIn, { body: { email, password } });
const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');

describe('signing up', () => {
  it('makes the account only when the mailed code comes back, however the two are typed', async () => {
    const challenge = await startSignUp('  Anna@Example.TEST ');
    expect(await refusal(signIn('anna@example.test'))).toBe('wrong_credentials');
    expect(api.mail.to('anna@example.test')).toMatchObject([
      { subject: 'Подтвердите почту для «Гломеры»' },
    ]);
    const code = api.codeFor('anna@example.test');
    const stored = JSON.stringify(await api.sql('select code_hash, sign_up from challenges'));
    expect(stored).toContain('$argon2id$');
    expect(stored).not.toContain(code);

    const { user } = await verify({ ...challenge, code: ` ${code.slice(0, 3)} ${code.slice(3)}` });
    expect(user).toEqual(profileRoutes.read.reply.parse(user));
    expect(user).toMatchObject({
      email: 'anna@example.test',
      role: 'patient',
      creatinineUnit: 'umol',
    });
    expect((await signIn('ANNA@example.test ')).user).toEqual(user);
    expect(await refusal(verify({ ...challenge, code }))).toBe('wrong_code');
  });

  it.each([{ password: 'nine char' }, { acceptedDisclaimer: false }, { timeZone: 'Mars/Base' }])(
    'refuses %o',
    async (fields) => {
      expect(await refusal(startSignUp('refused@example.test', fields))).toBe('invalid_input');
    },
  );

  it('leaves an existing account as it is, and tells only its mailbox', async () => {
    const { user } = await api.signUp('doctor');
    const challenge = await startSignUp(user.email, { password: 'another password' });
    expect(api.mail.to(user.email)[0]!.subject).toBe('You already have a Glomera account');
    expect((await verify({ ...challenge, code: api.codeFor(user.email) })).user).toEqual(user);
    expect(await refusal(signIn(user.email, 'another password'))).toBe('wrong_credentials');
  });

  it('drops a sign-up that someone else started with the same address', async () => {
    const email = 'shared@example.test';
    const theirs = {
      ...(await startSignUp(email, { password: 'their password' })),
      code: api.codeFor(email),
    };
    await api.signUp('patient', { email });
    expect(await refusal(verify(theirs))).toBe('wrong_code');
    expect(await refusal(signIn(email, 'their password'))).toBe('wrong_credentials');
  });
});

describe('signing in', () => {
  it('answers alike for a known and an unknown address', async () => {
    const { user } = await api.signUp('patient');
    const replies = async (email: string) => {
      const password = await api.nobody.send(authRoutes.signIn, {
        body: { email, password: 'wrong' },
      });
      const code = await api.nobody.send(authRoutes.requestCode, { body: { email } });
      return [password.status, await password.text(), code.status, (await code.text()).length];
    };
    const known = await replies(user.email);
    expect(known).toMatchObject({ 0: 401, 2: 202 });
    expect(await replies('unknown@example.test')).toEqual(known);
    expect(api.mail.to('unknown@example.test')).toMatchObject([
      { subject: 'No Glomera account uses this address', code: null },
    ]);
  });

  it.each([
    { wrongTries: 4, wait: 10 * MINUTE_MS - 1, result: null },
    { wrongTries: 5, wait: 0, result: 'wrong_code' },
    { wrongTries: 0, wait: 10 * MINUTE_MS, result: 'wrong_code' },
  ])(
    'after $wrongTries wrong codes and $wait ms, the right one gives $result',
    async ({ wrongTries, wait, result }) => {
      const { user } = await api.signUp('patient');
      const right = { ...(await requestCode(user.email)), code: api.codeFor(user.email) };
      const wrong = () => refusal(verify({ ...right, code: otherThan(right.code) }));
      expect(await Promise.all(Array.from({ length: wrongTries }, wrong))).toEqual(
        Array(wrongTries).fill('wrong_code'),
      );
      api.clock.advance(wait);
      expect(await refusal(verify(right))).toBe(result);
    },
  );

  it('sets a new password by code, which locks devices that knew the old one', async () => {
    const phone = await api.signUp('patient');
    const { email } = phone.user;
    await verify({
      ...(await requestCode(email)),
      code: api.codeFor(email),
      newPassword: 'новый пароль',
    });
    expect(await refusal(signIn(email))).toBe('wrong_credentials');
    expect(await refusal(signIn(email, 'новый пароль'.normalize('NFD')))).toBeNull();
    expect(await refusal(phone.call(profileRoutes.read))).toBe('unauthenticated');
    expect(await refusal(phone.call(authRoutes.refresh, { body: phone.tokens }))).toBe(
      'session_expired',
    );
  });
});

describe('the profile', () => {
  it('changes the named fields only, never the role or address, and tells both sides', async () => {
    const { patient, doctor } = await api.linkedPair();
    const sockets = [await patient.socket(), await doctor.socket()];
    const patch = { birthDate: '1975-02-28', sex: 'female', allergies: 'Пенициллин' } as const;
    const body = { ...patch, role: 'doctor', email: 'other@example.test', passwordHash: '' };
    const now = api.clock.instant();
    expect(await patient.call(profileRoutes.update, { body })).toEqual({
      ...patient.user,
      ...patch,
      fieldUpdatedAt: { birthDate: now, sex: now, allergies: now },
    });
    expect(await patient.call(profileRoutes.update, { body: {} })).toMatchObject(patch);
    expect((await patient.anotherDevice()).user).toMatchObject(patch);
    for (const socket of sockets)
      expect(await socket.next('profile.changed')).toEqual({ userId: patient.id });
  });
});

it('forgets codes, attempts and sign-ins once they are old', async () => {
  const kept = () =>
    api.sql(
      'select exists(table challenges) as codes, exists(table attempts) as attempts, exists(table sessions) as sessions',
    );
  await api.signUp('patient');
  await startSignUp('abandoned@example.test');
  await api.settle();
  expect(await kept()).toEqual([{ codes: true, attempts: true, sessions: true }]);
  api.clock.advance(DAY_MS);
  await api.settle();
  expect(await kept()).toEqual([{ codes: false, attempts: false, sessions: true }]);
  api.clock.advance(395 * DAY_MS);
  await api.settle();
  expect(await kept()).toMatchObject([{ sessions: false }]);
});
