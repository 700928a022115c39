import { useApi } from '@glomera/backend/test';
import { describe, expect, it, vi } from 'vitest';
import { showsDrugNames } from '../../apps/mobile/src/features/reminders/reminder-service';
import { DosingPhone } from './dosing-phone';

const api = useApi();

it('arms everything again after a force stop', async () => {
  const app = await DosingPhone.start(api);
  await app.add();
  app.waitUntil('03-01 08:05');
  app.phone.kill();
  // Android drops the alarms, but still lists them.
  const listed = await app.centre.port.ids();
  vi.spyOn(app.centre.port, 'ids').mockResolvedValue(listed);
  app.centre.state.setState({ scheduled: [], shown: [] });

  app.waitUntil('03-01 08:10');
  await app.reopen();
  expect(await app.log('03-01')).toEqual(['08:00 2 pending']);
  expect(app.waitUntil('03-02 08:00')).toEqual(['03-01 08:30', '03-02 08:00']);
});

it('moves the reminders further ahead on each return to the app', async () => {
  const app = await DosingPhone.start(api);
  await app.add();
  expect(app.spell(app.status.setUntil!)).toBe('03-15 08:00');
  app.phone.hardware.setForeground(false);
  app.waitUntil('03-04 07:00');
  app.phone.hardware.setForeground(true);
  await expect.poll(() => app.spell(app.status.setUntil!)).toBe('03-18 08:00');
});

it('arms the rest when the phone refuses one, says so, and tries again', async () => {
  const app = await DosingPhone.start(api);
  const { schedule } = app.centre.port;
  const refusal = vi.spyOn(app.centre.port, 'schedule').mockImplementation(async (notification) => {
    if (app.spell(notification.at) === '03-01 08:00') throw new Error('Refused');
    await schedule(notification);
  });
  await expect(app.add()).rejects.toThrow();
  expect([app.status.hasFailed, app.spell(app.scheduled[0].at)]).toEqual([true, '03-01 08:30']);
  refusal.mockRestore();
  await app.rebuild();
  expect([app.status.hasFailed, app.spell(app.scheduled[0].at)]).toEqual([false, '03-01 08:00']);
});

it('keeps ringing when the storage is full', async () => {
  const app = await DosingPhone.start(api);
  await app.add();
  vi.spyOn(app.account.records.table, 'put').mockRejectedValue(new Error('The disk is full'));
  app.waitUntil('03-16 07:00');
  expect(await app.account.reminders.rebuild.run()).toBe(false);
  expect(app.waitUntil('03-16 08:00')).toEqual(['03-16 08:00']);
});

it('names no drug unless asked to, and follows the language', async () => {
  const app = await DosingPhone.start(api);
  await app.add({ doseAmount: 2.5 });
  expect(JSON.stringify(app.scheduled)).not.toContain('Tacrolimus');
  await showsDrugNames.set(app.account.vault, true);
  await expect.poll(() => app.scheduled[0].body).toBe('Due now: Tacrolimus 2.5\u00a0mg');
  await app.account.profile.update({ locale: 'ru' });
  await expect.poll(() => app.scheduled[0].body).toBe('Сейчас: Tacrolimus 2,5\u00a0мг');
  expect(app.centre.state.getState().labels?.take).toBe('Принять');
});

it('stops ringing at sign-out', async () => {
  const app = await DosingPhone.start(api);
  await app.add();
  app.waitUntil('03-01 08:00');
  await app.phone.session.signOut();
  expect([...app.scheduled, ...app.shown]).toEqual([]);
});

describe('a tap on a notification', () => {
  async function tap(app: DosingPhone, action: 'take' | 'skip') {
    app.centre.respond(app.shown[0], action);
    await expect.poll(() => app.status.response?.action).toBe(action);
  }

  it('is recorded once with the app killed and offline, and cancels the repeat', async () => {
    const app = await DosingPhone.start(api);
    await app.add();
    app.phone.goOffline();
    app.phone.kill();
    app.waitUntil('03-01 08:01');
    app.centre.respond(app.shown[0], 'take');
    await app.phone.launch();
    await expect.poll(() => app.spell(app.scheduled[0].at)).toBe('03-02 08:00');
    const recorded = await app.doses('03-01');
    expect(recorded).toMatchObject([{ status: 'taken', actedAt: api.clock.instant() }]);

    app.waitUntil('03-01 09:00');
    await app.reopen();
    expect(await app.doses('03-01')).toEqual(recorded);
  });

  it('stands for five medications, and answers only those still pending', async () => {
    const app = await DosingPhone.start(api);
    for (const doseAmount of [1, 2, 3, 4, 5]) await app.add({ doseAmount, critical: false });
    expect(app.waitUntil('03-01 09:00')).toEqual(['03-01 08:00']);
    const third = (await app.doses('03-01')).filter(({ doseAmount }) => doseAmount === 3);
    await app.answer(third, 'taken');
    await tap(app, 'skip');
    const doses = (await app.doses('03-01')).sort(
      (one, other) => one.doseAmount - other.doseAmount,
    );
    expect(doses.map(({ status }) => status).join()).toBe('skipped,skipped,taken,skipped,skipped');
  });

  it.each([
    ['skip', '08:00', 'pending'],
    ['take', '10:00', 'missed'],
  ] as const)(
    'leaves %s of a critical dose at %s to the question on screen',
    async (action, time, status) => {
      const app = await DosingPhone.start(api);
      await app.add();
      app.waitUntil(`03-01 ${time}`);
      await tap(app, action);
      expect(await app.log('03-01')).toEqual([`08:00 2 ${status}`]);
    },
  );
});
