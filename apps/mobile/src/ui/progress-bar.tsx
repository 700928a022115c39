import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColors } from './theme/theme';
import { tones, type Tone } from './theme/tones';

interface Props {
  /** From 0 to 1. Null draws an empty track. */
  value: number | null;
  /** The spoken name. Leave it out when the same figure stands beside the bar. */
  label?: string;
  tone?: Tone;
}

export function ProgressBar({ value, label, tone = 'brand' }: Props): ReactNode {
  const percent = Math.round(Math.min(Math.max(value ?? 0, 0), 1) * 100);
  return (
    <View
      accessible={!!label}
      aria-hidden={!label}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 overflow-hidden rounded-full bg-divider"
    >
      <View
        className="h-full rounded-full"
        style={{ width: `${percent}%`, backgroundColor: useColors()[tones[tone].mark] }}
      />
    </View>
  );
}
