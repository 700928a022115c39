import type { Unsubscribe } from './ports';

/** `unprotected`: the phone has no passcode, so it cannot tell who holds it. */
export type OwnerCheck = 'confirmed' | 'refused' | 'unprotected';

/** The phone's own lock: its biometrics, or else its passcode. */
export interface ScreenLock {
  checkOwner(reason: string): Promise<OwnerCheck>;
  hideInAppSwitcher(hidden: boolean): Promise<void>;
  /** Away is wider than the background: iOS shows a running app in its switcher. */
  onAwayChange(listener: (isAway: boolean) => void): Unsubscribe;
}
