import { useApi } from '@glomera/backend/test';
import { expect, test } from 'vitest';
import { TestPhone } from './test-phone';

const api = useApi();

test('a change made offline outlasts a restart and reaches the other phone', async () => {
  const patient = await api.signUp('patient');
  const [phone, other] = [await TestPhone.of(api, patient), await TestPhone.of(api, patient)];
  phone.goOffline();
  await phone.account.profile.update({ displayName: 'Anna' });
  await phone.restart();
  expect(await phone.unsent()).toEqual({ total: 1, refused: 0 });

  phone.goOnline();
  await expect.poll(() => other.account.profile.user.getState().displayName).toBe('Anna');
});
