import type { Attachment } from '@glomera/shared';
import type { FileShelf } from '../../platform/files-port';
import type { SqlConnection } from '../../platform/ports';
import { Outbox } from '../outbox';
import { IN_LIST } from '../sql-lists';
import type { SealedRow, Transaction, Vault } from '../vault';

export const FILES_TOPIC = 'files';

/** With neither a lab nor a thread it is a draft, in a form that has not been saved. */
export type LocalFile = Omit<Attachment, 'ownerId' | 'objectKey' | 'uploadState'>;

export function isDraft(file: LocalFile): boolean {
  return !file.labId && !file.threadId;
}

function createFileOutbox(vault: Vault): Outbox<LocalFile> {
  return new Outbox(vault, 'files');
}

/** Queues those of `ids` that are on this device. A file that the server has is not transferred. */
export async function requeueFiles(
  vault: Vault,
  transaction: Transaction,
  ids: string[],
): Promise<void> {
  const rows = await transaction.query<SealedRow>(`SELECT sealed FROM files WHERE id ${IN_LIST}`, [
    JSON.stringify(ids),
  ]);
  const files = await vault.openAll<LocalFile>(rows);
  const changes = files.map((file) => ({ key: file.id, payload: file, byUser: false }));
  await createFileOutbox(vault).queueIfAbsent(transaction, changes);
}

/** The files on this device: sealed bytes on the shelf, and a sealed row that describes each. */
export class LocalFiles {
  /** Those that the server has yet to confirm, by id. */
  readonly outbox: Outbox<LocalFile>;

  constructor(
    private readonly vault: Vault,
    private readonly shelf: FileShelf,
  ) {
    this.outbox = createFileOutbox(vault);
  }

  async add(file: LocalFile, bytes: Uint8Array): Promise<void> {
    await this.shelf.write(file.id, await this.vault.cipher.seal(bytes));
    await this.vault.write((transaction) => this.describe(transaction, file));
  }

  async describe(transaction: Transaction, file: LocalFile): Promise<void> {
    const sealed = await this.vault.seal(file);
    await transaction.query('REPLACE INTO files VALUES (?, ?)', [file.id, sealed]);
    transaction.touch(FILES_TOPIC);
  }

  async find(sql: SqlConnection, id: string): Promise<LocalFile | null> {
    const [row] = await sql.query<SealedRow>('SELECT sealed FROM files WHERE id = ?', [id]);
    return row ? this.vault.open(row.sealed) : null;
  }

  async all(): Promise<LocalFile[]> {
    return this.vault.openAll(
      await this.vault.read((sql) => sql.query<SealedRow>('SELECT sealed FROM files')),
    );
  }

  async bytes(id: string): Promise<Uint8Array> {
    return this.vault.cipher.open(await this.shelf.read(id));
  }

  async remove(ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    await this.vault.write(async (transaction) => {
      const unsent = [...(await this.outbox.find(transaction, ids)).values()];
      await this.outbox.clear(
        transaction,
        unsent.map((entry) => entry.revision),
      );
      await transaction.query(`DELETE FROM files WHERE id ${IN_LIST}`, [JSON.stringify(ids)]);
      transaction.touch(FILES_TOPIC);
    });
    await Promise.all(ids.map((id) => this.shelf.remove(id)));
  }

  /** Removes the drafts and half-written files of an earlier run. No form may be open. */
  async removeLeftovers(): Promise<void> {
    const shelved = await this.shelf.list();
    const kept = new Set((await this.all()).flatMap((file) => (isDraft(file) ? [] : file.id)));
    await this.remove(shelved.filter((id) => !kept.has(id)));
  }
}
