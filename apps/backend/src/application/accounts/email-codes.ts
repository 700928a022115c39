import { randomInt, randomUUID } from 'node:crypto';
import { ApiError, MINUTE_MS, toInstant, type Locale, type User } from '@glomera/shared';
import { Injectable } from '@nestjs/common';
import { codeMail, noAccountMail, type CodePurpose } from '../../domain/accounts/account-mails';
import { EMAIL_CODE_MINUTES } from '../../domain/accounts/lifetimes';
import type { PendingSignUp } from '../../domain/accounts/sign-up';
import { Clock } from '../../domain/clock';
import type { MailContent } from '../../domain/mail';
import {
  ChallengesRepository,
  type Challenge,
} from '../../infrastructure/accounts/challenges.repository';
import { Signer } from '../../infrastructure/accounts/signer';
import { Jobs } from '../../infrastructure/jobs/jobs';
import { Mailer } from '../../infrastructure/mail/mailer';
import { AttemptLimits } from './attempt-limits';

export interface Sent {
  challengeId: string;
}

type Recipient = Pick<Challenge, 'email'> & Partial<Pick<Challenge, 'userId' | 'signUp'>>;

/** Every way of sending does the same work, so a reply never tells who has an account. */
@Injectable()
export class EmailCodes {
  constructor(
    private readonly challenges: ChallengesRepository,
    private readonly limits: AttemptLimits,
    private readonly mailer: Mailer,
    private readonly signer: Signer,
    private readonly clock: Clock,
    jobs: Jobs,
  ) {
    jobs.every('hour', 'sweep_challenges', () => challenges.removeExpired(toInstant(clock.now())));
  }

  sendToUser({ id, email, locale }: User, purpose: CodePurpose, address: string): Promise<Sent> {
    return this.send({ email, userId: id }, address, (code) => codeMail(purpose, locale, code));
  }

  sendToNewcomer(email: string, signUp: PendingSignUp, address: string): Promise<Sent> {
    return this.send({ email, signUp }, address, (code) => codeMail('signUp', signUp.locale, code));
  }

  sendToStranger(email: string, locale: Locale, address: string): Promise<Sent> {
    return this.send({ email }, address, () => noAccountMail(locale));
  }

  /** Works once. Throws `wrong_code`. */
  async redeem(challengeId: string, code: string): Promise<Challenge> {
    const now = toInstant(this.clock.now());
    const challenge = await this.challenges.redeem(challengeId, this.hash(challengeId, code), now);
    if (!challenge?.userId && !challenge?.signUp) throw new ApiError('wrong_code');
    return challenge;
  }

  private async send(
    recipient: Recipient,
    address: string,
    compose: (code: string) => MailContent,
  ): Promise<Sent> {
    const giveBack = await this.limits.take('mail', { subject: recipient.email, address });
    const id = randomUUID();
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    try {
      await this.mailer.send(recipient.email, compose(code));
    } catch (error) {
      await giveBack();
      throw error;
    }
    const expiresAt = toInstant(this.clock.now() + EMAIL_CODE_MINUTES * MINUTE_MS);
    await this.challenges.add({ ...recipient, id, codeHash: this.hash(id, code), expiresAt });
    return { challengeId: id };
  }

  private hash(challengeId: string, code: string): string {
    return this.signer.digest('code', challengeId, code);
  }
}
