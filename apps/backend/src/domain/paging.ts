import {
  ApiError,
  idSchema,
  instantSchema,
  invalidInput,
  type Instant,
  type Page,
} from '@glomera/shared';
import { z } from 'zod';

export interface PageQuery {
  cursor?: string;
  limit: number;
}

/** Where a page ended, in a list that is ordered by a time and then by an id. */
export type Position = [time: Instant, id: string];

export const CURSOR_SEPARATOR = '~';

export function readCursor(
  cursor: string | undefined,
  id: z.ZodType<string> = idSchema,
): Position | undefined {
  if (cursor === undefined) return undefined;
  const { data, error } = z
    .object({ cursor: z.tuple([instantSchema, id]) })
    .safeParse({ cursor: cursor.split(CURSOR_SEPARATOR) });
  if (error) throw new ApiError(invalidInput(error));
  return data.cursor;
}

/** Takes up to `limit + 1` rows: the extra one shows that another page follows. */
export function toPage<T>(rows: T[], limit: number, positionOf: (row: T) => Position): Page<T> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    next: last ? positionOf(last).join(CURSOR_SEPARATOR) : null,
  };
}
