import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './card';
import { DASH, Text } from './text';
import { tones, type Severity } from './theme/tones';
import { useLargeText } from './use-cramped';

interface Props {
  label: string;
  /** Null shows a grey dash. */
  value: string | null;
  detail?: string;
  /** Say the same in `detail`. */
  tone?: Severity;
  onPress?: () => unknown;
  children?: ReactNode;
}

export function Tile({ label, value, detail, tone, onPress, children }: Props): ReactNode {
  const color = tone ? tones[tone].text : 'ink';
  return (
    <Card onPress={onPress} className={useLargeText() ? 'w-full' : 'grow basis-2/5'}>
      <Text variant="detail">{label}</Text>
      <Text variant="value" color={value === null ? 'muted' : color}>
        {value ?? DASH}
      </Text>
      {!!detail && <Text variant="detail">{detail}</Text>}
      {children}
    </Card>
  );
}

/** Lays tiles out two to a line. */
export function TileGrid({ children }: { children: ReactNode }): ReactNode {
  return <View className="flex-row flex-wrap gap-2.5">{children}</View>;
}
