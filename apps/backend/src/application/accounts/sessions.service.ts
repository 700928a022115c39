import { ApiError, toInstant, type SignedIn, type Tokens } from '@glomera/shared';
import { Injectable } from '@nestjs/common';
import type { Caller } from '../../domain/access';
import { EXPIRED_SESSION_KEPT_MS, REFRESH_STRAGGLER_MS } from '../../domain/accounts/lifetimes';
import { Clock } from '../../domain/clock';
import {
  SessionsRepository,
  type Devices,
  type Session,
} from '../../infrastructure/accounts/sessions.repository';
import { Signer, type RefreshToken } from '../../infrastructure/accounts/signer';
import type { Account } from '../../infrastructure/accounts/users.repository';
import { Jobs } from '../../infrastructure/jobs/jobs';
import { Realtime } from '../realtime/realtime';

/**
 * Whether `next` may be handed out: it was just rotated in, or the reply that carried it was lost.
 * Once the device has shown that it holds the new tokens, asking for them again is reuse.
 */
function mayHandOut(session: Session, next: RefreshToken, now: number): boolean {
  const { locked, expiresAt, tokenHash, receivedAt } = session;
  if (locked || Date.parse(expiresAt) <= now || tokenHash !== next.hash) return false;
  return receivedAt === null || now - Date.parse(receivedAt) < REFRESH_STRAGGLER_MS;
}

@Injectable()
export class SessionsService {
  constructor(
    private readonly sessions: SessionsRepository,
    private readonly signer: Signer,
    private readonly realtime: Realtime,
    private readonly clock: Clock,
    jobs: Jobs,
  ) {
    jobs.every('hour', 'sweep_sessions', () =>
      sessions.removeExpired(toInstant(clock.now() - EXPIRED_SESSION_KEPT_MS)),
    );
  }

  async open(account: Account, deviceName: string): Promise<SignedIn> {
    const { user } = account;
    const token = this.signer.firstRefreshToken();
    const sessionId = await this.sessions.open(account, deviceName, token);
    if (!sessionId) throw new ApiError('wrong_credentials');
    const accessToken = this.signer.accessToken({ userId: user.id, role: user.role, sessionId }, 0);
    return { user, tokens: { accessToken, refreshToken: token.text } };
  }

  /** Asks the database every time, so that a sign-out on any process counts at once. */
  async authenticate(accessToken: string): Promise<Caller> {
    const claims = this.signer.readAccessToken(accessToken);
    const session = claims && (await this.sessions.findLive(claims.caller.sessionId));
    if (!claims || !session) throw new ApiError('unauthenticated');
    if (session.awaited === claims.generation) {
      await this.sessions.markReceived(session.id, claims.generation);
    }
    return claims.caller;
  }

  async isSignedIn({ sessionId }: Caller): Promise<boolean> {
    return (await this.sessions.findLive(sessionId)) !== undefined;
  }

  async refresh(refreshToken: string): Promise<Tokens> {
    const token = this.signer.readRefreshToken(refreshToken);
    const next = this.signer.nextRefreshToken(token);
    const session = await this.sessions.rotate(token, next);
    if (!session) {
      const isRevoked = await this.sessions.isRevoked(token);
      throw new ApiError(isRevoked ? 'device_revoked' : 'session_expired');
    }
    const { id: sessionId, userId, role, generation } = session;
    if (!mayHandOut(session, next, this.clock.now())) {
      await this.lock({ userId, only: sessionId });
      throw new ApiError('session_expired');
    }
    const accessToken = this.signer.accessToken({ userId, role, sessionId }, generation);
    return { accessToken, refreshToken: next.text };
  }

  async signOut({ userId, sessionId }: Caller): Promise<void> {
    await this.sessions.remove({ userId, only: sessionId });
    await this.realtime.disconnect({ userId, only: sessionId });
  }

  forgetEarlier({ userId, sessionId }: Caller, refreshToken: string): Promise<void> {
    const token = this.signer.readRefreshToken(refreshToken);
    return this.sessions.removeEarlier({ userId, except: sessionId }, token);
  }

  /** The devices get `session_expired`: they sign in again, and keep their data. */
  async lock(devices: Devices): Promise<void> {
    await this.sessions.lock(devices);
    await this.realtime.disconnect(devices);
  }

  /** The devices get `device_revoked`, and wipe themselves. Gives their number. */
  async revoke(devices: Devices): Promise<number> {
    const count = await this.sessions.revoke(devices);
    await this.realtime.disconnect(devices);
    return count;
  }
}
