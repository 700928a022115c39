import { randomUUID } from 'node:crypto';
import {
  DAY_MS,
  HOUR_MS,
  instructionRoutes,
  messageRoutes,
  syncRoutes,
  threadRoutes,
} from '@glomera/shared';
import { describe, expect, it } from 'vitest';
import { doseRecord, medicationRecord, useApi } from './harness';
import { watchedPatient } from './harness/watched-patient';

const api = useApi();

describe('a critical drug', () => {
  it('is flagged the moment a second dose is missed, with the phone off', async () => {
    const { patient, doctor, ago, edit, flag, overview } = await watchedPatient(api);
    const dueAt = ago(0);
    const second = doseRecord({ dueAt });
    await patient.push(doseRecord({ dueAt: ago(6), status: 'skipped' }), second);
    api.clock.advance(2 * HOUR_MS - 1);
    await api.settle();
    expect(await overview()).toMatchObject({ flags: [], week: { missed: 0, skipped: 1 } });

    const socket = await doctor.socket();
    api.clock.advance(1);
    await api.settle();
    expect(await socket.next('worklist.changed')).toEqual({ patientId: patient.id });
    expect(await overview()).toMatchObject({
      level: 'watch',
      concerns: [{ reason: { rule: 'doses_missed', count: 2 } }],
      week: { missed: 1, skipped: 1 },
    });

    await edit(second, { status: 'taken', actedAt: dueAt, answeredAt: dueAt });
    expect((await flag('critical_drug'))?.entries).toMatchObject([
      { fate: { is: 'corrected', to: { isTaken: true } } },
    ]);
  });

  it('is not flagged for misses a week apart, nor for other drugs', async () => {
    const { patient, ago, flag } = await watchedPatient(api);
    await patient.push(
      ...[8, 1].map((days) => doseRecord({ dueAt: ago(days) })),
      ...[3, 2].map((days) => doseRecord({ dueAt: ago(days), critical: false })),
      medicationRecord({ critical: false, status: 'paused' }),
    );
    expect(await flag('critical_drug')).toBeUndefined();
  });

  it('is flagged once when paused, and by its name when deleted', async () => {
    const { patient, ago, edit, remove, flag, review } = await watchedPatient(api);
    const drug = medicationRecord({ name: 'Prograf' });
    await patient.push(drug);
    await edit(drug, { status: 'paused', regimenUpdatedAt: ago(0) });
    expect((await flag('critical_drug'))?.entries).toMatchObject([
      { reason: { rule: 'drug_paused' } },
    ]);
    await review('critical_drug');
    api.clock.advance(45 * DAY_MS);
    expect(await flag('critical_drug')).toBeUndefined();

    await remove(drug);
    await api.settle();
    api.clock.advance(DAY_MS);
    expect((await flag('critical_drug'))?.entries).toMatchObject([
      { reason: { rule: 'drug_deleted', name: 'Prograf' }, fate: null },
    ]);
  });
});

describe('silence', () => {
  it('is flagged after three days, once for each spell', async () => {
    const { patient, dayAgo, flag, review } = await watchedPatient(api);
    const sync = () => patient.call(syncRoutes.pull, { query: {} });
    api.clock.advance(3 * DAY_MS - 1);
    expect(await flag('silence')).toBeUndefined();
    api.clock.advance(1);
    expect(await flag('silence')).toMatchObject({
      level: 'watch',
      entries: [{ reason: { since: dayAgo(3) } }],
    });
    await review('silence');
    api.clock.advance(5 * DAY_MS);
    expect(await flag('silence')).toBeUndefined();

    await sync();
    api.clock.advance(3 * DAY_MS);
    expect((await flag('silence'))?.entries).toMatchObject([{ fate: null }]);
    await sync();
    expect((await flag('silence'))?.entries).toMatchObject([{ fate: { is: 'resolved' } }]);
  });
});

describe('an instruction', () => {
  async function orderedChange() {
    const watched = await watchedPatient(api);
    const thread = { threadId: watched.linkId };
    const drug = medicationRecord();
    await watched.patient.push(drug);
    const order = (amount: number) => {
      const doses = [{ slotKey: 'a', time: '08:00', previousAmount: 2, amount }];
      const doseChange = { medicationId: drug.id, name: 'Tacrolimus', doseUnit: 'mg', doses };
      return watched.doctor.call(instructionRoutes.issue, {
        params: thread,
        body: { id: randomUUID(), type: 'dose_change', title: `Take ${amount} mg`, doseChange },
      });
    };
    return { ...watched, thread, drug, order, message: await order(3) };
  }

  it('is flagged if its dose change is not acknowledged, or not applied, in 24 hours', async () => {
    const { patient, thread, drug, message, ago, edit, flag, overview } = await orderedChange();
    const concern = async () => (await overview()).concerns[0];
    api.clock.advance(DAY_MS - 1);
    expect(await flag('instruction')).toBeUndefined();
    api.clock.advance(1);
    expect((await concern())?.reason).toEqual({ rule: 'not_acknowledged', title: 'Take 3 mg' });

    const params = { ...thread, id: message.id };
    await patient.call(instructionRoutes.acknowledge, { params, body: { revision: 1 } });
    expect(await concern()).toMatchObject({ reason: { rule: 'not_applied' }, fate: null });
    await edit(drug, { doseAmount: 3, regimenUpdatedAt: ago(0) });
    expect(await concern()).toMatchObject({ fate: { is: 'resolved' } });
  });

  it('is not flagged once it is replaced or withdrawn', async () => {
    const { doctor, thread, order, message, flag } = await orderedChange();
    api.clock.advance(DAY_MS / 2);
    const newer = await order(4);
    api.clock.advance(DAY_MS / 2);
    expect(await flag('instruction')).toBeUndefined();
    for (const { id } of [message, newer])
      await doctor.call(messageRoutes.remove, { params: { ...thread, id } });
    api.clock.advance(DAY_MS);
    expect(await flag('instruction')).toBeUndefined();
  });

  it('sends the patient one email that tells nothing, if it is unread for an hour', async () => {
    const { patient, alertsTo } = await orderedChange();
    api.clock.advance(HOUR_MS - 1);
    expect(await alertsTo(patient)).toEqual([]);
    api.clock.advance(1);
    const [mail] = await alertsTo(patient);
    expect(mail!.subject + mail!.text).not.toMatch(/tacrolimus|dose|doctor|patient|\d/i);
    api.clock.advance(2 * DAY_MS);
    expect(await alertsTo(patient)).toHaveLength(1);
  });

  it('sends no email if it was read in time', async () => {
    const { patient, thread, message, alertsTo } = await orderedChange();
    await patient.call(threadRoutes.markRead, {
      params: thread,
      body: { lastSeenId: message.changeId },
    });
    api.clock.advance(HOUR_MS);
    expect(await alertsTo(patient)).toEqual([]);
  });
});
