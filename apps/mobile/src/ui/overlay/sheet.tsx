import X from 'lucide-react-native/icons/x';
import { createContext, use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FadeIn } from '../fade-in';
import { IconButton } from '../icon-button';
import { Row, type RowProps } from '../row';
import { Text, TITLE_MAX_SCALE } from '../text';
import { COLUMN_WIDTH } from '../theme/tokens';
import { Layer } from './layer';
import { Scrim } from './scrim';
import { ToastOutlet } from './toast-outlet';

export interface SheetProps {
  /** Leave it out to show the sheet for as long as it is mounted. */
  visible?: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

const CloseSheet = createContext<(() => void) | null>(null);

const PANEL = { flexShrink: 1, width: '100%', maxWidth: COLUMN_WIDTH } as const;
const AT_BOTTOM = { flex: 1, alignItems: 'center', justifyContent: 'flex-end' } as const;

export function Sheet(props: SheetProps): ReactNode {
  const { visible = true, onClose, title, subtitle, footer, children } = props;
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <Layer label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={AT_BOTTOM}>
        <Scrim onPress={onClose} />
        <FadeIn rise={48} style={{ ...PANEL, marginTop: top + 24 }}>
          <ToastOutlet />
          <View className="shrink rounded-t-sheet bg-card" style={{ paddingBottom: bottom + 12 }}>
            <View className="flex-row items-start pl-4 pr-1 pt-2">
              <View className="flex-1 pb-1.5 pt-[11px]">
                <Text
                  role="heading"
                  aria-level={2}
                  variant="title"
                  maxFontSizeMultiplier={TITLE_MAX_SCALE}
                >
                  {title}
                </Text>
                {!!subtitle && <Text variant="detail">{subtitle}</Text>}
              </View>
              <IconButton icon={X} label={t('common.close')} onPress={onClose} />
            </View>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerClassName="px-4 py-1"
            >
              <CloseSheet value={onClose}>{children}</CloseSheet>
            </ScrollView>
            {footer ? <View className="gap-2.5 px-4 pt-2.5">{footer}</View> : null}
          </View>
        </FadeIn>
      </KeyboardAvoidingView>
    </Layer>
  );
}

/** A row that closes its sheet, then acts. */
export function SheetOption({ onPress, ...row }: RowProps & { onPress: () => unknown }): ReactNode {
  const close = use(CloseSheet);
  return (
    <Row
      trailing={null}
      {...row}
      onPress={() => {
        close?.();
        onPress();
      }}
    />
  );
}
