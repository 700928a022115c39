import { router } from 'expo-router';

/** Leaves the screen, also when a link or a notification opened it with nothing behind. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
