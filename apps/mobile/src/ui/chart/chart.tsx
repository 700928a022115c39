import {
  CHART_HEIGHT,
  layOutChart,
  startOfDay,
  type ChartData,
  type ChartPoint,
} from '@glomera/shared';
import { useMemo, useState, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import Svg from 'react-native-svg';
import { useFormat } from '../../i18n/use-format';
import { useClock, useToday } from '../clock';
import { Text } from '../text';
import { useLargeText } from '../use-cramped';
import { Axes, Bands, Markers } from './backdrop';
import { ChosenDot, Series } from './series';
import { useSpokenSummary } from './use-spoken-summary';

interface Props<Point extends ChartPoint> extends ChartData<Point> {
  /** What is charted, for the spoken summary. */
  label: string;
  unit: string;
  /** Stands beside the value in place of the unit, for a chart with no title. */
  caption?: string;
  /** A point's value in words, where the plain number won't do: `<2`, `120/80`, `Good`. */
  valueText?: (point: Point) => string;
  /** Shown at the end of the line above the chart, such as a `Badge`. */
  aside?: (point: Point) => ReactNode;
}

/** The value of the latest or the tapped point, over the chart. No points draw nothing. */
export function Chart<Point extends ChartPoint>(props: Props<Point>): ReactNode {
  const format = useFormat();
  const {
    label,
    unit,
    caption = unit,
    aside,
    valueText = ({ value }) => format.number(value),
    ...data
  } = props;
  const today = useToday();
  const isLargeText = useLargeText();
  const summary = useSpokenSummary(`${label}, ${unit}`, data.points, valueText);
  const [tapped, setTapped] = useState<{ index: number; at: string }>();

  // A tap holds only while its point is still in its place.
  const held = tapped && data.points[tapped.index]?.at === tapped.at;
  const chosen = data.points.at(held ? tapped.index : -1);
  if (!chosen) return null;

  const time = chosen.at.includes('T') ? `, ${format.time(chosen.at)}` : '';
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-center gap-x-2.5">
        <Text variant="value">{valueText(chosen)}</Text>
        <Text variant="detail" className={isLargeText ? 'max-w-full grow' : 'grow basis-1/3'}>
          {[caption, format.dayShort(chosen.at, today) + time].filter(Boolean).join(' · ')}
        </Text>
        {aside?.(chosen)}
      </View>
      <Plot {...data} summary={summary} chosen={chosen} onChoose={setTapped} />
    </View>
  );
}

interface PlotProps extends ChartData {
  summary: string;
  chosen: ChartPoint;
  onChoose: (choice: { index: number; at: string }) => void;
}

function Plot(props: PlotProps): ReactNode {
  const { points, bands, markers = [], from, to, covers, axis, summary, chosen, onChoose } = props;
  const today = useToday();
  const zoneOffset = Date.parse(today) - Date.parse(startOfDay(today, useClock().timeZone));
  const [width, setWidth] = useState(0);
  const layout = useMemo(
    () => layOutChart({ points, bands, from, to, covers, axis }, width, zoneOffset),
    [points, bands, from, to, covers, axis, width, zoneOffset],
  );

  function chooseNearest({ nativeEvent }: GestureResponderEvent): void {
    const choices = points.map(({ at, value }, index) => {
      // Height counts only enough to tell apart the points of one day.
      const upwards = (layout.y(value) - nativeEvent.locationY) / 100;
      return { index, at, away: Math.hypot(layout.x(at) - nativeEvent.locationX, upwards) };
    });
    onChoose(choices.reduce((best, choice) => (choice.away <= best.away ? choice : best)));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      className="web:select-none"
      style={{ height: CHART_HEIGHT }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={chooseNearest}
      onResponderMove={chooseNearest}
    >
      {width > 0 && (
        <View className="absolute inset-0" style={{ pointerEvents: 'none' }}>
          <Svg width={width} height={CHART_HEIGHT}>
            <Axes layout={layout} ruled={!axis || !bands} />
            <Bands layout={layout} />
            <Markers layout={layout} markers={markers} />
            <Series layout={layout} field="second" points={points} />
            <Series layout={layout} field="value" points={points} />
            <ChosenDot layout={layout} field="second" point={chosen} />
            <ChosenDot layout={layout} field="value" point={chosen} />
          </Svg>
        </View>
      )}
    </View>
  );
}
