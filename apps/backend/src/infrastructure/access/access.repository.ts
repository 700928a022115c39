import type { AuditArea, Instant } from '@glomera/shared';
import { Injectable } from '@nestjs/common';
import type { ActiveLink } from '../../domain/access';
import { Database } from '../database/database';

const activeLinkBy = (column: string): string => `
  select id as "linkId", patient_id as "patientId", doctor_id as "doctorId" from doctor_links
  where ${column} = $2 and status = 'active' and $1 in (patient_id, doctor_id)`;

const BY_ID = { name: 'active_link_by_id', text: activeLinkBy('id') };
const BY_PATIENT = { name: 'active_link_by_patient', text: activeLinkBy('patient_id') };
const AUDITED = {
  name: 'audited_link',
  text: `
    with link as (${BY_PATIENT.text}),
    entry as (
      insert into audit_entries (patient_id, doctor_id, area, read_at)
      select "patientId", "doctorId", $3, $4 from link
    )
    select * from link`,
};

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

  /** Also notes the read, in the same statement. */
  async audited(
    userId: string,
    patientId: string,
    area: AuditArea,
    now: Instant,
  ): Promise<ActiveLink | undefined> {
    return (await this.database.query<ActiveLink>(AUDITED, [userId, patientId, area, now]))[0];
  }
}
