import { times, useApi } from '@glomera/backend/test';
import { instructionRoutes, linkRoutes, messageRoutes, threadRoutes } from '@glomera/shared';
import { describe, expect, test } from 'vitest';
import { changesOf, instruct, say } from '../../apps/backend/test/harness/chat';
import { closedThread, drafts } from '../../apps/mobile/src/storage/chat/chat-settings';
import { instructionMessagesIn } from '../../apps/mobile/src/storage/chat/instructions';
import { bodiesOn, inChat, isOnlineFor, shownOn, unreadOn } from './chat-views';
import { TestPhone } from './test-phone';

const api = useApi();

async function pairWithPhoneOf(role: 'patient' | 'doctor') {
  const { linkId: threadId, ...pair } = await api.linkedPair();
  const phone = await inChat(await TestPhone.of(api, pair[role]));
  const stored = async () => (await changesOf(pair.doctor, threadId)).messages;
  const allSent = () => expect.poll(() => phone.unsent()).toEqual({ total: 0, refused: 0 });
  return { ...pair, threadId, phone, stored, allSent };
}

describe('the outbox', () => {
  test('sends A, B and C once each and in order, although the reply to A is lost', async () => {
    const { phone, threadId, stored, allSent } = await pairWithPhoneOf('patient');
    const pass = phone.network.passFrame;
    phone.network.passFrame = (deliver, frame) => frame.includes('message.send') && deliver();
    for (const body of 'ABC') await phone.account.chat.send(threadId, { body });
    await expect.poll(stored).toMatchObject([{ body: 'A' }]);
    expect((await phone.unsent()).total).toBe(3);

    phone.network.cutSockets();
    phone.network.passFrame = pass;
    await allSent();
    expect(await stored()).toMatchObject([...'ABC'].map((body) => ({ body })));
    expect(await bodiesOn(phone, threadId)).toEqual([...'ABC']);
  });

  test('outlasts a restart, with edits, deletions, an acknowledgement and the draft', async () => {
    const { phone, doctor, threadId, stored, allSent } = await pairWithPhoneOf('patient');
    const order = await instruct(doctor, threadId);
    await expect.poll(() => unreadOn(phone, threadId)).toBe(1);
    phone.goOffline();
    const { chat, vault } = phone.account;
    await chat.acknowledge(order);
    for (const body of ['Tpyo', 'Never mind']) await chat.send(threadId, { body });
    const [, typo, regretted] = await shownOn(phone, threadId);
    await chat.edit(typo, 'Typo');
    await chat.remove(regretted);
    await vault.write((transaction) => chat.saveDraft(transaction, threadId, 'One more th'));

    await phone.restart();
    const expected = [
      { instruction: { status: 'acknowledged' } },
      { body: 'Typo' },
      { body: '', deletedAt: api.clock.instant() },
    ];
    expect(await shownOn(phone, threadId)).toMatchObject(expected);
    expect(await drafts.get(phone.account.vault)).toEqual({ [threadId]: 'One more th' });
    phone.goOnline();
    await allSent();
    expect(await stored()).toMatchObject(expected);
  });

  test('keeps a refused edit for Retry, and sends what stands behind it', async () => {
    const { phone, patient, threadId, allSent } = await pairWithPhoneOf('patient');
    const sent = await say(patient, threadId, 'First');
    await expect.poll(() => bodiesOn(phone, threadId)).toEqual(['First']);
    phone.goOffline();
    await phone.account.chat.edit(sent, 'From the phone');
    await phone.account.chat.send(threadId, { body: 'Behind' });
    const body = { revision: 2, body: 'From the tablet' };
    await patient.call(messageRoutes.edit, { params: sent, body });

    phone.goOnline();
    await inChat(phone);
    const [refused, behind] = await shownOn(phone, threadId);
    expect([refused.unsent?.refusal, behind.unsent]).toEqual(['message_changed', null]);
    await phone.account.chat.sender.retry(refused.unsent!.key);
    await allSent();
    expect(await bodiesOn(phone, threadId)).toEqual(['From the phone', 'Behind']);
  });

  test('still sends when the app is left, which shows as offline at once', async () => {
    const { phone, patient, doctor, threadId } = await pairWithPhoneOf('patient');
    const doctors = await inChat(await TestPhone.of(api, doctor));
    expect(isOnlineFor(doctors, patient.id)).toBe(true);
    phone.network.passFrame = () => phone.hardware.setForeground(false);
    await phone.account.chat.send(threadId, { body: 'On my way' });
    // The system may suspend the app before any later round.
    expect(await phone.account.chat.sender.task.run()).toBe(true);
    await expect.poll(() => bodiesOn(doctors, threadId)).toEqual(['On my way']);
    await expect.poll(() => isOnlineFor(doctors, patient.id)).toBe(false);
  });
});

