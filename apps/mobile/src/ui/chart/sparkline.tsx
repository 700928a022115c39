import { linePath, scale, spanOf, type ChartPoint, type Span } from '@glomera/shared';
import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useColors } from '../theme/theme';

interface Props {
  /** Oldest first. */
  points: readonly ChartPoint[];
  /** The values at the bottom and the top. By default the lowest and the highest. */
  span?: Span;
  width?: number;
}

const HEIGHT = 28;
const DOT = 3;

/** The shape of a trend, from two points on. It is not spoken, so put the figure beside it. */
export function Sparkline({ points, span, width = 92 }: Props): ReactNode {
  const { brand } = useColors();
  const last = points.at(-1);
  if (!last || points.length < 2) return null;
  const x = scale(spanOf(points.map(({ at }) => Date.parse(at))), [DOT, width - DOT]);
  const y = scale(span ?? spanOf(points.map(({ value }) => value)), [HEIGHT - DOT, DOT]);
  return (
    <Svg aria-hidden width={width} height={HEIGHT}>
      <Path
        d={linePath(points.map(({ at, value }) => [x(Date.parse(at)), y(value)]))}
        fill="none"
        stroke={brand}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={x(Date.parse(last.at))} cy={y(last.value)} r={DOT} fill={brand} />
    </Svg>
  );
}
