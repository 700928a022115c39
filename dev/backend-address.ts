import Constants from 'expo-constants';

/**
 * The dev backend runs on the computer that serves the bundle. Browser tests share one build among
 * several backends, so they name theirs by the port of the page.
 */
export function backendAddress(): string {
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? '127.0.0.1';
  return `http://${host}:${process.env.EXPO_PUBLIC_API_PORT ?? location.port}`;
}
