import { LocalPushGateway } from '@glomera/dev/stand-ins/local-push-gateway';
import { authRoutes, inviteRoutes, linkRoutes } from '@glomera/shared';
import { createNodePhone } from '@glomera/test/device/node-ports';
import { createMemoryServer } from '@glomera/test/memory-server';
import { cleanup, configure, render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { HttpClient } from '../src/api/http-client';
import { ServicesContext, startServices } from '../src/session/app-context';
import { appRoutes } from './app-routes';

// Jest lays nothing out. FlashList's own Jest setup does this too, but names an export it lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(800),
    measureFirstChildLayout: sized(800),
    measureItemLayout: sized(80),
  };
});

// On a first run, each screen is compiled as it opens.
jest.setTimeout(300_000);
configure({ asyncUtilTimeout: 120_000 });

const clock = { now: () => Date.parse('2027-03-01T09:00:00Z') };
const sessions = [];

// Sync and sockets update the screens at times of their own, which `act` cannot enclose.
beforeEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));

afterEach(() => {
  cleanup();
  for (const session of sessions.splice(0)) session.state.getState().account?.close();
});

/** A patient and a doctor on an in-memory server. `open` renders the whole app as one of them. */
export async function createClinic() {
  const server = createMemoryServer(clock);
  const http = new HttpClient(server);

  async function signUp(role, displayName) {
    const email = `${role}@example.test`;
    const profile = { role, displayName, locale: 'en', timeZone: 'Europe/Moscow' };
    const { challengeId } = await http.call(authRoutes.signUp, {
      body: { ...profile, email, password: 'correct horse battery', acceptedDisclaimer: true },
    });
    const body = { challengeId, code: server.codeFor(email) };
    const signedIn = await http.call(authRoutes.verifyCode, { body });
    return {
      id: signedIn.user.id,
      call: (route, input = {}) => http.call(route, input, signedIn.tokens.accessToken),
      open: (location) => open(signedIn, location),
    };
  }

  async function open(signedIn, location) {
    const push = new LocalPushGateway();
    const { ports } = await createNodePhone({ server: push.overhear(server), clock });
    const services = await startServices({ ...ports, push });
    sessions.push(services.session);
    if (signedIn) await services.session.signIn(signedIn);
    render(
      <ServicesContext value={services}>
        <ExpoRoot context={appRoutes} location={location} />
      </ServicesContext>,
    );
    return services;
  }

  const patient = await signUp('patient', 'Anna Lebedeva');
  const doctor = await signUp('doctor', 'Irina Orlova');
  const { code } = await doctor.call(inviteRoutes.create);
  const { id: linkId } = await patient.call(linkRoutes.request, { body: { code } });
  await doctor.call(linkRoutes.accept, { params: { linkId } });
  return { patient, doctor, threadId: linkId, openSignedOut: () => open(null, '/') };
}
