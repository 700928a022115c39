import {
  dailyDoseChanges,
  doseText,
  LAB_NAMES,
  labTrend,
  levelStanding,
  scaleOf,
  STANDING_TONES,
  tacrolimusLevel,
  targetBands,
  targetOn,
  targetText,
  TROUGH_WINDOW_DAYS,
  type LabResult,
} from '@glomera/shared';
import { summariseTacrolimus } from '../patients/tacrolimus-summary';
import { present } from '../present';
import {
  ROWS_BESIDE_CHART,
  type ReportContext,
  type RichCell,
  type Section,
  type Table,
  type Tile,
} from './report';

export function followsTacrolimus({ labs, tacrolimusDoses }: ReportContext): boolean {
  return tacrolimusDoses.length > 0 || labs.some(tacrolimusLevel);
}

function standingOf(lab: LabResult, { targets, words, format }: ReportContext): RichCell {
  const standing = levelStanding(lab, targets);
  const tone = STANDING_TONES[standing];
  const target = tone !== 'neutral' && targetOn(targets, lab.takenAt);
  const parts = present(words.tacrolimus.standing[standing], target && targetText(target, format));
  return { text: parts.join(' '), tone };
}

function statisticsOf({ labs, targets, today, words, format }: ReportContext): string {
  const summary = summariseTacrolimus(labs, targets, today);
  const figures = (['variability', 'timeInRange'] as const).flatMap((name) => {
    const percent = summary[name];
    return percent === null ? [] : `${words.tacrolimus[name]}: ${format.percent(percent)}.`;
  });
  return [words.tacrolimus.troughs(summary.troughs, TROUGH_WINDOW_DAYS), ...figures].join(' ');
}

export function tacrolimusTile(context: ReportContext): Tile {
  const { labs, locale, words, format } = context;
  const { type, unit } = LAB_NAMES[locale];
  const latest = labTrend(labs, 'level', locale).points.at(-1);
  if (!latest) return { label: type.tacrolimus, value: null, lines: [words.noneInYear] };
  const { text, tone } = standingOf(latest.lab, context);
  const lines = [text, format.day(latest.at)];
  return { label: type.tacrolimus, value: latest.text, unit: unit.ngml, tone, lines };
}

export function tacrolimusSection(context: ReportContext): Section {
  const { labs, targets, tacrolimusDoses, today, locale, words, format } = context;
  const { measure, unit } = LAB_NAMES[locale];
  const { points } = labTrend(labs, 'level', locale);
  const [first] = points;
  if (!first) return { title: measure.tacrolimus, blocks: [], notes: [words.noneInYear] };

  const table: Table = {
    columns: [
      { title: words.date, width: 68 },
      { title: unit.ngml, width: 32, align: 'right' },
      { title: '', width: 114, align: 'right' },
    ],
    rows: points
      .slice(-ROWS_BESIDE_CHART)
      .reverse()
      .map(({ at, text, lab }) => [
        format.day(at),
        { text, strong: true },
        standingOf(lab, context),
      ]),
  };
  const markers = dailyDoseChanges(tacrolimusDoses)
    .filter(({ day }) => day >= first.at && day <= today)
    .map((change) => ({ at: change.day, label: doseText(change.amount, change.unit, locale) }));
  const covers = scaleOf('tacrolimus', 'ngml');
  const legend = present(
    targetOn(targets, today) && words.tacrolimus.band,
    markers.length > 0 && words.tacrolimus.lines,
    points.some(({ hollow }) => hollow) && words.tacrolimus.rings,
  );
  return {
    title: measure.tacrolimus,
    aside: unit.ngml,
    blocks: [
      { table, chart: { points, markers, covers, bands: targetBands(targets, format), to: today } },
    ],
    notes: present(statisticsOf(context), legend.join(' ')),
  };
}
