import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, type Action } from './button';
import { Icon, type Glyph } from './icon';
import { Text } from './text';

interface Props {
  icon: Glyph;
  title: string;
  message?: string;
  action?: Action;
}

export function EmptyState({ icon, title, message, action }: Props): ReactNode {
  return (
    <View className="items-center gap-2 px-4 py-10">
      <View className="mb-2 h-[72px] w-[72px] items-center justify-center rounded-full bg-brand-tint">
        <Icon icon={icon} size={32} color="brand" />
      </View>
      <Text variant="title" className="max-w-full text-center">
        {title}
      </Text>
      {!!message && (
        <Text color="muted" className="max-w-full text-center">
          {message}
        </Text>
      )}
      {action && <Button {...action} className="mt-3" />}
    </View>
  );
}
