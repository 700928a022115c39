import {
  FLAG_RULES_VERSION,
  MISSED_AFTER_MS,
  SILENT_AFTER_MS,
  toInstant,
  type Instant,
} from '@glomera/shared';
import type { Statement } from '../database/database';
import { doseFigures, isCriticalLapse } from './dose-counts';

/** `$1` to `$3` of every statement here. */
export const timesAt = (now: number): Instant[] =>
  [now, now - SILENT_AFTER_MS, now - MISSED_AFTER_MS].map(toInstant);

/** The prefix of `INPUTS` that the stored verdicts for readings and doses depend on. */
const VERDICT_INPUTS = `concat_ws(' ', ${FLAG_RULES_VERSION}, patient.time_zone,
  patient.transplant_date, '|')`;

const INPUTS = `concat_ws(' ', ${VERDICT_INPUTS}, thread.last_change_id, head.last_sync_at > $2,
  patient.display_name)`;

const LINKS = `
  doctor_links link
  join users patient on patient.id = link.patient_id and link.status = 'active'
  join record_heads head on head.patient_id = link.patient_id
  left join threads thread on thread.id = link.id`;

const HOLDS_BUT_FOR_RECORDS = `
  valid_until > $1 and (next_due_at > $3) is not false and inputs = ${INPUTS}`;

const OUTDATED = `
  from ${LINKS} left join assessments held on link_id = link.id
  where (held.seq = head.seq and ${HOLDS_BUT_FOR_RECORDS}) is not true`;

/** The records written since the stored assessment, except for doses that cannot affect a flag. */
const FLAG_RELEVANT_CHANGES = `
  from records where patient_id = link.patient_id and seq > held.seq
    and (kind <> 'dose' or ${isCriticalLapse('$3')} or id = any(evidence))`;

export const OF_ALL = {
  text: `
    select link.id as "linkId", (${HOLDS_BUT_FOR_RECORDS}) is true as "byRecordsOnly" ${OUTDATED}`,
};
const outdatedBy = (column: string): Statement => ({
  name: `outdated_by_${column}`,
  text: `${OF_ALL.text} and link.${column} = $4`,
});
export const OF_DOCTOR = outdatedBy('doctor_id');
export const OF_PATIENT = outdatedBy('patient_id');

export const SUBJECTS = {
  name: 'assessment_subjects',
  text: `
    select link.id as "linkId", link.patient_id as "patientId", link.doctor_id as "doctorId",
      display_name as "displayName", time_zone as "timeZone", transplant_date as "transplantDate",
      greatest(head.last_sync_at, link.created_at) as "lastHeardAt",
      head.seq, ${INPUTS} as inputs, coalesce(version, 0) as version, memory, summary,
      case when starts_with(held.inputs, ${VERDICT_INPUTS})
        then array(select distinct kind ${FLAG_RELEVANT_CHANGES})
      end as "changedKinds",
      (next_due_at <= $3) is true as "isNextDoseMissed"
    ${OUTDATED} and link.id = any($4)`,
};

// Rows are locked in the order in which they are saved, so that neither can deadlock the other.
export const RECOUNT = {
  name: 'recount_doses',
  text: `
    with routine as (
      select link_id, link.patient_id, link.doctor_id, head.seq, week_from, week_to,
        summary::jsonb as summary
      from ${LINKS} join assessments held on link_id = link.id
      where link.id = any($4) and held.seq < head.seq and ${HOLDS_BUT_FOR_RECORDS}
        and (select count(*) ${FLAG_RELEVANT_CHANGES}) = 0
      order by link_id for no key update of held
    ),
    counted as materialized (select *, ${doseFigures('$3', 'routine')} from routine)
    update assessments held set
      seq = counted.seq,
      next_due_at = "nextDueAt",
      version = version + 1,
      summary = jsonb_set(counted.summary, '{week}', week::jsonb)
    from counted where held.link_id = counted.link_id
    returning held.link_id as "linkId", patient_id as "patientId", doctor_id as "doctorId",
      counted.summary->'week' <> week::jsonb as "isNews"`,
};
