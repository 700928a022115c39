import { attachmentRoutes, type Attachment, type ErrorCode } from '@glomera/shared';
import { createStore } from 'zustand/vanilla';
import type { ApiClient } from '../../api/api-client';
import type { FileClient } from '../../api/file-client';
import { isRefusal } from '../../api/http-client';
import { RetryingTask } from '../../domain/retrying-task';
import type { OutboxEntry } from '../outbox';
import type { RecordStore } from '../records/record-store';
import type { Vault } from '../vault';
import type { LocalFile, LocalFiles } from './local-files';

const EVERY_ENTRY = -1;
/** Each try spends the user's data, so a file that keeps breaking off waits for Retry. */
const MOST_TRANSFERS = 4;
/** Refusals that the same file would meet again. */
const FINAL: ErrorCode[] = [
  'file_too_large',
  'file_empty',
  'file_type_unsupported',
  'invalid_input',
  'wrong_role',
];

interface UploadParts {
  api: ApiClient;
  vault: Vault;
  records: RecordStore;
  local: LocalFiles;
  client: FileClient;
  onUploaded(attachment: Attachment): void;
}

/** Sends files one at a time, apart from the sync of records and messages. */
export class UploadQueue {
  readonly task = new RetryingTask(() => this.sendAll());
  /** The file that is on its way, and how much of it has gone. */
  readonly current = createStore<{ id: string; percent: number } | null>(() => null);
  private readonly transfersByRevision = new Map<number, number>();

  constructor(private readonly parts: UploadParts) {}

  unsent(): Promise<OutboxEntry<LocalFile>[]> {
    return this.parts.local.outbox.madeByUser(EVERY_ENTRY);
  }

  retry(ids: string[]): Promise<void> {
    return this.parts.local.outbox.retry(ids);
  }

  /** On a new connection, files that the last one could not carry get another chance. */
  async resume(): Promise<void> {
    const { vault, local } = this.parts;
    const entries = await vault.read((sql) => local.outbox.under(sql, ''));
    await this.retry(entries.flatMap(({ key, refusal }) => (refusal === 'unavailable' ? key : [])));
    await this.task.run();
  }

  private async sendAll(): Promise<void> {
    const { local, records } = this.parts;
    for (const entry of await local.outbox.waiting(EVERY_ENTRY)) {
      const { id, labId } = entry.payload;
      if (labId) {
        // The lab goes first. A file that no lab lists is swept, and a phone may be away for months.
        const isListed = (await records.get('lab', labId))?.attachmentIds.includes(id);
        if (!isListed || (await records.isUnsent('lab', labId))) continue;
      }
      await this.send(entry)
        .catch((error: unknown) => this.settleFailure(entry, error))
        .finally(() => this.current.setState(null));
    }
  }

  private async send({ revision, payload: file }: OutboxEntry<LocalFile>): Promise<void> {
    const { api, vault, local, client, onUploaded } = this.parts;
    const announced = await api.call(attachmentRoutes.create, { body: file });
    if (announced.uploadState === 'done') {
      onUploaded(announced);
    } else {
      this.transfersByRevision.set(revision, (this.transfersByRevision.get(revision) ?? 0) + 1);
      const report = (share: number): void =>
        this.current.setState({ id: file.id, percent: Math.floor(share * 100) });
      report(0);
      onUploaded(await client.upload(announced, await local.bytes(file.id), report));
    }
    if (file.threadId) await local.remove([file.id]);
    else await vault.write((transaction) => local.outbox.clear(transaction, [revision]));
  }

  private async settleFailure(entry: OutboxEntry<LocalFile>, error: unknown): Promise<void> {
    const { vault, local } = this.parts;
    // The thread has closed, and its messages with it.
    if (entry.payload.threadId && isRefusal(error, 'not_linked')) return local.remove([entry.key]);
    const isWornOut = (this.transfersByRevision.get(entry.revision) ?? 0) >= MOST_TRANSFERS;
    const refusal = isRefusal(error, ...FINAL) ? error.code : isWornOut && 'unavailable';
    if (!refusal) throw error;
    await vault.write((transaction) => local.outbox.refuse(transaction, entry.revision, refusal));
  }
}
