import { LAB_NAMES, mean, spanOf, vitalTrend } from '@glomera/shared';
import type { Cell, ReportContext, Section, Table } from './report';

const SERIES = [
  { series: 'pressure', decimals: 0 },
  { series: 'pulse', decimals: 0 },
  { series: 'temperature', decimals: 1 },
  { series: 'weight', decimals: 1 },
  { series: 'urineOutput', decimals: 0 },
] as const;

export function vitalSection({ vitals, locale, words, format }: ReportContext): Section {
  const names = LAB_NAMES[locale];
  const { title, measure, pressure, latest, range, count } = words.vitals;

  const rows = SERIES.flatMap(({ series, decimals }): Cell[][] => {
    const { unit, points } = vitalTrend(vitals, series);
    const last = points.at(-1);
    if (!unit || !last) return [];
    const lines = [points.map(({ value }) => value)];
    if (series === 'pressure') lines.push(points.flatMap(({ second }) => second ?? []));
    const figure = (pick: (values: number[]) => readonly number[], between = '/'): string =>
      lines
        .map((values) =>
          [...new Set(pick(values).map((each) => format.fixed(each, decimals)))].join('–'),
        )
        .join(between);
    return [
      [
        `${series === 'pressure' ? pressure : names.measure[series]}, ${names.unit[unit]}`,
        { text: figure((values) => values.slice(-1)), strong: true },
        format.day(last.at),
        figure((values) => [mean(values)]),
        figure(spanOf, ' / '),
        String(points.length),
      ],
    ];
  });
  if (rows.length === 0) return { title, blocks: [], notes: [words.noneInPeriod] };

  const columns: Table['columns'] = [
    { title: measure, width: 130 },
    { title: latest, width: 66 },
    { title: words.date, width: 86 },
    { title: words.vitals.mean, width: 70 },
    { title: range, width: 100 },
    { title: count, width: 60, align: 'right' },
  ];
  return { title, blocks: [{ table: { columns, rows } }], notes: [] };
}
