import type { AuditArea, Instant } from '@glomera/shared';
import { Injectable } from '@nestjs/common';
import type { ActiveLink } from '../../domain/access';
import { batched } from '../database/batched';
import { Database } from '../database/database';

const LINK = 'id as "linkId", patient_id as "patientId", doctor_id as "doctorId"';

const activeLinkBy = (column: string): string => `
  select ${LINK} from doctor_links
  where ${column} = $2 and status = 'active' and $1 in (patient_id, doctor_id)`;

const BY_ID = { name: 'active_link_by_id', text: activeLinkBy('id') };
const BY_PATIENT = { name: 'active_link_by_patient', text: activeLinkBy('patient_id') };
const AUDITED = {
  name: 'audited_links',
  text: `
    with allowed as (
      select id, patient_id, doctor_id, area, read_at
      from unnest($1::uuid[], $2::uuid[], $3::text[], $4::timestamptz[])
        asked(patient_id, doctor_id, area, read_at)
      join doctor_links using (patient_id, doctor_id) where status = 'active'
    ),
    entries as (
      insert into audit_entries (patient_id, doctor_id, area, read_at)
      select patient_id, doctor_id, area, read_at from allowed
    )
    select ${LINK} from allowed`,
};

interface Read {
  patientId: string;
  doctorId: string;
  area: AuditArea;
  at: Instant;
}

/** Finds an active link of which the user is one side. */
@Injectable()
export class AccessRepository {
  constructor(private readonly database: Database) {}

  async byId(userId: string, linkId: string): Promise<ActiveLink | undefined> {
    return (await this.database.query<ActiveLink>(BY_ID, [userId, linkId]))[0];
  }

  async byPatient(userId: string, patientId: string): Promise<ActiveLink | undefined> {
    return (await this.database.query<ActiveLink>(BY_PATIENT, [userId, patientId]))[0];
  }

  /** Also notes the read, in the same statement. Concurrent reads share one commit. */
  readonly audited = batched(async (reads: readonly Read[]) => {
    const links = await this.database.query<ActiveLink>(AUDITED, [
      reads.map(({ patientId }) => patientId),
      reads.map(({ doctorId }) => doctorId),
      reads.map(({ area }) => area),
      reads.map(({ at }) => at),
    ]);
    return reads.map(({ patientId, doctorId }) =>
      links.find((link) => link.patientId === patientId && link.doctorId === doctorId),
    );
  });
}
