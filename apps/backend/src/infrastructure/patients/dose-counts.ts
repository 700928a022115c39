/** SQL that aggregates rows of `records` into `DoseCounts`. The arguments are SQL too. */
export function doseCountsJson(missedIfDueBy: string, from: string): string {
  const count = (condition: string): string =>
    `count(*) filter (where sort_time >= ${from} and ${condition})`;
  return `json_build_object(
    'taken', ${count(`status = 'taken'`)},
    'missed', ${count(`status = 'pending' and sort_time <= ${missedIfDueBy}`)},
    'skipped', ${count(`status = 'skipped'`)})`;
}
