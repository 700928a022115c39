import { useApi } from '@glomera/backend/test';
import {
  addDays,
  amountsOn,
  DAY_MS,
  daysBetween,
  dueInstant,
  MINUTE_MS,
  toInstant,
  weekdayOf,
} from '@glomera/shared';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { slotKeysFor } from '../../apps/mobile/src/domain/doses/slot-keys';
import { DosingPhone } from './dosing-phone';

const api = useApi();

// Clocks change on 14 March in Los Angeles, 28 March in Berlin and 4 April on Lord Howe Island.
const FIRST_DAY = '2027-03-10';
const ZONES = ['Europe/Berlin', 'America/Los_Angeles', 'Australia/Lord_Howe', 'Pacific/Kiritimati'];
const TIMES = ['00:00', '01:45', '02:30', '08:00', '08:30', '13:00', '20:00', '23:45'];

const between = (min: number, max: number) => fc.integer({ min, max });
const day = (min: number, max: number) => between(min, max).map((days) => addDays(FIRST_DAY, days));
const REGIMEN = {
  times: fc.subarray(TIMES, { minLength: 1, maxLength: 3 }),
  doseAmount: between(1, 5),
  critical: fc.boolean(),
  scheduleType: fc.constantFrom('times', 'times', 'weekdays', 'interval'),
  weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
  intervalDays: between(2, 20),
  startDate: day(-5, 3),
  endDate: fc.option(day(3, 60), { freq: 2 }),
};
const step = fc.oneof(
  fc.record({ add: fc.record(REGIMEN) }),
  {
    weight: 3,
    arbitrary: fc.record({ pick: fc.nat(), edit: fc.record(REGIMEN, { requiredKeys: [] }) }),
  },
  fc.record({ pick: fc.nat(), toggle: fc.constant(true) }),
  fc.record({ zone: fc.constantFrom(...ZONES) }),
  fc.record({ pick: fc.nat(), answer: fc.constantFrom('taken', 'skipped', 'pending') }),
  { weight: 3, arbitrary: fc.record({ closedFor: between(1, 900), online: fc.boolean() }) },
  fc.record({ closedFor: between(900, 17 * 24 * 60), online: fc.constant(true) }),
);

/** What a regimen asks for in a span, worked out without the planner. */
function owed(medication, zone: string, from: string, to: string) {
  const { id, startDate, endDate, scheduleType, status, times, slots } = medication;
  const doses = new Map<string, string>();
  for (
    let on = addDays(from.slice(0, 10), -2);
    on <= addDays(to.slice(0, 10), 2);
    on = addDays(on, 1)
  ) {
    if (status !== 'active' || on < startDate || (endDate && on > endDate)) continue;
    if (scheduleType === 'weekdays' && !medication.weekdays.includes(weekdayOf(on))) continue;
    if (scheduleType === 'interval' && daysBetween(startDate, on) % medication.intervalDays)
      continue;
    times.forEach((time, at) =>
      doses.set(`${id}_${on}_${slots[at].key}`, dueInstant(on, time, zone)),
    );
  }
  return doses;
}

async function checkDoses(app: DosingPhone, doses, movedAt: string) {
  const [now, horizon] = [api.clock.instant(), toInstant(api.clock.now() + 14 * DAY_MS)];
  for (const medication of await app.account.records.list('medication')) {
    const since = [medication.regimenUpdatedAt, movedAt].sort()[1];
    const wanted = owed(medication, app.account.profile.user.getState().timeZone, since, horizon);
    const own = doses.filter((dose) => dose.medicationId === medication.id);
    const lost = [...wanted].filter(
      ([id, at]) => at > since && at <= horizon && !own.some((dose) => dose.id === id),
    );
    const open = own.filter(
      ({ status, dueAt, answeredAt }) => status === 'pending' && dueAt > (answeredAt ? now : since),
    );
    const wrong = open.filter(({ id, dueAt, doseAmount }) => {
      const at = wanted.get(id);
      return !at || doseAmount !== medication.doseAmount || (at > since && at !== dueAt);
    });
    const doubled = open.filter((dose, index) => dose.dueAt === open[index + 1]?.dueAt);
    expect({ lost, wrong, doubled }).toEqual({ lost: [], wrong: [], doubled: [] });
  }
}

