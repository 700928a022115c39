import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useConfirmDiscard } from './use-confirm-discard';

/**
 * Asks before a screen with unsaved input is left, by any way back.
 * Call the function it returns once the input is saved, then navigate.
 */
export function useUnsavedGuard(unsaved: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const released = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    if (released.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return () => {
    released.current = true;
  };
}
