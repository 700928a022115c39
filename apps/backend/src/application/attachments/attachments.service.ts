import type { Readable } from 'node:stream';
import {
  ApiError,
  assertFileSize,
  attachmentMimeSchema,
  toInstant,
  type Attachment,
} from '@glomera/shared';
import { Injectable } from '@nestjs/common';
import type { Caller } from '../../domain/access';
import { Clock } from '../../domain/clock';
import { countedBytes } from '../../domain/counted-bytes';
import {
  AttachmentsRepository,
  type Announcement,
} from '../../infrastructure/attachments/attachments.repository';
import { FileStore } from '../../infrastructure/attachments/file-store';
import { LinksRepository } from '../../infrastructure/links/links.repository';
import { AccessService } from '../access/access.service';
import { Realtime } from '../realtime/realtime';

function found(attachment: Attachment | undefined): Attachment {
  if (!attachment) throw new ApiError('not_found');
  return attachment;
}

@Injectable()
export class AttachmentsService {
  constructor(
    private readonly attachments: AttachmentsRepository,
    private readonly store: FileStore,
    private readonly access: AccessService,
    private readonly links: LinksRepository,
    private readonly realtime: Realtime,
    private readonly clock: Clock,
  ) {}

  async create(caller: Caller, file: Omit<Announcement, 'ownerId'>): Promise<Attachment> {
    if (file.threadId) await this.access.thread(caller, file.threadId);
    else this.access.own(caller);
    assertFileSize(file.sizeBytes);
    const announcement = { ...file, ownerId: caller.userId };
    const attachment = await this.attachments.announce(announcement, toInstant(this.clock.now()));
    if (!attachment) throw new ApiError('not_linked');
    return attachment;
  }

  async upload(caller: Caller, attachmentId: string, bytes: Readable): Promise<Attachment> {
    const announced = await this.owned(caller, attachmentId);
    if (announced.threadId) await this.access.thread(caller, announced.threadId);
    const attachment =
      announced.uploadState === 'done' ? announced : await this.receive(announced, bytes);
    const readers = await this.readersOf(caller, attachment);
    await this.realtime.publish(readers, 'attachment.ready', { attachmentId });
    return attachment;
  }

  async read(caller: Caller, attachmentId: string): Promise<Attachment> {
    const attachment = found(await this.attachments.find(attachmentId));
    if (attachment.threadId) await this.access.thread(caller, attachment.threadId);
    else await this.access.read(caller, attachment.ownerId, 'attachment');
    return attachment;
  }

  async download(caller: Caller, attachmentId: string): Promise<Attachment & { bytes: Readable }> {
    const attachment = await this.read(caller, attachmentId);
    if (attachment.uploadState !== 'done') throw new ApiError('file_not_ready');
    return { ...attachment, bytes: await this.store.read(attachment.objectKey) };
  }

  async remove(caller: Caller, attachmentId: string): Promise<void> {
    await this.owned(caller, attachmentId);
    await this.attachments.remove(caller.userId, attachmentId);
  }

  private async owned(caller: Caller, attachmentId: string): Promise<Attachment> {
    const attachment = found(await this.attachments.find(attachmentId));
    if (attachment.ownerId !== caller.userId) throw new ApiError('not_linked');
    return attachment;
  }

  private receive({ id, sizeBytes }: Attachment, bytes: Readable): Promise<Attachment> {
    return this.store.receive(countedBytes(bytes, sizeBytes), async (file) => {
      const mime = attachmentMimeSchema.safeParse(file.mime).data;
      if (!mime) throw new ApiError('file_type_unsupported');
      return found(await this.attachments.complete(id, { ...file, mime }));
    });
  }

  /** Asked after the upload, which may have outlasted a link. */
  private async readersOf(caller: Caller, { threadId, ownerId }: Attachment): Promise<string[]> {
    if (!threadId) return [ownerId, ...(await this.links.activePeerIds(ownerId))];
    const { patientId, doctorId } = await this.access.thread(caller, threadId);
    return [patientId, doctorId];
  }
}