describe('catching up', () => {
  test('brings the messages, edits, deletions, reads and acknowledgements missed', async () => {
    const { phone, patient, doctor, threadId } = await pairWithPhoneOf('doctor');
    await say(doctor, threadId, 'How are you?');
    const order = await instruct(doctor, threadId);
    const edited = await say(patient, threadId, 'Fine');
    const deleted = await say(patient, threadId, 'Wrong chat');
    await expect.poll(() => unreadOn(phone, threadId)).toBe(2);

    phone.goOffline();
    await patient.call(threadRoutes.markRead, { params: order, body: { lastSeenId: 4 } });
    await patient.call(instructionRoutes.acknowledge, { params: order, body: order });
    await patient.call(messageRoutes.edit, { params: edited, body: { revision: 2, body: 'Ill' } });
    await patient.call(messageRoutes.remove, { params: deleted });
    await Promise.all(times(110, () => say(patient, threadId, 'More')));

    phone.goOnline();
    const readAt = api.clock.instant();
    await expect
      .poll(() => shownOn(phone, threadId))
      .toMatchObject([
        { readAt },
        { readAt, instruction: { status: 'acknowledged' } },
        { body: 'Ill' },
        { body: '', deletedAt: readAt },
        ...times(110, () => ({ body: 'More' })),
      ]);
    expect(await unreadOn(phone, threadId)).toBe(111);
  });

  test('gives a new phone the latest page and every instruction, then older pages', async () => {
    const { patient, doctor, linkId: threadId } = await api.linkedPair();
    const { id } = await instruct(doctor, threadId);
    await Promise.all(times(110, () => say(doctor, threadId, 'More')));
    const phone = await inChat(await TestPhone.of(api, patient));
    const { vault, chat } = phone.account;

    expect(await bodiesOn(phone, threadId)).toEqual(times(100, () => 'More'));
    expect(await vault.read((sql) => instructionMessagesIn(vault, sql))).toMatchObject([{ id }]);
    await chat.fetcher.older(threadId);
    expect(await bodiesOn(phone, threadId)).toEqual(['Drink more', ...times(110, () => 'More')]);
  });

  test('clears a badge on every device, but only for what the reader saw', async () => {
    const { phone, patient, doctor, threadId } = await pairWithPhoneOf('doctor');
    const tablet = await inChat(await TestPhone.of(api, doctor));
    const badges = () => Promise.all([phone, tablet].map((each) => unreadOn(each, threadId)));
    const seen = await say(patient, threadId, 'Seen');
    await expect.poll(badges).toEqual([1, 1]);

    phone.goOffline();
    await phone.account.chat.markRead(threadId, seen.changeId);
    await say(patient, threadId, 'Unseen');
    await expect.poll(badges).toEqual([0, 2]);
    phone.goOnline();
    await expect.poll(badges).toEqual([1, 1]);
  });
});

describe('when the link ends', () => {
  test.each(['online', 'offline'])('a doctor who was %s keeps nothing', async (state) => {
    const { phone, patient, doctor, threadId } = await pairWithPhoneOf('doctor');
    const { chat, vault } = phone.account;
    await instruct(doctor, threadId);
    await say(patient, threadId, 'Private');
    await vault.write((transaction) => chat.saveDraft(transaction, threadId, 'About your'));
    await expect.poll(() => bodiesOn(phone, threadId)).toHaveLength(2);

    if (state === 'offline') phone.goOffline();
    await patient.call(linkRoutes.end, { params: { linkId: threadId } });
    phone.goOnline();
    await expect.poll(() => chat.history.threads()).toEqual([]);
    expect(phone.hardware.sqlite.exec('SELECT * FROM messages')).toEqual([]);
    expect([await drafts.get(vault), await closedThread.get(vault)]).toEqual([{}, null]);
  });

  test('a doctor’s device that forgot its threads sends to those still open', async () => {
    const { phone, doctor, threadId, stored, allSent } = await pairWithPhoneOf('doctor');
    const { chat } = phone.account;
    const linkId = await api.link(await api.signUp('patient'), doctor);
    await expect.poll(() => chat.history.threads()).toHaveLength(2);
    phone.goOffline();
    for (const id of [linkId, threadId]) await chat.send(id, { body: 'Come in on Monday' });
    await chat.history.forget();
    expect(await chat.history.threads()).toBeNull();
    await doctor.call(linkRoutes.end, { params: { linkId } });

    phone.goOnline();
    await allSent();
    expect(await stored()).toMatchObject([{ body: 'Come in on Monday' }]);
  });

  test('the patient keeps the instructions, and learns what never went out', async () => {
    const { phone, doctor, threadId, allSent } = await pairWithPhoneOf('patient');
    const { chat, vault } = phone.account;
    const { id } = await instruct(doctor, threadId);
    phone.goOffline();
    await chat.send(threadId, { body: 'I have a fever' });
    await doctor.call(linkRoutes.end, { params: { linkId: threadId } });

    phone.goOnline();
    await inChat(phone);
    await allSent();
    expect(await vault.read((sql) => instructionMessagesIn(vault, sql))).toMatchObject([{ id }]);
    expect(await closedThread.get(vault)).toEqual({ peerName: doctor.user.displayName, unsent: 1 });
  });
});
