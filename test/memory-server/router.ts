import { envelopeOf } from '@glomera/dev/stand-ins/envelope';
import type { Caller } from '@glomera/dev/stand-ins/in-process-sockets';
import {
  API_ERRORS,
  ApiError,
  type Page,
  type Route,
  type RouteReply,
  type RouteRequest,
} from '@glomera/shared';

type Handler<R extends Route> = (
  request: RouteRequest<R>,
  caller: Caller,
) => RouteReply<R> extends null ? unknown : RouteReply<R>;

interface Endpoint {
  route: Route;
  pattern: RegExp;
  handle(request: object, caller?: Caller): unknown;
}

/** Answers `fetch` from the shared routes, which give the path, access and input schemas. */
export class Router {
  private readonly endpoints: Endpoint[] = [];

  constructor(private readonly admit: (accessToken: string, route: Route) => Caller) {}

  on<R extends Route>(route: R, handle: Handler<R>): void {
    const pattern = new RegExp(`^${route.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
    this.endpoints.push({ route, pattern, handle });
  }

  fetch(address: string, init: RequestInit): Response {
    const url = new URL(address);
    const endpoint = this.endpoints.find(
      ({ route, pattern }) => route.method === init.method && pattern.test(url.pathname),
    );
    const envelope = envelopeOf(() => {
      if (!endpoint) throw new ApiError('not_found');
      return this.call(endpoint, url, init);
    });
    const status = envelope.success ? endpoint?.route.status : API_ERRORS[envelope.error.code][0];
    return new Response(JSON.stringify(envelope), { status });
  }

  private call({ route, pattern, handle }: Endpoint, url: URL, init: RequestInit): unknown {
    const token = new Headers(init.headers).get('authorization')?.replace('Bearer ', '') ?? '';
    const caller = route.access === 'public' ? undefined : this.admit(token, route);
    const request = {
      params: route.params?.parse({ ...pattern.exec(decodeURIComponent(url.pathname))?.groups }),
      query: route.query?.parse(Object.fromEntries(url.searchParams)),
      body: route.body?.parse(JSON.parse(String(init.body ?? null))),
    };
    return handle(request, caller);
  }
}

interface PageQuery {
  cursor?: string;
  limit: number;
}

/** The cursor is the key of the last item on the page before. */
export function pageOf<T>(
  all: T[],
  keyOf: (item: T) => string,
  { cursor, limit }: PageQuery,
): Page<T> {
  const rest = all.slice(all.findIndex((item) => keyOf(item) === cursor) + 1);
  return {
    items: rest.slice(0, limit),
    next: rest.length > limit ? keyOf(rest[limit - 1]!) : null,
  };
}
