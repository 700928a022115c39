import { randomUUID } from 'node:crypto';
import { PASSWORD } from '@glomera/backend/test';
import { ApiClient } from '@glomera/mobile/src/api/api-client';
import { HttpClient } from '@glomera/mobile/src/api/http-client';
import { SocketClient } from '@glomera/mobile/src/api/socket-client';
import type { Server } from '@glomera/mobile/src/platform/ports';
import {
  authRoutes,
  inviteRoutes,
  linkRoutes,
  type Role,
  type Route,
  type RouteInput,
  type RouteReply,
  type ServerEvent,
  type ServerEvents,
  type SignedIn,
} from '@glomera/shared';
import { expect, onTestFinished } from 'vitest';

/** A server under the contract, reached through the app's own HTTP and socket clients. */
export class Subject {
  constructor(
    private readonly server: () => Server,
    readonly clock: { instant(): string; advance(ms: number): void },
    readonly codeFor: (email: string) => string,
  ) {}

  /** Every success must have its route's status and fit its schema. */
  async call<R extends Route>(route: R, input = {} as RouteInput<R>, accessToken?: string) {
    const server = this.server();
    let status;
    const fetch = async (url, init) => {
      const response = await server.fetch(url, init);
      ({ status } = response);
      return response;
    };
    const reply = await new HttpClient({ ...server, fetch }).call(route, input, accessToken);
    expect(status).toBe(route.status ?? 200);
    expect(route.reply.safeParse(reply).error).toBeUndefined();
    return reply as RouteReply<R>;
  }

  async signUp(role: Role) {
    const email = `${randomUUID()}@example.test`;
    const profile = { displayName: `A ${role}`, locale: 'en', timeZone: 'UTC' } as const;
    const { challengeId } = await this.call(authRoutes.signUp, {
      body: { ...profile, role, email, password: PASSWORD, acceptedDisclaimer: true },
    });
    const body = { challengeId, code: this.codeFor(email) };
    return this.deviceOf(await this.call(authRoutes.verifyCode, { body }));
  }

  async linkedPair() {
    const [patient, doctor] = await Promise.all([this.signUp('patient'), this.signUp('doctor')]);
    const { code } = await doctor.call(inviteRoutes.create);
    const { id: threadId } = await patient.call(linkRoutes.request, { body: { code } });
    await doctor.call(linkRoutes.accept, { params: { linkId: threadId } });
    return { patient, doctor, threadId };
  }

  deviceOf({ user, tokens }: SignedIn) {
    return {
      id: user.id,
      user,
      tokens,
      call: <R extends Route>(route: R, input?: RouteInput<R>) =>
        this.call(route, input, tokens.accessToken),
      connect: () => this.connect(tokens),
    };
  }

  private async connect(tokens: SignedIn['tokens']) {
    const credentials = { current: () => tokens, replace: async () => {}, onRevoked() {} };
    const api = new ApiClient(new HttpClient(this.server()), credentials);
    const socket = new SocketClient(this.server(), api);
    onTestFinished(() => socket.close());
    await new Promise((connected) => {
      socket.connected.subscribe(connected);
      socket.open();
    });
    return socket;
  }
}

/** Gathers one event from now on, for `expect.poll`. */
export function heard<E extends ServerEvent>(socket: SocketClient, event: E) {
  const events: ServerEvents[E][] = [];
  socket.on(event, (data) => events.push(data));
  return () => events;
}
