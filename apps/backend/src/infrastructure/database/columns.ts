import type { Instant } from '@glomera/shared';
import { sql, type AnyColumn, type SQL } from 'drizzle-orm';
import { customType } from 'drizzle-orm/pg-core';
import type { Position } from '../../domain/paging';

export function parseInstant(timestamp: string): Instant {
  return new Date(timestamp).toISOString();
}

export const instant = customType<{ data: Instant; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  fromDriver: parseInstant,
});

/** Text that compares byte by byte, as JavaScript does, whatever the database's locale. */
export const identifier = customType<{ data: string }>({ dataType: () => 'text COLLATE "C"' });

/** SQL that spells a timestamp as an `Instant`, for JSON that PostgreSQL builds. */
export function instantText(expression: string): string {
  return `to_char(${expression} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** The rows that follow `position` in a list that is ordered newest first. */
export function olderThan(time: AnyColumn, id: AnyColumn, position?: Position): SQL | undefined {
  return position && sql`(${time}, ${id}) < (${position[0]}, ${position[1]})`;
}
