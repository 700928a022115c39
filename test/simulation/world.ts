import { START, TestUser, type TestApi } from '@glomera/backend/test';
import { HOUR_MS, SECOND_MS, type Role } from '@glomera/shared';
import { SessionsService } from '../../apps/backend/src/application/accounts/sessions.service';
import { UsersRepository } from '../../apps/backend/src/infrastructure/accounts/users.repository';
import { TestPhone } from '../device/test-phone';
import { Dice } from './dice';
import { Ledger } from './ledger';
import { Line, Network } from './network';
import { Timeline } from './timeline';

export const ZONE = 'Europe/Moscow';
/** The last day of every medication, which is past the end of any run. */
export const LAST_DAY = '2027-03-05';
export const LARGEST_CLOCK_ERROR_MS = 26 * HOUR_MS;

export type World = Awaited<ReturnType<typeof createWorld>>;

/** A patient with two phones and their doctor, all signed in and up to date. */
export async function createWorld(api: TestApi, seed: number) {
  api.clock.set(START);
  const dice = new Dice(seed);
  const timeline = new Timeline(api.clock, dice);
  const network = new Network(api, timeline, dice);
  const [patient, doctor] = [await signUp('patient'), await signUp('doctor')];
  const threadId = await api.link(patient, doctor);

  // Straight through the services: mail and password hashing would take a third of a run.
  async function signUp(role: Role) {
    const email = `${role}${seed}@example.test`;
    const newcomer = { role, displayName: role, locale: 'en', timeZone: ZONE, passwordHash: '' };
    await api.get(UsersRepository).create(email, newcomer, START);
    return signIn(email);
  }

  async function signIn(email: string) {
    const account = await api.get(UsersRepository).findAccount(email);
    return new TestUser(api.url, api.clock, await api.get(SessionsService).open(account!, ''));
  }

  async function phoneOf(device: TestUser, name: string) {
    const phone = await TestPhone.create(api, { network: new Line(network, name) });
    await timeline.onPhone(() => phone.session.signIn(device));
    return phone;
  }

  const patientsPhones = [
    await phoneOf(patient, 'phone'),
    await phoneOf(await signIn(patient.user.email), 'tablet'),
  ];
  const doctorsPhone = await phoneOf(doctor, 'doctor');
  await timeline.pass(5 * SECOND_MS);
  let lastSerial = 0;

  return {
    dice,
    timeline,
    network,
    patient,
    signIn,
    threadId,
    patientsPhones,
    doctorsPhone,
    phones: [...patientsPhones, doctorsPhone],
    ledger: new Ledger(),
    serial: () => ++lastSerial,
  };
}
