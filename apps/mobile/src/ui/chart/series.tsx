import { DOT_SPACING, linePath, type ChartLayout, type ChartPoint } from '@glomera/shared';
import { memo, type ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';
import { useColors } from '../theme/theme';

const COLORS = { value: 'ink', second: 'outline' } as const;

interface Props {
  layout: ChartLayout;
  field: keyof typeof COLORS;
}

const dotsPath = (places: (readonly [number, number])[]): string =>
  places.map(([x, y]) => `M${x - 3.5} ${y}a3.5 3.5 0 1 0 7 0a3.5 3.5 0 1 0-7 0`).join('');

export const Series = memo(function Series(props: Props & { points: readonly ChartPoint[] }) {
  const { points, field, layout } = props;
  const colors = useColors();
  const color = colors[COLORS[field]];
  const place = (hollow: boolean) =>
    points.flatMap((point) => {
      const value = point[field];
      const belongs = value !== undefined && !!point.hollow === hollow;
      return belongs ? [[layout.x(point.at), layout.y(value)] as const] : [];
    });
  const joined = place(false);
  const sparse = joined.length * DOT_SPACING < layout.plot.right - layout.plot.left;
  return (
    <>
      <Path
        d={linePath(joined)}
        fill="none"
        stroke={color}
        strokeWidth={sparse ? 2 : 1.25}
        strokeLinejoin="round"
      />
      {sparse && <Path d={dotsPath(joined)} fill={color} />}
      <Path d={dotsPath(place(true))} fill={colors.card} stroke={color} strokeWidth={1.75} />
    </>
  );
});

export function ChosenDot({ layout, field, point }: Props & { point: ChartPoint }): ReactNode {
  const colors = useColors();
  const value = point[field];
  if (value === undefined) return null;
  const color = colors[COLORS[field]];
  return (
    <Circle
      cx={layout.x(point.at)}
      cy={layout.y(value)}
      r={6.5}
      fill={point.hollow ? colors.card : color}
      stroke={point.hollow ? color : colors.card}
      strokeWidth={2}
    />
  );
}
