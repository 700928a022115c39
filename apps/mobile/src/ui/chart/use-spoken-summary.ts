import type { ChartPoint } from '@glomera/shared';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';

export function useSpokenSummary<Point extends ChartPoint>(
  label: string,
  points: readonly Point[],
  valueText: (point: Point) => string,
): string {
  const { t } = useTranslation();
  const format = useFormat();
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last) return label;

  const facts = {
    label,
    from: format.dayLong(first.at),
    to: format.dayLong(last.at),
    first: valueText(first),
    last: valueText(last),
    lowest: valueText(points.reduce((a, b) => (b.value < a.value ? b : a))),
    highest: valueText(points.reduce((a, b) => (b.value > a.value ? b : a))),
  };
  if (points.length === 1) return t('common.chart.single', facts);
  const extent = t('common.chart.summary', { ...facts, count: points.length });
  return `${extent} ${t('common.chart.extremes', facts)}`;
}
