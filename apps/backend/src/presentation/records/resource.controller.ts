import { recordRoutes, type RecordKind, type ResourceRoutes } from '@glomera/shared';
import { Controller, type Type } from '@nestjs/common';
import { ResourcesService } from '../../application/records/resources.service';
import { Endpoint, Input, type Call, type Reply } from '../http/endpoint';

/** The four REST routes of one kind of record. */
export function resourceController(kind: RecordKind): Type {
  const { list, read, write, remove } = recordRoutes[kind] as ResourceRoutes<RecordKind>;

  @Controller()
  class ResourceController {
    constructor(private readonly resources: ResourcesService) {}

    @Endpoint(list)
    list(@Input() { caller, params, query }: Call<typeof list>): Reply<typeof list> {
      return this.resources.list(caller, kind, params.patientId, query);
    }

    @Endpoint(read)
    read(@Input() { caller, params }: Call<typeof read>): Reply<typeof read> {
      return this.resources.read(caller, kind, params);
    }

    @Endpoint(write)
    write(@Input() { caller, params, body }: Call<typeof write>): Reply<typeof write> {
      return this.resources.write(caller, kind, params, body);
    }

    @Endpoint(remove)
    remove(@Input() { caller, params }: Call<typeof remove>): Reply<typeof remove> {
      return this.resources.remove(caller, kind, params);
    }
  }
  return ResourceController;
}
