import {
  addDays,
  CLINICAL_WORDS,
  daysBetween,
  WELLBEING_TONES,
  wellbeingLevelSchema,
} from '@glomera/shared';
import { present } from '../present';
import { type DayStrip, type ReportContext, type Section, type Tile } from './report';

const MOST_TICKS = 7;

export function wellbeingTile({ wellbeing, locale, words, format }: ReportContext): Tile {
  const label = words.wellbeing.title;
  const latest = wellbeing.at(-1);
  if (!latest) return { label, value: null, lines: [words.noneInPeriod] };
  return {
    label,
    value: CLINICAL_WORDS[locale].wellbeing[latest.level],
    tone: WELLBEING_TONES[latest.level],
    lines: [format.day(latest.day)],
  };
}

function stripOf({ wellbeing, from, today, locale, words, format }: ReportContext): DayStrip {
  const levelOn = new Map(wellbeing.map(({ day, level }) => [day, level]));
  const days = Array.from({ length: daysBetween(from, today) + 1 }, (_, at) => addDays(from, at));
  const tickEvery = 7 * Math.ceil(days.length / 7 / MOST_TICKS);
  return {
    levels: days.map((day) => levelOn.get(day)),
    ticks: days.flatMap((day, index) =>
      daysBetween(day, today) % tickEvery === 0 ? { index, label: format.dayShort(day) } : [],
    ),
    scale: wellbeingLevelSchema.options.map((level) => ({
      level,
      label: CLINICAL_WORDS[locale].wellbeing[level],
      total: words.wellbeing.days(wellbeing.filter((entry) => entry.level === level).length),
    })),
  };
}

export function wellbeingSection(context: ReportContext): Section {
  const { wellbeing, words, format } = context;
  const { title, marked, critical, replaced } = words.wellbeing;
  if (wellbeing.length === 0) return { title, blocks: [], notes: [words.noneInPeriod] };

  const strip = stripOf(context);
  const criticalDays = wellbeing.flatMap(({ day, level, criticalAt }) => {
    if (level === 'critical') return format.dayShort(day);
    return criticalAt ? `${format.dayShort(day)} (${replaced})` : [];
  });
  return {
    title,
    aside: marked(wellbeing.length, strip.levels.length),
    blocks: [{ strip }],
    notes: present(criticalDays.length > 0 && `${critical}: ${criticalDays.join(', ')}`),
  };
}
