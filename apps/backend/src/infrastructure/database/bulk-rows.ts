type Value = string | number | null | undefined;

/** By column name: its SQL type, and the getter of a row's value. */
export type BulkColumns<Row> = Record<
  string,
  [type: string, getValue: (row: Row, index: number) => Value]
>;

const NULL_MARKER = '~';

/**
 * Encodes `rows` as one parameter per column, with one line per row. JSON needs no escaping in this
 * format, unlike in an array literal. Free text must be JSON-encoded, since a value may not be
 * empty, contain a newline or equal `NULL_MARKER`.
 */
export function encodeBulkRows<Row>(columns: BulkColumns<Row>, rows: Row[]): string[] {
  return Object.values(columns).map(([, getValue]) =>
    rows.map((row, index) => getValue(row, index) ?? NULL_MARKER).join('\n'),
  );
}

/** SQL that decodes the parameters from `encodeBulkRows`, which start at `$<firstParameter>`. */
export function selectBulkRows<Row>(columns: BulkColumns<Row>, firstParameter: number): string {
  const selectList = Object.entries(columns).map(([name, [type]], index) => {
    const lines = `string_to_array($${firstParameter + index}, E'\\n', '${NULL_MARKER}')`;
    // The subquery hides the row count, so PostgreSQL reuses one plan for batches of any size.
    return `unnest((select ${lines}))::${type} as ${name}`;
  });
  return `select ${selectList.join()}`;
}
