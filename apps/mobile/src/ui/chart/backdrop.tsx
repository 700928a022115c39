import {
  bandBox,
  CHARACTER_WIDTH,
  clamp,
  placeMarkers,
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
  const { plot } = props.layout;
  const colors = useColors();
  return placeMarkers(props.layout, props.markers).map(({ at, label, side }, index) => (
    <Fragment key={index}>
      <Line
        x1={at}
        x2={at}
        y1={plot.top}
        y2={plot.bottom}
        stroke={colors.outline}
        strokeDasharray="3 4"
      />
      {side && (
        <Label
          x={at + (side === 'after' ? 4 : -4)}
          y={plot.bottom - 6}
          textAnchor={side === 'after' ? 'start' : 'end'}
        >
          {label}
        </Label>
      )}
    </Fragment>
  ));
}
