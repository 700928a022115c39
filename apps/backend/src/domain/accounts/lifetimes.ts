import { DAY_MS, MINUTE_MS } from '@glomera/shared';

export const ACCESS_TOKEN_MS = 15 * MINUTE_MS;
export const REFRESH_TOKEN_MS = 30 * DAY_MS;
/** How long a copy of a refresh request may trail behind the one that was answered. */
export const REFRESH_STRAGGLER_MS = MINUTE_MS;
/** An expired sign-in is kept so long, so that deleting the account still wipes that device. */
export const EXPIRED_SESSION_KEPT_MS = 365 * DAY_MS;

export const EMAIL_CODE_MINUTES = 10;
export const EMAIL_CODE_TRIES = 5;
