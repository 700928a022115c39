import { PASSWORD, START, type TestApi, type TestUser } from '@glomera/backend/test';
import { authRoutes } from '@glomera/shared';
import { onTestFinished } from 'vitest';
import type { Server } from '../../apps/mobile/src/platform/ports';
import { createAccountKeeper, type Account } from '../../apps/mobile/src/session/account';
import { Session } from '../../apps/mobile/src/session/session';
import { countUnsent } from '../../apps/mobile/src/storage/unsent-count';
import { NodeNetwork } from './node-network';
import { createNodePhone } from './node-ports';

/** Once the app is killed, its calls on `port` do nothing and never return. */
function whileRunning<Port extends object>(port: Port, app: { isRunning: boolean }): Port {
  return new Proxy(port, {
    get(target, name) {
      if (typeof target[name] !== 'function') return target[name];
      return (...values) => (app.isRunning ? target[name](...values) : new Promise(() => {}));
    },
  });
}

/** The app without its screens, on a phone in Node, against a real server. */
export class TestPhone {
  session!: Session<Account>;
  /** How far this phone's clock is ahead of the server's. */
  clockErrorMs = 0;
  hardware!: Awaited<ReturnType<typeof createNodePhone>>;
  private app = { isRunning: false };

  private constructor(readonly network: NodeNetwork) {}

  /** The app is running, and nobody is signed in. It is killed when the test ends. */
  static async create(api: TestApi, options: { timeZone?: string; network?: Server } = {}) {
    const phone = new TestPhone(options.network ?? new NodeNetwork(api.url));
    const clock = { now: () => api.clock.now() + phone.clockErrorMs };
    phone.hardware = await createNodePhone({ server: phone.network, clock, ...options });
    onTestFinished(() => {
      phone.kill();
      phone.hardware.sqlite.close();
    });
    await phone.launch();
    return phone;
  }

  /** A further device of `user`, signed in and synced. */
  static async of(api: TestApi, user: TestUser, options: { timeZone?: string } = {}) {
    const phone = await TestPhone.create(api, options);
    await phone.signIn(user);
    await phone.sync();
    return phone;
  }

  get state() {
    return this.session.state.getState();
  }

  get account() {
    return this.state.account!;
  }

  get ports() {
    return this.hardware.ports;
  }

  async signIn({ user }: TestUser) {
    const body = { email: user.email, password: PASSWORD, deviceName: this.ports.device.name() };
    await this.session.signIn(await this.session.http.call(authRoutes.signIn, { body }));
  }

  /** Pushes and pulls the records and the profile. */
  async sync() {
    if (!(await this.account.sync.run())) throw new Error('The sync failed');
  }

  save({ kind, id, data }) {
    return this.account.records.save(kind, id, data);
  }

  read({ kind, id }) {
    return this.account.records.get(kind, id);
  }

  /** Every byte that the phone stores outside its keychain, free pages of the database included. */
  rawStorage() {
    const { plainStore, files } = this.ports;
    const entries = [...plainStore.items, ...files.sealed].flat();
    return Buffer.concat(
      [this.hardware.sqlite.export(), ...entries].map((part) => Buffer.from(part)),
    );
  }

  unsent() {
    return countUnsent(this.account.vault);
  }

  goOffline() {
    this.network.isOnline = false;
    this.network.cutSockets();
    this.hardware.setNetwork(false);
  }

  goOnline() {
    this.network.isOnline = true;
    this.hardware.setNetwork(true);
  }

  async launch() {
    const app = (this.app = { isRunning: true });
    const { server, secureStore, plainStore, files } = this.ports;
    const ports = {
      ...this.ports,
      server: whileRunning(server, app),
      secureStore: whileRunning(secureStore, app),
      plainStore: whileRunning(plainStore, app),
      files: { ...files, shelf: whileRunning(files.shelf, app) },
      openDatabase: async () => whileRunning(await this.ports.openDatabase(), app),
    };
    this.session = new Session(ports, createAccountKeeper(ports));
    await this.session.start();
  }

  /** As the system does it: work under way never ends, and an open transaction is lost. */
  kill() {
    if (!this.app.isRunning) return;
    this.app.isRunning = false;
    this.state.account?.close();
    // The savepoint opens a transaction if there is none, so that the rollback cannot fail.
    this.hardware.sqlite.exec('SAVEPOINT killed; ROLLBACK');
  }

  async restart() {
    this.kill();
    await this.launch();
  }
}

/** Resets the clock to `START`, and returns a new patient with a phone that is signed in. */
export async function createPatientWithPhone(api: TestApi) {
  api.clock.set(START);
  const patient = await api.signUp('patient');
  return { patient, phone: await TestPhone.of(api, patient) };
}
