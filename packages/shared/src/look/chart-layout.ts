import type { PlainFormat } from '../text/format';
import { DAY_MS, toInstant, type Instant } from '../time/clock';
import type { Day } from '../time/days';
import type { Tone } from './tones';
import {
  clamp,
  scale,
  spanOf,
  timeTicks,
  valueTicks,
  type Span,
  type TimeTicks,
} from './chart-axes';

export interface ChartPoint {
  at: Day | Instant;
  value: number;
  /** A second series, such as diastolic pressure. */
  second?: number;
  /** Not comparable with the rest: drawn as a ring, off the line. */
  hollow?: boolean;
}

export interface ChartBand {
  label: string;
  tone: Tone;
  /** A deeper tint, to tell neighbours of one tone apart. */
  strong?: boolean;
  min?: number;
  max?: number;
  from?: Day;
  until?: Day;
}

export interface ChartMarker {
  at: Day | Instant;
  label: string;
}

export interface ChartData<Point extends ChartPoint = ChartPoint> {
  /** Oldest first. */
  points: readonly Point[];
  bands?: readonly ChartBand[];
  markers?: readonly ChartMarker[];
  /** The time axis covers these days as well as the points. */
  from?: Day;
  to?: Day;
  /** The value axis covers these as well as the points. */
  covers?: readonly number[];
  /** A fixed value axis, which grows only for a point outside it. */
  axis?: { span: Span; ticks: readonly number[] };
}

export interface ChartLayout {
  plot: { left: number; right: number; top: number; bottom: number };
  x: (at: Day | Instant | number) => number;
  y: (value: number) => number;
  bands: readonly ChartBand[];
  valueTicks: readonly number[];
  timeTicks: TimeTicks;
}

export const CHART_HEIGHT = 236;
/** About how wide a character of an axis label is. */
export const CHARACTER_WIDTH = 8;

/** Closer than this on average, dots would only thicken the line. */
export const DOT_SPACING = 9;

const INSET = 16;
const TIME_AXIS_HEIGHT = 24;
const TIME_LABEL_WIDTH = 60;

/** `zoneOffset` moves instants onto the wall clock, where calendar days already are. */
export function layOutChart(data: ChartData, width: number, zoneOffset: number): ChartLayout {
  const time = (at: string): number => Date.parse(at) + (at.includes('T') ? zoneOffset : 0);
  const edges = [data.from, data.to].filter((day) => day !== undefined);
  const [first, last] = spanOf([...data.points.map(({ at }) => at), ...edges].map(time));
  const times: Span = [Math.floor(first / DAY_MS) * DAY_MS, last];

  const bands = (data.bands ?? []).filter(
    ({ from, until }) => (!from || time(from) <= last) && (!until || time(until) > times[0]),
  );
  const values = [
    ...data.points.flatMap(({ value, second }) => [value, second ?? value]),
    ...(data.covers ?? []),
    ...bands.flatMap(({ min, max }) => [min, max]).filter((value) => value !== undefined),
  ];
  const ticks = data.axis?.ticks ?? valueTicks(spanOf(values));
  const valueSpan = spanOf(data.axis ? [...data.axis.span, spanOf(values)[1] * 1.05] : ticks);

  const widest = (labels: string[]): number =>
    Math.max(0, ...labels.map((label) => label.length)) * CHARACTER_WIDTH;
  const left = widest(ticks.map(String)) + 8;
  const labelsAtEdge = widest(bands.filter(({ until }) => !until).map(({ label }) => label));
  const across: Span = [left + INSET, width - INSET - Math.min(labelsAtEdge, 40)];
  const plot = { left, right: width, top: 8, bottom: CHART_HEIGHT - TIME_AXIS_HEIGHT };
  const toX = scale(times, across);

  return {
    plot,
    x: (at) => {
      const moment = typeof at === 'number' ? at : time(at);
      // With one moment on the axis, any other lies beyond an edge.
      return times[0] === last ? toX(last) + Math.sign(moment - last) * width : toX(moment);
    },
    y: scale(valueSpan, [plot.bottom, plot.top]),
    bands,
    valueTicks: ticks,
    timeTicks: timeTicks(times, Math.max(2, Math.floor((width - left) / TIME_LABEL_WIDTH))),
  };
}

export function bandBox(
  { plot, x, y }: ChartLayout,
  { min, max, from, until }: ChartBand,
): ChartLayout['plot'] {
  const left = from ? clamp(x(from), plot.left, plot.right) : plot.left;
  const right = until ? clamp(x(until), left, plot.right) : plot.right;
  const top = max === undefined ? plot.top : y(max);
  const bottom = min === undefined ? plot.bottom : y(min);
  return { left, right, top, bottom };
}

/** The markers within the plot, each with the side on which its label has room, if any. */
export function placeMarkers(
  { plot, x }: ChartLayout,
  markers: readonly ChartMarker[],
): { at: number; label: string; side: 'after' | 'before' | null }[] {
  const shown = markers
    .map(({ at, label }) => ({ at: x(at), label }))
    .filter(({ at }) => at >= plot.left && at <= plot.right)
    .sort((a, b) => a.at - b.at);

  let takenUpTo = plot.left;
  return shown.map(({ at, label }, index) => {
    const room = label.length * CHARACTER_WIDTH + 4;
    const fitsAfter = at + room <= (shown[index + 1]?.at ?? plot.right);
    const fitsBefore = at - room >= takenUpTo;
    takenUpTo = fitsAfter ? at + room : at;
    return { at, label, side: fitsAfter ? 'after' : fitsBefore ? 'before' : null };
  });
}

export function timeTickLabel(layout: ChartLayout, at: number, format: PlainFormat): string {
  const day = toInstant(at).slice(0, 10);
  if (layout.timeTicks.unit === 'day') return format.dayShort(day);
  return layout.timeTicks.unit === 'year' ? day.slice(0, 4) : format.month(day, 'short');
}
