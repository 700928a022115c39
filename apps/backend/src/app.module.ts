import { Module } from '@nestjs/common';
import { AccountsModule } from './modules/accounts.module';
import { AttachmentsModule } from './modules/attachments.module';
import { ChatModule } from './modules/chat.module';
import { LinksModule } from './modules/links.module';
import { OperationsModule } from './modules/operations.module';
import { PatientsModule } from './modules/patients.module';
import { PrivacyModule } from './modules/privacy.module';
import { RecordsModule } from './modules/records.module';
import { ReportsModule } from './modules/reports.module';

@Module({
  imports: [
    // The first four are global: every feature builds on them.
    AccountsModule,
    LinksModule,
    RecordsModule,
    AttachmentsModule,
    ChatModule,
    OperationsModule,
    PatientsModule,
    PrivacyModule,
    ReportsModule,
  ],
})
export class AppModule {}
