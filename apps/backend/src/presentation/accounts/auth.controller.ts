import { authRoutes } from '@glomera/shared';
import { Controller, Ip } from '@nestjs/common';
import { AuthService } from '../../application/accounts/auth.service';
import { SessionsService } from '../../application/accounts/sessions.service';
import { Endpoint, Input, type Call, type Reply } from '../http/endpoint';

const { signUp, signIn, requestCode, verifyCode, refresh, signOut } = authRoutes;

@Controller()
export class AuthController {
  constructor(
    private readonly auth: AuthService,
    private readonly sessions: SessionsService,
  ) {}

  @Endpoint(signUp)
  signUp(@Input() { body }: Call<typeof signUp>, @Ip() address: string): Reply<typeof signUp> {
    return this.auth.signUp(body, address);
  }

  @Endpoint(signIn)
  signIn(@Input() { body }: Call<typeof signIn>, @Ip() address: string): Reply<typeof signIn> {
    return this.auth.signIn(body, address);
  }

  @Endpoint(requestCode)
  requestCode(
    @Input() { body }: Call<typeof requestCode>,
    @Ip() address: string,
  ): Reply<typeof requestCode> {
    return this.auth.requestCode(body, address);
  }

  @Endpoint(verifyCode)
  verifyCode(@Input() { body }: Call<typeof verifyCode>): Reply<typeof verifyCode> {
    return this.auth.verifyCode(body);
  }

  @Endpoint(refresh)
  refresh(@Input() { body }: Call<typeof refresh>): Reply<typeof refresh> {
    return this.sessions.refresh(body.refreshToken);
  }

  @Endpoint(signOut)
  signOut(@Input() { caller }: Call<typeof signOut>): Reply<typeof signOut> {
    return this.sessions.signOut(caller);
  }
}
