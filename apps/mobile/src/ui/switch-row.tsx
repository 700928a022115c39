import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cx } from './cx';
import { Row, type RowProps } from './row';

interface Props extends Pick<RowProps, 'title' | 'detail' | 'icon' | 'disabled'> {
  value: boolean;
  onChange: (value: boolean) => unknown;
}

/** The whole row is the switch, so it is one large target and one stop for a screen reader. */
export function SwitchRow({ value, onChange, ...row }: Props): ReactNode {
  return (
    <Row
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={null}
      accessory={
        <View
          className={cx(
            'w-[52px] rounded-full p-1',
            value ? 'items-end bg-brand' : 'items-start bg-outline',
          )}
        >
          <View className="h-6 w-6 rounded-full bg-card" />
        </View>
      }
    />
  );
}
