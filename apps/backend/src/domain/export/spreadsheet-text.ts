// A spreadsheet that expects the other separator splits cells and rows inside quoted text too.
const FORMULA_START = /(^|[,;\t\r\n])(?=[" ]*[-=+@－＝＋＠])/g;
/** `2-4` and `7.4` open as days in April, and `007` as 7. */
const DATE_LOOKALIKE = /^(\d{1,2} ?[-./] ?\d+([-./]\d+)?|0\d+)$/;

/** Puts an apostrophe wherever a spreadsheet would run or rewrite the text. */
export function spreadsheetText(text: string): string {
  return DATE_LOOKALIKE.test(text) ? `'${text}` : text.replace(FORMULA_START, "$1'");
}
