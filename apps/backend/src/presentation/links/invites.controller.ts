import { inviteRoutes } from '@glomera/shared';
import { Controller } from '@nestjs/common';
import { InvitesService } from '../../application/links/invites.service';
import { Endpoint, Input, type Call, type Reply } from '../http/endpoint';

const { create, list, revoke } = inviteRoutes;

@Controller()
export class InvitesController {
  constructor(private readonly invites: InvitesService) {}

  @Endpoint(create)
  create(@Input() { caller }: Call<typeof create>): Reply<typeof create> {
    return this.invites.create(caller);
  }

  @Endpoint(list)
  list(@Input() { caller, query }: Call<typeof list>): Reply<typeof list> {
    return this.invites.list(caller, query);
  }

  @Endpoint(revoke)
  revoke(@Input() { caller, params }: Call<typeof revoke>): Reply<typeof revoke> {
    return this.invites.revoke(caller, params.code);
  }
}
