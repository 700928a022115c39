import { Global, Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { AttemptLimits } from '../application/accounts/attempt-limits';
import { AuthService } from '../application/accounts/auth.service';
import { EmailCodes } from '../application/accounts/email-codes';
import { Passwords } from '../application/accounts/passwords';
import { ProfileService } from '../application/accounts/profile.service';
import { SessionsService } from '../application/accounts/sessions.service';
import { AttemptsRepository } from '../infrastructure/accounts/attempts.repository';
import { ChallengesRepository } from '../infrastructure/accounts/challenges.repository';
import { SessionsRepository } from '../infrastructure/accounts/sessions.repository';
import { Signer } from '../infrastructure/accounts/signer';
import { UsersRepository } from '../infrastructure/accounts/users.repository';
import { AuthController } from '../presentation/accounts/auth.controller';
import { ProfileController } from '../presentation/accounts/profile.controller';
import { AuthGuard } from '../presentation/http/auth.guard';

const shared = [
  AttemptLimits,
  EmailCodes,
  Passwords,
  ProfileService,
  SessionsRepository,
  SessionsService,
  UsersRepository,
];

@Global()
@Module({
  controllers: [AuthController, ProfileController],
  providers: [
    ...shared,
    AttemptsRepository,
    AuthService,
    ChallengesRepository,
    Signer,
    { provide: APP_GUARD, useClass: AuthGuard },
  ],
  exports: shared,
})
export class AccountsModule {}
