import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { CrashedScreen } from './crashed-screen';

/** Each screen draws its own header. */
export const SCREEN_OPTIONS = { headerShown: false };

/** A screen opened by a link or a notification still has its tab's first screen behind it. */
export const TAB_STACK_SETTINGS = { anchor: 'index' };

export function StackLayout(): ReactNode {
  return <Stack screenOptions={SCREEN_OPTIONS} unstable_screenErrorBoundary={CrashedScreen} />;
}
