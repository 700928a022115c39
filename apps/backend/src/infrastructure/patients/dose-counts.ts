// SQL over rows of `records`. The arguments are SQL too.

const isMissed = (missedIfDueBy: string): string =>
  `status = 'pending' and sort_time <= ${missedIfDueBy}`;

/** `data` is stored as `JSON.stringify` wrote it, so a substring match avoids parsing it. */
export function isCriticalLapse(missedIfDueBy: string): string {
  return `((status = 'skipped' or ${isMissed(missedIfDueBy)})
    and strpos(data::text, '"critical":true') > 0)`;
}

/** Aggregates into `DoseCounts`. */
export function doseCountsJson(missedIfDueBy: string, from: string): string {
  const count = (condition: string): string =>
    `count(*) filter (where ${condition} and sort_time >= ${from})`;
  return `json_build_object(
    'taken', ${count(`status = 'taken'`)},
    'missed', ${count(isMissed(missedIfDueBy))},
    'skipped', ${count(`status = 'skipped'`)})`;
}

/** The columns `week` and `nextDueAt` of `Facts`. `row` has patient_id, week_from and week_to. */
export function doseFigures(missedIfDueBy: string, row: string): string {
  const doses = `from records where patient_id = ${row}.patient_id and kind = 'dose'`;
  return `
    (select ${doseCountsJson(missedIfDueBy, `${row}.week_from`)} ${doses}
      and sort_time >= ${row}.week_from and sort_time < ${row}.week_to) as week,
    (select min(sort_time) ${doses}
      and sort_time > ${missedIfDueBy} and status = 'pending') as "nextDueAt"`;
}
