import { randomUUID } from 'node:crypto';
import { allPages, DAY_MS, HOUR_MS, recordRoutes, toInstant } from '@glomera/shared';
import { describe, expect, it } from 'vitest';
import { doseRecord, egfrRecord, refusal, useApi, WRITTEN_AT } from './harness';

const api = useApi();
const { egfr, dose } = recordRoutes;

describe('records as REST resources', () => {
  it('creates, edits and deletes, and recomputes what the writer claims', async () => {
    const patient = await api.signUp('patient');
    const { id, data } = egfrRecord();
    const params = { patientId: patient.id, id };
    const claimed = { ...data, egfr: 120, stage: 'G1' };

    const created = await patient.call(egfr.write, { params, body: claimed });
    expect(created).toMatchObject({
      ...params,
      egfr: 68,
      stage: 'G2',
      updatedAt: api.clock.instant(),
    });

    const body = { ...data, creatinine: 150, unit: 'umol', ageYears: 60, sex: 'male' } as const;
    const edited = await patient.call(egfr.write, { params, body });
    expect(edited).toMatchObject({ creatinine: 150, egfr: 45, stage: 'G3a' });
    expect(await patient.call(egfr.read, { params })).toEqual(edited);
    expect(await patient.call(egfr.list, { params, query: {} })).toEqual({
      items: [edited],
      next: null,
    });

    const stale = { ...data, updatedAt: WRITTEN_AT };
    expect(await patient.call(egfr.write, { params, body: stale })).toEqual(edited);

    expect(await patient.call(egfr.remove, { params })).toBeNull();
    expect(await refusal(patient.call(egfr.read, { params }))).toBe('not_found');
    expect(await patient.call(egfr.write, { params, body: stale })).toBeNull();
    expect(await patient.call(egfr.list, { params, query: {} })).toEqual({ items: [], next: null });
    expect(await api.sql('select data, sort_time from records where id = $1', id)).toEqual([
      { data: null, sort_time: null },
    ]);
  });

  it('shows the doctor a miss from two hours on, with the phone off and its text intact', async () => {
    const { patient, doctor } = await api.linkedPair();
    const name = 'Програф "status":"pending" \\ \n 💊';
    const record = doseRecord({ dueAt: api.clock.instant(), name });
    await patient.push(record);
    const params = { patientId: patient.id, id: record.id };
    const seen = async () => [
      await doctor.call(dose.read, { params }),
      ...(await doctor.call(dose.list, { params, query: {} })).items,
    ];

    api.clock.advance(2 * HOUR_MS - 1);
    expect(await seen()).toMatchObject(Array(2).fill({ status: 'pending', name }));
    api.clock.advance(1);
    expect(await seen()).toMatchObject(Array(2).fill({ status: 'missed', name }));
  });

  it('pages newest first through equal times, within a window and for one medication', async () => {
    const patient = await api.signUp('patient');
    const medicationIds = [randomUUID(), randomUUID(), randomUUID()].sort().reverse();
    const times = [0, 1, 2, 3].map((days) => toInstant(Date.parse(WRITTEN_AT) - days * DAY_MS));
    const records = times.flatMap((dueAt) =>
      medicationIds.map((medicationId) => doseRecord({ medicationId, dueAt })),
    );
    await patient.push(...records);
    const ids = records.map((record) => record.id);
    const params = { patientId: patient.id };
    const list = async (query: object) => {
      const items = await allPages((cursor) =>
        patient.call(dose.list, { params, query: { ...query, cursor, limit: 2 } }),
      );
      return items.map((item) => item.id);
    };

    expect(await list({})).toEqual(ids);
    expect(await list({ from: times[2], to: times[0] })).toEqual(ids.slice(3, 9));
    expect(await list({ medicationId: medicationIds[1] })).toEqual(
      ids.filter((_, index) => index % 3 === 1),
    );
    expect((await patient.call(dose.list, { params, query: { limit: 12 } })).next).toBeNull();
    expect(await refusal(patient.call(dose.list, { params, query: { cursor: 'x~y' } }))).toBe(
      'invalid_input',
    );
  });

  it('lets the owner delete an answered dose, and refuses an id that does not fit', async () => {
    const patient = await api.signUp('patient');
    const { id, data: body } = doseRecord({ status: 'taken' });
    const params = { patientId: patient.id, id };
    await patient.call(dose.write, { params, body });
    await patient.call(dose.remove, { params });
    expect(await refusal(patient.call(dose.read, { params }))).toBe('not_found');

    const elsewhere = { ...params, id: randomUUID() };
    expect(await refusal(patient.call(dose.write, { params: elsewhere, body }))).toBe(
      'invalid_input',
    );
  });

  it('audits the reads of the linked doctor, and no others', async () => {
    const { patient, doctor } = await api.linkedPair();
    const input = { params: { patientId: patient.id }, query: {} };
    await patient.call(egfr.list, input);
    await doctor.call(dose.list, input);
    const stranger = await api.signUp('doctor');
    expect(await refusal(stranger.call(egfr.list, input))).toBe('not_linked');

    expect(
      await api.sql(
        'select doctor_id, area, read_at from audit_entries where patient_id = $1',
        patient.id,
      ),
    ).toEqual([{ doctor_id: doctor.id, area: 'dose', read_at: api.clock.instant() }]);
  });
});
