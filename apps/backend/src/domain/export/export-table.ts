import { flatMapBatches, type Batches } from './export-source';
import type { ExportWord } from './export-words';

export type Value = string | number | boolean | null | undefined;

export interface ExportTable {
  name: string;
  columns: ExportWord[];
  rows: Batches<Value[]>;
}

export function table<Row>(
  name: string,
  batches: Batches<Row>,
  columns: Partial<Record<ExportWord, (row: Row) => Value>>,
): ExportTable {
  const readers = Object.values(columns);
  return {
    name,
    columns: Object.keys(columns) as ExportWord[],
    rows: flatMapBatches<Row, Value[]>(batches, (row) => [readers.map((read) => read(row))]),
  };
}
