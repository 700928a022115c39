import { ApiError, recordKey, toInstant } from '@glomera/shared';
import { Injectable } from '@nestjs/common';
import type { PatientScope } from '../../domain/access';
import { Clock } from '../../domain/clock';
import type { Versioned } from '../../domain/records/plan-writes';
import { batched } from '../database/batched';
import { Database, type Queries } from '../database/database';
import { VERSIONED_JSON } from './record-json';
import { SWAP, toColumns, type Line, type UnwrittenLine } from './swap-statement';

export interface SwapRequest {
  scope: PatientScope;
  rows: Versioned[];
  wakesListeners: boolean;
}

/** The rows that were not stored, each with what is there instead, if that could be seen. */
export type Conflicts = Map<Versioned, Versioned | null>;
export type Swap = (request: SwapRequest) => Promise<Conflicts>;

interface Medications {
  activeIds: Set<string>;
  stored: Map<string, Versioned>;
}

const REQUESTS_PER_STATEMENT = 64;

const LOCK = { text: 'select from record_heads where patient_id = $1 for no key update' };
const MEDICATIONS = {
  name: 'medications_to_write',
  text: `
    select id, status, case when id = any($2) then ${VERSIONED_JSON} end as stored from records
    where patient_id = $1 and kind = 'medication' and (status = 'active' or id = any($2))`,
};

@Injectable()
export class RecordWritesRepository {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** Stores each row that follows the stored version. Concurrent requests share one commit. */
  readonly swap: Swap = batched(
    (requests) => this.swapAll(this.database, requests),
    REQUESTS_PER_STATEMENT,
  );

  /** Keeps the patient's other writes waiting, so that a count of medications stays true. */
  withMedications(
    { patientId }: PatientScope,
    ids: string[],
    work: (medications: Medications, swap: Swap) => Promise<void>,
  ): Promise<void> {
    type Row = { id: string; status: string | null; stored: Versioned | null };
    return this.database.transaction(async (transaction) => {
      await transaction.query(LOCK, [patientId]);
      const rows = await transaction.query<Row>(MEDICATIONS, [patientId, ids]);
      const medications = {
        activeIds: new Set(rows.filter((row) => row.status === 'active').map((row) => row.id)),
        stored: new Map(rows.flatMap(({ id, stored }) => (stored ? [[id, stored]] : []))),
      };
      await work(medications, async (request) => {
        const [result = new Map()] = await this.swapAll(transaction, [request]);
        if (result instanceof Error) throw result;
        return result;
      });
    });
  }

  private async swapAll(
    queries: Queries,
    requests: readonly SwapRequest[],
  ): Promise<(Conflicts | Error)[]> {
    const batch: Line[] = [];
    const keysByPatient = new Map<string, Set<string>>();
    const conflicts = requests.map(({ scope: { patientId }, rows }, request): Conflicts => {
      const keys = keysByPatient.get(patientId) ?? new Set();
      keysByPatient.set(patientId, keys);
      // A statement may touch a row once, so a second request for it has to come again.
      const deferred: Conflicts = new Map();
      for (const row of rows) {
        const key = recordKey(row.record);
        if (keys.has(key)) deferred.set(row, null);
        else batch.push({ patientId, step: keys.add(key).size, row, request });
      }
      return deferred;
    });

    const unwritten = await queries.query<UnwrittenLine>(SWAP, [
      [...keysByPatient.keys()],
      requests.filter((request) => request.wakesListeners).map(({ scope }) => scope.patientId),
      toInstant(this.clock.now()),
      ...toColumns(batch),
    ]);

    const results: (Conflicts | Error)[] = [...conflicts];
    for (const { position, isPurged, stored } of unwritten) {
      const { request, row } = batch[position - 1] as Line;
      if (isPurged) results[request] = new ApiError('unauthenticated');
      else conflicts[request]?.set(row, stored);
    }
    return results;
  }
}
