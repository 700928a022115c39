import { syncRoutes } from '@glomera/shared';
import { Controller } from '@nestjs/common';
import { SyncService } from '../../application/records/sync.service';
import { Endpoint, Input, type Call, type Reply } from '../http/endpoint';

const { push, pull } = syncRoutes;

@Controller()
export class SyncController {
  constructor(private readonly sync: SyncService) {}

  @Endpoint(push)
  push(@Input() { caller, body }: Call<typeof push>): Reply<typeof push> {
    return this.sync.push(caller, body);
  }

  @Endpoint(pull)
  pull(@Input() { caller, query }: Call<typeof pull>): Reply<typeof pull> {
    return this.sync.pull(caller, query);
  }
}
