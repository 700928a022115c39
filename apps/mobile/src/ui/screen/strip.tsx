import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { createContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from '../icon';
import { Press } from '../press';
import { Text } from '../text';

/** What every screen below shows under its header. */
export const StripSlot = createContext<ReactNode>(null);

interface Props {
  icon: Glyph;
  text: string;
  onPress?: () => unknown;
}

/** A line about the app's own state, such as being offline. */
export function Strip({ icon, text, onPress }: Props): ReactNode {
  const line = (
    <View aria-live="polite" className="flex-row items-center gap-2 bg-divider px-4 py-2">
      <Icon icon={icon} size={18} />
      <Text variant="detail" color="ink" maxFontSizeMultiplier={1.4} className="flex-1">
        {text}
      </Text>
      {onPress && <Icon icon={ChevronRight} size={18} />}
    </View>
  );
  if (!onPress) return line;
  return (
    <Press onPress={onPress} className="min-h-12 justify-center bg-divider">
      {line}
    </Press>
  );
}
