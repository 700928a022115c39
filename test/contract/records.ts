import { doseRecord, egfrRecord, refusal } from '@glomera/backend/test';
import { linkRoutes, recordRoutes, syncRoutes } from '@glomera/shared';
import { expect, it } from 'vitest';
import { heard, type Subject } from './subject';

const EARLIER = '2027-02-01T08:00:00.000Z';

export function recordsContract(server: Subject) {
  it('settles each synced write by itself, and pages the changes', async () => {
    const { patient, doctor } = await server.linkedPair();
    const changes = heard(await doctor.connect(), 'records.changed');
    const [first, second] = [egfrRecord(), egfrRecord()];
    const stale = { ...egfrRecord({ creatinine: 2 }), id: first.id, updatedAt: EARLIER };
    const records = [first, stale, egfrRecord({ ageYears: 16 }), second];
    const writes = records.map((record, revision) => ({ record, revision }));

    const body = { writerId: 'abcdef01', writes };
    expect((await patient.call(syncRoutes.push, { body })).results).toMatchObject([
      { outcome: 'saved' },
      { outcome: 'superseded', record: { data: { egfr: 68, stage: 'G2' } } },
      { outcome: 'refused', error: { code: 'invalid_input' } },
      { outcome: 'saved' },
    ]);
    const page = await patient.call(syncRoutes.pull, { query: { limit: 1 } });
    const rest = await patient.call(syncRoutes.pull, { query: { after: page.cursor } });
    expect([...page.records, ...rest.records]).toMatchObject([first, second]);
    expect(rest).toMatchObject({ cursor: page.head, user: patient.user });
    await expect.poll(changes).toContainEqual({ patientId: patient.id });
  });

  it('serves records to their owner, and for reading to a linked doctor', async () => {
    const { patient, doctor, threadId } = await server.linkedPair();
    const { list, read, write, remove } = recordRoutes.dose;
    const [missed, taken] = [doseRecord({ dueAt: EARLIER }), doseRecord({ status: 'taken' })];
    const at = ({ id, data }) => ({ params: { patientId: patient.id, id }, body: data });
    const { params } = at(missed);
    for (const dose of [missed, taken]) await patient.call(write, at(dose));
    const statuses = async (query) =>
      (await doctor.call(list, { params, query })).items.map(({ status }) => status);

    expect(await statuses({})).toEqual(['taken', 'missed']);
    expect(await statuses({ to: taken.data.dueAt })).toEqual(['missed']);
    expect(await statuses({ medicationId: taken.data.medicationId })).toEqual(['taken']);
    expect(await doctor.call(read, { params })).toMatchObject({ ...params, status: 'missed' });
    expect(await refusal(doctor.call(write, at(taken)))).toBe('wrong_role');

    await patient.call(remove, { params });
    expect(await refusal(patient.call(read, { params }))).toBe('not_found');
    await doctor.call(linkRoutes.end, { params: { linkId: threadId } });
    expect(await refusal(statuses({}))).toBe('not_linked');
  });
}
