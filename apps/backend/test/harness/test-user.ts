import { randomBytes } from 'node:crypto';
import { ApiClient } from '@glomera/dev/server/api-client';
import {
  authRoutes,
  DAY_MS,
  MINUTE_MS,
  syncRoutes,
  type Clock,
  type SignedIn,
  type Tokens,
  type User,
} from '@glomera/shared';
import { TestSocket } from './test-socket';

export const PASSWORD = 'correct horse battery';

/** One signed-in device. It renews its tokens by itself when the clock has outrun them. */
export class TestUser extends ApiClient {
  readonly id: string;
  readonly user: User;
  tokens: Tokens;
  private readonly writerId = randomBytes(8).toString('hex');
  private revision = 0;
  private issuedAt: number;
  private renewal?: Promise<void>;

  constructor(
    url: string,
    private readonly clock: Clock,
    { user, tokens }: SignedIn,
  ) {
    super(url);
    this.id = user.id;
    this.user = user;
    this.tokens = tokens;
    this.issuedAt = clock.now();
  }

  override async fetch(path: string, init: RequestInit = {}) {
    const authorization = `Bearer ${await this.accessToken()}`;
    return super.fetch(path, { ...init, headers: { authorization, ...init.headers } });
  }

  /** Syncs records as this device's next writes, and gives their results. */
  async push(...records: unknown[]) {
    const writes = records.map((record) => ({ record, revision: ++this.revision }));
    const body = { writerId: this.writerId, writes };
    return (await this.call(syncRoutes.push, { body })).results;
  }

  async socket(origin = this.url) {
    const socket = await TestSocket.open(origin);
    await socket.send('auth', { accessToken: await this.accessToken() });
    return socket;
  }

  async anotherDevice(origin = this.url, deviceName = 'Second phone') {
    const body = { email: this.user.email, password: PASSWORD, deviceName };
    return new TestUser(
      origin,
      this.clock,
      await new ApiClient(origin).call(authRoutes.signIn, { body }),
    );
  }

  async accessToken() {
    const age = this.clock.now() - this.issuedAt;
    if (age >= 15 * MINUTE_MS) {
      this.issuedAt = this.clock.now();
      this.renewal = this.renew(age);
    }
    await this.renewal;
    return this.tokens.accessToken;
  }

  private async renew(age: number): Promise<void> {
    this.tokens =
      age < 30 * DAY_MS
        ? await new ApiClient(this.url).call(authRoutes.refresh, { body: this.tokens })
        : (await this.anotherDevice()).tokens;
  }
}
