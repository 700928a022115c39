import {
  DAY_MS,
  flagRoutes,
  linkRoutes,
  MINUTE_MS,
  profileRoutes,
  targetRoutes,
} from '@glomera/shared';
import { describe, expect, it, vi } from 'vitest';
import { TargetsRepository } from '../src/infrastructure/patients/targets.repository';
import { refusal, sampleRecord, useApi, wellbeingRecord } from './harness';
import { watchedPatient } from './harness/watched-patient';

const api = useApi();

describe('a flag', () => {
  it('is raised by the write itself, and reaches the doctor live', async () => {
    const { patient, doctor, creatinine, flag } = await watchedPatient(api);
    expect(await flag('creatinine')).toBeUndefined();
    const socket = await doctor.socket();
    await patient.push(creatinine(40, 1), creatinine(0, 1.3));
    expect(await socket.next('worklist.changed')).toEqual({ patientId: patient.id });
    expect(await flag('creatinine')).toMatchObject({
      level: 'watch',
      entries: [{ reason: { over: 'baseline', fromMgdl: 1, creatinineMgdl: 1.3 }, fate: null }],
    });
  });

  it('takes further readings, and alerts on becoming urgent and on each new urgent day', async () => {
    const { patient, doctor, creatinine, flag, alertsTo } = await watchedPatient(api);
    const mailsAfter = async (...records: object[]) => {
      await patient.push(...records);
      return (await alertsTo(doctor)).length;
    };
    expect(await mailsAfter(creatinine(40, 1), creatinine(4, 1.3))).toBe(0);
    const { id } = (await flag('creatinine'))!;
    expect(await mailsAfter(creatinine(1, 1.5))).toBe(1);
    expect(await mailsAfter(creatinine(0, 1.6))).toBe(1);
    api.clock.advance(DAY_MS);
    expect(await mailsAfter(creatinine(0, 1.4))).toBe(1);
    api.clock.advance(MINUTE_MS);
    expect(await mailsAfter(creatinine(0, 1.7))).toBe(2);
    expect(await flag('creatinine')).toMatchObject({ id, level: 'urgent', revision: 5 });
  });

  it('stays until it is reviewed, and then only a new reading opens another', async () => {
    const { patient, doctor, params, temperature, flag, review } = await watchedPatient(api);
    await patient.push(temperature(38.4));
    await api.settle();
    api.clock.advance(60 * DAY_MS);
    expect(await flag('fever')).toMatchObject({ level: 'urgent', entries: [{ fate: null }] });

    await patient.push(temperature(38.2));
    await review('fever');
    await patient.push(temperature(36.6));
    expect(await flag('fever')).toBeUndefined();
    const { items } = await doctor.call(flagRoutes.reviewed, { params, query: {} });
    expect(items).toMatchObject([{ kind: 'fever', reviewedAt: api.clock.instant() }]);

    await patient.push(temperature(39));
    expect((await flag('fever'))?.entries).toMatchObject([{ reason: { value: 39 } }]);
  });

  it('cannot be reviewed past a reading that the doctor has not seen', async () => {
    const { patient, doctor, params, temperature, flag } = await watchedPatient(api);
    await patient.push(temperature(38));
    const { id: flagId } = (await flag('fever'))!;
    const review = (revision: number) =>
      refusal(
        doctor.call(flagRoutes.review, { params: { ...params, flagId }, body: { revision } }),
      );
    await patient.push(temperature(40));
    await api.settle();
    expect([await review(1), await review(2), await review(2)]).toEqual([
      'flag_changed',
      null,
      null,
    ]);
  });

  it('shows a reading that was corrected or deleted, also long after', async () => {
    const { patient, creatinine, edit, remove, flag } = await watchedPatient(api);
    const mistyped = creatinine(0, 11);
    await patient.push(creatinine(40, 1), mistyped);
    await api.settle();
    await edit(mistyped, { creatinine: 1.1 });
    expect((await flag('creatinine'))?.entries).toMatchObject([
      { reason: { creatinineMgdl: 11 }, fate: { is: 'corrected', to: { creatinineMgdl: 1.1 } } },
    ]);
    api.clock.advance(400 * DAY_MS);
    await remove(mistyped);
    expect((await flag('creatinine'))?.entries).toMatchObject([{ fate: { is: 'deleted' } }]);
  });

  it('opens again when a reviewed reading is corrected to another that meets the rule', async () => {
    const { patient, temperature, edit, flag, review } = await watchedPatient(api);
    const reading = temperature(38.1);
    await patient.push(reading);
    await review('fever');
    await edit(reading, { time: '07:30' });
    expect(await flag('fever')).toBeUndefined();
    await edit(reading, { value: 39.1 });
    expect((await flag('fever'))?.entries).toMatchObject([{ reason: { value: 39.1 } }]);
  });

  it('follows a backdated baseline, and its deletion', async () => {
    const { patient, creatinine, remove, flag } = await watchedPatient(api);
    const [baseline, latest] = [creatinine(365, 1), creatinine(0, 1.3)];
    await patient.push(latest);
    expect(await flag('creatinine')).toBeUndefined();
    await patient.push(baseline);
    expect((await flag('creatinine'))?.entries).toMatchObject([{ source: latest.id, fate: null }]);
    await remove(baseline);
    expect((await flag('creatinine'))?.entries).toMatchObject([{ fate: { is: 'resolved' } }]);
  });

  it('opens for a reading synced 30 days late, but not for older history', async () => {
    const { patient, creatinine, dayAgo, flag } = await watchedPatient(api);
    await patient.push(creatinine(395, 1), creatinine(31, 3), creatinine(0, 1));
    expect(await flag('creatinine')).toBeUndefined();
    await patient.push(creatinine(30, 2));
    expect((await flag('creatinine'))?.entries).toMatchObject([{ day: dayAgo(30) }]);
  });

  it('opens anew when a day is marked Critical again after its review', async () => {
    const { patient, ago, dayAgo, edit, flag, review } = await watchedPatient(api);
    const mark = wellbeingRecord(patient.id, 'critical', dayAgo(0));
    await edit(mark, { criticalAt: ago(0) });
    await review('critical_mark');
    await edit(mark, { level: 'good' });
    expect(await flag('critical_mark')).toBeUndefined();
    api.clock.advance(MINUTE_MS);
    await edit(mark, { criticalAt: ago(0) });
    expect((await flag('critical_mark'))?.entries).toMatchObject([{ reason: { at: ago(0) } }]);
  });
});

