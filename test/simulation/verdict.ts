import { ApiClient } from '@glomera/backend/test';
import {
  addDays,
  authRoutes,
  dueInstant,
  messageRoutes,
  RECORD_KINDS,
  syncRoutes,
  threadRoutes,
  toEntity,
  toInstant,
  type Route,
} from '@glomera/shared';
import { expect } from 'vitest';
import type { TestPhone } from '../device/test-phone';
import { decisionOn } from './ledger';
import { LARGEST_CLOCK_ERROR_MS, LAST_DAY, ZONE, type World } from './world';

const byId = (entities) => Object.fromEntries(entities.map((entity) => [entity.id, entity]));

async function expectEmptyOutboxes({ phones }: World) {
  for (const { account, network } of phones) {
    const left = await account.vault.read((sql) => sql.query('SELECT key, refusal FROM outbox'));
    expect(left, `the outbox of the ${network.name}`).toEqual([]);
  }
}

async function expectSameRecords({ patientsPhones }: World) {
  const { records } = await ask(patientsPhones[0], syncRoutes.pull);
  const onServer = byId(records.flatMap((record) => toEntity(record) ?? []));
  for (const { account, network } of patientsPhones) {
    const held = await Promise.all(RECORD_KINDS.map((kind) => account.records.list(kind)));
    expect(byId(held.flat()), `the records on the ${network.name}`).toEqual(onServer);
  }
}

async function expectNoLostDecision({ ledger, patientsPhones: [phone] }: World) {
  for (const [id, { kind, byPhone }] of ledger.standing)
    expect(await decisionOn(phone, { kind, id }), `${kind} ${id}`).toBeOneOf([...byPhone.values()]);
  for (const id of ledger.criticalMarks)
    expect((await phone.read({ kind: 'wellbeing', id })).criticalAt, 'a Critical').not.toBeNull();
}

/** Of the doses that lie ahead by any clock that the run may have had. */
async function expectDosesToFollowRegimens({ timeline, patientsPhones }: World) {
  const from = toInstant(timeline.clock.now() + LARGEST_CLOCK_ERROR_MS);
  const { records } = patientsPhones[0].account;
  const doses = await records.list('dose');
  const answered = new Set(doses.filter(({ status }) => status !== 'pending').map(({ id }) => id));
  const active = (await records.list('medication')).filter(({ status }) => status === 'active');
  const days = [0, 1, 2, 3, 4].map((back) => addDays(LAST_DAY, -back));
  const due = active
    .flatMap(({ id, doseAmount, times, slots }) =>
      days.flatMap((day) =>
        times.map((time, index) => ({
          id: `${id}_${day}_${slots[index].key}`,
          dueAt: dueInstant(day, time, ZONE),
          doseAmount,
        })),
      ),
    )
    .filter(({ id }) => !answered.has(id));
  const isAhead = ({ id }) => id.split('_')[1] > from.slice(0, 10);
  const pending = doses.filter(({ id }) => !answered.has(id)).filter(isAhead);
  expect(
    byId(pending.map(({ id, dueAt, doseAmount }) => ({ id, dueAt, doseAmount }))),
    'the doses ahead',
  ).toEqual(byId(due.filter(isAhead)));

  for (const { hardware, network, ports } of patientsPhones) {
    const { scheduled } = hardware.notificationCentre.state.getState();
    const armed = scheduled
      .filter(({ at }) => at > ports.clock.now())
      .flatMap(({ doseIds }) => doseIds);
    expect(
      armed.filter((id) => answered.has(id)),
      'reminders of answered doses',
    ).toEqual([]);
    expect(armed, `the reminders on the ${network.name}`).toEqual(
      expect.arrayContaining(pending.map(({ id }) => id)),
    );
  }
}

async function expectEachMessageOnce(world: World) {
  const { threadId, ledger, phones, doctorsPhone } = world;
  const page = await ask(doctorsPhone, messageRoutes.list, { threadId });
  const onServer = page.items.reverse();
  const stored = onServer
    .filter(({ deletedAt }) => !deletedAt)
    .map(({ id, body, instruction }) => [body, id, Boolean(instruction?.ackAt)]);
  const written = ledger.messages
    .filter(({ body }) => body)
    .map(({ id, body, acknowledged }) => [body, id, acknowledged.includes(body)]);
  expect(stored.sort(), 'the messages on the server').toEqual(written.sort());

  for (const phone of phones) {
    const { name } = phone.network;
    // An instruction moves to the end when it changes.
    const own = ledger.messages.filter(
      (sent) => sent.phone === phone && sent.body && !sent.isInstruction,
    );
    const ids = own.map(({ id }) => id);
    const arrived = onServer.map(({ id }) => id).filter((id) => ids.includes(id));
    expect(arrived, `the order of what the ${name} sent`).toEqual(ids);

    const { thread, messages } = await phone.account.chat.history.window(threadId, 1000);
    expect(messages, `the thread on the ${name}`).toMatchObject(onServer);
    const [{ unread }] = (await ask(phone, threadRoutes.list)).items;
    expect(thread.unread, `the badge on the ${name}`).toBe(unread);
  }
}

/** Asks the server directly, as the phone's user. Its own token may have just run out. */
async function ask({ state, network }: TestPhone, route: Route, params = {}) {
  const { accessToken } = await new ApiClient(network.url).call(authRoutes.refresh, {
    body: state.tokens!,
  });
  const client = new ApiClient(network.url, { authorization: `Bearer ${accessToken}` });
  return client.call(route, { params, query: {} });
}

export async function expectConvergence(world: World) {
  await expectEmptyOutboxes(world);
  await expectSameRecords(world);
  await expectNoLostDecision(world);
  await expectDosesToFollowRegimens(world);
  await expectEachMessageOnce(world);
}
