import { times, useApi } from '@glomera/backend/test';
import { HOUR_MS, SECOND_MS } from '@glomera/shared';
import { expect, inject, onTestFinished, test } from 'vitest';
import { addMedication, DOCTOR_ACTIONS, PATIENT_HABITS, setClock } from './actions';
import { LONGEST_DELAY_MS } from './network';
import { expectConvergence } from './verdict';
import { createWorld, type World } from './world';

const SITTINGS = 3;
const ACTIONS_PER_SITTING = 12;
const MOST_ROUNDS_TO_SETTLE = 6;

const { from, count } = inject('seeds') ?? { from: 1, count: 5 };
const api = useApi();

function act(world: World, phone, action) {
  const { timeline } = world;
  return timeline.onPhone(async () => {
    const deed = await action(phone, world);
    if (deed) timeline.tell(`The ${phone.network.name} ${deed}`);
  });
}

/** A refresh that arrives again much later looks like a stolen token, and locks its phone. */
async function signInWhereAsked({ phones, signIn, timeline }: World) {
  for (const phone of phones.filter(({ state }) => !state.tokens)) {
    const device = await signIn(phone.account.profile.user.getState().email);
    await timeline.onPhone(() => phone.session.signIn(device));
    timeline.tell(`The ${phone.network.name} signs in again`);
  }
}

async function live(world: World) {
  const { dice, timeline, network, phones, patientsPhones, doctorsPhone } = world;
  const habits = dice.pick(PATIENT_HABITS);
  for (const phone of phones) await act(world, phone, setClock);
  await act(world, patientsPhones[0], addMedication);
  await timeline.pass(5 * SECOND_MS);

  for (let sitting = 0; sitting < SITTINGS; sitting++) {
    // The phones sleep, and what was on its way arrives after that.
    timeline.clock.advance(dice.between(0, dice.pick([0, HOUR_MS, 14 * HOUR_MS])));
    network.faultRate = dice.pick([0.02, 0.08, 0.2]);
    for (let step = 0; step < ACTIONS_PER_SITTING; step++) {
      const phone = dice.pick([...phones, ...patientsPhones]);
      await act(world, phone, dice.pick(phone === doctorsPhone ? DOCTOR_ACTIONS : habits));
      await timeline.pass(dice.between(1, dice.pick([SECOND_MS, 10 * SECOND_MS])));
    }
    await signInWhereAsked(world);
  }
}

/** The network mends, the clocks stay wrong, and the apps must come to rest by themselves. */
async function settle(world: World) {
  const { timeline, network, phones } = world;
  network.faultRate = 0;
  timeline.tell('The network mends');
  await timeline.onPhone(() => {
    for (const phone of phones) {
      if (!phone.network.isOnline) phone.goOnline();
      if (!phone.ports.device.isInForeground()) phone.hardware.setForeground(true);
    }
  });
  for (let round = 0, before = -1; network.requestCount > before; round++) {
    expect(round, 'rounds in which the phones kept sending').toBeLessThan(MOST_ROUNDS_TO_SETTLE);
    // The first round lets in what was delayed, so it proves nothing even if it is quiet.
    before = round === 0 ? -1 : network.requestCount;
    await timeline.pass(LONGEST_DELAY_MS);
    await signInWhereAsked(world);
  }
}

test.each(times(count, (index) => from + index))('seed %i', async (seed) => {
  const world = await createWorld(api, seed);
  if (count === 1) onTestFinished(() => console.log(world.timeline.story.join('\n')));
  api.logs.length = 0;
  await live(world);
  await settle(world);
  await expectConvergence(world);
  expect(api.logs.filter((line) => JSON.parse(line).level >= 50)).toEqual([]);
});
