import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from 'expo-router/js-tabs';
import { memo, use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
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

  const selectTab = useLatestCallback((name: string): void => {
    const target = state.routes.find((route) => route.name === name)?.key;
    // A stack hears this and returns to its first screen when its own tab is pressed again.
    const event = navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (name !== current && !event.defaultPrevented) navigation.navigate(name);
  });

  return (
    <View
      role="tablist"
      className="flex-row bg-tab-bar px-1"
      style={{ paddingBottom: Math.max(insets.bottom, 8) }}
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
    >
      {tabs.map((tab) => (
        <TabButton key={tab.name} {...tab} selected={tab.name === current} onSelect={selectTab} />
      ))}
    </View>
  );
}

interface TabButtonProps extends Tab {
  selected: boolean;
  onSelect: (name: string) => void;
}

const TabButton = memo(function TabButton(props: TabButtonProps): ReactNode {
  const { t } = useTranslation();
  const { name, label, icon, badge = 0, selected, onSelect } = props;
  const color = selected ? 'onHeader' : 'tabIdle';
  return (
    <Press
      role="tab"
      aria-selected={selected}
      aria-label={badge > 0 ? t('common.withNew', { label, count: badge }) : label}
      onPress={() => onSelect(name)}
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
});
