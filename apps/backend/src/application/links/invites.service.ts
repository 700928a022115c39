import { randomInt } from 'node:crypto';
import {
  ApiError,
  DAY_MS,
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  toInstant,
  type InviteCode,
  type Page,
} from '@glomera/shared';
import { Injectable } from '@nestjs/common';
import type { Caller } from '../../domain/access';
import { Clock } from '../../domain/clock';
import type { PageQuery } from '../../domain/paging';
import { Jobs } from '../../infrastructure/jobs/jobs';
import { InvitesRepository } from '../../infrastructure/links/invites.repository';

const INVITE_MS = 7 * DAY_MS;

function randomCode(): string {
  const character = (): string =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length));
  return Array.from({ length: INVITE_CODE_LENGTH }, character).join('');
}

@Injectable()
export class InvitesService {
  constructor(
    private readonly invites: InvitesRepository,
    private readonly clock: Clock,
    jobs: Jobs,
  ) {
    jobs.every('hour', 'sweep_invite_codes', () => invites.removeExpired(toInstant(clock.now())));
  }

  async create(caller: Caller): Promise<InviteCode> {
    const expiresAt = toInstant(this.clock.now() + INVITE_MS);
    const invite = await this.invites.add({
      code: randomCode(),
      doctorId: caller.userId,
      expiresAt,
    });
    return invite ?? this.create(caller);
  }

  list({ userId }: Caller, query: PageQuery): Promise<Page<InviteCode>> {
    return this.invites.list(userId, query, toInstant(this.clock.now()));
  }

  async revoke({ userId }: Caller, code: string): Promise<void> {
    if (!(await this.invites.remove(userId, code))) throw new ApiError('invite_invalid');
  }
}
