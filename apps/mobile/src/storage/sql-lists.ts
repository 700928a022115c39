import type { SqlConnection, SqlValue } from '../platform/ports';

const ROWS_PER_STATEMENT = 200;

/** Matches any item of a list that is bound as one JSON value. */
export const IN_LIST = 'IN (SELECT value FROM json_each(?))';

/** Runs `statement VALUES (…), (…)`. Each call crosses into native code, so rows go in bulk. */
export async function insertRows(
  sql: SqlConnection,
  statement: string,
  rows: SqlValue[][],
): Promise<void> {
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const chunk = rows.slice(start, start + ROWS_PER_STATEMENT);
    const places = chunk.map((row) => `(${row.map(() => '?').join()})`).join();
    await sql.query(`${statement} VALUES ${places}`, chunk.flat());
  }
}
