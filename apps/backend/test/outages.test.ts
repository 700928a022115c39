import { setTimeout } from 'node:timers/promises';
import { ApiError, authRoutes, profileRoutes, syncRoutes } from '@glomera/shared';
import { describe, expect, it, onTestFinished } from 'vitest';
import { operationRoutes } from '../src/presentation/operations/operations.controller';
import { ApiClient, egfrRecord, refusal, times, useApi, type TestUser } from './harness';
import { cuttableProxy } from './harness/cuttable-proxy';

const RETRY_MS = 25;

const api = useApi({ durable: true });

/** Writes without pause from several phones, each retrying its write until it is acknowledged. */
async function startLoad(url: string) {
  const phones = await Promise.all(
    times(6, async () => (await api.signUp('patient')).anotherDevice(url)),
  );
  const load = { acknowledged: 0, failures: [] as string[], isOn: true };
  onTestFinished(() => void (load.isOn = false));

  async function keepWriting(phone: TestUser) {
    const saved: string[] = [];
    let record = egfrRecord();
    while (load.isOn) {
      try {
        const [result] = await phone.push(record);
        if (result?.outcome === 'refused') throw new ApiError(result.error);
        saved.push(record.id);
        load.acknowledged += 1;
        record = egfrRecord();
      } catch (error) {
        load.failures.push(error instanceof ApiError ? error.code : 'no reply');
        await setTimeout(RETRY_MS);
      }
    }
    const { records } = await phone.call(syncRoutes.pull, { query: { limit: 1000 } });
    return { saved, stored: records.map(({ id }) => id).filter((id) => id !== record.id) };
  }
  const writers = Promise.all(phones.map(keepWriting));

  return {
    failures: load.failures,
    async progress() {
      const goal = load.acknowledged + 50;
      await expect.poll(() => load.acknowledged).toBeGreaterThan(goal);
    },
    async expectNothingLost() {
      load.isOn = false;
      for (const { saved, stored } of await writers) expect(stored).toEqual(saved);
    },
  };
}

describe('under load', () => {
  it('a killed backend loses no acknowledged write', async () => {
    const first = await api.forkServer();
    onTestFinished(first.stop);
    const load = await startLoad(first.url);
    await load.progress();

    await first.kill();
    const second = await api.forkServer({ port: Number(new URL(first.url).port) });
    onTestFinished(second.stop);
    await load.progress();
    await load.expectNothingLost();
    expect(new Set(load.failures)).toEqual(new Set(['no reply']));
  });

  it('a backend cut off from PostgreSQL says so, loses nothing and recovers unaided', async () => {
    const database = new URL(api.settings.databaseUrl);
    const network = await cuttableProxy(database.hostname, Number(database.port || 5432));
    database.host = `127.0.0.1:${network.port}`;
    const backend = await api.forkServer({ databaseUrl: database.href, logLevel: 'silent' });
    onTestFinished(backend.stop);
    const probe = (name: 'health' | 'ready') =>
      refusal(new ApiClient(backend.url).call(operationRoutes[name]));
    const doctor = await api.signUp('doctor');
    const tablet = await doctor.anotherDevice(backend.url);
    const socket = await tablet.socket();
    const load = await startLoad(backend.url);
    await load.progress();

    network.cut();
    expect(await socket.closed).toBe(1013);
    await expect.poll(() => load.failures.length).toBeGreaterThan(30);
    expect([await probe('health'), await probe('ready')]).toEqual([null, 'unavailable']);

    network.mend();
    await load.progress();
    await load.expectNothingLost();
    expect(new Set(load.failures)).toEqual(new Set(['unavailable']));
    await expect.poll(() => probe('ready')).toBeNull();
    const reopened = await tablet.socket();
    await doctor.call(profileRoutes.update, { body: { locale: 'ru' } });
    expect(await reopened.next('profile.changed')).toEqual({ userId: doctor.id });
  });
});

describe('mail', () => {
  const requestCode = (url: string, email: string) =>
    refusal(new ApiClient(url).call(authRoutes.requestCode, { body: { email } }));

  it('that is down is reported alike for any address, costs no attempts, and leaves passwords working', async () => {
    const patient = await api.signUp('patient');
    const network = await cuttableProxy('127.0.0.1', api.mail.port);
    const smtp = { ...api.settings.smtp, port: network.port };
    const { url, server } = await api.anotherServer({ smtp, logLevel: 'silent' });

    network.cut();
    for (const email of ['unknown@example.test', ...times(6, () => patient.user.email)]) {
      expect(await requestCode(url, email)).toBe('mail_unavailable');
    }
    expect((await patient.anotherDevice(url)).user).toEqual(patient.user);
    network.mend();
    expect(await requestCode(url, patient.user.email)).toBeNull();
    await server.close();
  });

  it('is not sent in the clear where TLS is required', async () => {
    const smtp = { ...api.settings.smtp, requireTLS: true };
    const { url } = await api.anotherServer({ smtp, logLevel: 'silent' });
    expect(await requestCode(url, 'plain@example.test')).toBe('mail_unavailable');
    expect(api.mail.to('plain@example.test')).toEqual([]);
  });
});
