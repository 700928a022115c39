import type { DecimalMark, Locale } from '@glomera/shared';
import { stringify, type Options } from 'csv-stringify/sync';
import type { ExportTable } from '../../domain/export/export-table';
import { exportWord } from '../../domain/export/export-words';
import { spreadsheetText } from '../../domain/export/spreadsheet-text';

/** As Excel opens it: the byte order mark makes it read UTF-8, and its region sets the separator. */
export async function* csvText(
  table: ExportTable,
  locale: Locale,
  decimalMark: DecimalMark,
): AsyncIterable<string> {
  const [delimiter, mark] = decimalMark === 'comma' ? [';', ','] : [',', '.'];
  const options: Options = {
    delimiter,
    record_delimiter: 'windows',
    quoted_match: /[\r\n]/,
    cast: {
      string: spreadsheetText,
      number: (value) => String(value).replace('.', mark),
      boolean: (value) => exportWord(value ? 'yes' : 'no', locale),
    },
  };
  const titles = table.columns.map((column) => exportWord(column, locale));
  yield stringify([titles], { ...options, bom: true });
  for await (const rows of table.rows) yield stringify(rows, options);
}
