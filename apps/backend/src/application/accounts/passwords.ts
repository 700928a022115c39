import { ApiError } from '@glomera/shared';
import { Injectable } from '@nestjs/common';
import { hash, verify } from '@node-rs/argon2';
import { UsersRepository, type Account } from '../../infrastructure/accounts/users.repository';
import { AttemptLimits } from './attempt-limits';
import { SessionsService } from './sessions.service';

@Injectable()
export class Passwords {
  constructor(
    private readonly users: UsersRepository,
    private readonly sessions: SessionsService,
    private readonly limits: AttemptLimits,
  ) {}

  /** Argon2id with 19 MiB and two passes, off the event loop. */
  hash(password: string): Promise<string> {
    return hash(password, { memoryCost: 19_456, timeCost: 2 });
  }

  /** Throws `wrong_credentials`, after the same work whether or not the account exists. */
  check(email: string, password: string, address: string): Promise<Account> {
    return this.limits.guess('password', { subject: email, address }, async () => {
      const account = await this.users.findAccount(email);
      if (!account) await this.hash(password);
      else if (await verify(account.passwordHash, password)) return account;
      throw new ApiError('wrong_credentials');
    });
  }

  /** Devices that signed in with the old password must sign in again, but keep their data. */
  async replace(userId: string, password: string, keptSessionId?: string): Promise<void> {
    await this.users.setPasswordHash(userId, await this.hash(password));
    await this.sessions.lock({ userId, except: keptSessionId });
  }
}
