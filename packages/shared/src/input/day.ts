import { daySchema } from '../primitives';
import type { Day } from '../time/days';
import { problem, type Reading } from './problem';

const MONTH_NAMES = [
  ['january', 'января', 'январь'],
  ['february', 'февраля', 'февраль'],
  ['march', 'марта'],
  ['april', 'апреля', 'апрель'],
  ['may', 'мая', 'май'],
  ['june', 'июня', 'июнь'],
  ['july', 'июля', 'июль'],
  ['august', 'августа'],
  ['september', 'сентября', 'сентябрь'],
  ['october', 'октября', 'октябрь'],
  ['november', 'ноября', 'ноябрь'],
  ['december', 'декабря', 'декабрь'],
];

function monthNamedIn(text: string): number | undefined {
  const words = text.match(/[a-zа-я]{3,}/g) ?? [];
  const index = MONTH_NAMES.findIndex((names) =>
    words.some((word) => names.some((name) => name.startsWith(word))),
  );
  return index < 0 ? undefined : index + 1;
}

function assemble(year: string, month: string, day: string): Reading<Day> {
  if (year.length < 4) return { problem: problem('short_year') };
  const value = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return daySchema.safeParse(value).success ? { value } : { problem: problem('no_such_date') };
}

/** The one real date among the possible orders of the same numbers. */
function onlyReading(first: Reading<Day>, ...others: Reading<Day>[]): Reading<Day> {
  const days = new Set([first, ...others].flatMap((each) => ('value' in each ? each.value : [])));
  if (days.size > 1) return { problem: problem('ambiguous_date') };
  const [value] = days;
  return value ? { value } : first;
}

function readEightDigits(digits: string): Reading<Day> {
  const [first, second, year] = [digits.slice(0, 2), digits.slice(2, 4), digits.slice(4)];
  return onlyReading(
    assemble(year, second, first),
    assemble(year, first, second),
    assemble(digits.slice(0, 4), digits.slice(4, 6), digits.slice(6)),
  );
}

/** Reads `2027-01-07`, `7.1.2027`, `25/01/2027`, `Jan 7, 2027` or `7 января 2027 г.`. */
export function readDay(text: string): Reading<Day> {
  const typed = text.normalize('NFKC').trim().toLowerCase();
  if (typed === '') return { problem: problem('required') };
  if (/^\d{8}$/.test(typed)) return readEightDigits(typed);

  const [first, second, third, ...extra] = typed.match(/\d+/g) ?? [];
  const month = monthNamedIn(typed);
  if (month && first && second && !third) {
    const [year, day] = first.length === 4 ? [first, second] : [second, first];
    return assemble(year, String(month), day);
  }
  if (month || !first || !second || !third || extra.length > 0) {
    return { problem: problem('not_a_date') };
  }
  if (first.length === 4) return assemble(first, second, third);
  const dayFirst = assemble(third, second, first);
  // Dots always put the day first, and a Russian number pad types a comma for the dot.
  if (/^\d+[.,]/.test(typed)) return dayFirst;
  return onlyReading(dayFirst, assemble(third, first, second));
}
