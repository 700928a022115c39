import type { RecordInput } from '@glomera/shared';
import type { Account } from '../../session/account';

/** The result and its files are queued together or not at all. */
export function saveLab(
  { records, files }: Account,
  labId: string,
  lab: RecordInput<'lab'>,
): Promise<void> {
  return records.edit(async ({ transaction, write }) => {
    await write([{ kind: 'lab', id: labId, data: lab }]);
    await files.queue(transaction, lab.attachmentIds ?? [], { labId });
  });
}
