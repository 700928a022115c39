import {
  ApiError,
  routeUrl,
  SECOND_MS,
  type Envelope,
  type ErrorCode,
  type Route,
  type RouteInput,
  type RouteReply,
} from '@glomera/shared';
import { createStore } from 'zustand/vanilla';
import type { Server } from '../platform/ports';

const TIMEOUT_MS = 30 * SECOND_MS;

/** No answer came from Glomera's server. The request may or may not have been carried out. */
export class UnreachableError extends Error {
  readonly code = 'unreachable';
}

export function isRefusal(error: unknown, ...codes: ErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

export function unwrap<T>(envelope: Envelope<T>): T {
  if (envelope.success) return envelope.data;
  throw new ApiError(envelope.error);
}

/** Null unless the server itself answered: a proxy's error page or a hotel's login page is not. */
export function readEnvelope<T>(body: string): Envelope<T> | null {
  try {
    const envelope = JSON.parse(body) as Envelope<T>;
    const isWhole = envelope.success ? 'data' in envelope : envelope.error.code;
    return 'success' in envelope && isWhole ? envelope : null;
  } catch {
    return null;
  }
}

export class HttpClient {
  /** Whether the last attempt to reach the server did. */
  readonly reachable = createStore<boolean>(() => true);

  constructor(private readonly server: Server) {}

  async call<R extends Route>(
    route: R,
    input: RouteInput<R>,
    accessToken?: string,
  ): Promise<RouteReply<R>> {
    const { body } = input as { body?: unknown };
    const headers: Record<string, string> = {};
    if (accessToken) headers.authorization = `Bearer ${accessToken}`;
    if (body !== undefined) headers['content-type'] = 'application/json';

    const envelope = await this.exchange<RouteReply<R>>(routeUrl(route, input), {
      method: route.method,
      headers,
      body: JSON.stringify(body),
    });
    this.reachable.setState(envelope !== null);
    if (!envelope) throw new UnreachableError();
    return unwrap(envelope);
  }

  private async exchange<T>(path: string, init: RequestInit): Promise<Envelope<T> | null> {
    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(), TIMEOUT_MS);
    try {
      const response = await this.server.fetch(this.server.url + path, {
        ...init,
        signal: timeout.signal,
      });
      return readEnvelope(await response.text());
    } catch {
      return null;
    } finally {
      clearTimeout(timer);
    }
  }
}
