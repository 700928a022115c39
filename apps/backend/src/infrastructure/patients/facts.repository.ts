import {
  adherenceWindow,
  FLAG_WINDOW_DAYS,
  LAPSE_WINDOW_DAYS,
  MISSED_AFTER_MS,
  READING_KINDS,
  readingsNeededFrom,
  toInstant,
  type PatientTime,
  type ReadingKind,
  type RecordKind,
} from '@glomera/shared';
import { Injectable } from '@nestjs/common';
import type { Facts, Subject } from '../../domain/patients/assessment';
import { instantText } from '../database/columns';
import { Database } from '../database/database';
import { doseCountsJson } from './dose-counts';

interface FactsRequest {
  subject: Subject;
  time: PatientTime;
}

const rowsOf = (kind: RecordKind): string =>
  `from records where patient_id = asked.patient_id and kind = '${kind}'`;

/** SQL for the live records that any of `selections` finds, as entities, oldest first. */
function entities(kind: RecordKind, ...selections: string[]): string {
  const selects = selections.map(
    (selection) => `(select id, updated_at, sort_time, data ${rowsOf(kind)} and ${selection})`,
  );
  return `(
    select concat('[', string_agg(concat('{"id":"', id, '","updatedAt":"',
      ${instantText('updated_at')}, '",', right(data::text, -1)), ','), ']')::json
    from (
      select distinct on (sort_time, updated_at, id) * from (${selects.join(' union all ')}) found
      where data is not null order by sort_time, updated_at, id
    ) ordered
  ) as ${kind}`;
}

const FLAGGED = 'id = any(asked.sources)';
const LATEST = 'sort_time is not null order by sort_time desc limit 1';
const recent = (kind: ReadingKind): string => `sort_time >= asked.${kind}`;

const FACTS = {
  name: 'assessment_facts',
  text: `
    select
      ${entities('egfr', recent('egfr'), FLAGGED, LATEST)},
      ${entities('wellbeing', recent('wellbeing'), FLAGGED, LATEST)},
      ${entities('lab', recent('lab'), FLAGGED)},
      ${entities('vital', recent('vital'), FLAGGED)},
      ${entities('medication', 'sort_time is not null')},
      ${entities('dose', `sort_time >= asked.dose and (status = 'skipped' or status = 'pending' and sort_time <= $2)`, FLAGGED)},
      (select ${doseCountsJson('$2', 'asked."from"')} ${rowsOf('dose')}
        and sort_time >= asked."from" and sort_time < asked."to") as week,
      (select min(sort_time) ${rowsOf('dose')}
        and sort_time > $2 and status = 'pending') as "nextDueAt",
      array(select json_build_object('from', target."from", 'min', min, 'max', max)
        from tacrolimus_targets target where patient_id = asked.patient_id
        order by target."from") as targets,
      array(select instruction - 'body' || jsonb_build_object('isRead', read_at is not null)
        from messages where thread_id = asked.link_id and kind = 'instruction'
          and deleted_at is null) as instructions
    from json_to_recordset($1) as asked(
      position int, link_id uuid, patient_id uuid, sources text[],
      ${[...READING_KINDS, 'dose', '"from"', '"to"'].map((column) => `${column} timestamptz`).join()})
    order by asked.position`,
};

@Injectable()
export class FactsRepository {
  constructor(private readonly database: Database) {}

  /** One query, however many patients. */
  async load(requests: FactsRequest[], now: number): Promise<(FactsRequest & { facts: Facts })[]> {
    const asked = requests.map(({ subject, time: { today, timeZone } }, position) => ({
      position,
      link_id: subject.linkId,
      patient_id: subject.patientId,
      sources: subject.memory?.flags.flatMap(({ entries }) => entries.map(({ source }) => source)),
      ...Object.fromEntries(READING_KINDS.map((kind) => [kind, readingsNeededFrom(kind, today)])),
      dose: adherenceWindow(FLAG_WINDOW_DAYS + LAPSE_WINDOW_DAYS, today, timeZone).from,
      ...adherenceWindow(7, today, timeZone),
    }));
    const rows = await this.database.query<Facts>(FACTS, [
      JSON.stringify(asked),
      toInstant(now - MISSED_AFTER_MS),
    ]);
    return requests.map((request, position) => ({ ...request, facts: rows[position] as Facts }));
  }
}
