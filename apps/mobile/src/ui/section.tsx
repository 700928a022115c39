import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, type Action } from './button';
import { Text } from './text';

interface Props {
  title: string;
  count?: number;
  action?: Action;
  children?: ReactNode;
}

/** An uppercase label over its cards. Without children it serves as a list's header row. */
export function Section({ title, count, action, children }: Props): ReactNode {
  return (
    <View className="gap-2.5 pt-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="label" role="heading" aria-level={2} className="shrink">
          {count === undefined ? title : `${title} · ${count}`}
        </Text>
        {action && <Button {...action} variant="text" className="-my-2.5" />}
      </View>
      {children}
    </View>
  );
}
