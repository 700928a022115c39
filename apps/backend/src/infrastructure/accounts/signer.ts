import { createHmac, createSecretKey, hash, randomBytes, type KeyObject } from 'node:crypto';
import { SECOND_MS, type Role } from '@glomera/shared';
import { Inject, Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import type { Caller } from '../../domain/access';
import { ACCESS_TOKEN_MS } from '../../domain/accounts/lifetimes';
import { Clock } from '../../domain/clock';
import { SETTINGS, type Settings } from '../../settings';

/** `family.secret`: the family names a sign-in, and the secret changes with each refresh. */
export interface RefreshToken {
  text: string;
  family: string;
  familyHash: string;
  hash: string;
}

interface Claims {
  sub: string;
  sid: string;
  role: Role;
  gen: number;
  iat: number;
  exp: number;
}

const MOST_TOKENS_REMEMBERED = 5000;

function deriveKey(secret: string, purpose: string): KeyObject {
  return createSecretKey(createHmac('sha256', secret).update(purpose).digest());
}

/** Everything that is made or checked with the server's secret. */
@Injectable()
export class Signer {
  private readonly jwt: JwtService;
  private readonly digestKey: KeyObject;
  /** A token comes with every request, and its signature needs checking only once. */
  private readonly verified = new Map<string, Claims>();

  constructor(
    @Inject(SETTINGS) { secret }: Settings,
    private readonly clock: Clock,
  ) {
    this.jwt = new JwtService({ secret: deriveKey(secret, 'access tokens') });
    this.digestKey = deriveKey(secret, 'digests');
  }

  /** Keyed, so that a copy of the database is no help in guessing a short code or an address. */
  digest(...parts: string[]): string {
    return createHmac('sha256', this.digestKey).update(JSON.stringify(parts)).digest('base64url');
  }

  accessToken({ userId, sessionId, role }: Caller, generation: number): string {
    const iat = this.seconds();
    const exp = iat + ACCESS_TOKEN_MS / SECOND_MS;
    const claims: Claims = { sub: userId, sid: sessionId, role, gen: generation, iat, exp };
    return this.jwt.sign(claims);
  }

  readAccessToken(token: string): { caller: Caller; generation: number } | undefined {
    const claims = this.verified.get(token) ?? this.verifySignature(token);
    const isLive = claims && this.seconds() < claims.exp;
    if (!isLive) return undefined;
    const { sub, sid, role, gen } = claims;
    return { caller: { userId: sub, sessionId: sid, role }, generation: gen };
  }

  firstRefreshToken(): RefreshToken {
    const random = (): string => randomBytes(32).toString('base64url');
    return this.readRefreshToken(`${random()}.${random()}`);
  }

  /** Derived from its predecessor, so that a repeated request gets the same answer. */
  nextRefreshToken({ family, text }: RefreshToken): RefreshToken {
    return this.readRefreshToken(`${family}.${this.digest('refresh', text)}`);
  }

  readRefreshToken(text: string): RefreshToken {
    const [family = ''] = text.split('.');
    return { text, family, familyHash: hash('sha256', family), hash: hash('sha256', text) };
  }

  private verifySignature(token: string): Claims | undefined {
    try {
      const claims = this.jwt.verify<Claims>(token, {
        algorithms: ['HS256'],
        ignoreExpiration: true,
      });
      if (this.verified.size >= MOST_TOKENS_REMEMBERED) this.verified.clear();
      this.verified.set(token, claims);
      return claims;
    } catch {
      return undefined;
    }
  }

  private seconds(): number {
    return Math.floor(this.clock.now() / SECOND_MS);
  }
}
