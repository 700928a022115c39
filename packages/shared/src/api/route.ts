import { z } from 'zod';
import { LIMITS } from '../limits';

/** One REST route. The server, its OpenAPI document and the app's client all read these. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  /** Who may call it. Left out, any signed-in user; the link check comes on top. */
  access?: 'public' | 'patient' | 'doctor';
  /** The status of success, if not 200. */
  status?: number;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  reply: z.ZodType;
}

type Part = 'params' | 'query' | 'body';

/** What a caller passes. */
export type RouteInput<R extends Route> = { [P in Part & keyof R]: z.input<R[P]> };
/** What a handler gets, after validation. */
export type RouteRequest<R extends Route> = { [P in Part & keyof R]: z.output<R[P]> };
export type RouteReply<R extends Route> = z.output<R['reply']>;

export function routeUrl(route: Route, input: { params?: unknown; query?: unknown }): string {
  const params = (input.params ?? {}) as Record<string, unknown>;
  const encode = (value: unknown): string => encodeURIComponent(String(value));
  const path = route.path.replace(/:(\w+)/g, (_, name: string) => encode(params[name]));
  const query = Object.entries(input.query ?? {})
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${encode(value)}`);
  return query.length > 0 ? `${path}?${query.join('&')}` : path;
}

export const pageQuerySchema = z.object({
  /** `next` from the page before. */
  cursor: z
    .string()
    .regex(/^[\w.:~-]{1,200}$/)
    .optional(),
  limit: z.coerce.number<number>().int().min(1).max(LIMITS.pageItems).default(100),
});

export interface Page<T> {
  items: T[];
  next: string | null;
}

export function pageSchema<T>(item: z.ZodType<T>): z.ZodType<Page<T>> {
  return z.object({ items: z.array(item), next: z.string().nullable() });
}

/** Reads page after page, for lists that are known to be short or bounded by a window. */
export async function allPages<T>(
  read: (cursor: string | undefined) => Promise<Page<T>>,
): Promise<T[]> {
  const items: T[] = [];
  let cursor: string | undefined;
  do {
    const page = await read(cursor);
    items.push(...page.items);
    cursor = page.next ?? undefined;
  } while (cursor);
  return items;
}
