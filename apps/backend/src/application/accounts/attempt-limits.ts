import { ApiError, DAY_MS, MINUTE_MS, toInstant } from '@glomera/shared';
import { Inject, Injectable } from '@nestjs/common';
import { Clock } from '../../domain/clock';
import { AttemptsRepository } from '../../infrastructure/accounts/attempts.repository';
import { Signer } from '../../infrastructure/accounts/signer';
import { Jobs } from '../../infrastructure/jobs/jobs';
import { SETTINGS, type Settings } from '../../settings';

const WINDOW_MS = 15 * MINUTE_MS;

interface Limit {
  per: ('subject' | 'address')[];
  /** Left out, the operator's setting for one network address. */
  most?: number;
  withinMs?: number;
}

// The tight limits follow the account, so people who share an address don't use up each other's.
// Counting stops at the first limit reached, so one address alone cannot lock an account.
const LIMITS_BY_ACTION = {
  password: [
    { per: ['subject', 'address'], most: 10 },
    { per: ['address'] },
    { per: ['subject'], most: 50 },
  ],
  mail: [
    { per: ['subject'], most: 5 },
    { per: ['address'] },
    { per: ['subject'], most: 20, withinMs: DAY_MS },
  ],
  invite: [{ per: ['subject'], most: 10 }, { per: ['address'] }],
} satisfies Record<string, Limit[]>;

type Action = keyof typeof LIMITS_BY_ACTION;

/** Who tries: an email address or user id, and the network address that the request came from. */
type Attempter = Record<'subject' | 'address', string>;

@Injectable()
export class AttemptLimits {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly attempts: AttemptsRepository,
    private readonly signer: Signer,
    private readonly clock: Clock,
    jobs: Jobs,
  ) {
    jobs.every('hour', 'sweep_attempts', () => attempts.removeExpired(toInstant(clock.now())));
  }

  /** Counts an attempt or refuses it. The function returned takes it off the count again. */
  async take(action: Action, who: Attempter): Promise<() => Promise<unknown>> {
    const now = this.clock.now();
    const keys: string[] = [];
    const limits: Limit[] = LIMITS_BY_ACTION[action];
    for (const { per, most = this.settings.attemptsPerAddress, withinMs = WINDOW_MS } of limits) {
      const key = this.signer.digest(action, String(keys.length), ...per.map((part) => who[part]));
      const isAllowed = await this.attempts.take(
        key,
        most,
        toInstant(now),
        toInstant(now + withinMs),
      );
      if (!isAllowed) throw new ApiError('too_many_attempts');
      keys.push(key);
    }
    return () => Promise.all(keys.map((key) => this.attempts.giveBack(key)));
  }

  /** Only a guess that throws stays counted. It counts beforehand, so a burst gains nothing. */
  async guess<T>(action: Action, who: Attempter, check: () => Promise<T>): Promise<T> {
    const giveBack = await this.take(action, who);
    const result = await check();
    await giveBack();
    return result;
  }
}
