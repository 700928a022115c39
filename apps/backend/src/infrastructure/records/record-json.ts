import { instantText } from '../database/columns';

// Kinds and ids hold nothing that JSON escapes, so these join text without parsing any.
// `right` drops the opening brace at once, where `substr` would count every character.

/** SQL for a row of `records` as the JSON text of a `SyncRecord`. */
export const SYNC_RECORD_JSON = `concat(
  '{"kind":"', kind, '","id":"', id, '","updatedAt":"', ${instantText('updated_at')},
  '","undoneAt":"' || ${instantText('undone_at')},
  '","data":', coalesce(data::text, 'null'), '}')`;

/** SQL for a row of `records` as the JSON text of a `Resource`. The arguments are SQL too. */
export function resourceJson(patientId: string, missedIfDueBy: string): string {
  return `concat(
    '{"id":"', id, '","patientId":"', ${patientId}, '","updatedAt":"', ${instantText('updated_at')},
    '",', right(
      case when status = 'pending' and sort_time <= ${missedIfDueBy}
        then replace(data::text, '"status":"pending"', '"status":"missed"')
        else data::text
      end, -1))`;
}

/** SQL for a row of `records` as a `Versioned`. */
export const VERSIONED_JSON = `json_build_object(
  'record', ${SYNC_RECORD_JSON}::json, 'writers', writers, 'version', version)`;
