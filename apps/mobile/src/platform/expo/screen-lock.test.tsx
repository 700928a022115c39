import { AppState, Platform, type AppStateStatus } from 'react-native';
import { expoScreenLock } from './screen-lock';

// Only the native halves are stood in for, so the libraries' own JavaScript runs.
jest.mock('expo-local-authentication/build/ExpoLocalAuthentication', () => ({
  getEnrolledLevelAsync: jest.fn(),
  authenticateAsync: jest.fn(),
}));
jest.mock('expo-screen-capture/build/ExpoScreenCapture', () => {
  const window = { isSecure: false, blurs: [] as number[] };
  return {
    window,
    preventScreenCapture: async () => (window.isSecure = true),
    allowScreenCapture: async () => (window.isSecure = false),
    enableAppSwitcherProtection: async (blur: number) => window.blurs.push(blur),
    disableAppSwitcherProtection: async () => (window.blurs = []),
  };
});

const phone = jest.requireMock('expo-local-authentication/build/ExpoLocalAuthentication');
const { window } = jest.requireMock('expo-screen-capture/build/ExpoScreenCapture');
const LEVELS = { 'no lock': 0, 'a passcode': 1, 'a fingerprint': 3 };

it.each([
  ['a fingerprint', { success: true }, 'confirmed'],
  ['a passcode', { success: true }, 'confirmed'],
  ['a passcode', { success: false, error: 'user_cancel' }, 'refused'],
  ['a fingerprint', { success: false, error: 'lockout' }, 'refused'],
  ['no lock', { success: false, error: 'not_enrolled' }, 'unprotected'],
] as const)('takes a phone with %s that answers %j as %s', async (level, answer, outcome) => {
  phone.getEnrolledLevelAsync.mockResolvedValue(LEVELS[level]);
  phone.authenticateAsync.mockResolvedValue(answer);
  expect(await expoScreenLock.checkOwner('Это вы?')).toBe(outcome);
});

it('asks in the user’s words, and leaves the passcode as a way in', async () => {
  phone.getEnrolledLevelAsync.mockResolvedValue(LEVELS['a fingerprint']);
  phone.authenticateAsync.mockResolvedValue({ success: true });
  await expoScreenLock.checkOwner('Это вы?');
  const [{ promptMessage, disableDeviceFallback }] = phone.authenticateAsync.mock.lastCall;
  expect([promptMessage, disableDeviceFallback]).toEqual(['Это вы?', undefined]);
});

it('hides the app in the switcher, once, and again in a window that was made anew', async () => {
  await expoScreenLock.hideInAppSwitcher(true);
  window.isSecure = false;
  await expoScreenLock.hideInAppSwitcher(true);
  expect(window).toEqual(
    Platform.OS === 'ios' ? { isSecure: false, blurs: [1] } : { isSecure: true, blurs: [] },
  );
  await expoScreenLock.hideInAppSwitcher(false);
  expect(window).toEqual({ isSecure: false, blurs: [] });
});

it('counts the switcher as away', () => {
  const listen = jest.spyOn(AppState, 'addEventListener');
  const heard: boolean[] = [];
  expoScreenLock.onAwayChange((isAway) => heard.push(isAway));
  for (const state of ['inactive', 'background', 'active'])
    listen.mock.lastCall![1](state as AppStateStatus);
  expect(heard).toEqual([true, true, false]);
});
