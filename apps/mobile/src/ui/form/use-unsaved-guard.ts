import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useRunOnFocus } from '../screen/use-run-on-focus';
import { useConfirmDiscard } from './use-confirm-discard';

/**
 * Asks before a screen with unsaved input is left, by any way back.
 * Once the input is saved, pass the navigation to the function that it returns.
 */
export function useUnsavedGuard(unsaved: boolean): (navigate: () => void) => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const runOnFocus = useRunOnFocus();
  const released = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    if (released.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return (navigate) => {
    released.current = true;
    runOnFocus(navigate);
  };
}
