import { z } from 'zod';
import { problem } from '../input/problem';
import { LIMITS } from '../limits';
import { idSchema, textSchema } from '../primitives';
import { localeSchema, profileSchema, roleSchema, userSchema } from './profile';
import type { Route } from './route';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1)
  .max(254)
  .pipe(z.email(problem('not_an_email')));

/** Normalised, because keyboards differ in how they compose a letter such as й. */
export const passwordSchema = z.string().min(1).max(200).normalize('NFKC');
export const newPasswordSchema = passwordSchema.min(LIMITS.passwordMinCharacters);

export const emailCodeSchema = z
  .string()
  .overwrite((code) => code.normalize('NFKC').replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, problem('not_an_email_code'));

const deviceName = textSchema(80).default('');

const challengeSchema = z.object({ challengeId: idSchema });
const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
const signedInSchema = z.object({ user: userSchema, tokens: tokensSchema });

export type Tokens = z.infer<typeof tokensSchema>;
export type SignedIn = z.infer<typeof signedInSchema>;

export const authRoutes = {
  signUp: {
    method: 'POST',
    path: '/auth/sign-up',
    summary: 'Start an account. It exists once the emailed code is verified',
    access: 'public',
    status: 202,
    body: profileSchema.pick({ displayName: true, locale: true, timeZone: true }).extend({
      email: emailSchema,
      password: newPasswordSchema,
      role: roleSchema,
      acceptedDisclaimer: z.boolean().refine(Boolean, problem('disclaimer_not_accepted')),
    }),
    reply: challengeSchema,
  },
  signIn: {
    method: 'POST',
    path: '/auth/sign-in',
    summary: 'Sign in with a password',
    access: 'public',
    body: z.object({ email: emailSchema, password: passwordSchema, deviceName }),
    reply: signedInSchema,
  },
  requestCode: {
    method: 'POST',
    path: '/auth/code',
    summary: 'Email a one-time code',
    access: 'public',
    status: 202,
    body: z.object({ email: emailSchema, locale: localeSchema.default('en') }),
    reply: challengeSchema,
  },
  verifyCode: {
    method: 'POST',
    path: '/auth/code/verify',
    summary: 'Sign in with an emailed code, and optionally set a new password',
    access: 'public',
    body: challengeSchema.extend({
      code: emailCodeSchema,
      newPassword: newPasswordSchema.optional(),
      deviceName,
    }),
    reply: signedInSchema,
  },
  refresh: {
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token for new tokens',
    access: 'public',
    body: z.object({ refreshToken: textSchema(200) }),
    reply: tokensSchema,
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'Sign this device out',
    reply: z.null(),
  },
} satisfies Record<string, Route>;
