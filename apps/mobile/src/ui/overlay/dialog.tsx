import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FadeIn } from '../fade-in';
import { IconTile, type Glyph } from '../icon';
import { Text, TITLE_MAX_SCALE } from '../text';
import { shadows } from '../theme/tokens';
import type { Tone } from '../theme/tones';
import { Layer } from './layer';
import { Scrim } from './scrim';

export interface DialogContent {
  title: string;
  message?: string;
  icon?: Glyph;
  tone?: Tone;
  /** Shown under the message, such as an old dose beside the new one. */
  details?: ReactNode;
}

interface Props extends DialogContent {
  onClose: () => void;
  /** The buttons. */
  children: ReactNode;
}

const PANEL = { flexShrink: 1, width: '100%', maxWidth: 400 } as const;

export function Dialog(props: Props): ReactNode {
  const { title, message, icon, tone, details, onClose, children } = props;
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Layer label={title} onClose={onClose}>
      <View className="flex-1 items-center justify-center p-5">
        <Scrim onPress={onClose} />
        <FadeIn rise={12} style={{ ...PANEL, marginTop: top, marginBottom: bottom }}>
          <View className="shrink rounded-sheet bg-card" style={shadows.floating}>
            <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-2.5 p-5">
              {icon && <IconTile icon={icon} tone={tone} />}
              <Text
                role="heading"
                aria-level={2}
                variant="title"
                maxFontSizeMultiplier={TITLE_MAX_SCALE}
              >
                {title}
              </Text>
              {!!message && <Text color="muted">{message}</Text>}
              {details}
              <View className="gap-2.5 pt-2">{children}</View>
            </ScrollView>
          </View>
        </FadeIn>
      </View>
    </Layer>
  );
}
