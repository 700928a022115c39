import { searchKey } from '@glomera/shared';
import { Injectable } from '@nestjs/common';
import type { ActiveLink, LinkScope } from '../../domain/access';
import type { Assessment, Subject } from '../../domain/patients/assessment';
import { encodeBulkRows, selectBulkRows, type BulkColumns } from '../database/bulk-rows';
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

const SAVE_COLUMNS: BulkColumns<Assessment> = {
  link_id: ['uuid', ({ subject }) => subject.linkId],
  seq: ['bigint', ({ subject }) => subject.seq],
  version: ['int', ({ subject }) => subject.version + 1],
  valid_until: ['timestamptz', ({ validUntil }) => validUntil],
  week_from: ['timestamptz', ({ week }) => week.from],
  week_to: ['timestamptz', ({ week }) => week.to],
  next_due_at: ['timestamptz', ({ nextDueAt }) => nextDueAt],
  raised_at: ['timestamptz', ({ raisedAt }) => raisedAt],
  rank: ['smallint', ({ rank }) => rank],
  summary: ['json', ({ summary }) => JSON.stringify(summary)],
  inputs: ['json', ({ subject }) => JSON.stringify(subject.inputs)],
  name_key: ['json', ({ subject }) => JSON.stringify(searchKey(subject.displayName))],
  memory: ['json', ({ memory }) => memory && JSON.stringify(memory)],
  evidence: ['text[]', ({ evidence }) => evidence && `{${evidence.join()}}`],
};

/** SQL for the incoming value of `column`, or the stored one if the incoming one is null. */
const keepIfNull = (column: string): string =>
  `coalesce(${column}, (select ${column} from assessments where link_id = incoming.link_id))`;

// Rows are locked in one order, so that two batches cannot deadlock.
const SAVE = {
  name: 'save_assessments',
  text: `
    insert into assessments as held (link_id, seq, version, valid_until, week_from, week_to,
      next_due_at, raised_at, rank, summary, inputs, name_key, memory, evidence)
    select link_id, seq, version, valid_until, week_from, week_to,
      next_due_at, raised_at, rank, summary, inputs #>> '{}', name_key #>> '{}',
      ${keepIfNull('memory')}, ${keepIfNull('evidence')}
    from (${selectBulkRows(SAVE_COLUMNS, 1)}) incoming order by link_id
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
    const parameters = encodeBulkRows(SAVE_COLUMNS, results);
    const saved = await transaction.query<{ id: string }>(SAVE, parameters);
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
