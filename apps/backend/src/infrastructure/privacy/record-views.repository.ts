import type { Instant } from '@glomera/shared';
import { Injectable } from '@nestjs/common';
import type { PatientScope } from '../../domain/access';
import type { Reads } from '../../domain/privacy/view-days';
import { Database } from '../database/database';

const LATEST = {
  text: 'select max(read_at) as at from audit_entries where patient_id = $1 and read_at < $2',
};

// Every zone's midnight falls on a quarter of an hour, so no group spans two of the patient's days.
const READS = {
  text: `
    select doctor_id as "doctorId", display_name as "doctorName", area, "firstAt", "lastAt"
    from (
      select doctor_id, area, min(read_at) as "firstAt", max(read_at) as "lastAt"
      from audit_entries where patient_id = $1 and read_at between $2 and $3
      group by doctor_id, area, floor(extract(epoch from read_at) / 900)
    ) reads
    left join users on users.id = doctor_id
    order by "firstAt", area`,
};

@Injectable()
export class RecordViewsRepository {
  constructor(private readonly database: Database) {}

  async latest({ patientId }: PatientScope, before: Instant = 'infinity'): Promise<Instant | null> {
    const [row] = await this.database.query<{ at: Instant | null }>(LATEST, [patientId, before]);
    return row?.at ?? null;
  }

  /** Oldest first. Both ends are inclusive. */
  between({ patientId }: PatientScope, from: Instant, to: Instant): Promise<Reads[]> {
    return this.database.query<Reads>(READS, [patientId, from, to]);
  }
}
