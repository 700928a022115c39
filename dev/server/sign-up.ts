import { authRoutes, type RouteInput, type SignedIn } from '@glomera/shared';
import type { ApiClient } from './api-client';
import type { CaughtMail } from './mail-catcher';

type SignUpBody = RouteInput<typeof authRoutes.signUp>['body'];
export type Newcomer = Pick<SignUpBody, 'email' | 'password' | 'role' | 'displayName'> &
  Partial<SignUpBody>;

async function caughtCode(client: ApiClient, email: string): Promise<string> {
  const inbox = await client.fetch(`/dev/mail?to=${encodeURIComponent(email)}`);
  const [newest] = (await inbox.json()) as CaughtMail[];
  return newest?.code ?? '';
}

/** Makes an account as a user would, by default with the code that a dev backend caught. */
export async function signUp(
  client: ApiClient,
  newcomer: Newcomer,
  readCode: (email: string) => Promise<string> | string = (email) => caughtCode(client, email),
): Promise<SignedIn> {
  const { challengeId } = await client.call(authRoutes.signUp, {
    body: { locale: 'en', timeZone: 'UTC', acceptedDisclaimer: true, ...newcomer },
  });
  const code = await readCode(newcomer.email);
  return client.call(authRoutes.verifyCode, { body: { challengeId, code, deviceName: 'Phone' } });
}
