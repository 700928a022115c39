import { ApiError, toInstant, type AuditArea } from '@glomera/shared';
import { Injectable } from '@nestjs/common';
import type { ActiveLink, Caller, LinkScope, PatientScope } from '../../domain/access';
import { Clock } from '../../domain/clock';
import { AccessRepository } from '../../infrastructure/access/access.repository';

function isOwner(caller: Caller, patientId: string): boolean {
  return caller.role === 'patient' && caller.userId === patientId;
}

function grant(link: ActiveLink | undefined): LinkScope {
  if (!link) throw new ApiError('not_linked');
  return link as LinkScope;
}

/** The one place that decides "the owner, or a doctor with an active link". */
@Injectable()
export class AccessService {
  constructor(
    private readonly links: AccessRepository,
    private readonly clock: Clock,
  ) {}

  /** The patient alone. */
  own(caller: Caller, patientId = caller.userId): PatientScope {
    if (!isOwner(caller, patientId)) throw new ApiError('not_linked');
    return this.system(patientId);
  }

  /** The patient, or their doctor, whose read goes into the audit log. */
  async read(caller: Caller, patientId: string, area: AuditArea): Promise<PatientScope> {
    if (caller.role === 'patient') return this.own(caller, patientId);
    const at = toInstant(this.clock.now());
    return grant(await this.links.audited({ doctorId: caller.userId, patientId, area, at }));
  }

  /** Either side of the patient's active link, for what is not a read of the record. */
  async linked(caller: Caller, patientId: string): Promise<LinkScope> {
    return grant(await this.links.byPatient(caller.userId, patientId));
  }

  /** Either side of an active link, whose id is also that of its thread. */
  async thread(caller: Caller, linkId: string): Promise<LinkScope> {
    return grant(await this.links.byId(caller.userId, linkId));
  }

  /** For the server's own work, in jobs and listeners. Never for an id that a request names. */
  system(patientId: string): PatientScope {
    return { patientId } as PatientScope;
  }
}
