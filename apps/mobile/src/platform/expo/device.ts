import { localeSchema } from '@glomera/shared';
import { dequal } from 'dequal/lite';
import { setStringAsync } from 'expo-clipboard';
import { modelName, osName } from 'expo-device';
import { openSettings, openURL } from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import { addNetworkStateListener, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import type { Device } from '../ports';

export const expoDevice: Device = {
  name: () => modelName ?? osName ?? '',
  language: () =>
    getLocales().flatMap((each) => localeSchema.safeParse(each.languageCode).data ?? [])[0] ?? 'en',
  // Asked each time, because `Date` and `Intl` keep the zone that the app started in.
  timeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  // iOS is "inactive" under a system prompt, which is not leaving the app.
  isInForeground: () => AppState.currentState !== 'background',
  onForegroundChange(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') listener(state === 'active');
    });
    return () => subscription.remove();
  },
  onNetworkChange(listener) {
    let last: NetworkState | undefined;
    const subscription = addNetworkStateListener((state) => {
      // Android repeats itself as the signal varies, and calls a kind it does not know disconnected.
      if (!dequal(state, last)) listener(Boolean(state.isConnected || state.isInternetReachable));
      last = state;
    });
    return () => subscription.remove();
  },
  openSettings,
  async dial(phoneNumber) {
    await openURL(`tel:${phoneNumber.replace(/[^+\d]/g, '')}`);
  },
  async copyText(text) {
    await setStringAsync(text);
  },
};
