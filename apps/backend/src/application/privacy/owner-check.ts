import { ApiError, type Proof } from '@glomera/shared';
import { Injectable } from '@nestjs/common';
import type { Caller } from '../../domain/access';
import { EmailCodes } from '../accounts/email-codes';
import { Passwords } from '../accounts/passwords';
import { ProfileService } from '../accounts/profile.service';

/** For what someone who merely holds an unlocked phone must not be able to do. */
@Injectable()
export class OwnerCheck {
  constructor(
    private readonly profiles: ProfileService,
    private readonly passwords: Passwords,
    private readonly codes: EmailCodes,
  ) {}

  async demand(caller: Caller, proof: Proof, address: string): Promise<void> {
    if ('code' in proof) {
      const { userId } = await this.codes.redeem(proof.challengeId, proof.code);
      if (userId !== caller.userId) throw new ApiError('wrong_code');
      return;
    }
    const { email } = await this.profiles.read(caller);
    await this.passwords.check(email, proof.password, address).catch((error: unknown) => {
      const isWrong = error instanceof ApiError && error.code === 'wrong_credentials';
      throw isWrong ? new ApiError('wrong_password') : error;
    });
  }
}
