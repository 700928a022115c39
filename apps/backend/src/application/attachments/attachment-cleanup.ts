import { DAY_MS, isKind, toInstant, type SyncRecord } from '@glomera/shared';
import { Injectable } from '@nestjs/common';
import { Clock } from '../../domain/clock';
import { AttachmentsRepository } from '../../infrastructure/attachments/attachments.repository';
import { FileStore } from '../../infrastructure/attachments/file-store';
import { Jobs } from '../../infrastructure/jobs/jobs';
import { RecordListeners } from '../records/record-listeners';

const PARTIAL_FILE_KEPT_MS = DAY_MS;
/** A phone announces a file anew with each try, so nothing is lost with the announcement. */
const ANNOUNCEMENT_KEPT_MS = 7 * DAY_MS;
/** Long, because a client may go offline between sending a file and the lab that lists it. */
const UNCLAIMED_FILE_KEPT_MS = 90 * DAY_MS;

function listsFiles(record: SyncRecord | undefined): boolean {
  return !!record && isKind(record, 'lab') && !!record.data?.attachmentIds.length;
}

/** Deletes files with their labs, and sweeps up uploads that were abandoned. */
@Injectable()
export class AttachmentCleanup {
  constructor(
    attachments: AttachmentsRepository,
    store: FileStore,
    listeners: RecordListeners,
    jobs: Jobs,
    clock: Clock,
  ) {
    listeners.add({
      kinds: ['lab'],
      wakesOn: (lab, before) => !lab.data || listsFiles(lab) || listsFiles(before),
      handle: (scope, labs) =>
        attachments.followLabs(
          scope,
          labs.map((lab) => lab.id),
        ),
    });

    jobs.every('hour', 'sweep_uploads', async () => {
      const now = clock.now();
      await store.removeIncomingBefore(now - PARTIAL_FILE_KEPT_MS);
      await attachments.removeAbandoned({
        queued: toInstant(now - ANNOUNCEMENT_KEPT_MS),
        done: toInstant(now - UNCLAIMED_FILE_KEPT_MS),
      });
    });
  }
}
