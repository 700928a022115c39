import { Module } from '@nestjs/common';
import { DeletionService } from '../application/privacy/deletion.service';
import { OwnerCheck } from '../application/privacy/owner-check';
import { RecordViewsService } from '../application/privacy/record-views.service';
import { SignInsService } from '../application/privacy/sign-ins.service';
import { DeletionsRepository } from '../infrastructure/privacy/deletions.repository';
import { DevicesRepository } from '../infrastructure/privacy/devices.repository';
import { RecordViewsRepository } from '../infrastructure/privacy/record-views.repository';
import { PrivacyController } from '../presentation/privacy/privacy.controller';

@Module({
  controllers: [PrivacyController],
  providers: [
    DeletionService,
    DeletionsRepository,
    DevicesRepository,
    OwnerCheck,
    RecordViewsRepository,
    RecordViewsService,
    SignInsService,
  ],
  exports: [RecordViewsService],
})
export class PrivacyModule {}
