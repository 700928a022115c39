import type { Readable } from 'node:stream';
import { assertFileSize, ATTACHMENT_EXTENSIONS, attachmentRoutes, routeUrl } from '@glomera/shared';
import { Controller, Headers, StreamableFile } from '@nestjs/common';
import { AttachmentsService } from '../../application/attachments/attachments.service';
import { Endpoint, Input, Upload, type Call, type Reply } from '../http/endpoint';

const { create, upload, read, download, remove } = attachmentRoutes;

@Controller()
export class AttachmentsController {
  constructor(private readonly attachments: AttachmentsService) {}

  @Endpoint(create)
  async create(@Input() { caller, body }: Call<typeof create>): Reply<typeof create> {
    const attachment = await this.attachments.create(caller, body);
    return { ...attachment, uploadUrl: routeUrl(upload, { params: { attachmentId: body.id } }) };
  }

  @Endpoint(upload)
  upload(
    @Input() { caller, params }: Call<typeof upload>,
    @Upload() bytes: Readable,
    @Headers('content-length') length?: string,
  ): Reply<typeof upload> {
    if (length) assertFileSize(Number(length));
    return this.attachments.upload(caller, params.attachmentId, bytes);
  }

  @Endpoint(read)
  read(@Input() { caller, params }: Call<typeof read>): Reply<typeof read> {
    return this.attachments.read(caller, params.attachmentId);
  }

  @Endpoint(download)
  async download(@Input() { caller, params }: Call<typeof download>): Promise<StreamableFile> {
    const file = await this.attachments.download(caller, params.attachmentId);
    return new StreamableFile(file.bytes, {
      type: file.mime,
      length: file.sizeBytes,
      disposition: `attachment; filename="${file.id}.${ATTACHMENT_EXTENSIONS[file.mime]}"`,
    });
  }

  @Endpoint(remove)
  remove(@Input() { caller, params }: Call<typeof remove>): Reply<typeof remove> {
    return this.attachments.remove(caller, params.attachmentId);
  }
}
