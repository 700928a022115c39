import { InProcessSockets, type Caller } from '@glomera/dev/stand-ins/in-process-sockets';
import {
  ApiError,
  peerOf,
  toInstant,
  type Clock,
  type DoctorLink,
  type Instant,
  type Tokens,
  type User,
} from '@glomera/shared';
import { Router } from './router';

export type Link = Omit<DoctorLink, 'peer'>;

export function involves({ patientId, doctorId }: Link, userId: string): boolean {
  return patientId === userId || doctorId === userId;
}

/** What every part of the in-memory server shares: who is there, and who is linked with whom. */
export class World {
  readonly users = new Map<string, User>();
  readonly sessions = new Map<Caller, Tokens>();
  /** Newest first. */
  readonly links: Link[] = [];
  /** The last code sent to each address. */
  readonly mail = new Map<string, string>();
  readonly sockets = new InProcessSockets((accessToken) => this.authenticate(accessToken));
  readonly routes = new Router((accessToken, { access }) => {
    const caller = this.authenticate(accessToken);
    if (access && access !== this.user(caller.userId).role) throw new ApiError('wrong_role');
    return caller;
  });

  constructor(readonly clock: Clock) {}

  now(): Instant {
    return toInstant(this.clock.now());
  }

  user(id: string): User {
    return this.users.get(id)!;
  }

  holderOf(kind: keyof Tokens, token: string): Caller | undefined {
    return [...this.sessions].find(([, tokens]) => tokens[kind] === token)?.[0];
  }

  activeLinks(userId: string): Link[] {
    return this.links.filter((link) => link.status === 'active' && involves(link, userId));
  }

  /** The caller's active link with this id, or of this patient. */
  activeLink({ userId }: Caller, by: 'id' | 'patientId', value: string): Link {
    const link = this.activeLinks(userId).find((each) => each[by] === value);
    if (!link) throw new ApiError('not_linked');
    return link;
  }

  peerIds(userId: string): string[] {
    return this.activeLinks(userId).map((link) => peerOf(link, userId));
  }

  private authenticate(accessToken: string): Caller {
    const caller = this.holderOf('accessToken', accessToken);
    if (!caller) throw new ApiError('unauthenticated');
    return caller;
  }
}
