import { allPages, patientRoutes, privacyRoutes, profileRoutes } from '@glomera/shared';
import { expect, it } from 'vitest';
import { useApi, type TestUser } from './harness';

const api = useApi();

const viewsOf = (patient: TestUser, limit?: number) =>
  allPages((cursor) => patient.call(privacyRoutes.recordViews, { query: { cursor, limit } }));

async function read(reader: TestUser, patient: TestUser, part: string, at: string) {
  api.clock.set(at);
  await (await reader.fetch(`/patients/${patient.id}/${part}`)).arrayBuffer();
}

it('shows a line per doctor and per day of the patient’s, whatever the page size', async () => {
  const { patient, doctor } = await api.linkedPair();
  const unlinked = await api.signUp('doctor');
  await patient.call(profileRoutes.update, { body: { timeZone: 'Asia/Kathmandu' } });

  await read(doctor, patient, 'labs', '2027-03-01T10:00:00.000Z');
  await read(patient, patient, 'medications', '2027-03-01T11:00:00.000Z');
  await read(unlinked, patient, 'medications', '2027-03-01T12:00:00.000Z');
  await read(doctor, patient, 'vitals', '2027-03-01T18:14:59.999Z');
  await read(doctor, patient, 'overview', '2027-03-01T18:15:00.000Z');
  api.clock.set('2027-03-20T06:00:00.000Z');
  await doctor.call(patientRoutes.list, { query: {} });

  const line = (day: string, areas: string[], firstAt: string, lastAt = firstAt) => ({
    day,
    viewers: [{ doctorName: doctor.user.displayName, areas, firstAt, lastAt }],
  });
  const expected = [
    line('2027-03-20', ['list'], '2027-03-20T06:00:00.000Z'),
    line('2027-03-02', ['overview'], '2027-03-01T18:15:00.000Z'),
    line('2027-03-01', ['lab', 'vital'], '2027-03-01T10:00:00.000Z', '2027-03-01T18:14:59.999Z'),
  ];
  expect(await viewsOf(patient)).toEqual(expected);
  expect(await viewsOf(patient, 1)).toEqual(expected);
});

it('is empty for a patient whom nobody has looked at', async () => {
  expect(await viewsOf((await api.linkedPair()).patient)).toEqual([]);
});
