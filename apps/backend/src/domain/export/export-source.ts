import type {
  Attachment,
  Entity,
  Instant,
  Locale,
  Message,
  RecordKind,
  TacrolimusTarget,
  User,
  ViewDay,
} from '@glomera/shared';

/** A long list, a part at a time. */
export type Batches<Item> = AsyncIterable<Item[]> | Iterable<Item[]>;

export type ExportedMessage = Message & { senderName: string };

/** Without a path if its bytes are not on the server. */
export type ExportedFile = Attachment & { path?: string };

/** All that is held about a patient. Each call reads anew, so no list is ever in memory whole. */
export interface ExportSource {
  patient: User;
  locale: Locale;
  now: number;
  /** An instant on the patient's clock. */
  timeText(at: Instant | null | undefined): string | null;
  targets: TacrolimusTarget[];
  files: Map<string, ExportedFile>;
  records<K extends RecordKind>(kind: K): Batches<Entity<K>>;
  messages(only?: 'instruction'): Batches<ExportedMessage>;
  views(): Batches<ViewDay>;
}

export async function* flatMapBatches<Item, Result>(
  batches: Batches<Item>,
  map: (item: Item) => Result | Result[],
): AsyncIterable<Result[]> {
  for await (const batch of batches) yield batch.flatMap(map);
}

/** Those of the files that are in the archive. */
export function archivedFiles({ files }: ExportSource, ids: (string | null)[]): ExportedFile[] {
  return ids.flatMap((id) => (id && files.get(id)) || []).filter(({ path }) => path);
}
