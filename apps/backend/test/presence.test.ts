import { linkRoutes, SECOND_MS, threadRoutes } from '@glomera/shared';
import { expect, it } from 'vitest';
import { useApi } from './harness';

const api = useApi();

async function watchedDoctor() {
  const { patient, doctor, linkId } = await api.linkedPair();
  const watcher = await patient.socket();
  const socket = await doctor.socket();
  expect(await watcher.next('presence.changed')).toMatchObject({ userId: doctor.id, online: true });
  const read = () => patient.call(threadRoutes.presence, { params: { threadId: linkId } });
  /** Any socket that connects makes the server look at everyone at once. */
  const heard = async () => {
    await patient.socket();
    return watcher.received('presence.changed');
  };
  return { patient, doctor, linkId, watcher, socket, read, heard };
}

it('shows offline as soon as the app closes, with when', async () => {
  const { watcher, socket, read } = await watchedDoctor();
  api.clock.advance(5 * SECOND_MS);
  await socket.close();
  const presence = await watcher.next('presence.changed');
  expect(presence).toMatchObject({ online: false, lastSeenAt: api.clock.instant() });
  await expect.poll(read).toEqual(presence);
});

it('shows offline 60 seconds after the last heartbeat, and online with the next', async () => {
  const { watcher, socket, read, heard } = await watchedDoctor();
  api.clock.advance(20 * SECOND_MS);
  await socket.send('presence.heartbeat', {});
  const lastSeenAt = api.clock.instant();

  api.clock.advance(59 * SECOND_MS);
  expect(await heard()).toEqual([]);
  expect((await read()).online).toBe(true);

  api.clock.advance(SECOND_MS);
  expect((await read()).online).toBe(false);
  expect(await watcher.next('presence.changed')).toMatchObject({ online: false, lastSeenAt });

  await socket.send('presence.heartbeat', {});
  expect(await watcher.next('presence.changed')).toMatchObject({ online: true, revision: 3 });
});

it('is online while any device is, on whichever server', async () => {
  const { doctor, watcher, socket, heard } = await watchedDoctor();
  const { url, server } = await api.anotherServer();
  const [tablet] = await Promise.all([doctor.socket(), doctor.socket(url)]);
  await socket.close();
  await tablet.close();
  expect(await heard()).toEqual([]);
  await server.close();
  expect((await watcher.next('presence.changed')).online).toBe(false);
});

it('tells nobody whose link is pending or has ended', async () => {
  const { patient, doctor, linkId, socket, heard } = await watchedDoctor();
  const [applicant, linked] = await Promise.all([api.signUp('patient'), api.signUp('patient')]);
  await api.requestLink(applicant, doctor);
  await api.link(linked, doctor);
  const [waiting, entitled] = await Promise.all([applicant.socket(), linked.socket()]);
  await patient.call(linkRoutes.end, { params: { linkId } });

  await socket.close();
  expect((await entitled.next('presence.changed')).online).toBe(false);
  expect(await heard()).toEqual([]);
  expect(await waiting.received('presence.changed')).toEqual([]);
});
