import {
  doseEventIdPrefix,
  findDrug,
  TACROLIMUS,
  type DoseEvent,
  type Instant,
  type SyncRecord,
} from '@glomera/shared';
import type { SealedRow, Vault } from '../vault';
import type { RecordStore } from './record-store';

/** `dose/` and the medication's id. */
const KEY_PREFIX_LENGTH = 41;

/** Of every brand, deleted ones too. It opens one event of each other drug, and no more. */
export async function tacrolimusDoses(
  { vault, records }: { vault: Vault; records: RecordStore },
  from: Instant = '',
): Promise<DoseEvent[]> {
  const rows = await vault.read((sql) =>
    sql.query<SealedRow>(
      `SELECT sealed FROM records WHERE key IN (
         SELECT max(key) FROM records WHERE kind = 'dose' AND sort_time >= ?
         GROUP BY substr(key, 1, ${KEY_PREFIX_LENGTH}))`,
      [from],
    ),
  );
  const doses: DoseEvent[][] = [];
  for (const { data: sample } of await vault.openAll<SyncRecord<'dose'>>(rows)) {
    if (!sample) continue;
    const drug = (await records.get('medication', sample.medicationId)) ?? findDrug(sample.name);
    if (drug?.substance !== TACROLIMUS) continue;
    const idPrefix = doseEventIdPrefix(sample.medicationId);
    doses.push(await records.list('dose', { from, idPrefix }));
  }
  return doses.flat();
}
