import { ApiError, toInstant, type DoctorLink, type Page, type Peer } from '@glomera/shared';
import { Injectable } from '@nestjs/common';
import type { Caller } from '../../domain/access';
import { Clock } from '../../domain/clock';
import { InvitesRepository } from '../../infrastructure/links/invites.repository';
import {
  LinksRepository,
  type LinkChange,
  type LinkQuery,
} from '../../infrastructure/links/links.repository';
import { AttemptLimits } from '../accounts/attempt-limits';
import { Realtime } from '../realtime/realtime';

@Injectable()
export class LinksService {
  constructor(
    private readonly links: LinksRepository,
    private readonly invites: InvitesRepository,
    private readonly limits: AttemptLimits,
    private readonly realtime: Realtime,
    private readonly clock: Clock,
  ) {}

  preview({ userId }: Caller, code: string, address: string): Promise<Peer> {
    return this.limits.guess('invite', { subject: userId, address }, async () => {
      const doctor = await this.invites.findDoctor(code, toInstant(this.clock.now()));
      if (!doctor) throw new ApiError('invite_invalid');
      return doctor;
    });
  }

  async request({ userId }: Caller, code: string, address: string): Promise<DoctorLink> {
    const link = await this.limits.guess('invite', { subject: userId, address }, () =>
      this.links.request(userId, code, toInstant(this.clock.now())),
    );
    await this.announce([link]);
    return link;
  }

  list({ userId }: Caller, query: LinkQuery): Promise<Page<DoctorLink>> {
    return this.links.list(userId, query);
  }

  /** Like `end`, it can be repeated after a lost reply. */
  async accept({ userId }: Caller, linkId: string): Promise<DoctorLink> {
    await this.announce(await this.links.accept(userId, linkId, toInstant(this.clock.now())));
    const link = await this.ownLink(userId, linkId);
    if (link.status !== 'active') throw new ApiError('link_not_pending');
    return link;
  }

  async end({ userId }: Caller, linkId: string): Promise<void> {
    await this.ownLink(userId, linkId);
    await this.announce(await this.links.end({ userId, only: linkId }));
  }

  async announce(changes: LinkChange[]): Promise<void> {
    await Promise.all(
      changes.map(({ id, patientId, doctorId, status }) =>
        this.realtime.publish([patientId, doctorId], 'link.changed', {
          id,
          patientId,
          doctorId,
          status,
        }),
      ),
    );
  }

  private async ownLink(userId: string, linkId: string): Promise<DoctorLink> {
    const link = await this.links.find(userId, linkId);
    if (!link) throw new ApiError('not_linked');
    return link;
  }
}
