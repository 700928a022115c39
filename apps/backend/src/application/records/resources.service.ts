import {
  ApiError,
  doseStatusAt,
  toEntity,
  type DoseEvent,
  type Entity,
  type Instant,
  type Page,
  type RecordKind,
  type Resource,
  type SyncRecord,
} from '@glomera/shared';
import { Injectable } from '@nestjs/common';
import type { Caller } from '../../domain/access';
import { Clock } from '../../domain/clock';
import type { JsonText } from '../../domain/json-text';
import type { Verdict } from '../../domain/records/plan-writes';
import {
  RecordsRepository,
  type ResourceQuery,
} from '../../infrastructure/records/records.repository';
import { AccessService } from '../access/access.service';
import { RecordWriter } from './record-writer';

type AnyResource = Resource<RecordKind>;

interface Address {
  patientId: string;
  id: string;
}

/** Stamps a write that names no time. Like any future time, it is clamped to "just now". */
const NEWEST: Instant = '2099-12-31T23:59:59.999Z';

/** Records as REST resources. */
@Injectable()
export class ResourcesService {
  constructor(
    private readonly access: AccessService,
    private readonly writer: RecordWriter,
    private readonly records: RecordsRepository,
    private readonly clock: Clock,
  ) {}

  async list(
    caller: Caller,
    kind: RecordKind,
    patientId: string,
    query: ResourceQuery,
  ): Promise<JsonText<Page<AnyResource>>> {
    const scope = await this.access.read(caller, patientId, kind);
    return this.records.page(scope, kind, query, this.clock.now());
  }

  async read(caller: Caller, kind: RecordKind, { patientId, id }: Address): Promise<AnyResource> {
    const entity = await this.records.find(
      await this.access.read(caller, patientId, kind),
      kind,
      id,
    );
    if (!entity) throw new ApiError('not_found');
    return this.toResource(kind, patientId, entity);
  }

  async write(
    caller: Caller,
    kind: RecordKind,
    { patientId, id }: Address,
    data: { updatedAt?: Instant },
  ): Promise<AnyResource | null> {
    const updatedAt = data.updatedAt ?? NEWEST;
    const winner = toEntity(await this.store(caller, patientId, { kind, id, updatedAt, data }));
    return winner && this.toResource(kind, patientId, winner);
  }

  async remove(caller: Caller, kind: RecordKind, { patientId, id }: Address): Promise<void> {
    // Unlike a schedule that clears a dose, its owner takes the answer back with it.
    const undone = kind === 'dose' && { undoneAt: NEWEST };
    await this.store(caller, patientId, { kind, id, updatedAt: NEWEST, data: null, ...undone });
  }

  private async store(caller: Caller, patientId: string, record: unknown): Promise<SyncRecord> {
    const verdicts = await this.writer.write(caller, patientId, [{ record, origin: null }]);
    const verdict = verdicts[0] as Verdict;
    if (verdict.outcome === 'refused') throw new ApiError(verdict.error);
    return verdict.record;
  }

  private toResource(kind: RecordKind, patientId: string, entity: Entity<RecordKind>): AnyResource {
    if (kind !== 'dose') return { ...entity, patientId };
    const dose = entity as DoseEvent;
    return { ...dose, patientId, status: doseStatusAt(dose, this.clock.now()) };
  }
}
