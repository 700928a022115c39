import {
  ApiError,
  toInstant,
  type authRoutes,
  type RouteRequest,
  type SignedIn,
} from '@glomera/shared';
import { Injectable } from '@nestjs/common';
import { Clock } from '../../domain/clock';
import { UsersRepository } from '../../infrastructure/accounts/users.repository';
import { EmailCodes, type Sent } from './email-codes';
import { Passwords } from './passwords';
import { SessionsService } from './sessions.service';

type Body<Name extends 'signUp' | 'signIn' | 'requestCode' | 'verifyCode'> = RouteRequest<
  (typeof authRoutes)[Name]
>['body'];

@Injectable()
export class AuthService {
  constructor(
    private readonly users: UsersRepository,
    private readonly passwords: Passwords,
    private readonly codes: EmailCodes,
    private readonly sessions: SessionsService,
    private readonly clock: Clock,
  ) {}

  async signUp(body: Body<'signUp'>, address: string): Promise<Sent> {
    const { email, password, acceptedDisclaimer, ...profile } = body;
    // Hashed in either case, so that the time taken does not tell a known address from a new one.
    const passwordHash = await this.passwords.hash(password);
    const account = await this.users.findAccount(email);
    return account
      ? this.codes.sendToUser(account.user, 'alreadyRegistered', address)
      : this.codes.sendToNewcomer(email, { ...profile, passwordHash }, address);
  }

  async signIn(
    { email, password, deviceName }: Body<'signIn'>,
    address: string,
  ): Promise<SignedIn> {
    return this.sessions.open(await this.passwords.check(email, password, address), deviceName);
  }

  async requestCode({ email, locale }: Body<'requestCode'>, address: string): Promise<Sent> {
    const account = await this.users.findAccount(email);
    return account
      ? this.codes.sendToUser(account.user, 'signIn', address)
      : this.codes.sendToStranger(email, locale, address);
  }

  async verifyCode(body: Body<'verifyCode'>): Promise<SignedIn> {
    const { email, signUp } = await this.codes.redeem(body.challengeId, body.code);
    if (signUp) await this.users.create(email, signUp, toInstant(this.clock.now()));
    let account = await this.users.findAccount(email);
    if (account && body.newPassword) {
      await this.passwords.replace(account.user.id, body.newPassword);
      account = await this.users.findAccount(email);
    }
    if (!account) throw new ApiError('wrong_code');
    return this.sessions.open(account, body.deviceName);
  }
}
