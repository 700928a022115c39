import { createStore, useStore } from 'zustand';
import { useSession } from '../../../session/app-context';
import type { LockState } from './app-lock';

const SIGNED_OUT = createStore<LockState>(() => ({
  delay: null,
  isLocked: false,
  isAway: false,
  shouldAsk: false,
}));

export function useLockState<Part extends keyof LockState>(part: Part): LockState[Part] {
  const lock = useStore(useSession().state, ({ account }) => account?.lock);
  return useStore(lock?.state ?? SIGNED_OUT, (state) => state[part]);
}
