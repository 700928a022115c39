import { searchKey } from '@glomera/shared';
import { Injectable } from '@nestjs/common';
import type { ActiveLink, LinkScope } from '../../domain/access';
import type { Assessment, Subject } from '../../domain/patients/assessment';
import { Database, type Queries } from '../database/database';
import { OF_ALL, OF_DOCTOR, OF_PATIENT, RECOUNT, SUBJECTS, timesAt } from './assessment-statements';

/** One doctor's patients, one patient, or everyone who is linked. */
export type Among = { doctorId: string } | { patientId: string } | 'all';

interface Outdated {
  linkId: string;
  /** Whether it would still hold if the patient had written nothing. */
  byRecordsOnly: boolean;
}

type Recount = ActiveLink & Pick<Assessment, 'isNews'>;

// Rows are locked in one order, so that two batches cannot deadlock.
const SAVE = {
  name: 'save_assessments',
  text: `
    insert into assessments as held
    select * from json_populate_recordset(null::assessments, $1) order by link_id
    on conflict (link_id) do update set
      (valid_until, seq, week_from, week_to, next_due_at, raised_at, version, rank, inputs,
       name_key, summary, memory, evidence) =
      (excluded.valid_until, excluded.seq, excluded.week_from, excluded.week_to,
       excluded.next_due_at, excluded.raised_at, excluded.version, excluded.rank, excluded.inputs,
       excluded.name_key, excluded.summary, excluded.memory, excluded.evidence)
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
  outdated(among: Among, now: number): Promise<Outdated[]> {
    if (among === 'all') return this.database.query(OF_ALL, timesAt(now));
    return 'doctorId' in among
      ? this.database.query(OF_DOCTOR, [...timesAt(now), among.doctorId])
      : this.database.query(OF_PATIENT, [...timesAt(now), among.patientId]);
  }

  /**
   * Brings up to date, and gives, those of the links where only doses have changed, and none that
   * bears on a flag. That is most changes, and needs no record to be loaded.
   */
  recount(linkIds: string[], now: number): Promise<Recount[]> {
    return this.database.query<Recount>(RECOUNT, [...timesAt(now), linkIds]);
  }

  /** Those of the links that are still outdated. */
  subjects(linkIds: string[], now: number): Promise<Subject[]> {
    return this.database.query<Subject>(SUBJECTS, [...timesAt(now), linkIds]);
  }

  /** Gives those that were saved. The others were overtaken by a review or another assessment. */
  async save(results: Assessment[], transaction: Queries): Promise<Assessment[]> {
    const rows = results.map(({ subject, ...result }) => ({
      link_id: subject.linkId,
      valid_until: result.validUntil,
      seq: subject.seq,
      week_from: result.week.from,
      week_to: result.week.to,
      next_due_at: result.nextDueAt,
      raised_at: result.raisedAt,
      version: subject.version + 1,
      rank: result.rank,
      inputs: subject.inputs,
      name_key: searchKey(subject.displayName),
      summary: result.summary,
      memory: result.memory,
      evidence: result.evidence,
    }));
    const saved = await transaction.query<{ id: string }>(SAVE, [JSON.stringify(rows)]);
    return results.filter(({ subject }) => saved.some(({ id }) => id === subject.linkId));
  }

  /** Also locks the assessment until the transaction ends. */
  async outdate({ linkId }: LinkScope, transaction: Queries): Promise<void> {
    await transaction.query(OUTDATE, [linkId]);
  }

  async deleteEnded(): Promise<void> {
    await this.database.query(DELETE_ENDED);
  }
}
