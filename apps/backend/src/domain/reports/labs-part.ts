import {
  LAB_NAMES,
  LAB_PANELS,
  labLines,
  labTitle,
  type LabLine,
  type LabResult,
  type LabType,
} from '@glomera/shared';
import { present } from '../present';
import { type ReportContext, type Section, type Table } from './report';

const MOST_RESULTS = 3;

const valueText = ({ value, unit }: LabLine): string | null => value && `${value} ${unit}`.trim();

function panelTable(type: LabType, labs: LabResult[], context: ReportContext): Table {
  const { locale, words, format } = context;
  const titles = Object.values(LAB_PANELS[type]).map((each) => LAB_NAMES[locale].measure[each]);
  return {
    columns: [words.date, ...titles].map((title, index) => ({
      title,
      width: index === 0 ? 1 : 5 / titles.length,
    })),
    rows: labs.map((lab) => [format.day(lab.takenAt), ...labLines(lab, locale).map(valueText)]),
  };
}

function findingsTable(labs: LabResult[], { locale, words, format }: ReportContext): Table {
  return {
    columns: [
      { title: words.date, width: 1 },
      { title: words.labs.test, width: 1.25 },
      { title: words.labs.result, width: 3.75 },
    ],
    rows: labs.map((lab) => {
      const values = labLines(lab, locale).map((line) => `${line.name}:\u00a0${valueText(line)}`);
      const [text, note] = present(values.join(' · '), lab.conclusion);
      const files = lab.attachmentIds.length;
      return [
        format.day(lab.takenAt),
        { text: labTitle(lab, locale), note: files > 0 ? `${words.labs.files}: ${files}` : '' },
        text ? { text, note } : null,
      ];
    }),
  };
}

/** For each kind, the period's latest results or else the last one before it. */
export function labSections(context: ReportContext): Section[] {
  const { labs, from, locale, words } = context;

  function section(
    title: string,
    types: LabType[],
    tableOf: (shown: LabResult[]) => Table,
  ): Section | null {
    const all = labs.filter(({ type }) => types.includes(type)).reverse();
    if (all.length === 0) return null;
    const inPeriod = all.filter(({ takenAt }) => takenAt >= from).length;
    const shown = all.slice(0, Math.min(inPeriod, MOST_RESULTS) || 1);
    const [aside] = present(
      inPeriod === 0 && words.labs.beforePeriod,
      inPeriod > shown.length && words.latestOf(shown.length, inPeriod),
    );
    return { title, aside, blocks: [{ table: tableOf(shown) }], notes: [] };
  }

  const sections = present(
    ...(['cbc', 'urinalysis'] as const).map((type) =>
      section(LAB_NAMES[locale].type[type], [type], (shown) => panelTable(type, shown, context)),
    ),
    section(words.labs.others, ['ultrasound', 'other'], (shown) => findingsTable(shown, context)),
  );
  return sections.length > 0
    ? sections
    : [{ title: words.labs.title, blocks: [], notes: [words.noneInYear] }];
}
