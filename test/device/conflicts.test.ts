import {
  doseRecord,
  edited,
  egfrRecord,
  medicationRecord,
  START,
  useApi,
  wellbeingRecord,
} from '@glomera/backend/test';
import { DAY_MS, HOUR_MS, MINUTE_MS, syncRoutes, toInstant } from '@glomera/shared';
import { beforeEach, describe, expect, test } from 'vitest';
import { overruledEdits } from '../../apps/mobile/src/storage/sync/push';
import { loseReply } from './node-network';
import { createPatientWithPhone, TestPhone } from './test-phone';

const api = useApi();
let patient, phone: TestPhone;

beforeEach(async () => {
  ({ patient, phone } = await createPatientWithPhone(api));
});

/** Both phones hold `record`. `phone` acts first, offline, and syncs last. */
async function conflict(record, act, actOnOther) {
  await patient.push(record);
  const other = await TestPhone.of(api, patient);
  await phone.sync();
  phone.goOffline();
  await act(phone);
  api.clock.advance(MINUTE_MS);
  await actOnOther(other);
  await other.sync();
  phone.goOnline();
  await phone.sync();
  await other.sync();
  expect(await other.read(record)).toEqual(await phone.read(record));
  return phone.read(record);
}

describe('two phones', () => {
  const result = egfrRecord();
  const saving = (record, fields) => (device) => device.save(edited(record, fields));

  test('keep the later edit, and the loser is told', async () => {
    const kept = await conflict(
      result,
      saving(result, { creatinine: 2 }),
      saving(result, { creatinine: 3 }),
    );
    expect(kept).toMatchObject({ creatinine: 3 });
    expect(await overruledEdits.get(phone.account.vault)).toMatchObject([
      { id: result.id, data: { creatinine: 2 } },
    ]);
  });

  test('do not bring back a deleted record with an earlier edit', async () => {
    const remove = (other) => other.account.records.remove('egfr', result.id);
    expect(await conflict(result, saving(result, { creatinine: 2 }), remove)).toBeNull();
  });

  test('keep a new dose beside a later note from the stale phone', async () => {
    const medication = medicationRecord();
    phone.clockErrorMs = HOUR_MS;
    const kept = await conflict(
      medication,
      saving(medication, { notes: 'With water' }),
      saving(medication, { doseAmount: 1.5 }),
    );
    expect(kept).toMatchObject({ doseAmount: 1.5, notes: 'With water' });
  });

  test.each([
    ['generating', (dose) => ({ ...dose.data, doseAmount: 5 })],
    ['clearing', () => null],
  ])('never lose an answer to %s its dose', async (_, dataOf) => {
    const dose = doseRecord();
    const generatedFrom = toInstant(api.clock.now() + HOUR_MS);
    const kept = await conflict(
      dose,
      ({ account }) =>
        account.records.edit(({ write }) =>
          write([{ ...dose, data: dataOf(dose), generatedFrom }]),
        ),
      saving(dose, { status: 'taken', actedAt: START }),
    );
    expect(kept).toMatchObject({ status: 'taken', doseAmount: 2 });
    expect(await overruledEdits.get(phone.account.vault)).toEqual([]);
  });

  test('write one mark for a day, which remembers a Critical that never synced', async () => {
    const mark = wellbeingRecord(patient.id, 'good');
    const markTwice = async () => {
      await phone.save(edited(mark, { level: 'critical' }));
      await phone.save(edited(mark, { level: 'bad' }));
    };
    const kept = await conflict(mark, markTwice, saving(mark, { level: 'normal' }));
    expect(kept).toMatchObject({ level: 'normal', criticalAt: START });
  });

  test('let a slow clock edit what it has seen', async () => {
    phone.clockErrorMs = -DAY_MS;
    const kept = await conflict(result, saving(result, { creatinine: 2 }), () => {});
    expect(kept).toMatchObject({ creatinine: 2 });
  });

  test('do not let a fast clock win with a repeat of a write whose reply was lost', async () => {
    phone.clockErrorMs = DAY_MS;
    const other = await TestPhone.of(api, patient);
    const mend = phone.network.intercept(syncRoutes.push, loseReply);
    await phone.save(result);
    await expect.poll(() => other.read(result)).toMatchObject({ updatedAt: START });
    api.clock.advance(MINUTE_MS);
    await other.save(edited(result, { creatinine: 3 }));
    await other.sync();
    mend();
    await phone.sync();
    expect(await phone.read(result)).toMatchObject({ creatinine: 3 });
  });
});
