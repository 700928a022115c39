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
import { sourcesOf } from '../../domain/patients/advance-flags';
import { weekOf } from '../../domain/patients/assess';
import type { Facts, Subject } from '../../domain/patients/assessment';
import { instantText } from '../database/columns';
import { Database } from '../database/database';
import { doseFigures, isLapse } from './dose-counts';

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
      ${entities('dose', `sort_time >= asked.dose and ${isLapse('$2')}`, FLAGGED)},
      ${doseFigures('$2', 'asked')},
      array(select json_build_object('from', target."from", 'min', min, 'max', max)
        from tacrolimus_targets target where patient_id = asked.patient_id
        order by target."from") as targets,
      array(select instruction - 'body' || jsonb_build_object('isRead', read_at is not null)
        from messages where thread_id = asked.link_id and kind = 'instruction'
          and deleted_at is null) as instructions
    from json_to_recordset($1) as asked(
      position int, link_id uuid, patient_id uuid, sources text[],
      ${[...READING_KINDS, 'dose', 'week_from', 'week_to'].map((column) => `${column} timestamptz`).join()})
    order by asked.position`,
};

function toAsked({ subject, time }: FactsRequest, position: number): object {
  const { today, timeZone } = time;
  const week = weekOf(time);
  return {
    position,
    link_id: subject.linkId,
    patient_id: subject.patientId,
    sources: sourcesOf(subject.memory?.flags ?? []),
    ...Object.fromEntries(READING_KINDS.map((kind) => [kind, readingsNeededFrom(kind, today)])),
    dose: adherenceWindow(FLAG_WINDOW_DAYS + LAPSE_WINDOW_DAYS, today, timeZone).from,
    week_from: week.from,
    week_to: week.to,
  };
}

@Injectable()
export class FactsRepository {
  constructor(private readonly database: Database) {}

  /** One query, however many patients. */
  async load(requests: FactsRequest[], now: number): Promise<(FactsRequest & { facts: Facts })[]> {
    const rows = await this.database.query<Facts>(FACTS, [
      JSON.stringify(requests.map(toAsked)),
      toInstant(now - MISSED_AFTER_MS),
    ]);
    return requests.map((request, position) => ({ ...request, facts: rows[position] as Facts }));
  }
}
