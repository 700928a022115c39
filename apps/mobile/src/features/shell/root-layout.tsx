import type { User } from '@glomera/shared';
import { Stack } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { createContext, use, useEffect, type ReactNode } from 'react';
import { createStore, useStore } from 'zustand';
import { usePorts, usePreferences, useSession } from '../../session/app-context';
import { LocaleProvider } from '../../i18n/locale';
import { ClockProvider } from '../../ui/clock';
import { KitProvider } from '../../ui/kit-provider';
import { LayersWait } from '../../ui/overlay/layer';
import { LockGate } from '../privacy/lock/lock-gate';
import { useLockState } from '../privacy/lock/use-lock-state';
import { OverlayCleanup } from './overlay-cleanup';
import { SCREEN_OPTIONS } from './stack-layout';
import { StorageFailureScreen } from './storage-failure-screen';

export const OverlaySlot = createContext<ReactNode>(null);

const NOBODY = createStore<User | null>(() => null);

export function RootLayout(): ReactNode {
  const { clock, device } = usePorts();
  const { state } = useSession();
  const isUnreadable = useStore(state, ({ storage }) => storage === 'unreadable');
  const account = useStore(state, (session) => session.account);
  const hasTokens = useStore(state, ({ tokens }) => tokens !== null);
  const user = useStore(account?.profile.user ?? NOBODY);
  const [preferences, setPreferences] = usePreferences();
  const isLocked = useLockState('isLocked');
  const isAway = useLockState('isAway');
  const locale = user?.locale ?? preferences.locale;

  useEffect(hideSplash, []);
  // The language outlasts the account, so that the sign-in screen stays readable.
  useEffect(() => void setPreferences({ locale }), [locale, setPreferences]);

  return (
    <LocaleProvider locale={locale}>
      <ClockProvider clock={clock} timeZone={user?.timeZone ?? device.timeZone()}>
        <LayersWait value={isLocked || isAway}>
          <KitProvider theme={preferences.theme}>
            {isUnreadable ? (
              <StorageFailureScreen />
            ) : (
              <LockGate>
                <Stack screenOptions={SCREEN_OPTIONS}>
                  <Stack.Screen name="index" />
                  <Stack.Protected guard={!account}>
                    <Stack.Screen name="(auth)" />
                  </Stack.Protected>
                  <Stack.Protected guard={!!account && !hasTokens}>
                    <Stack.Screen name="sign-in-again" />
                  </Stack.Protected>
                  <Stack.Protected guard={!!account && hasTokens}>
                    <Stack.Screen name="(tabs)" />
                  </Stack.Protected>
                </Stack>
              </LockGate>
            )}
            <OverlayCleanup />
            {use(OverlaySlot)}
          </KitProvider>
        </LayersWait>
      </ClockProvider>
    </LocaleProvider>
  );
}
