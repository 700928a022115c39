import { createContext, use, useEffect, useId, useState, type ReactNode } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';
import { createStore, useStore } from 'zustand';
import { RowLines } from '../row';
import { NeedsGutters } from '../screen/gutters';
import { ThemeScope } from '../theme/theme';

interface LayerProps {
  /** The spoken name. */
  label: string;
  /** Android's back button, the Escape key and VoiceOver's escape gesture call this. */
  onClose: () => void;
  children: ReactNode;
}

/** While true, a new layer waits to open, since it would cover the one that must stay on top. */
export const LayersWait = createContext(false);

const openLayers = createStore<string[]>(() => []);

function useIsCovered(isOpen: boolean): boolean {
  const id = useId();
  useEffect(() => {
    if (!isOpen) return;
    openLayers.setState((ids) => [...ids, id], true);
    return () => openLayers.setState((ids) => ids.filter((each) => each !== id), true);
  }, [id, isOpen]);
  return useStore(openLayers, (ids) => ids.slice(0, -1).includes(id));
}

/**
 * Covers the whole window for as long as it is mounted.
 *
 * On iOS a `Modal` is a view controller, and one cannot open while another is open or closing.
 * A window overlay is only a view, so a sheet can lead straight to a dialog or a system picker.
 */
export function Layer({ label, onClose, children }: LayerProps): ReactNode {
  useEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);

  const mustWait = use(LayersWait);
  const [hasOpened, setOpened] = useState(!mustWait);
  if (!hasOpened && !mustWait) setOpened(true);
  const isCovered = useIsCovered(hasOpened);
  if (!hasOpened) return null;

  const content = (
    <GestureHandlerRootView>
      <ThemeScope className="flex-1" onAccessibilityEscape={onClose}>
        <NeedsGutters value={false}>
          <RowLines value={false}>{children}</RowLines>
        </NeedsGutters>
      </ThemeScope>
    </GestureHandlerRootView>
  );

  if (Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      // Android gives each its own window, and TalkBack reads only the top one.
      aria-hidden={Platform.OS === 'web' && isCovered}
      onRequestClose={onClose}
    >
      {content}
    </Modal>
  );
}
