import type { ScreenLock } from '@glomera/mobile/src/platform/screen-lock-port';

/** The browser's own dialog plays the phone's: OK is the right face, and Cancel the wrong one. */
export function browserScreenLock(real: ScreenLock): ScreenLock {
  return {
    ...real,
    checkOwner: async (reason) =>
      window.confirm(`${reason}\n\nThis stands in for Face ID.`) ? 'confirmed' : 'refused',
    hideInAppSwitcher: async () => {},
  };
}
