import {
  ADHERENCE_PERIODS,
  adherenceWindow,
  MISSED_AFTER_MS,
  toInstant,
  type PatientOverview,
  type PatientSummary,
  type PatientTime,
  type PeriodCounts,
} from '@glomera/shared';
import { Injectable } from '@nestjs/common';
import type { PatientScope } from '../../domain/access';
import { Database } from '../database/database';
import { doseCountsJson } from './dose-counts';

type Standing = Pick<PatientOverview, 'profile' | 'lastSyncAt' | 'flags'> & {
  summary: PatientSummary;
};

const STANDING = {
  name: 'patient_standing',
  text: `
    select summary, memory->'flags' as flags, last_sync_at as "lastSyncAt", json_build_object(
      'email', email, 'birthDate', birth_date, 'sex', sex, 'organ', organ,
      'transplantDate', transplant_date, 'allergies', allergies) as profile
    from doctor_links link
    join assessments on link_id = link.id
    join record_heads using (patient_id)
    join users on users.id = patient_id
    where patient_id = $1 and status = 'active'`,
};

// A dose's id starts with its medication's, which spares reading the dose itself.
const COUNTS = {
  name: 'dose_counts_by_medication',
  text: `
    select split_part(id, '_', 1) as "medicationId", json_build_object(
      ${ADHERENCE_PERIODS.map((days, index) => `'${days}', ${doseCountsJson('$2', `$${index + 4}`)}`).join()}
    ) as counts
    from records where patient_id = $1 and kind = 'dose' and sort_time >= $6 and sort_time < $3
    group by 1`,
};

@Injectable()
export class OverviewRepository {
  constructor(private readonly database: Database) {}

  async standing({ patientId }: PatientScope): Promise<Standing | undefined> {
    return (await this.database.query<Standing>(STANDING, [patientId]))[0];
  }

  /** By medication id. */
  async doseCounts(
    { patientId }: PatientScope,
    { now, today, timeZone }: PatientTime,
  ): Promise<Map<string, PeriodCounts>> {
    const windows = ADHERENCE_PERIODS.map((days) => adherenceWindow(days, today, timeZone));
    const rows = await this.database.query<{ medicationId: string; counts: PeriodCounts }>(COUNTS, [
      patientId,
      toInstant(now - MISSED_AFTER_MS),
      windows[0]?.to,
      ...windows.map(({ from }) => from),
    ]);
    return new Map(rows.map(({ medicationId, counts }) => [medicationId, counts]));
  }
}
