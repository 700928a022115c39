import { MINUTE_MS } from '@glomera/shared';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Ports } from '../../../platform/ports';
import type { OwnerCheck } from '../../../platform/screen-lock-port';
import type { CoreAccount } from '../../../session/core-account';
import { Setting } from '../../../storage/setting';

export const LOCK_DELAYS = [0, 1, 5] as const;

/** Minutes in the background after which the app locks. Null: it never does. */
export type LockDelay = (typeof LOCK_DELAYS)[number] | null;

export interface LockState {
  delay: LockDelay;
  isLocked: boolean;
  /** The lock is on and the app is not in front. The blur that iOS adds misses open sheets. */
  isAway: boolean;
  /** Whether to ask without waiting for a tap: once for each time the app is opened. */
  shouldAsk: boolean;
}

/** Hides screens only. Storage stays open, so reminders and their answers carry on behind it. */
export interface AppLock {
  state: StoreApi<LockState>;
  unlock(reason: string): Promise<OwnerCheck>;
  /** Changes nothing if the phone refuses its holder, or if it has no lock to turn on. */
  setDelay(delay: LockDelay, reason: string): Promise<OwnerCheck>;
}

const storedDelay = new Setting<LockDelay>('lock-delay', null);

export async function startAppLock(
  { vault, onClose }: Pick<CoreAccount, 'vault' | 'onClose'>,
  { screenLock, device, clock }: Pick<Ports, 'screenLock' | 'device' | 'clock'>,
): Promise<AppLock> {
  const saved = await storedDelay.get(vault);
  const state = createStore<LockState>(() => ({
    delay: saved,
    isLocked: saved !== null,
    isAway: false,
    shouldAsk: device.isInForeground(),
  }));
  let leftAt: number | null = null;
  let asking: Promise<OwnerCheck> | null = null;

  // This fails while Android has no window yet, so it is repeated on each return.
  const guardSwitcher = (): void => void screenLock.hideInAppSwitcher(true).catch(() => undefined);

  function onForegroundChange(inForeground: boolean): void {
    const { delay, isLocked } = state.getState();
    // Android shows its passcode prompt as another app, which is not the user leaving this one.
    if (delay === null || asking) return;
    if (!inForeground) leftAt ??= clock.now();
    if (leftAt === null) return;
    const away = clock.now() - leftAt;
    const isDue = away >= delay * MINUTE_MS || away < 0;
    state.setState({ isLocked: isLocked || isDue, shouldAsk: inForeground });
    if (!inForeground) return;
    leftAt = null;
    guardSwitcher();
  }

  async function unlock(reason: string): Promise<OwnerCheck> {
    state.setState({ shouldAsk: false });
    asking ??= screenLock.checkOwner(reason).catch(() => 'refused' as const);
    const outcome = await asking;
    asking = null;
    // Removing a passcode takes that passcode, and must not shut its owner out of their doses.
    if (outcome !== 'refused') state.setState({ isLocked: false });
    else if (!device.isInForeground())
      state.setState(({ delay }) => ({ isLocked: delay !== null }));
    return outcome;
  }

  if (saved !== null) guardSwitcher();
  onClose(
    device.onForegroundChange(onForegroundChange),
    screenLock.onAwayChange((isAway) =>
      state.setState(({ delay }) => ({ isAway: isAway && delay !== null })),
    ),
    () => {
      if (state.getState().delay !== null)
        screenLock.hideInAppSwitcher(false).catch(() => undefined);
    },
  );

  return {
    state,
    unlock,
    async setDelay(delay, reason) {
      const outcome = await unlock(reason);
      if (outcome === 'refused' || (outcome === 'unprotected' && delay !== null)) return outcome;
      await screenLock.hideInAppSwitcher(delay !== null);
      state.setState({ delay: await storedDelay.set(vault, delay) });
      return 'confirmed';
    },
  };
}
