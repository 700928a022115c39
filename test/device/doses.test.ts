import { useApi } from '@glomera/backend/test';
import { countDoses } from '@glomera/shared';
import { describe, expect, it } from 'vitest';
import { changesToday } from '../../apps/mobile/src/domain/doses/remaining-today';
import { seenDoses } from '../../apps/mobile/src/storage/doses/schedule-state';
import { readSupplies } from '../../apps/mobile/src/storage/doses/supplies';
import { DosingPhone } from './dosing-phone';
import { TestPhone } from './test-phone';

const api = useApi();

describe('the clock', () => {
  it('keeps the stored zone until the patient moves the schedule', async () => {
    const app = await DosingPhone.start(api);
    await app.add({ times: ['20:00'] });
    app.phone.hardware.moveTo('Asia/Novosibirsk');
    await app.reopen();
    expect(app.scheduled[0].at).toBe(Date.parse('2027-03-01T17:00Z'));

    await app.account.schedule.moveToZone('Asia/Novosibirsk');
    await expect.poll(() => app.scheduled[0]?.at).toBe(Date.parse('2027-03-01T13:00Z'));
  });

  it('counts a dose taken after midnight for its own day', async () => {
    const app = await DosingPhone.start(api);
    await app.add({ times: ['23:00'] });
    app.waitUntil('03-02 00:20');
    expect(await app.take('03-01')).toMatchObject([{ day: '2027-03-01', status: 'taken' }]);
    expect(app.waitUntil('03-02 23:00')).toEqual(['03-02 23:00']);
  });

  it('fills in a long absence as missed', async () => {
    const app = await DosingPhone.start(api);
    await app.add();
    app.phone.kill();
    app.phone.goOffline();
    app.waitUntil('03-21 07:00');
    await app.reopen();
    expect(countDoses(await app.doses(), api.clock.now()).missed).toBe(20);
    expect(app.waitUntil('03-21 08:00')).toEqual(['03-21 08:00']);
  });
});

describe('an edit', () => {
  it('rings only at the new time', async () => {
    const app = await DosingPhone.start(api);
    await app.edit(await app.add({ times: ['20:00'], critical: false }), { times: ['21:00'] });
    expect(app.waitUntil('03-02 00:00')).toEqual(['03-01 21:00']);
  });

  it('leaves a taken dose as it was, and asks for no second one', async () => {
    const app = await DosingPhone.start(api);
    const id = await app.add();
    app.waitUntil('03-01 08:05');
    await app.take('03-01');
    await app.edit(id, { times: ['09:00'], doseAmount: 1.5 });
    expect(await app.log('03-01')).toEqual(['08:00 2 taken']);
    expect(await app.log('03-02')).toEqual(['09:00 1.5 pending']);
    expect(app.waitUntil('03-02 00:00')).toEqual([]);
  });

  it('silences the repeat on pause, and adds no misses for paused days', async () => {
    const app = await DosingPhone.start(api);
    const id = await app.add();
    app.waitUntil('03-01 08:10');
    await app.edit(id, { status: 'paused' });
    expect(app.waitUntil('03-06 12:00')).toEqual([]);
    await app.edit(id, { status: 'active' });
    expect(countDoses(await app.doses(), api.clock.now()).missed).toBe(1);
    expect(app.waitUntil('03-07 08:00')).toEqual(['03-07 08:00']);
  });

  it('keeps the past doses of a deleted medication', async () => {
    const app = await DosingPhone.start(api);
    const id = await app.add();
    app.waitUntil('03-02 08:10');
    await app.account.schedule.saveMedication(id, null);
    await expect.poll(() => [...app.scheduled, ...app.shown]).toEqual([]);
    expect(await app.doses()).toMatchObject([{ name: 'Tacrolimus' }, { doseAmount: 2 }]);
  });

  it('reaches a stale phone, whose note brings back no old dose', async () => {
    const app = await DosingPhone.start(api);
    const id = await app.add();
    await app.sync();
    const stale = new DosingPhone(api, await TestPhone.of(api, app.patient));
    await stale.sync();
    stale.phone.goOffline();
    app.waitUntil('03-01 07:10');
    await app.edit(id, { doseAmount: 3, times: ['09:00'] });
    await app.sync();
    app.waitUntil('03-01 07:20');
    await stale.edit(id, { notes: 'With water' });
    stale.phone.goOnline();
    await stale.sync();
    await app.sync();

    for (const each of [app, stale]) expect(await each.log('03-01')).toEqual(['09:00 3 pending']);
    const { seen, current, day } = (await seenDoses.get(stale.account.vault))!;
    expect(changesToday(seen, current, day, api.clock.now())).toMatchObject([
      { change: 'altered' },
    ]);
    expect(stale.waitUntil('03-01 09:00')).toEqual(['03-01 09:00']);
  });

  it.each([
    {
      outcome: 'stays unconfirmed',
      localEdit: { notes: 'With water' },
      expected: [{ change: 'altered' }],
    },
    { outcome: 'is confirmed', localEdit: { doseAmount: 4 }, expected: [] },
  ])(
    'from another phone $outcome after the local edit $localEdit',
    async ({ localEdit, expected }) => {
      const remote = await DosingPhone.start(api);
      const id = await remote.add();
      await remote.sync();
      const local = new DosingPhone(api, await TestPhone.of(api, remote.patient));
      await local.sync();
      remote.waitUntil('03-01 07:10');
      await remote.edit(id, { doseAmount: 3 });
      await remote.sync();
      await local.sync();

      await local.edit(id, localEdit);

      const { seen, current, day } = (await seenDoses.get(local.account.vault))!;
      expect(changesToday(seen, current, day, api.clock.now())).toMatchObject(expected);
    },
  );
});

describe('an answer', () => {
  it('is recorded once on a double tap, and Undo brings the repeat back', async () => {
    const app = await DosingPhone.start(api);
    await app.add();
    app.waitUntil('03-01 08:05');
    const seen = await app.doses('03-01');
    const taps = await Promise.all([app.answer(seen, 'taken'), app.answer(seen, 'taken')]);
    expect(taps.flat()).toHaveLength(1);
    expect(app.spell(app.scheduled[0].at)).toBe('03-02 08:00');

    await app.answer(taps.flat(), 'pending');
    expect(await app.log('03-01')).toEqual(['08:00 2 pending']);
    expect(app.waitUntil('03-01 09:00')).toEqual(['03-01 08:30']);
  });

  it('counts for 24 hours, judged by the tap and not by the sync', async () => {
    const app = await DosingPhone.start(api);
    await app.add({ times: ['07:59', '08:00'] });
    app.phone.goOffline();
    app.waitUntil('03-02 08:00');
    await app.take('03-01');
    app.waitUntil('03-05 12:00');
    app.phone.goOnline();
    await app.sync();
    const other = new DosingPhone(api, await TestPhone.of(api, app.patient));
    expect(await other.log('03-01')).toEqual(['07:59 2 missed', '08:00 2 taken']);
  });

  it('uses up the supply, and is still recorded with none left', async () => {
    const app = await DosingPhone.start(api);
    const id = await app.add({ supply: { amount: 2, countedAt: api.clock.instant() } });
    for (const day of ['03-01', '03-02']) {
      app.waitUntil(`${day} 08:00`);
      expect(await app.take(day)).toHaveLength(1);
      const supplies = await readSupplies(app.account.records, `2027-${day}`, api.clock.now());
      expect(supplies[id]).toMatchObject({ left: 0, isLow: true });
    }
  });
});
