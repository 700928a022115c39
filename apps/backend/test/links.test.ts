import { allPages, DAY_MS, inviteRoutes, linkRoutes, recordRoutes } from '@glomera/shared';
import { describe, expect, it } from 'vitest';
import { egfrRecord, refusal, times, useApi, type TestUser } from './harness';

const api = useApi();

const request = (patient: TestUser, code: string) =>
  patient.call(linkRoutes.request, { body: { code } });
const linksOf = (user: TestUser) =>
  allPages((cursor) => user.call(linkRoutes.list, { query: { cursor, limit: 2 } }));
const codesOf = (doctor: TestUser) =>
  allPages((cursor) => doctor.call(inviteRoutes.list, { query: { cursor, limit: 2 } }));
const readResults = (reader: TestUser, patient: TestUser) =>
  reader.call(recordRoutes.egfr.list, { params: { patientId: patient.id }, query: {} });
const peerOf = ({ user: { id, displayName, email, clinicPhone } }: TestUser) => ({
  id,
  displayName,
  email,
  clinicPhone,
});

describe('a link', () => {
  it('opens the record from acceptance to its end, and both sides hear each step', async () => {
    const [patient, doctor] = [await api.signUp('patient'), await api.signUp('doctor')];
    const sockets = [await patient.socket(), await doctor.socket()];
    await patient.push(egfrRecord());
    const { code } = await doctor.call(inviteRoutes.create);
    expect(await patient.call(linkRoutes.preview, { body: { code } })).toEqual(peerOf(doctor));

    const link = await request(patient, ` ${code.slice(0, 3)} ${code.slice(3)}`.toLowerCase());
    const params = { linkId: link.id };
    expect(link).toMatchObject({ status: 'pending', peer: peerOf(doctor) });
    expect(await linksOf(doctor)).toEqual([{ ...link, peer: peerOf(patient) }]);
    expect(await refusal(readResults(doctor, patient))).toBe('not_linked');

    const accepted = await doctor.call(linkRoutes.accept, { params });
    expect(await doctor.call(linkRoutes.accept, { params })).toEqual(accepted);
    expect((await readResults(doctor, patient)).items).toHaveLength(1);

    await patient.call(linkRoutes.end, { params });
    await patient.call(linkRoutes.end, { params });
    expect(await refusal(readResults(doctor, patient))).toBe('not_linked');
    expect(await refusal(doctor.call(linkRoutes.accept, { params }))).toBe('link_not_pending');
    expect(await linksOf(doctor)).toEqual([]);
    expect((await readResults(patient, patient)).items).toHaveLength(1);

    const change = { id: link.id, patientId: patient.id, doctorId: doctor.id };
    for (const socket of sockets) {
      expect(await socket.received('link.changed')).toEqual(
        ['pending', 'active', 'ended'].map((status) => ({ ...change, status })),
      );
    }
  });

  it('is one at a time for a patient, and a refused request does not spend the code', async () => {
    const [patient, first, second] = [
      await api.signUp('patient'),
      await api.signUp('doctor'),
      await api.signUp('doctor'),
    ];
    const linkId = await api.requestLink(patient, first);
    const { code } = await second.call(inviteRoutes.create);
    expect(await refusal(request(patient, code))).toBe('already_linked');
    await first.call(linkRoutes.end, { params: { linkId } });
    expect(await request(patient, code)).toMatchObject({ doctorId: second.id });
  });

  it('is listed once across pages, and by status', async () => {
    const { doctor, linkId } = await api.linkedPair();
    const pending = await Promise.all(
      times(3, async () => api.requestLink(await api.signUp('patient'), doctor)),
    );
    expect((await linksOf(doctor)).map(({ id }) => id).sort()).toEqual([linkId, ...pending].sort());
    expect(await doctor.call(linkRoutes.list, { query: { status: 'active' } })).toMatchObject({
      items: [{ id: linkId }],
    });
  });
});

describe('an invite code', () => {
  it('serves one of the patients who enter it at once', async () => {
    const doctor = await api.signUp('doctor');
    const { code } = await doctor.call(inviteRoutes.create);
    const patients = await Promise.all(times(4, () => api.signUp('patient')));
    const results = await Promise.all(patients.map((patient) => refusal(request(patient, code))));
    expect(results.filter(Boolean)).toEqual(Array(3).fill('invite_invalid'));
    expect(await codesOf(doctor)).toEqual([]);
  });

  it('works until it is revoked or seven days old', async () => {
    const [patient, doctor] = [await api.signUp('patient'), await api.signUp('doctor')];
    const [revoked, ...kept] = await Promise.all(times(4, () => doctor.call(inviteRoutes.create)));
    await doctor.call(inviteRoutes.revoke, { params: revoked! });
    expect(await refusal(request(patient, revoked!.code))).toBe('invite_invalid');

    api.clock.advance(7 * DAY_MS - 1);
    expect(new Set(await codesOf(doctor))).toEqual(new Set(kept));
    api.clock.advance(1);
    expect(await refusal(request(patient, kept[0]!.code))).toBe('invite_invalid');
    expect(await codesOf(doctor)).toEqual([]);
  });
});
