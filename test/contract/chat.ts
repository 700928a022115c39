import { randomUUID } from 'node:crypto';
import { refusal } from '@glomera/backend/test';
import {
  instructionRoutes,
  linkRoutes,
  messageRoutes,
  OFFLINE_AFTER_MS,
  threadRoutes,
} from '@glomera/shared';
import { expect, it } from 'vitest';
import { changesOf, instruct, say } from '../../apps/backend/test/harness/chat';
import { heard, type Subject } from './subject';

export function chatContract(server: Subject) {
  it('delivers a message, stores a repeat once, and reports it read', async () => {
    const { patient, doctor, threadId } = await server.linkedPair();
    const [from, to] = [await patient.connect(), await doctor.connect()];
    const [arrivals, receipts] = [heard(to, 'message.new'), heard(from, 'message.read')];

    const sent = await from.send('message.send', { threadId, id: randomUUID(), body: ' Hello ' });
    await expect.poll(arrivals).toEqual([sent]);
    expect(await say(patient, threadId, 'Hello', sent.id)).toEqual(sent);
    expect(await refusal(say(patient, threadId, ' '))).toBe('invalid_input');
    expect((await doctor.call(threadRoutes.list, { query: {} })).items).toMatchObject([
      { id: threadId, peerName: 'A patient', unread: 1, lastMessage: { body: 'Hello' } },
    ]);

    await to.send('message.read', { threadId, lastSeenId: sent.changeId });
    await expect.poll(receipts).toEqual([{ threadId, readerId: doctor.id, lastChangeId: 2 }]);
    expect(await changesOf(doctor, threadId, { lastSeenId: 1 })).toMatchObject({
      thread: { unread: 0 },
      messages: [{ id: sent.id, readAt: server.clock.instant() }],
      lastSeenId: 2,
    });
  });

  it('pages history by position, and edits, deletions and reads by change', async () => {
    const { patient, doctor, threadId } = await server.linkedPair();
    const sent = [];
    for (const body of 'abcd') sent.push(await say(patient, threadId, body));
    const edit = { params: sent[0], body: { revision: 2, body: 'A' } };
    await doctor.call(threadRoutes.markRead, { params: { threadId }, body: { lastSeenId: 1 } });
    await patient.call(messageRoutes.edit, edit);
    await patient.call(messageRoutes.remove, { params: sent[1] });
    expect(await refusal(doctor.call(messageRoutes.edit, edit))).toBe('not_your_message');

    const bodies = (...pages) => pages.flat().map(({ body }) => body);
    const page = (query) => doctor.call(messageRoutes.list, { params: { threadId }, query });
    const newest = await page({ limit: 3 });
    const oldest = await page({ cursor: newest.next });
    expect(bodies(newest.items, oldest.items)).toEqual(['d', 'c', '', 'A']);
    expect(oldest.next).toBeNull();
    const first = await changesOf(doctor, threadId, { limit: 3 });
    const rest = await changesOf(doctor, threadId, { lastSeenId: first.lastSeenId });
    expect(bodies(first.messages, rest.messages)).toEqual(['c', 'd', 'A', '']);
    expect(rest).toMatchObject({ lastSeenId: 7, thread: { lastChangeId: 7, unread: 2 } });
  });

  it('keeps a deletion that overtook its message or instruction', async () => {
    const { doctor, threadId } = await server.linkedPair();
    const id = randomUUID();
    const deleted = await doctor.call(messageRoutes.remove, { params: { threadId, id } });
    expect(deleted).toMatchObject({ body: '', deletedAt: server.clock.instant() });
    expect(await say(doctor, threadId, 'Late', id)).toEqual(deleted);
    expect(await instruct(doctor, threadId, { id })).toEqual(deleted);
  });

  it('counts an acknowledgement for the revision that it names, and no other', async () => {
    const { patient, doctor, threadId } = await server.linkedPair();
    const [patients, doctors] = [await patient.connect(), await doctor.connect()];
    const [orders, acks] = [heard(patients, 'instruction.new'), heard(doctors, 'instruction.ack')];
    const params = { threadId, id: randomUUID() };
    const order = { type: 'test_order', title: 'Blood count', testDate: '2027-03-08' } as const;

    const issued = await doctors.send('instruction.new', { ...params, ...order });
    await expect.poll(orders).toEqual([issued]);
    await patients.send('instruction.ack', { ...params, revision: 1 });
    await expect.poll(acks).toMatchObject([{ instruction: { ...order, status: 'acknowledged' } }]);

    const body = { ...order, testDate: '2027-03-09', revision: 2 };
    await doctor.call(instructionRoutes.amend, { params, body });
    const acknowledge = (revision) =>
      patient.call(instructionRoutes.acknowledge, { params, body: { revision } });
    expect((await acknowledge(1)).instruction).toMatchObject({ ...body, status: 'open' });
    expect((await acknowledge(2)).instruction?.status).toBe('acknowledged');
  });

  it('closes the thread with its link, and leaves the patient the instructions', async () => {
    const { patient, doctor, threadId } = await server.linkedPair();
    const socket = await doctor.connect();
    const issued = await instruct(doctor, threadId);
    await patient.call(linkRoutes.end, { params: { linkId: threadId } });

    const late = socket.send('message.send', { threadId, id: randomUUID(), body: 'Late' });
    expect(await refusal(late)).toBe('not_linked');
    expect(await refusal(changesOf(patient, threadId))).toBe('not_linked');
    expect((await doctor.call(threadRoutes.list, { query: {} })).items).toEqual([]);
    const input = { params: { patientId: patient.id }, query: {} };
    expect((await patient.call(instructionRoutes.list, input)).items).toEqual([issued]);
    expect(await refusal(doctor.call(instructionRoutes.list, input))).toBe('not_linked');
  });

  it('shows a peer online from a heartbeat until silence or leaving', async () => {
    const { patient, doctor, threadId } = await server.linkedPair();
    const reports = heard(await patient.connect(), 'presence.changed');
    const states = () => reports().map(({ online }) => online);
    const socket = await doctor.connect();
    const lastSeenAt = server.clock.instant();

    server.clock.advance(OFFLINE_AFTER_MS);
    await expect.poll(states).toEqual([true, false]);
    await expect
      .poll(() => patient.call(threadRoutes.presence, { params: { threadId } }))
      .toEqual({ userId: doctor.id, online: false, lastSeenAt, revision: 2 });
    await socket.send('presence.heartbeat', {});
    await expect.poll(states).toEqual([true, false, true]);
    socket.close();
    await expect.poll(states).toEqual([true, false, true, false]);
  });
}
