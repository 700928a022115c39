import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { DASH, Text } from '../text';
import { useColors } from '../theme/theme';
import { tones, type Tone } from '../theme/tones';

interface Props {
  /** The spoken reading. */
  label: string;
  value: number | null;
  /** The value at which the ring is full. */
  max: number;
  caption?: string;
  tone?: Tone;
  size?: number;
}

const STROKE = 9;
const RADIUS = (100 - STROKE) / 2;
const LENGTH = 2 * Math.PI * RADIUS;
const TRACK = { cx: 50, cy: 50, r: RADIUS, fill: 'none', strokeWidth: STROKE };

export function Ring(props: Props): ReactNode {
  const { label, value, max, caption, tone = 'brand', size = 104 } = props;
  const colors = useColors();
  return (
    <View accessible role="img" aria-label={label} style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Circle {...TRACK} stroke={colors.divider} />
        {value !== null && (
          <Circle
            {...TRACK}
            stroke={colors[tones[tone].mark]}
            strokeLinecap="round"
            strokeDasharray={[Math.min(value / max, 1) * LENGTH, LENGTH]}
            transform="rotate(-90 50 50)"
          />
        )}
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <Text
          variant="value"
          color={value === null ? 'muted' : 'ink'}
          maxFontSizeMultiplier={1.2}
          style={{ fontSize: size * 0.29, lineHeight: size * 0.33 }}
        >
          {value ?? DASH}
        </Text>
        {!!caption && (
          <Text
            variant={size > 104 ? 'strong' : 'detailStrong'}
            color={tones[tone].text}
            maxFontSizeMultiplier={1.2}
          >
            {caption}
          </Text>
        )}
      </View>
    </View>
  );
}
