import { DAY_MS, HOUR_MS, patientRoutes } from '@glomera/shared';
import { expect, it } from 'vitest';
import { doseRecord, useApi } from './harness';
import { watchedPatient } from './harness/watched-patient';

const api = useApi();

async function listedPatient() {
  const watched = await watchedPatient(api);
  const row = async () => (await watched.doctor.call(patientRoutes.list, { query: {} })).items[0];
  const answer = (dose: { data: object }, status: 'taken' | 'pending') => {
    api.clock.advance(1);
    const answeredAt = watched.ago(0);
    return watched.edit(dose, {
      status,
      answeredAt,
      actedAt: status === 'taken' ? answeredAt : null,
    });
  };
  return { ...watched, row, answer };
}

it('counts a dose taken on time in one more query', async () => {
  const { patient, ago, temperature, row, answer } = await listedPatient();
  const dose = doseRecord({ dueAt: ago(0) });
  await patient.push(dose, temperature(38.5));
  await api.settle();
  const before = await row();
  const whenCurrent = await api.countQueries(row);

  await answer(dose, 'taken');
  expect(await api.countQueries(row)).toBe(whenCurrent + 1);
  expect(await row()).toEqual({ ...before, week: { taken: 1, missed: 0, skipped: 0 } });
});

it('counts missed doses of a non-critical drug, and raises no flag', async () => {
  const { patient, ago, row } = await listedPatient();
  await patient.push(doseRecord({ dueAt: ago(0.3), critical: false }));
  await row();
  await patient.push(doseRecord({ dueAt: ago(0.2), critical: false }));
  expect(await row()).toMatchObject({ level: null, week: { missed: 2 } });
});

it('sees a dose missed that was scheduled, or undone, after the last full assessment', async () => {
  const { patient, ago, row, answer } = await listedPatient();
  const undone = doseRecord({ dueAt: ago(0), status: 'taken' });
  await patient.push(undone);
  await row();
  await answer(undone, 'pending');
  await patient.push(doseRecord({ dueAt: ago(-HOUR_MS / DAY_MS) }));
  expect((await row())?.week).toEqual({ taken: 0, missed: 0, skipped: 0 });

  api.clock.advance(2 * HOUR_MS);
  expect(await row()).toMatchObject({ level: null, week: { missed: 1 } });
  api.clock.advance(HOUR_MS);
  expect(await row()).toMatchObject({ level: 'watch', week: { missed: 2 } });
});

it('flags misses that arrive late, and follows each dose that the flag rests on', async () => {
  const { patient, ago, remove, row, answer } = await listedPatient();
  const first = doseRecord({ dueAt: ago(0.3) });
  const second = doseRecord({ dueAt: ago(0.2) });
  const fates = async () => (await row())?.concerns.map(({ fate }) => fate?.is ?? 'stands');
  await row();
  await patient.push(first, second);
  expect(await fates()).toEqual(['stands']);
  await answer(first, 'taken');
  expect(await fates()).toEqual(['resolved']);
  await answer(second, 'taken');
  expect(await fates()).toEqual(['corrected']);
  api.clock.advance(1);
  await remove({ ...second, undoneAt: ago(0) });
  expect(await fates()).toEqual(['deleted']);
});

// An open socket starts periodic presence queries, so this test follows those that count queries.
it('notifies the doctor of a recounted dose', async () => {
  const { patient, doctor, ago, row, answer } = await listedPatient();
  const dose = doseRecord({ dueAt: ago(0) });
  await patient.push(dose);
  await row();

  const socket = await doctor.socket();
  await answer(dose, 'taken');
  await row();
  expect(await socket.next('worklist.changed')).toEqual({ patientId: patient.id });
});
