import { targetRoutes } from '@glomera/shared';
import { Controller } from '@nestjs/common';
import { TargetsService } from '../../application/patients/targets.service';
import { Endpoint, Input, type Call, type Reply } from '../http/endpoint';

const { list, set, remove } = targetRoutes;

@Controller()
export class TargetsController {
  constructor(private readonly targets: TargetsService) {}

  @Endpoint(list)
  list(@Input() { caller, params, query }: Call<typeof list>): Reply<typeof list> {
    return this.targets.list(caller, params.patientId, query);
  }

  @Endpoint(set)
  set(@Input() { caller, params, body }: Call<typeof set>): Reply<typeof set> {
    return this.targets.set(caller, params.patientId, { ...body, from: params.from });
  }

  @Endpoint(remove)
  remove(@Input() { caller, params }: Call<typeof remove>): Reply<typeof remove> {
    return this.targets.remove(caller, params.patientId, params.from);
  }
}
