import { LinearGradient } from 'expo-linear-gradient';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, type IconAction } from '../icon-button';
import { Text } from '../text';
import { useColors } from '../theme/theme';
import { goBack } from './go-back';

export interface HeaderProps {
  title: string;
  subtitle?: ReactNode;
  /** Shows the back button. A function replaces what it does. */
  back?: boolean | (() => void);
  actions?: IconAction[];
}

// The header never scrolls away, so its text grows less than the body's.
const MAX_SCALE = 1.3;
// Past this, such as a name with a patronymic, the title is set smaller so that it shows whole.
const LONG_TITLE = 26;

export function Header({ title, subtitle, back, actions = [] }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const isLong = title.length > LONG_TITLE;
  return (
    <HeaderGround>
      <View className="min-h-[72px] flex-row items-center gap-2.5 px-4 py-3">
        {back && (
          <IconButton
            variant="header"
            icon={ChevronLeft}
            label={t('common.back')}
            onPress={back === true ? goBack : back}
          />
        )}
        <View className="flex-1">
          <Text
            role="heading"
            variant={isLong ? 'strong' : 'title'}
            color="onHeader"
            numberOfLines={isLong ? 3 : 2}
            maxFontSizeMultiplier={MAX_SCALE}
          >
            {title}
          </Text>
          {typeof subtitle === 'string' ? (
            <Text
              variant="detail"
              color="onHeaderMuted"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_SCALE}
            >
              {subtitle}
            </Text>
          ) : (
            subtitle
          )}
        </View>
        {actions.map((action) => (
          <IconButton key={action.label} variant="header" {...action} />
        ))}
      </View>
    </HeaderGround>
  );
}

/** The green ground of the header, reaching under the status bar. */
export function HeaderGround(props: { style?: ViewStyle; children: ReactNode }): ReactNode {
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={[colors.headerFrom, colors.headerTo]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[{ paddingTop: top, backgroundColor: colors.headerFrom }, props.style]}
    >
      {props.children}
    </LinearGradient>
  );
}
