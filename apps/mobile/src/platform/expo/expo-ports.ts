import { systemClock } from '@glomera/shared';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { serverAt } from '../network-server';
import type { Ports } from '../ports';
import { expoCryptography } from './cryptography';
import { openExpoDatabase } from './database';
import { expoDevice } from './device';
import { expoFiles } from './files';
import { expoScreenLock } from './screen-lock';
import { expoNotifications } from './notifications';
import { expoSecureStore } from './secure-store';

export function createExpoPorts(serverUrl: string): Ports {
  return {
    clock: systemClock,
    server: serverAt(serverUrl),
    device: expoDevice,
    files: expoFiles,
    notifications: expoNotifications,
    cryptography: expoCryptography,
    screenLock: expoScreenLock,
    secureStore: expoSecureStore,
    plainStore: AsyncStorage,
    openDatabase: openExpoDatabase,
  };
}
