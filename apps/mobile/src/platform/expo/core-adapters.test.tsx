import * as Linking from 'expo-linking';
import * as Localization from 'expo-localization';
import { addNetworkStateListener } from 'expo-network';
import * as SecureStore from 'expo-secure-store';
import { openDatabaseAsync } from 'expo-sqlite';
import { AppState } from 'react-native';
import { expoCryptography } from './cryptography';
import { openExpoDatabase } from './database';
import { expoDevice } from './device';
import { expoSecureStore } from './secure-store';

jest.mock('expo-crypto', () => jest.requireActual('../../../test/node-expo-crypto'));
jest.mock('expo-linking', () => ({ openURL: jest.fn(), openSettings: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn(), getCalendars: jest.fn() }));
jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

/** What a listener of the port hears when the phone reports `reports`. */
function heard(listen, subscribe, reports) {
  const [listener, remove] = [jest.fn(), jest.fn()];
  subscribe.mockReturnValue({ remove });
  const stop = listen(listener);
  reports.forEach((report) => subscribe.mock.lastCall.at(-1)(report));
  stop();
  expect(remove).toHaveBeenCalled();
  return listener.mock.calls.flat();
}

describe('cryptography', () => {
  const plain = Uint8Array.from([1, 2, 3]);
  const { cipherFor, generateKey } = expoCryptography;

  test('opens with the stored key what it sealed, each time behind a new nonce', async () => {
    const key = await generateKey();
    const { seal } = await cipherFor(key);
    const [first, second] = [await seal(plain), await seal(plain)];
    expect(first.subarray(0, 12)).not.toEqual(second.subarray(0, 12));
    expect(await (await cipherFor(key)).open(first)).toEqual(plain);
  });

  test('refuses what another key sealed', async () => {
    const sealed = await (await cipherFor(await generateKey())).seal(plain);
    await expect((await cipherFor(await generateKey())).open(sealed)).rejects.toThrow();
  });
});

describe('the secure store', () => {
  test('writes what a locked phone can read, and no other phone', async () => {
    await expoSecureStore.setItem('key', 'value');
    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  });

  test('does not pass a failed read off as a missing key', async () => {
    SecureStore.getItemAsync.mockRejectedValue(new Error('Interaction is not allowed'));
    await expect(expoSecureStore.getItem('key')).rejects.toThrow('not allowed');
  });
});

test('the database runs scripts and queries on one connection', async () => {
  const native = { execAsync: jest.fn(), getAllAsync: jest.fn(async () => [{ id: 'a' }]) };
  openDatabaseAsync.mockResolvedValueOnce(native);
  const connection = await openExpoDatabase();
  await connection.script('BEGIN');
  expect(await connection.query('SELECT ? AS id', ['a'])).toEqual([{ id: 'a' }]);
  expect(native.execAsync).toHaveBeenCalledWith('BEGIN');
  expect(native.getAllAsync).toHaveBeenCalledWith('SELECT ? AS id', ['a']);
});

describe('the device', () => {
  test('takes the first language that the app speaks', () => {
    const languageFor = (...codes) => {
      Localization.getLocales.mockReturnValue(codes.map((languageCode) => ({ languageCode })));
      return expoDevice.language();
    };
    expect([languageFor('kk', 'ru', 'en'), languageFor('de', null)]).toEqual(['ru', 'en']);
  });

  test('follows a change of zone while the app runs', () => {
    for (const timeZone of ['Europe/Moscow', 'Asia/Novosibirsk']) {
      Localization.getCalendars.mockReturnValue([{ timeZone }]);
      expect(expoDevice.timeZone()).toBe(timeZone);
    }
  });

  test('does not take a system prompt for leaving the app', () => {
    const reports = ['inactive', 'background', 'active'];
    expect(heard(expoDevice.onForegroundChange, AppState.addEventListener, reports)).toEqual([
      false,
      true,
    ]);
  });

  test('tells of each new network once, whatever its kind', () => {
    const state = (type, isConnected, isInternetReachable = isConnected) => ({
      type,
      isConnected,
      isInternetReachable,
    });
    const reports = [
      state('WIFI', true),
      state('WIFI', true),
      state('CELLULAR', true),
      state('NONE', false),
      state('UNKNOWN', false, true),
    ];
    expect(heard(expoDevice.onNetworkChange, addNetworkStateListener, reports)).toEqual([
      true,
      true,
      false,
      true,
    ]);
  });

  test('dials a number as people write it', async () => {
    await expoDevice.dial('+7 (495) 123-45-67');
    expect(Linking.openURL).toHaveBeenCalledWith('tel:+74951234567');
  });
});
