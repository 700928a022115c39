import { times, useApi, type TestUser } from '@glomera/backend/test';
import type { BackendProcess } from '@glomera/dev/server/fork-backend';
import { linkRoutes, OFFLINE_AFTER_MS, toInstant } from '@glomera/shared';
import { beforeAll, expect, test } from 'vitest';
import { changesOf } from '../../apps/backend/test/harness/chat';
import { bodiesOn, inChat, isOnlineFor, shownOn } from './chat-views';
import { TestPhone } from './test-phone';

const api = useApi();
const clock = { now: () => Date.now() + api.clockOffset };
let processes: BackendProcess[];

beforeAll(async () => {
  processes = await Promise.all(times(3, () => api.forkServer()));
});

async function phoneOn({ url }: BackendProcess, user: TestUser) {
  return inChat(await TestPhone.of({ url, clock }, user));
}

async function pairOnTwoProcesses() {
  const { patient, doctor, linkId: threadId } = await api.linkedPair();
  const patients = await phoneOn(processes[0], patient);
  return { patient, doctor, threadId, patients, doctors: await phoneOn(processes[1], doctor) };
}

test('chat, presence and the end of a link cross from one process to another', async () => {
  const { patient, doctor, threadId, patients, doctors } = await pairOnTwoProcesses();
  await expect.poll(() => isOnlineFor(patients, doctor.id)).toBe(true);
  const typed = ['<img src=x onerror="x()"> **not bold** &amp;', '👩🏽‍⚕️ 💊\n\nok', 'я'.repeat(4000)];
  for (const body of typed) await patients.account.chat.send(threadId, { body });
  await expect.poll(() => bodiesOn(doctors, threadId)).toEqual(typed);

  const id = await doctors.account.chat.instruct(threadId, { type: 'general', title: 'Rest' });
  await expect.poll(() => bodiesOn(patients, threadId)).toEqual([...typed, 'Rest']);
  await patients.account.chat.acknowledge({ threadId, id, revision: 1 });
  await expect
    .poll(async () => (await shownOn(doctors, threadId)).at(-1)?.instruction?.status)
    .toBe('acknowledged');

  patients.hardware.setForeground(false);
  await expect.poll(() => isOnlineFor(doctors, patient.id)).toBe(false);
  await patients.account.api.call(linkRoutes.end, { params: { linkId: threadId } });
  await expect.poll(() => doctors.account.chat.history.threads()).toEqual([]);
});

test('killing either process loses and doubles nothing, and leaves nobody online', async () => {
  const { doctor, threadId, patients, doctors } = await pairOnTwoProcesses();
  const survivor = processes[2];
  const stranded = await api.signUp('patient');
  await api.link(stranded, doctor);
  await (await stranded.anotherDevice(processes[0].url)).socket();
  const phones = [patients, doctors];
  const written = phones.map((): string[] => []);

  for (const [victim, phone] of phones.entries()) {
    const killed = new Promise((resolve) => {
      let heard = 0;
      phones[1 - victim].account.socket.on('message.new', () => {
        if (++heard === 5) resolve(processes[victim].kill());
      });
    });
    for (let number = 0; number < 40; number += 1) {
      const body = `Round ${victim}, message ${number}`;
      written[number % 2].push(body);
      await phones[number % 2].account.chat.send(threadId, { body });
    }
    await killed;
    await expect.poll(phone.account.socket.connected.getState).toBe(false);
    // As a load balancer would.
    Object.assign(phone.network, { url: survivor.url });
    await inChat(phone);
    for (const each of phones) await expect.poll(async () => (await each.unsent()).total).toBe(0);
  }

  const stored = (await changesOf(doctor, threadId)).messages.map(({ body }) => body);
  for (const own of written) expect(stored.filter((body) => own.includes(body))).toEqual(own);
  for (const phone of phones) await expect.poll(() => bodiesOn(phone, threadId)).toEqual(stored);

  await expect.poll(() => isOnlineFor(doctors, stranded.id)).toBe(true);
  await fetch(`${survivor.url}/dev/clock`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ now: toInstant(clock.now() + OFFLINE_AFTER_MS) }),
  });
  await expect.poll(() => isOnlineFor(doctors, stranded.id)).toBe(false);
});
