import {
  adherenceWindow,
  daySortTime,
  FLAG_WINDOW_DAYS,
  LAPSE_WINDOW_DAYS,
  MISSED_AFTER_MS,
  readingsNeededFrom,
  toInstant,
  type Instant,
  type PatientTime,
  type RecordKind,
} from '@glomera/shared';
import { Injectable } from '@nestjs/common';
import { weekOf } from '../../domain/patients/assess';
import {
  SOURCE_KINDS,
  type Facts,
  type SourceKind,
  type Subject,
} from '../../domain/patients/assessment';
import { getFlaggedIds, selectStaleKinds } from '../../domain/patients/rule-selection';
import { instantText } from '../database/columns';
import { Database } from '../database/database';
import { doseFigures, isCriticalLapse } from './dose-counts';

interface FactsRequest {
  subject: Subject;
  time: PatientTime;
}

const ENTITY_JSON = `concat('{"id":"', id, '","updatedAt":"', ${instantText('updated_at')}, '",',
  right(data::text, -1))`;

const selectRecords = (kind: RecordKind, condition: string): string => `
  select id, updated_at, sort_time, data from records
  where patient_id = asked.patient_id and kind = '${kind}' and ${condition}`;

/** SQL for a JSON array of the live records that match any of `conditions`, oldest first. */
function selectEntities(kind: RecordKind, ...conditions: string[]): string {
  const selects = conditions.map((condition) => selectRecords(kind, condition));
  return `(
    select concat('[', string_agg(${ENTITY_JSON}, ','), ']')::json from (
      select distinct on (sort_time, updated_at, id) * from (${selects.join(' union all ')}) found
      where data is not null order by sort_time, updated_at, id
    ) ordered)`;
}

function selectLatestEntity(kind: RecordKind, condition: string): string {
  return `(
    select ${ENTITY_JSON}::json from (
      ${selectRecords(kind, condition)} order by sort_time desc, updated_at desc, id desc limit 1
    ) latest)`;
}

/** Reads the columns `<kind>_from` and `<kind>_ids` of `asked`, which are null to skip the kind. */
function selectSourceEntities(kind: SourceKind): string {
  const isInWindow = `sort_time >= asked.${kind}_from`;
  const isRuleInput = kind === 'dose' ? `${isInWindow} and ${isCriticalLapse('$2')}` : isInWindow;
  const isFlagged = `id = any(string_to_array(asked.${kind}_ids, ','))`;
  return `
    case when asked.${kind}_from is not null
      then ${selectEntities(kind, isRuleInput, isFlagged)}
    end as ${kind}`;
}

const FACTS = {
  name: 'assessment_facts',
  text: `
    select ${SOURCE_KINDS.map(selectSourceEntities).join()},
      ${selectLatestEntity('egfr', 'sort_time is not null')} as "latestEgfr",
      ${selectLatestEntity('wellbeing', 'sort_time <= asked.today')} as "latestWellbeing",
      ${selectEntities('medication', 'sort_time is not null')} as medication,
      ${doseFigures('$2', 'asked')},
      array(select json_build_object('from', target."from", 'min', min, 'max', max)
        from tacrolimus_targets target where patient_id = asked.patient_id
        order by target."from") as targets,
      array(select instruction - 'body' || jsonb_build_object('isRead', read_at is not null)
        from messages where thread_id = asked.link_id and kind = 'instruction'
          and deleted_at is null) as instructions
    from json_to_recordset($1) as asked(
      position int, link_id uuid, patient_id uuid,
      today timestamptz, week_from timestamptz, week_to timestamptz,
      ${SOURCE_KINDS.map((kind) => `${kind}_from timestamptz, ${kind}_ids text`).join()})
    order by asked.position`,
};

function getWindowStart(kind: SourceKind, { today, timeZone }: PatientTime): Instant {
  return kind === 'dose'
    ? adherenceWindow(FLAG_WINDOW_DAYS + LAPSE_WINDOW_DAYS, today, timeZone).from
    : readingsNeededFrom(kind, today);
}

function toParameterRow({ subject, time }: FactsRequest, position: number): object {
  const flags = subject.memory?.flags ?? [];
  const week = weekOf(time);
  const row: Record<string, unknown> = {
    position,
    link_id: subject.linkId,
    patient_id: subject.patientId,
    today: daySortTime(time.today),
    week_from: week.from,
    week_to: week.to,
  };
  for (const kind of selectStaleKinds(subject, time.today)) {
    row[`${kind}_from`] = getWindowStart(kind, time);
    row[`${kind}_ids`] = getFlaggedIds(flags, kind).join();
  }
  return row;
}

@Injectable()
export class FactsRepository {
  constructor(private readonly database: Database) {}

  /** One query, however many patients. */
  async load(requests: FactsRequest[], now: number): Promise<(FactsRequest & { facts: Facts })[]> {
    const rows = await this.database.query<Facts>(FACTS, [
      JSON.stringify(requests.map(toParameterRow)),
      toInstant(now - MISSED_AFTER_MS),
    ]);
    return requests.map((request, position) => ({ ...request, facts: rows[position] as Facts }));
  }
}
