import type { CreatinineUnit, Locale, User } from '@glomera/shared';

/** What a newcomer entered. It waits with its emailed code, and is no account until then. */
export interface PendingSignUp extends Pick<User, 'role' | 'displayName' | 'locale' | 'timeZone'> {
  passwordHash: string;
}

/** The unit that lab sheets print where each language is spoken. */
export const USUAL_CREATININE_UNIT: Record<Locale, CreatinineUnit> = { en: 'mgdl', ru: 'umol' };