describe('the urgent email', () => {
  it("is one, in the doctor's language, with no name or medical content", async () => {
    const { patient, doctor, dayAgo, temperature, overview, alertsTo } = await watchedPatient(api);
    await doctor.call(profileRoutes.update, { body: { locale: 'ru' } });
    const { server } = await api.anotherServer();
    await patient.push(temperature(39), wellbeingRecord(patient.id, 'critical', dayAgo(0)));
    await Promise.all([overview(), overview(), server.sweep()]);
    const mails = await alertsTo(doctor);
    expect(mails).toMatchObject([{ subject: '«Гломера»: нужно ваше внимание' }]);
    expect(mails[0]!.text).not.toMatch(/patient|doctor|\d|температур|критич/i);
  });

  it('can be turned off', async () => {
    const { patient, doctor, temperature, alertsTo } = await watchedPatient(api);
    await doctor.call(profileRoutes.update, { body: { emailAlerts: false } });
    await patient.push(temperature(39));
    expect(await alertsTo(doctor)).toEqual([]);
  });
});

describe('a tacrolimus target', () => {
  it('counts when the first assessment is made while it is being set', async () => {
    const { patient, doctor, params, dayAgo, overview, flag } = await watchedPatient(api);
    await patient.push(
      sampleRecord('lab', { type: 'tacrolimus', takenAt: dayAgo(0), values: { level: 4 } }),
    );
    await api.settle();
    await api.sql('delete from assessments');
    const targets = api.get(TargetsRepository);
    vi.spyOn(targets, 'set').mockImplementationOnce(async (...values) => {
      await overview();
      await targets.set(...values);
    });
    const body = { min: 6, max: 10 };
    await doctor.call(targetRoutes.set, { params: { ...params, from: dayAgo(1) }, body });
    expect(await flag('tacrolimus')).toMatchObject({ level: 'watch' });
  });

  it('is set by the doctor alone, reaches the patient, and judges troughs from its day', async () => {
    const { patient, doctor, linkId, params, dayAgo, flag } = await watchedPatient(api);
    const target = (days: number, min: number, max: number) => ({
      params: { ...params, from: dayAgo(days) },
      body: { min, max },
    });
    await patient.push(
      sampleRecord('lab', {
        type: 'tacrolimus',
        takenAt: dayAgo(2),
        values: { level: '4,1' },
        beforeMorningDose: true,
      }),
    );
    expect(await flag('tacrolimus')).toBeUndefined();
    expect(await refusal(patient.call(targetRoutes.set, target(9, 6, 10)))).toBe('wrong_role');
    expect(await refusal(doctor.call(targetRoutes.set, target(9, 10, 6)))).toBe('invalid_input');

    const socket = await patient.socket();
    await doctor.call(targetRoutes.set, target(9, 6, 10));
    expect(await socket.next('targets.changed')).toEqual(params);
    expect((await flag('tacrolimus'))?.entries).toMatchObject([
      { reason: { side: 'below' }, fate: null },
    ]);
    await doctor.call(targetRoutes.set, target(5, 4, 8));
    expect((await flag('tacrolimus'))?.entries).toMatchObject([{ fate: { is: 'resolved' } }]);

    await doctor.call(targetRoutes.set, target(1, 3, 5));
    await doctor.call(targetRoutes.remove, { params: target(5, 4, 8).params });
    await patient.call(linkRoutes.end, { params: { linkId } });
    const first = await patient.call(targetRoutes.list, { params, query: { limit: 1 } });
    const rest = await patient.call(targetRoutes.list, { params, query: { cursor: first.next! } });
    expect([...first.items, ...rest.items].map(({ min }) => min)).toEqual([6, 3]);
  });
});
