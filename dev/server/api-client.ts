import {
  ApiError,
  routeUrl,
  type Envelope,
  type Route,
  type RouteInput,
  type RouteReply,
} from '@glomera/shared';

export interface RawInput {
  params?: unknown;
  query?: unknown;
  body?: unknown;
}

/** The input may be left out where a route takes none. */
type InputArguments<R extends Route> = keyof RouteInput<R> extends never
  ? []
  : [input: RouteInput<R>];

/** A plain client of the API, for scripts and tests. */
export class ApiClient {
  constructor(
    readonly url: string,
    private readonly headers: Record<string, string> = {},
  ) {}

  /** Gives the reply's data, or throws its `ApiError`. */
  async call<R extends Route>(route: R, ...[input]: InputArguments<R>): Promise<RouteReply<R>> {
    const response = await this.send(route, input);
    const envelope = (await response.json()) as Envelope<RouteReply<R>>;
    if (!envelope.success) throw new ApiError(envelope.error);
    return envelope.data;
  }

  send(route: Route, input: RawInput = {}): Promise<Response> {
    const json = input.body !== undefined && {
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(input.body),
    };
    return this.fetch(routeUrl(route, input), { method: route.method, ...json });
  }

  fetch(path: string, init: RequestInit = {}): Promise<Response> {
    return fetch(this.url + path, { ...init, headers: { ...this.headers, ...init.headers } });
  }
}
