import { doseEventIdPrefix, type Day, type DoseEvent, type Instant } from '@glomera/shared';
import { Injectable } from '@nestjs/common';
import type { PatientScope } from '../../domain/access';
import type { ReportFacts } from '../../domain/reports/report';
import { Database } from '../database/database';

type Contacts = Pick<ReportFacts, 'doctorName' | 'lastSyncAt'>;

const CONTACTS = {
  text: `
    select display_name as "doctorName", last_sync_at as "lastSyncAt" from record_heads head
    left join doctor_links link on link.patient_id = head.patient_id and status = 'active'
    left join users on users.id = doctor_id
    where head.patient_id = $1`,
};

// A dose's id is its medication's followed by its day, so both queries go by the key alone.
const LAST_DOSES = {
  text: `
    select data from records where patient_id = $1 and kind = 'dose' and id = any(array(
      select max(id) from records
      where patient_id = $1 and kind = 'dose' and sort_time >= $2 and sort_time <= $3
      group by split_part(id, '_', 1)))`,
};

const AMOUNTS = {
  text: `
    select day, "doseAmount", "doseUnit"
    from unnest($2::text[]) prefix
    join records on patient_id = $1 and kind = 'dose' and data is not null
      and id >= prefix || $3 and id < prefix || '~',
    json_to_record(data) as dose(day text, "doseAmount" float8, "doseUnit" text)`,
};

@Injectable()
export class ReportRepository {
  constructor(private readonly database: Database) {}

  async contacts({ patientId }: PatientScope): Promise<Contacts> {
    const [row] = await this.database.query<Contacts>(CONTACTS, [patientId]);
    return row ?? { doctorName: null, lastSyncAt: null };
  }

  async lastDoses(
    { patientId }: PatientScope,
    from: Instant,
    to: Instant,
  ): Promise<ReportFacts['lastDoses']> {
    const rows = await this.database.query<{ data: DoseEvent }>(LAST_DOSES, [patientId, from, to]);
    return rows.map(({ data }) => data);
  }

  amounts(
    { patientId }: PatientScope,
    medicationIds: string[],
    from: Day,
  ): Promise<ReportFacts['tacrolimusDoses']> {
    return this.database.query(AMOUNTS, [patientId, medicationIds.map(doseEventIdPrefix), from]);
  }
}
