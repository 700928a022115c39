import { ApiError, authRoutes } from '@glomera/shared';
import { ApiClient } from './api-client';
import { signUp, type Newcomer } from './sign-up';

const password = 'glomera-dev';

export const TEST_LOGINS: Newcomer[] = [
  { role: 'patient', email: 'patient@glomera.test', password, displayName: 'Test Patient' },
  { role: 'doctor', email: 'doctor@glomera.test', password, displayName: 'Test Doctor' },
];

/** Signs up whichever login is missing. They hold no records and are not linked. */
export async function ensureTestLogins(url: string): Promise<void> {
  const client = new ApiClient(url);
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  for (const login of TEST_LOGINS) {
    const { tokens } = await client
      .call(authRoutes.signIn, { body: login })
      .catch((error: unknown) => {
        if (error instanceof ApiError) return signUp(client, { ...login, timeZone });
        throw error;
      });
    await new ApiClient(url, { authorization: `Bearer ${tokens.accessToken}` }).call(
      authRoutes.signOut,
    );
  }
}
