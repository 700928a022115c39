import { useEffect } from 'react';
import { useSession } from '../../session/app-context';
import { useCancelConfirmations } from '../../ui/overlay/confirm';
import { ToastStateContext } from '../../ui/overlay/toast';
import { useProvided } from '../../ui/use-provided';

/** Dialogs and toasts outlive their screens and can hold health data, so a sign-out closes them. */
export function OverlayCleanup(): null {
  const { state } = useSession();
  const cancelConfirmations = useCancelConfirmations();
  const { dismiss: dismissToast } = useProvided(ToastStateContext);

  useEffect(
    () =>
      state.subscribe((current, previous) => {
        const wasSignedOut = previous.tokens !== null && current.tokens === null;
        if (!wasSignedOut) return;
        cancelConfirmations();
        dismissToast();
      }),
    [state, cancelConfirmations, dismissToast],
  );
  return null;
}
