import { RECORD_KINDS } from '@glomera/shared';
import { Global, Module } from '@nestjs/common';
import { RecordAnnouncer } from '../application/records/record-announcer';
import { RecordListeners } from '../application/records/record-listeners';
import { RecordWriter } from '../application/records/record-writer';
import { ResourcesService } from '../application/records/resources.service';
import { SyncService } from '../application/records/sync.service';
import { RecordBacklogRepository } from '../infrastructure/records/record-backlog.repository';
import { RecordWritesRepository } from '../infrastructure/records/record-writes.repository';
import { RecordsRepository } from '../infrastructure/records/records.repository';
import { resourceController } from '../presentation/records/resource.controller';
import { SyncController } from '../presentation/records/sync.controller';

const shared = [RecordListeners, RecordsRepository];

@Global()
@Module({
  controllers: [SyncController, ...RECORD_KINDS.map(resourceController)],
  providers: [
    ...shared,
    RecordAnnouncer,
    RecordBacklogRepository,
    RecordWriter,
    RecordWritesRepository,
    ResourcesService,
    SyncService,
  ],
  exports: shared,
})
export class RecordsModule {}
