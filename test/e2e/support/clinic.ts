import { ApiClient } from '@glomera/dev/server/api-client';
import { signUp } from '@glomera/dev/server/sign-up';
import {
  DAY_MS,
  inviteRoutes,
  linkRoutes,
  profileRoutes,
  toInstant,
  type Instant,
  type ProfilePatch,
  type Role,
} from '@glomera/shared';
import {
  expect,
  type Browser,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { PASSWORD, TestUser } from '../../../apps/backend/test/harness/test-user';
import { installWebApp } from './web-build';

export const ZONE = 'Europe/Moscow';
/** Monday, 1 March, 07:50 in `ZONE`. */
export const START = '2027-03-01T04:50:00.000Z';

/** Past 2³¹ ms of fast-forwarding, Playwright's timers stop in a page that is then reloaded. */
const LONGEST_FAST_FORWARD_MS = 15 * DAY_MS;

interface PhoneOptions extends BrowserContextOptions {
  /** `askable` is a phone that has not been asked yet. */
  notifications?: 'granted' | 'askable' | 'denied';
  path?: string;
}

/** Each worker has a database of its own. */
let signUps = 0;

/** One test's people and phones. The server and all phones share a clock, which runs. */
export class Clinic {
  /** Uncaught errors from every page. */
  readonly crashes: Error[] = [];
  readonly server: ApiClient;
  private readonly phones: BrowserContext[] = [];
  private offset = 0;

  constructor(
    private readonly browser: Browser,
    serverUrl: string,
  ) {
    this.server = new ApiClient(serverUrl);
  }

  now = () => Date.now() + this.offset;

  /** Before any phone is open, this may also go back. */
  async setTime(instant: Instant) {
    const jump = Date.parse(instant) - this.now();
    this.offset += jump;
    const headers = { 'content-type': 'application/json' };
    await this.server.fetch('/dev/clock', {
      method: 'POST',
      headers,
      body: JSON.stringify({ now: instant }),
    });
    const open = this.phones.filter((phone) => phone.pages().length > 0);
    await Promise.all(
      open.map(async ({ clock }) => {
        if (jump > LONGEST_FAST_FORWARD_MS)
          await clock.setSystemTime(this.now() - LONGEST_FAST_FORWARD_MS);
        await clock.fastForward(Math.min(jump, LONGEST_FAST_FORWARD_MS));
      }),
    );
  }

  /** As if the phones had slept: each timer that fell due fires once. */
  advance(ms: number) {
    return this.setTime(toInstant(this.now() + ms));
  }

  patient(profile: ProfilePatch = {}) {
    return this.signUp('patient', { displayName: 'Anna Lebedeva', ...profile });
  }

  doctor(profile: ProfilePatch = {}) {
    return this.signUp('doctor', { displayName: 'Irina Orlova', ...profile });
  }

  /** Gives the id of the active link. */
  async link(patient: TestUser, doctor: TestUser) {
    const { code } = await doctor.call(inviteRoutes.create);
    const { id: linkId } = await patient.call(linkRoutes.request, { body: { code } });
    await doctor.call(linkRoutes.accept, { params: { linkId } });
    return linkId;
  }

  async linkedPair(patientProfile: ProfilePatch = {}, doctorProfile: ProfilePatch = {}) {
    const [patient, doctor] = await Promise.all([
      this.patient(patientProfile),
      this.doctor(doctorProfile),
    ]);
    return { patient, doctor, linkId: await this.link(patient, doctor) };
  }

  /** A phone with the app freshly installed, at the welcome screen. */
  async newPhone({ notifications = 'granted', path, ...options }: PhoneOptions = {}) {
    const baseURL = `http://app.localhost:${new URL(this.server.url).port}`;
    const localStorage = [{ name: 'notification-permission', value: notifications }];
    const phone = await this.browser.newContext({
      baseURL,
      storageState: { cookies: [], origins: [{ origin: baseURL, localStorage }] },
      locale: 'en-GB',
      timezoneId: ZONE,
      reducedMotion: 'reduce',
      // A page that is served from disk has to be allowed to reach loopback.
      permissions: ['local-network-access'],
      ...options,
    });
    this.phones.push(phone);
    phone.on('weberror', (crash) => this.crashes.push(crash.error()));
    await installWebApp(phone, baseURL);
    await phone.clock.install({ time: this.now() });
    return openApp(phone, path);
  }

  /** A new phone on which `user` has signed in. */
  async phoneOf(user: TestUser, options: PhoneOptions = {}) {
    const page = await this.newPhone({ ...options, path: '/sign-in' });
    await page.getByRole('textbox', { name: 'Email' }).fill(user.user.email);
    await enterPassword(page);
    return page;
  }

  /** Starts the app, as after `page.close()`. */
  async launch(phone: BrowserContext) {
    await phone.clock.setSystemTime(this.now());
    return openApp(phone);
  }

  async close() {
    await Promise.all(this.phones.map((phone) => phone.close()));
  }

  private async signUp(role: Role, profile: ProfilePatch & { displayName: string }) {
    const email = `${role}${++signUps}@example.test`;
    const { displayName } = profile;
    const signedIn = await signUp(this.server, {
      role,
      email,
      password: PASSWORD,
      displayName,
      timeZone: ZONE,
    });
    const user = new TestUser(this.server.url, this, signedIn);
    await user.call(profileRoutes.update, { body: profile });
    return user;
  }
}

async function openApp(phone: BrowserContext, path = '/') {
  const page = await phone.newPage();
  await page.goto(path);
  return page;
}

export async function enterPassword(page: Page, password = PASSWORD) {
  const field = page.getByRole('textbox', { name: 'Password' });
  await field.fill(password);
  await field.press('Enter');
  await expect(page.getByRole('tablist')).toBeVisible();
}
