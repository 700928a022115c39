import { useNavigation } from 'expo-router';

/**
 * Runs `action` now if this screen is focused, or else when it is next focused.
 * Use it to navigate after an `await`: the router acts on the focused tab, which may have changed.
 */
export function useRunOnFocus(): (action: () => void) => void {
  const navigation = useNavigation();
  return (action) => {
    if (navigation.isFocused()) return action();
    const unsubscribe = navigation.addListener('focus', () => {
      unsubscribe();
      action();
    });
  };
}
