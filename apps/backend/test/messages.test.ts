import { randomUUID } from 'node:crypto';
import { linkRoutes, messageRoutes, threadRoutes } from '@glomera/shared';
import { expect, it } from 'vitest';
import { Database } from '../src/infrastructure/database/database';
import { refusal, useApi } from './harness';
import { changesOf, say } from './harness/chat';

const api = useApi();

it.each(['<b onclick="x()">bold</b> & \'; --', '👩‍⚕️ 💊\nsecond line', 'я'.repeat(4000)])(
  'delivers text as typed (%#)',
  async (body) => {
    const { patient, doctor, linkId: threadId } = await api.linkedPair();
    const [from, to] = await Promise.all([patient.socket(), doctor.socket()]);
    const sent = await from.send('message.send', { threadId, id: randomUUID(), body });
    expect(sent.body).toBe(body);
    expect(await to.next('message.new')).toEqual(sent);
    expect((await changesOf(doctor, threadId)).messages).toEqual([sent]);
    await Promise.all([from.close(), to.close()]);
  },
);

it('refuses an empty or overlong message', async () => {
  const { patient, linkId } = await api.linkedPair();
  for (const body of ['  \n', 'я'.repeat(4001)])
    expect(await refusal(say(patient, linkId, body))).toBe('invalid_input');
});

it('needs one statement for a message, besides the check of its token', async () => {
  const { patient, linkId } = await api.linkedPair();
  expect(await api.countQueries(() => say(patient, linkId, 'Hello'))).toBe(2);
});

it('stores a message once, however its repeats race', async () => {
  const { patient, doctor, linkId } = await api.linkedPair();
  const id = randomUUID();
  const replies = await Promise.all([1, 2, 3, 4].map(() => say(patient, linkId, 'Once', id)));
  const { messages, thread, lastSeenId } = await changesOf(doctor, linkId);
  expect(replies).toEqual(Array(4).fill(messages[0]));
  expect([messages.length, thread.unread, lastSeenId]).toEqual([1, 1, thread.lastChangeId]);
});

it('numbers no change while an earlier one is still uncommitted', async () => {
  const { patient, doctor, linkId } = await api.linkedPair();
  await say(patient, linkId, 'First');
  const { waiting } = await api.get(Database).transaction(async (slowWriter) => {
    await slowWriter.query({ text: 'update threads set last_change_id = 2 where id = $1' }, [
      linkId,
    ]);
    const waiting = say(doctor, linkId, 'Behind it');
    const blocked = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
    await expect.poll(() => api.sql(blocked)).not.toEqual([]);
    expect((await changesOf(patient, linkId)).lastSeenId).toBe(1);
    return { waiting };
  });
  expect((await waiting).changeId).toBe(3);
});

it('pages history and changes without a gap', async () => {
  const { patient, doctor, linkId: threadId } = await api.linkedPair();
  const params = { threadId };
  for (const body of 'abcde') await say(patient, threadId, body);
  await doctor.call(threadRoutes.markRead, { params, body: { lastSeenId: 3 } });

  const newest = await doctor.call(messageRoutes.list, { params, query: { limit: 3 } });
  const oldest = await doctor.call(messageRoutes.list, { params, query: { cursor: newest.next! } });
  expect([...newest.items, ...oldest.items].map(({ body }) => body).join('')).toBe('edcba');
  expect(oldest.next).toBeNull();

  const first = await changesOf(doctor, threadId, { limit: 3 });
  const rest = await changesOf(doctor, threadId, { lastSeenId: first.lastSeenId });
  expect([...first.messages, ...rest.messages].map(({ body }) => body).join('')).toBe('deabc');
  expect(rest).toMatchObject({ lastSeenId: 8, thread: { unread: 2, lastMessage: { body: 'e' } } });
});

it('pages a doctor’s threads', async () => {
  const { doctor, linkId } = await api.linkedPair();
  const second = await api.link(await api.signUp('patient'), doctor);
  await api.requestLink(await api.signUp('patient'), doctor);
  const first = await doctor.call(threadRoutes.list, { query: { limit: 1 } });
  const rest = await doctor.call(threadRoutes.list, { query: { cursor: first.next! } });
  expect([...first.items, ...rest.items].map(({ id }) => id)).toEqual([linkId, second].sort());
});

it('erases a deleted message, and stops counting it as unread', async () => {
  const { patient, doctor, linkId: threadId } = await api.linkedPair();
  const { id } = await say(patient, threadId, 'Meant for someone else');
  expect(await refusal(doctor.call(messageRoutes.remove, { params: { threadId, id } }))).toBe(
    'not_your_message',
  );
  await patient.call(messageRoutes.remove, { params: { threadId, id } });
  expect(await api.sql('select body from messages where id = $1', id)).toEqual([{ body: '' }]);
  expect((await changesOf(doctor, threadId)).thread.unread).toBe(0);
});

it('keeps a reused id inside its own thread', async () => {
  const [ours, theirs] = await Promise.all([api.linkedPair(), api.linkedPair()]);
  const original = await say(ours.patient, ours.linkId, 'Ours');
  expect((await say(theirs.patient, theirs.linkId, 'Theirs', original.id)).body).toBe('Theirs');
  expect(await refusal(say(theirs.patient, ours.linkId, 'Ours', original.id))).toBe('not_linked');
  expect((await changesOf(ours.doctor, ours.linkId)).messages).toEqual([original]);
});

it('starts an empty thread when the same pair links again', async () => {
  const { patient, doctor, linkId } = await api.linkedPair();
  await say(patient, linkId, 'Before');
  await patient.call(linkRoutes.end, { params: { linkId } });
  expect((await changesOf(doctor, await api.link(patient, doctor))).messages).toEqual([]);
  expect(await refusal(changesOf(doctor, linkId))).toBe('not_linked');
});

it('takes nothing from a socket whose sign-in has ended unannounced', async () => {
  const { patient, linkId: threadId } = await api.linkedPair();
  const socket = await patient.socket();
  await api.sql('update sessions set locked = true where user_id = $1', patient.id);
  const sending = socket.send('message.send', { threadId, id: randomUUID(), body: 'Hello' });
  expect(await refusal(sending)).toBe('unauthenticated');
});

it('lets a malformed or oversized frame harm only its own socket', async () => {
  const { patient, doctor, linkId: threadId } = await api.linkedPair();
  const [broken, other, reader] = await Promise.all([
    patient.socket(),
    patient.socket(),
    doctor.socket(),
  ]);
  broken.raw.send('{"event":"message.send","data":');
  expect(await refusal(broken.send('message.send', { threadId, id: 'x' }))).toBe('invalid_input');
  broken.raw.send('x'.repeat(64 * 1024 + 1));
  expect(await broken.closed).toBe(1009);

  await other.send('message.send', { threadId, id: randomUUID(), body: 'Still here' });
  expect(await reader.received('message.new')).toMatchObject([{ body: 'Still here' }]);
});
