import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cx } from './cx';

export function Divider({ className }: { className?: string }): ReactNode {
  return <View className={cx('h-px bg-divider', className)} />;
}
