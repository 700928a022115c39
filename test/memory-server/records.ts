import type { Caller } from '@glomera/dev/stand-ins/in-process-sockets';
import {
  ApiError,
  doseStatusAt,
  invalidInput,
  isKind,
  parseRecord,
  RECORD_KINDS,
  recordRoutes,
  resolveWrite,
  sortTimeOf,
  syncRoutes,
  toEntity,
  type HeldRecord,
  type RecordKind,
  type Resource,
  type ResourceRoutes,
  type SyncRecord,
  type WriteOrigin,
  type WriteResult,
} from '@glomera/shared';
import { pageOf } from './router';
import type { World } from './world';

/** Like any future time, it is clamped to just after the copy that it replaces. */
const NEWEST = '2099-01-01T00:00:00.000Z';

type Row = HeldRecord & { patientId: string; sequence: number };
type Address = { patientId: string; id: string };

/** The patient's records, both as one sync feed and as a REST resource for each kind. */
export function serveRecords(world: World): void {
  const { routes, sockets, clock } = world;
  /** In the order of their last change. */
  let rows: Row[] = [];
  const rowsOf = (patientId: string): Row[] => rows.filter((row) => row.patientId === patientId);
  const headOf = (patientId: string): number => rowsOf(patientId).at(-1)?.sequence ?? 0;
  const find = (kind: RecordKind, { patientId, id }: Address): Row | undefined =>
    rowsOf(patientId).find(({ record }) => record.kind === kind && record.id === id);

  function write(patientId: string, candidate: unknown, origin: WriteOrigin | null): WriteResult {
    const { data: record, error } = parseRecord(candidate, patientId);
    if (error) return { outcome: 'refused', error: invalidInput(error) };
    const stored = find(record.kind, { patientId, id: record.id }) ?? null;
    const { held, changed, outcome } = resolveWrite(stored, record, origin, clock.now());
    if (changed) {
      const sequence = headOf(patientId) + 1;
      rows = [...rows.filter((row) => row !== stored), { ...held, patientId, sequence }];
      sockets.emit([patientId, ...world.peerIds(patientId)], 'records.changed', { patientId });
    }
    return outcome === 'saved' ? { outcome } : { outcome, record: held.record };
  }

  function writeOwn({ userId }: Caller, patientId: string, record: object): void {
    if (userId !== patientId) throw new ApiError('not_linked');
    const result = write(patientId, record, null);
    if (result.outcome === 'refused') throw new ApiError(result.error);
  }

  function admitReader(caller: Caller, patientId: string): void {
    if (caller.userId !== patientId) world.activeLink(caller, 'patientId', patientId);
  }

  function report(row: Row | undefined): Resource<RecordKind> | null {
    if (!row?.record.data) return null;
    const { record, patientId } = row;
    const derived = isKind(record, 'dose') && { status: doseStatusAt(record.data!, clock.now()) };
    return { ...toEntity(record), ...derived, patientId } as Resource<RecordKind>;
  }

  routes.on(syncRoutes.push, ({ body: { writerId, writes } }, { userId }) => ({
    results: writes.map(({ record, revision }) => write(userId, record, { writerId, revision })),
  }));
  routes.on(syncRoutes.pull, ({ query: { after, limit } }, { userId }) => {
    const news = rowsOf(userId).filter(({ sequence }) => sequence > after);
    const head = headOf(userId);
    const records = news.slice(0, limit).map(({ record }) => record);
    return { records, cursor: news[limit - 1]?.sequence ?? head, head, user: world.user(userId) };
  });

  for (const kind of RECORD_KINDS) {
    const resource = recordRoutes[kind] as ResourceRoutes<RecordKind>;
    routes.on(resource.list, ({ params: { patientId }, query }, caller) => {
      admitReader(caller, patientId);
      const { from = '0', to = NEWEST, medicationId } = query;
      const timeOf = ({ record }: Row): string => sortTimeOf(record) ?? '';
      const isAskedFor = (record: SyncRecord): boolean =>
        !medicationId || (isKind(record, 'dose') && record.data?.medicationId === medicationId);
      const listed = rowsOf(patientId)
        .filter(({ record }) => record.kind === kind && isAskedFor(record))
        .filter((row) => timeOf(row) >= from && timeOf(row) < to)
        .sort((one, other) => timeOf(other).localeCompare(timeOf(one)))
        .flatMap((row) => report(row) ?? []);
      return pageOf(listed, ({ id }) => id, query);
    });
    routes.on(resource.read, ({ params }, caller) => {
      admitReader(caller, params.patientId);
      const found = report(find(kind, params));
      if (!found) throw new ApiError('not_found');
      return found;
    });
    routes.on(resource.write, ({ params, body }, caller) => {
      const updatedAt = body.updatedAt ?? NEWEST;
      writeOwn(caller, params.patientId, { kind, id: params.id, updatedAt, data: body });
      return report(find(kind, params));
    });
    routes.on(resource.remove, ({ params: { patientId, id } }, caller) => {
      const undoneAt = kind === 'dose' ? NEWEST : undefined;
      writeOwn(caller, patientId, { kind, id, updatedAt: NEWEST, undoneAt, data: null });
    });
  }
}
