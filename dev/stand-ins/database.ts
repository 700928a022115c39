import type { SqlConnection, SqlValue } from '@glomera/mobile/src/platform/ports';
import { fromByteArray, toByteArray } from 'base64-js';

const BYTES = 'base64:';

function toStored(value: SqlValue): SqlValue {
  return value instanceof Uint8Array ? BYTES + fromByteArray(value) : value;
}

function fromStored([column, value]: [string, SqlValue]): [string, SqlValue] {
  const isBytes = typeof value === 'string' && value.startsWith(BYTES);
  return [column, isBytes ? toByteArray(value.slice(BYTES.length)) : value];
}

/** In a browser, expo-sqlite overwrites one row's blob with the next, so bytes are kept as text. */
export async function browserDatabase(connection: SqlConnection): Promise<SqlConnection> {
  // Here a write-ahead log needs sole use of the file. A short one is quick to read at launch.
  await connection.script('PRAGMA locking_mode = EXCLUSIVE; PRAGMA wal_autocheckpoint = 100');
  return {
    ...connection,
    async query<Row>(sql: string, values: SqlValue[] = []) {
      const rows = await connection.query<Record<string, SqlValue>>(sql, values.map(toStored));
      return rows.map((row) => Object.fromEntries(Object.entries(row).map(fromStored)) as Row);
    },
  };
}
