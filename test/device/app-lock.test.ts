import { useApi } from '@glomera/backend/test';
import { MINUTE_MS } from '@glomera/shared';
import { expect, test, vi } from 'vitest';
import { TestPhone } from './test-phone';

const api = useApi();

async function phoneWithLock(minutes: 0 | 1 | 5 | null) {
  const patient = await api.signUp('patient');
  const phone = await TestPhone.of(api, patient);
  const checkOwner = vi.spyOn(phone.ports.screenLock, 'checkOwner');
  const hide = vi.spyOn(phone.ports.screenLock, 'hideInAppSwitcher');
  await phone.account.lock.setDelay(minutes, '');
  const state = () => phone.account.lock.state.getState();
  function leaveFor(ms: number) {
    phone.hardware.setForeground(false);
    phone.clockErrorMs += ms;
    phone.hardware.setForeground(true);
    return state().isLocked;
  }
  return { patient, phone, checkOwner, hide, state, leaveFor };
}

test('the app locks after the chosen time away, on a clock set back, and at every start', async () => {
  const { phone, state, leaveFor } = await phoneWithLock(5);
  expect([5 * MINUTE_MS - 1, MINUTE_MS, 5 * MINUTE_MS, 1].map(leaveFor)).toEqual([
    false,
    false,
    true,
    true,
  ]);
  await phone.account.lock.unlock('');
  expect([0, -MINUTE_MS].map(leaveFor)).toEqual([false, true]);
  await phone.account.lock.unlock('');
  await phone.restart();
  expect(state()).toMatchObject({ delay: 5, isLocked: true, shouldAsk: true });
});

test('a refusal or a failed prompt keeps it locked, and does not ask in a loop', async () => {
  const { phone, checkOwner, state, leaveFor } = await phoneWithLock(0);
  leaveFor(0);
  checkOwner.mockRejectedValueOnce(new Error()).mockResolvedValue('refused');
  await phone.account.lock.unlock('');
  await phone.account.lock.setDelay(null, '');
  expect(state()).toMatchObject({ delay: 0, isLocked: true, shouldAsk: false });
});

test('Android’s passcode screen does not count as leaving the app', async () => {
  const { phone, checkOwner, state, leaveFor } = await phoneWithLock(0);
  leaveFor(0);
  checkOwner.mockImplementation(async () => {
    await Promise.resolve();
    phone.hardware.setForeground(false);
    return 'confirmed';
  });
  await phone.account.lock.unlock('');
  phone.hardware.setForeground(true);
  expect(state().isLocked).toBe(false);
});

test('a phone with no passcode cannot turn the lock on, and is not shut out by it', async () => {
  const { phone, checkOwner, state, leaveFor } = await phoneWithLock(0);
  checkOwner.mockResolvedValue('unprotected');
  leaveFor(0);
  await phone.account.lock.unlock('');
  await phone.account.lock.setDelay(null, '');
  expect(await phone.account.lock.setDelay(1, '')).toBe('unprotected');
  expect(state()).toMatchObject({ delay: null, isLocked: false });
});

test('the lock ends with the sign-in', async () => {
  const { patient, phone, hide, leaveFor } = await phoneWithLock(0);
  await phone.session.signOut();
  await phone.signIn(patient);
  expect(leaveFor(MINUTE_MS)).toBe(false);
  expect(hide.mock.calls).toEqual([[true], [false]]);
});
