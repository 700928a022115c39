import { Module } from '@nestjs/common';
import { AccountsModule } from './modules/accounts.module';
import { ChatModule } from './modules/chat.module';
import { LinksModule } from './modules/links.module';
import { RecordsModule } from './modules/records.module';

@Module({
  imports: [
    // These three are global: every feature builds on them.
    AccountsModule,
    LinksModule,
    RecordsModule,
    ChatModule,
  ],
})
export class AppModule {}
