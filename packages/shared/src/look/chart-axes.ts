import { DAY_MS } from '../time/clock';

export type Span = readonly [number, number];

export function spanOf(values: readonly number[]): Span {
  return [values.reduce((a, b) => Math.min(a, b)), values.reduce((a, b) => Math.max(a, b))];
}

export const clamp = (value: number, low: number, high: number): number =>
  Math.min(Math.max(value, low), high);

/** Maps one span onto another. A span of no length maps to the middle. */
export function scale([from, to]: Span, [start, end]: Span): (value: number) => number {
  return (value) => start + (end - start) * (to === from ? 0.5 : (value - from) / (to - from));
}

export function linePath(points: readonly (readonly [x: number, y: number])[]): string {
  return points.map(([x, y], at) => `${at ? 'L' : 'M'}${x.toFixed(1)} ${y.toFixed(1)}`).join('');
}

function multiples(step: number, [from, to]: Span): number[] {
  const first = Math.ceil(from / step);
  return Array.from({ length: Math.floor(to / step) - first + 1 }, (_, at) => (first + at) * step);
}

/** A few round values that enclose the span with room to spare, and never go below zero. */
export function valueTicks([low, high]: Span): number[] {
  const margin = Math.max((high - low) * 0.1, high * 0.01) || 1;
  const rough = (high - low + 2 * margin) / 5;
  const magnitude = 10 ** Math.floor(Math.log10(rough));
  const step = ([1, 2, 5].find((factor) => factor * magnitude >= rough) ?? 10) * magnitude;
  const steps: Span = [
    Math.max(0, Math.floor((low - margin) / step)),
    Math.ceil((high + margin) / step),
  ];
  return multiples(1, steps).map((count) => Number((count * step).toPrecision(12)));
}

const monthNumber = (at: number): number =>
  new Date(at).getUTCFullYear() * 12 + new Date(at).getUTCMonth();

export interface TimeTicks {
  unit: 'day' | 'month' | 'year';
  ticks: number[];
}

/** At most `most` starts of days, months or years within the span. */
export function timeTicks(span: Span, most: number): TimeTicks {
  const days = [1, 2, 3, 7, 14].find((step) => (span[1] - span[0]) / (step * DAY_MS) < most);
  if (days) return { unit: 'day', ticks: multiples(days * DAY_MS, span) };

  const months: Span = [monthNumber(span[0] - 1) + 1, monthNumber(span[1])];
  const fits = (step: number): boolean => multiples(step, months).length <= most;
  const step = [1, 2, 3, 4, 6, 12, 24, 60, 120, 240].find(fits) ?? 600;
  return {
    unit: step < 12 ? 'month' : 'year',
    ticks: multiples(step, months).map((month) => Date.UTC(Math.floor(month / 12), month % 12)),
  };
}
