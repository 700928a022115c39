import { deviceRoutes, privacyRoutes } from '@glomera/shared';
import { Controller, Ip } from '@nestjs/common';
import { SessionsService } from '../../application/accounts/sessions.service';
import { DeletionService } from '../../application/privacy/deletion.service';
import { RecordViewsService } from '../../application/privacy/record-views.service';
import { SignInsService } from '../../application/privacy/sign-ins.service';
import { Endpoint, Input, type Call, type Reply } from '../http/endpoint';

const { list, signOut, signOutOthers, forgetEarlier } = deviceRoutes;
const { changePassword, recordViews, deleteAccount } = privacyRoutes;

@Controller()
export class PrivacyController {
  constructor(
    private readonly signIns: SignInsService,
    private readonly sessions: SessionsService,
    private readonly views: RecordViewsService,
    private readonly deletion: DeletionService,
  ) {}

  @Endpoint(list)
  devices(@Input() { caller, query }: Call<typeof list>): Reply<typeof list> {
    return this.signIns.list(caller, query);
  }

  @Endpoint(signOut)
  signOut(@Input() { caller, params }: Call<typeof signOut>): Reply<typeof signOut> {
    return this.signIns.signOut(caller, params.deviceId);
  }

  @Endpoint(signOutOthers)
  signOutOthers(@Input() { caller }: Call<typeof signOutOthers>): Reply<typeof signOutOthers> {
    return this.signIns.signOutOthers(caller);
  }

  @Endpoint(forgetEarlier)
  forgetEarlier(
    @Input() { caller, body }: Call<typeof forgetEarlier>,
  ): Reply<typeof forgetEarlier> {
    return this.sessions.forgetEarlier(caller, body.refreshToken);
  }

  @Endpoint(changePassword)
  changePassword(
    @Input() { caller, body }: Call<typeof changePassword>,
    @Ip() address: string,
  ): Reply<typeof changePassword> {
    return this.signIns.changePassword(caller, body, address);
  }

  @Endpoint(recordViews)
  recordViews(@Input() { caller, query }: Call<typeof recordViews>): Reply<typeof recordViews> {
    return this.views.list(caller, query);
  }

  @Endpoint(deleteAccount)
  deleteAccount(
    @Input() { caller, body }: Call<typeof deleteAccount>,
    @Ip() address: string,
  ): Reply<typeof deleteAccount> {
    return this.deletion.request(caller, body.proof, address);
  }
}
