import { invalidInput, parseRecord, syncRecordSchema, type WriteOrigin } from '@glomera/shared';
import { Injectable } from '@nestjs/common';
import { z } from 'zod';
import type { Caller, PatientScope } from '../../domain/access';
import { Clock } from '../../domain/clock';
import {
  groupByRecord,
  planWrites,
  type Target,
  type Verdict,
  type Versioned,
  type Write,
} from '../../domain/records/plan-writes';
import {
  RecordWritesRepository,
  type Swap,
} from '../../infrastructure/records/record-writes.repository';
import { AccessService } from '../access/access.service';
import { RecordAnnouncer } from './record-announcer';
import { RecordListeners } from './record-listeners';

const compiledSchema = z.compile(syncRecordSchema);

interface Candidate {
  record: unknown;
  origin: WriteOrigin | null;
}

/** One request's writes on their way to the database. */
interface Batch {
  scope: PatientScope;
  targets: Target[];
  verdicts: Map<Write, Verdict>;
  hasChanged: boolean;
  wakesListeners: boolean;
}

/** The one write path, behind the batch route and the REST resources. */
@Injectable()
export class RecordWriter {
  constructor(
    private readonly access: AccessService,
    private readonly records: RecordWritesRepository,
    private readonly listeners: RecordListeners,
    private readonly announcer: RecordAnnouncer,
    private readonly clock: Clock,
  ) {}

  /** Gives a verdict for each candidate, in order. */
  async write(caller: Caller, patientId: string, candidates: Candidate[]): Promise<Verdict[]> {
    const scope = this.access.own(caller, patientId);
    const checked = candidates.map(({ record, origin }): Write | Verdict => {
      const { data, error } = parseRecord(record, patientId, compiledSchema);
      return error ? { outcome: 'refused', error: invalidInput(error) } : { record: data, origin };
    });
    const targets = groupByRecord(checked.filter((entry) => 'origin' in entry));
    const verdicts = new Map<Write, Verdict>();
    const batch: Batch = { scope, targets, verdicts, hasChanged: false, wakesListeners: false };
    try {
      await this.store(batch);
    } finally {
      // An earlier round may have committed although a later one failed.
      if (batch.hasChanged) this.announcer.note(caller);
      if (batch.wakesListeners) this.listeners.wake(patientId);
    }
    return checked.map((entry) => ('origin' in entry ? (verdicts.get(entry) as Verdict) : entry));
  }

  private store(batch: Batch): Promise<void> {
    const medications = batch.targets.filter((target) => target.kind === 'medication');
    if (medications.length === 0) return this.settle(batch, this.records.swap, new Set());
    const ids = medications.map((target) => target.id);
    return this.records.withMedications(batch.scope, ids, ({ stored, activeIds }, swap) => {
      for (const target of medications) target.stored = stored.get(target.id) ?? null;
      return this.settle(batch, swap, activeIds);
    });
  }

  /** Assumes each record is new, to save a read. One that exists is merged in another round. */
  private async settle(batch: Batch, swap: Swap, activeMedicationIds: Set<string>): Promise<void> {
    const { scope, verdicts } = batch;
    let planned = this.plan(batch.targets, activeMedicationIds, verdicts);
    do {
      const wakesListeners = planned.some(({ target, row }) =>
        this.listeners.areWokenBy(row.record, target.stored?.record),
      );
      const conflicts = await swap({ scope, rows: planned.map(({ row }) => row), wakesListeners });
      batch.hasChanged ||= conflicts.size < planned.length;
      batch.wakesListeners ||= wakesListeners;
      const targets = planned
        .filter(({ row }) => conflicts.has(row))
        .map(({ target, row }) => ({ ...target, stored: conflicts.get(row) ?? null }));
      planned = this.plan(targets, activeMedicationIds, verdicts);
    } while (planned.length > 0);
  }

  private plan(
    targets: Target[],
    activeMedicationIds: Set<string>,
    verdicts: Batch['verdicts'],
  ): { target: Target; row: Versioned }[] {
    const now = this.clock.now();
    return targets.flatMap((target) => {
      const row = planWrites(target, activeMedicationIds, verdicts, now);
      return row ? { target, row } : [];
    });
  }
}
