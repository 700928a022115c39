import { Global, Module } from '@nestjs/common';
import { AccessService } from '../application/access/access.service';
import { InvitesService } from '../application/links/invites.service';
import { LinksService } from '../application/links/links.service';
import { AccessRepository } from '../infrastructure/access/access.repository';
import { InvitesRepository } from '../infrastructure/links/invites.repository';
import { LinksRepository } from '../infrastructure/links/links.repository';
import { InvitesController } from '../presentation/links/invites.controller';
import { LinksController } from '../presentation/links/links.controller';

const shared = [AccessService, LinksRepository, LinksService];

@Global()
@Module({
  controllers: [InvitesController, LinksController],
  providers: [...shared, AccessRepository, InvitesRepository, InvitesService],
  exports: shared,
})
export class LinksModule {}
