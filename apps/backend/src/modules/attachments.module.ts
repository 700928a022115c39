import { Global, Module } from '@nestjs/common';
import { AttachmentCleanup } from '../application/attachments/attachment-cleanup';
import { AttachmentsService } from '../application/attachments/attachments.service';
import { AttachmentsRepository } from '../infrastructure/attachments/attachments.repository';
import { FileStore } from '../infrastructure/attachments/file-store';
import { AttachmentsController } from '../presentation/attachments/attachments.controller';

const shared = [AttachmentsRepository, FileStore];

@Global()
@Module({
  controllers: [AttachmentsController],
  providers: [...shared, AttachmentsService, AttachmentCleanup],
  exports: shared,
})
export class AttachmentsModule {}
