import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from '../ports';

export async function openExpoDatabase(): Promise<SqlConnection> {
  const database = await openDatabaseAsync('glomera.db');
  return {
    script: (sql) => database.execAsync(sql),
    query: (sql, values = []) => database.getAllAsync(sql, values),
  };
}
