import { toInstant } from '@glomera/shared';
import { Fragment, type ReactNode } from 'react';
import { Line, Rect, Text, type TextProps } from 'react-native-svg';
import { useFormat } from '../../i18n/use-format';
import { useColors } from '../theme/theme';
import { fonts } from '../theme/tokens';
import { tones } from '../theme/tones';
import { CHARACTER_WIDTH, type ChartLayout, type ChartMarker } from './layout';

interface Props {
  layout: ChartLayout;
}

const clamp = (value: number, low: number, high: number): number =>
  Math.min(Math.max(value, low), high);

function Label(props: TextProps): ReactNode {
  return <Text fontFamily={fonts.regular} fontSize={13} fill={useColors().muted} {...props} />;
}

export function Bands({ layout: { bands, plot, x, y } }: Props): ReactNode {
  const colors = useColors();
  return bands.map(({ label, tone, strong, min, max, from, until }, index) => {
    const left = from ? clamp(x(from), plot.left, plot.right) : plot.left;
    const right = until ? clamp(x(until), left, plot.right) : plot.right;
    const top = max === undefined ? plot.top : y(max);
    const bottom = min === undefined ? plot.bottom : y(min);
    return (
      <Fragment key={index}>
        <Rect
          x={left}
          y={top}
          width={right - left}
          height={bottom - top}
          fill={colors[tones[tone].mark]}
          fillOpacity={strong ? 0.22 : 0.12}
        />
        {right - left > label.length * CHARACTER_WIDTH && (
          <Label x={right - 4} y={from ? top + 14 : (top + bottom) / 2 + 4.5} textAnchor="end">
            {label}
          </Label>
        )}
      </Fragment>
    );
  });
}

export function Axes({ layout, ruled }: Props & { ruled: boolean }): ReactNode {
  const { plot, x, y, valueTicks, timeTicks } = layout;
  const format = useFormat();
  const colors = useColors();

  function timeLabel(at: number): string {
    const day = toInstant(at).slice(0, 10);
    if (timeTicks.unit === 'day') return format.dayShort(day);
    return timeTicks.unit === 'year' ? day.slice(0, 4) : format.month(day, 'short');
  }

  return (
    <>
      {valueTicks.map((value) => (
        <Fragment key={value}>
          {ruled && (
            <Line
              x1={plot.left}
              x2={plot.right}
              y1={y(value)}
              y2={y(value)}
              stroke={colors.divider}
            />
          )}
          <Label x={plot.left - 6} y={y(value) + 4.5} textAnchor="end">
            {format.number(value)}
          </Label>
        </Fragment>
      ))}
      {timeTicks.ticks.map((at) => {
        const label = timeLabel(at);
        const half = (label.length * CHARACTER_WIDTH) / 2;
        const middle = clamp(x(at), half, plot.right - half);
        return (
          <Label key={at} x={middle} y={plot.bottom + 19} textAnchor="middle">
            {label}
          </Label>
        );
      })}
    </>
  );
}

export function Markers(props: Props & { markers: readonly ChartMarker[] }): ReactNode {
  const { plot, x } = props.layout;
  const colors = useColors();
  const shown = props.markers
    .map(({ at, label }) => ({ at: x(at), label }))
    .filter(({ at }) => at >= plot.left && at <= plot.right)
    .sort((a, b) => a.at - b.at);

  let takenUpTo = plot.left;
  return shown.map(({ at, label }, index) => {
    const room = label.length * CHARACTER_WIDTH + 4;
    const fitsAfter = at + room <= (shown[index + 1]?.at ?? plot.right);
    const fitsBefore = at - room >= takenUpTo;
    takenUpTo = fitsAfter ? at + room : at;
    return (
      <Fragment key={index}>
        <Line
          x1={at}
          x2={at}
          y1={plot.top}
          y2={plot.bottom}
          stroke={colors.outline}
          strokeDasharray="3 4"
        />
        {(fitsAfter || fitsBefore) && (
          <Label
            x={at + (fitsAfter ? 4 : -4)}
            y={plot.bottom - 6}
            textAnchor={fitsAfter ? 'start' : 'end'}
          >
            {label}
          </Label>
        )}
      </Fragment>
    );
  });
}
