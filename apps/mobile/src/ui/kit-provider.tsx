import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ConfirmProvider } from './overlay/confirm';
import { ToastProvider } from './overlay/toast';
import { ThemeProvider, ThemeScope, type ThemePreference } from './theme/theme';

/** Gives the kit its theme, keyboard, dialogs and toasts, and centres the app in a wide window. */
export function KitProvider(props: { theme: ThemePreference; children: ReactNode }): ReactNode {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider preference={props.theme}>
          <StatusBar style="light" />
          <ThemeScope className="flex-1 items-center bg-divider">
            <ToastProvider>
              <ConfirmProvider>
                <View className="w-full max-w-column flex-1 bg-page">{props.children}</View>
              </ConfirmProvider>
            </ToastProvider>
          </ThemeScope>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
