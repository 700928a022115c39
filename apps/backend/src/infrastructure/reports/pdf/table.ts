import { tones } from '@glomera/shared';
import type { Cell, RichCell, Table } from '../../../domain/reports/report';
import {
  divide,
  gap,
  rule,
  sideBySide,
  SMALL,
  stack,
  text,
  type Column,
  type Piece,
  type Sheet,
} from './sheet';

const GUTTER = 6;
const PADDING = gap(3);
const DASH: RichCell = { text: '—', tone: 'neutral' };

function cellPiece(sheet: Sheet, cell: Cell, column: Column & { align?: 'right' }): Piece {
  const { align } = column;
  const { strong, tone, note, ...rich }: RichCell =
    typeof cell === 'string' ? { text: cell } : (cell ?? DASH);
  const color = tone && tones[tone].text;
  const main = text(sheet, rich.text, column, { size: 9, strong, color, align });
  return note ? stack(main, text(sheet, note, column, { ...SMALL, align })) : main;
}

/** A piece per row. The header comes with the first row, and with any that opens a page. */
export function* tableRows(sheet: Sheet, table: Table, whole: Column): Generator<Piece> {
  const columns = divide(whole, table.columns, GUTTER);
  const titles = columns.map((column) =>
    text(sheet, column.title, column, { ...SMALL, align: column.align }),
  );
  const heading = stack(sideBySide(titles, 'bottom'), PADDING, rule(sheet, whole, 'outline'));
  for (const [index, cells] of table.rows.entries()) {
    const pieces = columns.map((column, at) => cellPiece(sheet, cells[at] ?? null, column));
    const row = stack(PADDING, sideBySide(pieces), PADDING, rule(sheet, whole));
    yield index === 0 ? stack(heading, row) : { ...row, heading };
  }
}
