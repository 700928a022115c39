import {
  creatinineFromMgdl,
  EGFR_AXIS,
  LAB_NAMES,
  STAGE_BANDS,
  STAGE_TONES,
} from '@glomera/shared';
import {
  ROWS_BESIDE_CHART,
  type ReportContext,
  type Section,
  type Table,
  type Tile,
} from './report';

export function egfrTile({ egfr, locale, words, format }: ReportContext): Tile {
  const { measure, unit } = LAB_NAMES[locale];
  const latest = egfr.at(-1);
  if (!latest) return { label: measure.egfr, value: null, lines: [words.noneInYear] };
  return {
    label: measure.egfr,
    value: String(latest.egfr),
    unit: unit.gfr,
    tone: STAGE_TONES[latest.stage],
    lines: [`${words.egfr.stage} ${latest.stage}`, format.day(latest.sampleDate)],
  };
}

export function egfrSection(context: ReportContext): Section {
  const { egfr, creatinineUnit, today, locale, words, format } = context;
  const { title, method, stage } = words.egfr;
  if (egfr.length === 0) return { title, blocks: [], notes: [words.noneInYear] };

  const { measure, unit } = LAB_NAMES[locale];
  const table: Table = {
    columns: [
      { title: words.date, width: 68 },
      { title: `${measure.creatinine}, ${unit[creatinineUnit]}`, width: 54, align: 'right' },
      { title: measure.egfr, width: 34, align: 'right' },
      { title: stage, width: 40, align: 'right' },
    ],
    rows: egfr
      .slice(-ROWS_BESIDE_CHART)
      .reverse()
      .map((result) => [
        format.day(result.sampleDate),
        result.unit === creatinineUnit
          ? format.number(result.creatinine)
          : format.number(creatinineFromMgdl(result.creatinineMgdl, creatinineUnit)),
        { text: String(result.egfr), strong: true },
        { text: result.stage, tone: STAGE_TONES[result.stage] },
      ]),
  };
  const points = egfr.map((result) => ({ at: result.sampleDate, value: result.egfr }));
  return {
    title,
    aside: `${measure.egfr}, ${unit.gfr} · ${method}`,
    blocks: [{ table, chart: { points, bands: STAGE_BANDS, axis: EGFR_AXIS, to: today } }],
    notes: [],
  };
}
