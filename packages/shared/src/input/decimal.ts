import { problem, type Reading } from './problem';

const DECIMAL = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const SPACED_THOUSANDS = /^[+-]?\d{1,3}( \d{3})+([.,]\d*)?$/;
const COMMA_OR_THOUSANDS = /^[1-9]\d{0,2},\d{3}$/;

interface DecimalOptions {
  /** Set where values reach a thousand, so that `1,000` has two readings and is refused. */
  mayBeThousands?: boolean;
}

function tidy(text: string): string {
  const spaced = text
    // Full-width forms only: folding a superscript too would read 10² as 102.
    .replace(/[\uff01-\uff5e]/g, (character) => character.normalize('NFKC'))
    .replace(/\s/g, ' ')
    .replace(/[\u200b-\u200f]/g, '')
    .replace('−', '-')
    .replace(/\s*([.,])\s*/g, '$1')
    .trim();
  return SPACED_THOUSANDS.test(spaced) ? spaced.replaceAll(' ', '') : spaced;
}

export function readDecimal(text: string, options: DecimalOptions = {}): Reading<number> {
  const typed = tidy(text);
  if (typed === '') return { problem: problem('required') };
  if (!DECIMAL.test(typed)) {
    const hasSeveralSeparators = /^\d*([.,]\d*){2,}$/.test(typed);
    return { problem: problem(hasSeveralSeparators ? 'several_separators' : 'not_a_number') };
  }
  const value = Number(typed.replace(',', '.'));
  if (!Number.isFinite(value)) return { problem: problem('not_a_number') };
  if (options.mayBeThousands && COMMA_OR_THOUSANDS.test(typed)) {
    const readings = { whole: typed.replace(',', ''), decimal: String(value) };
    return { problem: problem('ambiguous_thousands', readings) };
  }
  return { value };
}

/** A number typed with a decimal point or comma, or null. */
export function parseDecimal(text: string): number | null {
  const reading = readDecimal(text);
  return 'value' in reading ? reading.value : null;
}
