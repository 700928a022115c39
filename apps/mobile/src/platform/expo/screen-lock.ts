import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { AppState, Platform } from 'react-native';
import type { ScreenLock } from '../screen-lock-port';

const FULL_BLUR = 1;

export const expoScreenLock: ScreenLock = {
  async checkOwner(promptMessage) {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'unprotected';
    const { success } = await authenticateAsync({ promptMessage, requireConfirmation: false });
    return success ? 'confirmed' : 'refused';
  },
  async hideInAppSwitcher(hidden) {
    // Off first: iOS would add its observers twice, and Android would skip a recreated window.
    if (Platform.OS === 'ios') {
      await disableAppSwitcherProtectionAsync();
      if (hidden) await enableAppSwitcherProtectionAsync(FULL_BLUR);
    } else {
      await allowScreenCaptureAsync();
      if (hidden) await preventScreenCaptureAsync();
    }
  },
  onAwayChange(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state !== 'active'),
    );
    return () => subscription.remove();
  },
};
