import { linkRoutes } from '@glomera/shared';
import { Controller, Ip } from '@nestjs/common';
import { LinksService } from '../../application/links/links.service';
import { Endpoint, Input, type Call, type Reply } from '../http/endpoint';

const { preview, request, list, accept, end } = linkRoutes;

@Controller()
export class LinksController {
  constructor(private readonly links: LinksService) {}

  @Endpoint(preview)
  preview(
    @Input() { caller, body }: Call<typeof preview>,
    @Ip() address: string,
  ): Reply<typeof preview> {
    return this.links.preview(caller, body.code, address);
  }

  @Endpoint(request)
  request(
    @Input() { caller, body }: Call<typeof request>,
    @Ip() address: string,
  ): Reply<typeof request> {
    return this.links.request(caller, body.code, address);
  }

  @Endpoint(list)
  list(@Input() { caller, query }: Call<typeof list>): Reply<typeof list> {
    return this.links.list(caller, query);
  }

  @Endpoint(accept)
  accept(@Input() { caller, params }: Call<typeof accept>): Reply<typeof accept> {
    return this.links.accept(caller, params.linkId);
  }

  @Endpoint(end)
  end(@Input() { caller, params }: Call<typeof end>): Reply<typeof end> {
    return this.links.end(caller, params.linkId);
  }
}
