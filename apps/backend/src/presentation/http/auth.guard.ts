import { ApiError } from '@glomera/shared';
import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { SessionsService } from '../../application/accounts/sessions.service';
import { requestOf } from './endpoint';

const BEARER = /^Bearer (\S+)$/i;

/** Stands before every handler. One that is no `@Endpoint` is never reached. */
@Injectable()
export class AuthGuard implements CanActivate {
  constructor(private readonly sessions: SessionsService) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const request = requestOf(context);
    const { route } = request.routeOptions.config;
    if (!route) throw new ApiError('not_found');
    if (route.access === 'public') return true;
    const token = BEARER.exec(request.headers.authorization ?? '')?.[1] ?? '';
    request.caller = await this.sessions.authenticate(token);
    if (route.access && route.access !== request.caller.role) throw new ApiError('wrong_role');
    return true;
  }
}
