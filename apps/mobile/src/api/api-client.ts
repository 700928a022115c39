import {
  ApiError,
  authRoutes,
  type Route,
  type RouteInput,
  type RouteReply,
  type Tokens,
} from '@glomera/shared';
import { isRefusal, type HttpClient } from './http-client';

export interface Credentials {
  /** Also once they have expired, since only by offering them does a device learn it is revoked. */
  current(): Tokens | null;
  replace(tokens: Tokens): Promise<void>;
  markExpired(tokens: Tokens): Promise<void>;
  /** The user signed this device out from another one, or deleted the account. */
  onRevoked(): void;
}

/** Calls the server as the signed-in user, and keeps their tokens fresh. */
export class ApiClient {
  private refreshing: Promise<void> | null = null;

  constructor(
    private readonly http: HttpClient,
    private readonly credentials: Credentials,
  ) {}

  call<R extends Route>(route: R, input: RouteInput<R>): Promise<RouteReply<R>> {
    return this.authorized((accessToken) => this.http.call(route, input, accessToken));
  }

  /** Runs `request` with the access token, and once more with a new one if that has expired. */
  async authorized<T>(request: (accessToken: string) => Promise<T>): Promise<T> {
    const used = this.tokens();
    try {
      return await request(used.accessToken);
    } catch (error) {
      if (!isRefusal(error, 'unauthenticated')) throw error;
    }
    // Requests that fail together share one refresh: a second would look like a stolen token.
    if (this.credentials.current() === used) {
      this.refreshing ??= this.refresh(used).finally(() => (this.refreshing = null));
      await this.refreshing;
    }
    return request(this.tokens().accessToken);
  }

  private tokens(): Tokens {
    const tokens = this.credentials.current();
    if (!tokens) throw new ApiError('session_expired');
    return tokens;
  }

  /** The answer counts for nothing if the user has signed in again meanwhile. */
  private async refresh(used: Tokens): Promise<void> {
    const body = { refreshToken: used.refreshToken };
    try {
      const tokens = await this.http.call(authRoutes.refresh, { body });
      if (this.credentials.current() === used) await this.credentials.replace(tokens);
    } catch (error) {
      if (this.credentials.current() !== used) return;
      if (isRefusal(error, 'session_expired')) await this.credentials.markExpired(used);
      if (isRefusal(error, 'device_revoked')) this.credentials.onRevoked();
      throw error;
    }
  }
}
