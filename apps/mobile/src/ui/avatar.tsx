import type { ReactNode } from 'react';
import { View } from 'react-native';
import { initials } from '../domain/person-name';
import { cx } from './cx';
import { Text } from './text';

interface Props {
  name: string;
  size?: number;
  /** Adds a presence dot. Say the same in words nearby. */
  online?: boolean;
}

export function Avatar({ name, size = 44, online }: Props): ReactNode {
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full bg-brand-tint"
      style={{ width: size, height: size }}
    >
      <Text variant={size > 48 ? 'title' : 'strong'} color="brand" allowFontScaling={false}>
        {initials(name)}
      </Text>
      {online !== undefined && (
        <View
          className={cx(
            'absolute bottom-0 right-0 h-3.5 w-3.5 rounded-full border-2 border-card',
            online ? 'bg-steady-mark' : 'bg-outline',
          )}
        />
      )}
    </View>
  );
}
