import { randomInt, randomUUID } from 'node:crypto';
import type { Caller } from '@glomera/dev/stand-ins/in-process-sockets';
import {
  ApiError,
  authRoutes,
  profileRoutes,
  resolveProfileUpdate,
  type RouteRequest,
  type SignedIn,
  type Tokens,
  type User,
} from '@glomera/shared';
import type { World } from './world';

type SignUp = RouteRequest<typeof authRoutes.signUp>['body'];

const BLANK_PROFILE = {
  birthDate: null,
  sex: null,
  creatinineUnit: 'mgdl',
  organ: null,
  transplantDate: null,
  allergies: null,
  clinicPhone: null,
  emailAlerts: true,
} as const;

/** Codes and tokens never expire here, and attempts are not counted. */
export function serveAccounts(world: World): void {
  const { routes, sockets, users, sessions } = world;
  const passwords = new Map<string, string>();
  const challenges = new Map<string, { email: string; code: string; signUp?: SignUp }>();
  const ownerOf = (email: string): User | undefined =>
    [...users.values()].find((user) => user.email === email);

  function challenge(email: string, signUp?: SignUp): { challengeId: string } {
    const [challengeId, code] = [randomUUID(), String(randomInt(100_000, 1_000_000))];
    challenges.set(challengeId, { email, code, signUp });
    world.mail.set(email, code);
    return { challengeId };
  }

  function create({ password, acceptedDisclaimer, ...fields }: SignUp): User {
    const user = { ...BLANK_PROFILE, ...fields, id: randomUUID(), createdAt: world.now() };
    users.set(user.id, user);
    passwords.set(user.id, password);
    return user;
  }

  function issueTokens(caller: Caller): Tokens {
    const tokens = { accessToken: randomUUID(), refreshToken: randomUUID() };
    sessions.set(caller, tokens);
    return tokens;
  }

  const signIn = (user: User): SignedIn => ({ user, tokens: issueTokens({ userId: user.id }) });

  routes.on(authRoutes.signUp, ({ body }) => challenge(body.email, body));
  routes.on(authRoutes.requestCode, ({ body }) => challenge(body.email));
  routes.on(authRoutes.verifyCode, ({ body: { challengeId, code, newPassword } }) => {
    const held = challenges.get(challengeId);
    const user =
      held?.code === code && (ownerOf(held.email) ?? (held.signUp && create(held.signUp)));
    if (!user) throw new ApiError('wrong_code');
    challenges.delete(challengeId);
    if (newPassword) passwords.set(user.id, newPassword);
    return signIn(user);
  });
  routes.on(authRoutes.signIn, ({ body: { email, password } }) => {
    const user = ownerOf(email);
    if (!user || passwords.get(user.id) !== password) throw new ApiError('wrong_credentials');
    return signIn(user);
  });
  routes.on(authRoutes.refresh, ({ body }) => {
    const caller = world.holderOf('refreshToken', body.refreshToken);
    if (!caller) throw new ApiError('session_expired');
    return issueTokens(caller);
  });
  routes.on(authRoutes.signOut, (_, caller) => {
    sessions.delete(caller);
    sockets.disconnect(caller);
  });

  routes.on(profileRoutes.read, (_, { userId }) => world.user(userId));
  routes.on(profileRoutes.update, ({ body }, { userId }) => {
    const stored = world.user(userId);
    users.set(userId, { ...stored, ...resolveProfileUpdate(stored, body, world.clock.now()) });
    sockets.emit([userId, ...world.peerIds(userId)], 'profile.changed', { userId });
    return world.user(userId);
  });
}
