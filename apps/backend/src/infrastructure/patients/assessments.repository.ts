import { searchKey, SILENT_AFTER_MS, toInstant, type Instant } from '@glomera/shared';
import { Injectable } from '@nestjs/common';
import type { LinkScope } from '../../domain/access';
import type { Assessment, Subject } from '../../domain/patients/assessment';
import { Database, type Queries, type Statement } from '../database/database';

/** One doctor's patients, one patient, or everyone who is linked. */
export type Among = { doctorId: string } | { patientId: string } | 'all';

const INPUTS = `concat_ws(' ', head.seq, thread.last_change_id, head.last_sync_at > $2,
  patient.time_zone, patient.transplant_date, patient.display_name)`;

/** `$1` and `$2` are the values of `timesAt`. */
const OUTDATED = `
  from doctor_links link
  join users patient on patient.id = link.patient_id
  join record_heads head on head.patient_id = link.patient_id
  left join threads thread on thread.id = link.id
  left join assessments on link_id = link.id
  where link.status = 'active' and (valid_until > $1 and inputs = ${INPUTS}) is not true`;

const timesAt = (now: number): Instant[] => [toInstant(now), toInstant(now - SILENT_AFTER_MS)];

const outdatedBy = (column: string): Statement => ({
  name: `outdated_by_${column}`,
  text: `select link.id ${OUTDATED} and link.${column} = $3`,
});
const OF_DOCTOR = outdatedBy('doctor_id');
const OF_PATIENT = outdatedBy('patient_id');
const OF_ALL = { text: `select link.id ${OUTDATED}` };

const SUBJECTS = {
  name: 'assessment_subjects',
  text: `
    select link.id as "linkId", link.patient_id as "patientId", link.doctor_id as "doctorId",
      display_name as "displayName", time_zone as "timeZone", transplant_date as "transplantDate",
      greatest(head.last_sync_at, link.created_at) as "lastHeardAt",
      ${INPUTS} as inputs, coalesce(version, 0) as version, memory, summary
    ${OUTDATED} and link.id = any($3)`,
};

// Rows are locked in one order, so that two batches cannot deadlock.
const SAVE = {
  name: 'save_assessments',
  text: `
    insert into assessments as held
    select * from json_populate_recordset(null::assessments, $1) order by link_id
    on conflict (link_id) do update set
      (valid_until, raised_at, version, rank, inputs, name_key, summary, memory) =
      (excluded.valid_until, excluded.raised_at, excluded.version, excluded.rank,
       excluded.inputs, excluded.name_key, excluded.summary, excluded.memory)
    where excluded.version = held.version + 1
    returning link_id as id`,
};

const OUTDATE = {
  text: `update assessments set inputs = '', version = version + 1 where link_id = $1`,
};

const DELETE_ENDED = {
  text: `delete from assessments using doctor_links where id = link_id and status = 'ended'`,
};

@Injectable()
export class AssessmentsRepository {
  constructor(private readonly database: Database) {}

  /** The active links whose assessment is missing, has expired, or read what has since changed. */
  outdated(among: Among, now: number): Promise<string[]> {
    if (among === 'all') return this.ids(this.database, OF_ALL, timesAt(now));
    return 'doctorId' in among
      ? this.ids(this.database, OF_DOCTOR, [...timesAt(now), among.doctorId])
      : this.ids(this.database, OF_PATIENT, [...timesAt(now), among.patientId]);
  }

  /** Those of the links that are still outdated. */
  subjects(linkIds: string[], now: number): Promise<Subject[]> {
    return this.database.query<Subject>(SUBJECTS, [...timesAt(now), linkIds]);
  }

  /** Gives those that were saved. The others were overtaken by a review or another assessment. */
  async save(results: Assessment[], transaction: Queries): Promise<Assessment[]> {
    const rows = results.map(({ subject, validUntil, raisedAt, rank, summary, memory }) => ({
      link_id: subject.linkId,
      valid_until: validUntil,
      raised_at: raisedAt,
      version: subject.version + 1,
      rank,
      inputs: subject.inputs,
      name_key: searchKey(subject.displayName),
      summary,
      memory,
    }));
    const saved = new Set(await this.ids(transaction, SAVE, [JSON.stringify(rows)]));
    return results.filter(({ subject }) => saved.has(subject.linkId));
  }

  /** Also locks the assessment until the transaction ends. */
  async outdate({ linkId }: LinkScope, transaction: Queries): Promise<void> {
    await transaction.query(OUTDATE, [linkId]);
  }

  async deleteEnded(): Promise<void> {
    await this.database.query(DELETE_ENDED);
  }

  private async ids(queries: Queries, statement: Statement, values: unknown[]): Promise<string[]> {
    return (await queries.query<{ id: string }>(statement, values)).map(({ id }) => id);
  }
}
