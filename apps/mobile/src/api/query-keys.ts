import type { Route } from '@glomera/shared';
import type { QueryKey } from '@tanstack/react-query';

export const SERVER_QUERIES = 'server';
export const LOCAL_QUERIES = 'local';

/** Without `input`, or with part of it, the key matches every such call of the route. */
export function routeKey(route: Route, input?: object): QueryKey {
  return input ? [SERVER_QUERIES, route.path, input] : [SERVER_QUERIES, route.path];
}
