import {
  ApiError,
  assertFileSize,
  attachmentSchema,
  isKind,
  recordKey,
  type ErrorCode,
  type Route,
  type RouteInput,
} from '@glomera/shared';
import type { FileClient } from '../../api/file-client';
import type { FileOutlet, OutgoingFile, PickedFile } from '../../platform/files-port';
import type { RecordStore } from '../records/record-store';
import type { Transaction, Vault } from '../vault';
import { isDraft, type LocalFile, type LocalFiles } from './local-files';
import type { UploadQueue } from './upload-queue';

const PDF_SIGNATURE = '%PDF';

interface HeldFile extends LocalFile {
  state: 'draft' | 'queued' | 'failed' | 'done';
  refusal: ErrorCode | null;
}

interface FileParts {
  vault: Vault;
  records: RecordStore;
  local: LocalFiles;
  client: FileClient;
  outlet: FileOutlet;
  randomId(): string;
}

/** Attachments as screens use them, from a picked file to its bytes on any device. */
export class FileService {
  constructor(
    private readonly parts: FileParts,
    readonly uploads: UploadQueue,
  ) {}

  /** Checks a picked file and seals it as a draft. Returns its id. */
  async draft({ name, mime, read }: PickedFile): Promise<string> {
    const bytes = await read();
    assertFileSize(bytes.length);
    const start = String.fromCharCode(...bytes.subarray(0, PDF_SIGNATURE.length));
    if (mime === 'application/pdf' && start !== PDF_SIGNATURE)
      throw new ApiError('file_type_unsupported');
    const file = {
      id: this.parts.randomId(),
      // A name that the server would refuse must not cost the file.
      name: attachmentSchema.shape.name.safeParse(name).data ?? null,
      mime,
      sizeBytes: bytes.length,
      labId: null,
      threadId: null,
    };
    await this.parts.local.add(file, bytes);
    return file.id;
  }

  /** Call it in the transaction that saves the lab or the message, with all of its files. */
  async queue(
    transaction: Transaction,
    ids: string[],
    home: { labId: string } | { threadId: string },
  ): Promise<void> {
    const { local } = this.parts;
    const unsent = await local.outbox.find(transaction, ids);
    for (const id of ids) {
      const held = await local.find(transaction, id);
      if (!held || unsent.has(id)) continue;
      const payload = { ...held, ...home };
      await local.describe(transaction, payload);
      // A sent file is offered again, since this edit may bring back a lab that another phone deleted.
      await local.outbox.queue(transaction, [{ key: id, payload, byUser: isDraft(held) }]);
    }
  }

  discard(ids: string[]): Promise<void> {
    return this.parts.local.remove(ids);
  }

  /** Removes the files of labs that were deleted, or no longer list them, on any device. */
  async discardUnlisted(): Promise<void> {
    const { vault, records, local } = this.parts;
    const files = (await local.all()).flatMap(({ id, labId }) =>
      labId ? { id, labKey: recordKey({ kind: 'lab', id: labId }) } : [],
    );
    const keys = files.map((file) => file.labKey);
    const labs = [...(await vault.read((sql) => records.table.find(sql, keys))).values()];
    const listed = new Set(
      labs.flatMap((lab) => (isKind(lab, 'lab') && lab.data ? lab.data.attachmentIds : [])),
    );
    await local.remove(files.map((file) => file.id).filter((id) => !listed.has(id)));
  }

  /** Null if the file is not on this device. */
  held(id: string): Promise<HeldFile | null> {
    const { vault, local } = this.parts;
    return vault.read(async (sql) => {
      const file = await local.find(sql, id);
      if (!file) return null;
      const entry = (await local.outbox.find(sql, [id])).get(id);
      if (entry?.refusal) return { ...file, state: 'failed', refusal: entry.refusal };
      const state = isDraft(file) ? 'draft' : entry?.byUser ? 'queued' : 'done';
      return { ...file, state, refusal: null };
    });
  }

  /** The files of the patient's own labs are kept for offline reading. No other download is. */
  async bytes(file: LocalFile): Promise<Uint8Array> {
    const { local, client, records } = this.parts;
    if (await this.held(file.id)) return local.bytes(file.id);
    const bytes = await client.download(file);
    if (file.labId && (await records.get('lab', file.labId))) await local.add(file, bytes);
    return bytes;
  }

  async openPdf(file: LocalFile): Promise<void> {
    await this.parts.outlet.openPdf(file.id, await this.bytes(file));
  }

  /** Streams what a route replies with to the share sheet, where it can also be saved. */
  async shareDownload<R extends Route>(
    route: R,
    input: RouteInput<R>,
    file: OutgoingFile,
  ): Promise<void> {
    await this.parts.outlet.share(await this.parts.client.stream(route, input), file);
  }
}
