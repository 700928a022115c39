import { z } from 'zod';
import {
  boundsOf,
  measureProblem,
  MEASURES,
  unitSchema,
  type Measure,
  type Unit,
} from '../clinical/measures';
import { readDecimal } from '../input/decimal';
import { problem, type ProblemCode, type Reading } from '../input/problem';
import {
  COMPARATOR_SPELLINGS,
  COMPARATORS,
  LAB_WORDS,
  OUT_OF_RANGE_MARK,
  UNIT_SPELLINGS,
  WORD_SPELLINGS,
  type LabWord,
} from './lab-spellings';

/** What a printed value means. Numbers stay in the unit that they were entered in. */
export const labReadingSchema = z.discriminatedUnion('form', [
  z.object({
    form: z.literal('number'),
    value: z.number(),
    comparator: z.enum(COMPARATORS).optional(),
    unit: unitSchema,
  }),
  z.object({ form: z.literal('range'), low: z.number(), high: z.number(), unit: unitSchema }),
  z.object({ form: z.literal('word'), word: z.enum(LAB_WORDS) }),
]);

export type LabReading = z.infer<typeof labReadingSchema>;

interface Forms {
  words: LabWord[];
  takesRange?: true;
  /** Said of text in no known form. It lists the forms. */
  unreadable: ProblemCode;
}

const NUMBERS_ONLY: Forms = { words: [], unreadable: 'not_a_number' };
const CELL_COUNT: Forms = { words: LAB_WORDS, takesRange: true, unreadable: 'not_a_cell_count' };
const FORMS: Partial<Record<Measure, Forms>> = {
  protein: {
    words: ['negative', 'trace', 'plus1', 'plus2', 'plus3', 'plus4'],
    unreadable: 'not_a_protein_value',
  },
  leukocytes: CELL_COUNT,
  erythrocytes: CELL_COUNT,
};

/** Russian sheets may list three fields of view, as in `1-0-2`. */
const RANGE = /^\d+(-\d+){1,2}$/;

function tidy(text: string): string {
  return text
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/ ?[-‐‑‒–—−] ?/g, '-')
    .replace(/ ?[/\\] ?/g, '/')
    .trim()
    .replace(OUT_OF_RANGE_MARK, '')
    .replace(/([a-zа-я])\.$/, '$1');
}

function readNumber(measure: Measure, text: string, unit: Unit): Reading<number> {
  // `250,000` platelets are 250 whichever way the comma is meant, but `1,200` are not.
  const mayBeThousands = Number(text.replace(',', '')) <= boundsOf(measure, unit).max;
  const reading = readDecimal(text, { mayBeThousands });
  if ('problem' in reading) return reading;
  // No analyser counts platelets to three places, so that point marks thousands.
  if (measure === 'platelets' && /^1\.\d{3}$/.test(text)) return { problem: problem('not_whole') };
  const isPerLitre = measure === 'specificGravity' && reading.value >= 1000;
  const value = isPerLitre ? reading.value / 1000 : reading.value;
  const message = measureProblem(measure, value, unit);
  return message ? { problem: message } : { value };
}

function readRange(measure: Measure, text: string, unit: Unit): Reading<LabReading> {
  const counts = text.split('-').map(Number);
  const [low, high] = [Math.min(...counts), Math.max(...counts)];
  const message = measureProblem(measure, high, unit);
  return message ? { problem: message } : { value: { form: 'range', low, high, unit } };
}

/** Reads a value as a lab sheet prints it. A unit in the text outranks the one chosen beside it. */
export function readLabValue(
  measure: Measure,
  typed: string,
  chosenUnit: Unit = MEASURES[measure].units[0],
): Reading<LabReading> {
  const whole = tidy(typed);
  if (whole === '') return { problem: problem('required') };
  const { words, takesRange, unreadable } = FORMS[measure] ?? NUMBERS_ONLY;
  const unit =
    MEASURES[measure].units.find((each) => UNIT_SPELLINGS[each]?.test(whole)) ?? chosenUnit;
  const text = tidy(whole.replace(UNIT_SPELLINGS[unit] ?? '', ''));

  const word = words.find((each) => WORD_SPELLINGS[each].test(text));
  if (word) return { value: { form: 'word', word } };
  if (takesRange && RANGE.test(text)) return readRange(measure, text, unit);

  const comparator = COMPARATORS.find((each) => COMPARATOR_SPELLINGS[each].test(text));
  const digits = comparator ? text.replace(COMPARATOR_SPELLINGS[comparator], '') : text;
  // `+5` is a mistyped dipstick grade, not five grams.
  if (digits === '' || digits.includes('+')) return { problem: problem(unreadable) };
  const number = readNumber(measure, digits, unit);
  if ('problem' in number)
    return number.problem === 'not_a_number' ? { problem: problem(unreadable) } : number;
  return { value: { form: 'number', ...number, ...(comparator && { comparator }), unit } };
}
