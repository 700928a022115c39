import { ApiError, toInstant, type Page, type Proof, type SignedInDevice } from '@glomera/shared';
import { Injectable } from '@nestjs/common';
import type { Caller } from '../../domain/access';
import { Clock } from '../../domain/clock';
import type { PageQuery } from '../../domain/paging';
import { DevicesRepository } from '../../infrastructure/privacy/devices.repository';
import { Passwords } from '../accounts/passwords';
import { SessionsService } from '../accounts/sessions.service';
import { OwnerCheck } from './owner-check';

/** A user's own control over who is signed in as them. */
@Injectable()
export class SignInsService {
  constructor(
    private readonly devices: DevicesRepository,
    private readonly sessions: SessionsService,
    private readonly passwords: Passwords,
    private readonly owner: OwnerCheck,
    private readonly clock: Clock,
  ) {}

  list(caller: Caller, query: PageQuery): Promise<Page<SignedInDevice>> {
    return this.devices.list(caller, query, toInstant(this.clock.now()));
  }

  async signOut({ userId }: Caller, deviceId: string): Promise<void> {
    const count = await this.sessions.revoke({ userId, only: deviceId });
    if (count === 0) throw new ApiError('not_found');
  }

  async signOutOthers({ userId, sessionId }: Caller): Promise<void> {
    await this.sessions.revoke({ userId, except: sessionId });
  }

  async changePassword(
    caller: Caller,
    { proof, newPassword }: { proof: Proof; newPassword: string },
    address: string,
  ): Promise<void> {
    await this.owner.demand(caller, proof, address);
    await this.passwords.replace(caller.userId, newPassword, caller.sessionId);
  }
}
