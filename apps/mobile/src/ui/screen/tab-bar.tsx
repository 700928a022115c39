import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from 'expo-router/js-tabs';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CountBadge } from '../badge';
import { cx } from '../cx';
import { Icon, type Glyph } from '../icon';
import { Press } from '../press';
import { Text } from '../text';
import { useCramped } from '../use-cramped';

interface Tab {
  /** The route's name in the tab navigator. */
  name: string;
  label: string;
  icon: Glyph;
  badge?: number;
}

/** For the `tabBar` prop of `Tabs`. Only the routes named in `tabs` get a button. */
export function TabBar(props: BottomTabBarProps & { tabs: Tab[] }): ReactNode {
  const { tabs, state, navigation, insets } = props;
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const current = state.routes[state.index]?.name;

  function open(name: string): void {
    const target = state.routes.find((route) => route.name === name)?.key;
    // A stack hears this and returns to its first screen when its own tab is pressed again.
    const event = navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (name !== current && !event.defaultPrevented) navigation.navigate(name);
  }

  return (
    <View
      role="tablist"
      className="flex-row bg-tab-bar px-1"
      style={{ paddingBottom: Math.max(insets.bottom, 8) }}
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
    >
      {tabs.map((tab) => (
        <TabButton key={tab.name} tab={tab} selected={tab.name === current} onOpen={open} />
      ))}
    </View>
  );
}

interface TabButtonProps {
  tab: Tab;
  selected: boolean;
  onOpen: (name: string) => void;
}

function TabButton({ tab, selected, onOpen }: TabButtonProps): ReactNode {
  const { t } = useTranslation();
  const { name, label, icon, badge = 0 } = tab;
  const color = selected ? 'onHeader' : 'tabIdle';
  return (
    <Press
      role="tab"
      aria-selected={selected}
      aria-label={badge > 0 ? t('common.withNew', { label, count: badge }) : label}
      onPress={() => onOpen(name)}
      className={cx(
        'min-h-12 min-w-12 items-center gap-0.5 pt-2',
        useCramped() ? 'grow' : 'flex-1',
      )}
    >
      <View
        className={cx(
          'h-7 w-12 items-center justify-center rounded-full',
          selected ? 'bg-on-header-tint' : 'bg-tab-bar',
        )}
      >
        <Icon icon={icon} size={22} color={color} />
        <CountBadge count={badge} onGreen className="absolute -top-1 right-0" />
      </View>
      <Text
        variant="captionStrong"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
        style={{ fontSize: 12 }}
      >
        {label}
      </Text>
    </Press>
  );
}
