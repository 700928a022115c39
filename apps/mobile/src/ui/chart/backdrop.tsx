import {
  bandBox,
  CHARACTER_WIDTH,
  clamp,
  timeTickLabel,
  type ChartLayout,
  type ChartMarker,
} from '@glomera/shared';
import { Fragment, type ReactNode } from 'react';
import { Line, Rect, Text, type TextProps } from 'react-native-svg';
import { useFormat } from '../../i18n/use-format';
import { useColors } from '../theme/theme';
import { fonts } from '../theme/tokens';
import { tones } from '../theme/tones';

interface Props {
  layout: ChartLayout;
}

function Label(props: TextProps): ReactNode {
  return <Text fontFamily={fonts.regular} fontSize={13} fill={useColors().muted} {...props} />;
}

export function Bands({ layout }: Props): ReactNode {
  const colors = useColors();
  return layout.bands.map((band, index) => {
    const { label, tone, strong, from } = band;
    const { left, right, top, bottom } = bandBox(layout, band);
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
        const label = timeTickLabel(layout, at, format);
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