function checkReminders({ scheduled, status }: DosingPhone, doses) {
  const [now, setUntil] = [api.clock.now(), status.setUntil ?? Infinity];
  const pending = doses.filter((dose) => dose.status === 'pending');
  const rings = (id, time) =>
    scheduled.filter(({ at, doseIds }) => at === time && doseIds.includes(id)).length;
  const silent = pending.filter(({ id, dueAt, critical }) => {
    const at = Date.parse(dueAt);
    return (
      at > now &&
      at < setUntil &&
      (rings(id, at) !== 1 || rings(id, at + 30 * MINUTE_MS) !== Number(critical))
    );
  });
  const needless = scheduled
    .flatMap(({ doseIds }) => doseIds)
    .filter((id) => !pending.some((dose) => dose.id === id));
  expect({ silent, needless }).toEqual({ silent: [], needless: [] });
  expect(scheduled.length).toBeLessThan(64);
  expect(setUntil).toBeGreaterThan(now + DAY_MS);
  if (status.setUntil) expect(scheduled.at(-1)?.title).toBe('Your reminders have stopped');
}

async function perform(app: DosingPhone, ids: string[], { pick = 0, ...action }) {
  const medication = (await app.account.records.get('medication', ids[pick % ids.length] ?? ''))!;
  if (action.add) ids.push(await app.add(action.add));
  if (action.toggle)
    await app.edit(medication.id, { status: medication.status === 'active' ? 'paused' : 'active' });
  if (action.edit) {
    const keys = slotKeysFor(
      action.edit.times ?? medication.times,
      amountsOn(medication, FIRST_DAY),
    );
    await app.edit(medication.id, { ...action.edit, slots: keys.map((key) => ({ key })) });
  }
  if (action.zone) await app.account.schedule.moveToZone(action.zone).then(() => app.rebuild());
  if (action.answer) {
    const near = (await app.doses()).filter(
      ({ dueAt }) => Math.abs(Date.parse(dueAt) - api.clock.now()) < DAY_MS / 2,
    );
    await app.answer(near.slice(pick % near.length), action.answer);
  }
  if (action.closedFor) {
    app.phone.kill();
    api.clock.advance(action.closedFor * MINUTE_MS);
    app.centre.deliver();
    app.phone.network.isOnline = action.online;
    await app.reopen();
  }
}

it(
  'loses, doubles and silences no dose, whatever the patient does',
  { timeout: 600_000 },
  async () => {
    const steps = fc.array(step, { minLength: 15, maxLength: 25 });
    const property = fc.asyncProperty(fc.record(REGIMEN), steps, async (add, actions) => {
      const app = await DosingPhone.start(api, '03-10 07:00', ZONES[0]);
      const ids: string[] = [];
      let movedAt = '';
      for (const action of [{ add }, ...actions]) {
        const now = api.clock.instant();
        const pastOf = (doses) =>
          doses
            .filter(({ dueAt }) => dueAt <= now)
            .map(({ updatedAt, answeredAt, ...dose }) => dose);
        const past = pastOf(await app.doses());
        if ('zone' in action) movedAt = now;
        await perform(app, ids, action);

        const doses = await app.doses();
        if (!('answer' in action)) expect(pastOf(doses)).toEqual(past);
        await checkDoses(app, doses, movedAt);
        checkReminders(app, doses);
      }
      app.phone.kill();
    });
    await fc.assert(property, {
      seed: 20270310,
      numRuns: Number(process.env.DOSE_RUNS ?? 8),
      endOnFailure: true,
    });
  },
);
