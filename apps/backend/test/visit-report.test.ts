import { randomUUID } from 'node:crypto';
import {
  privacyRoutes,
  profileRoutes,
  reportRoutes,
  targetRoutes,
  type RouteInput,
} from '@glomera/shared';
import { expect, it } from 'vitest';
import {
  doseRecord,
  egfrRecord,
  medicationRecord,
  sampleRecord,
  useApi,
  wellbeingRecord,
  type TestUser,
} from './harness';
import { pdfPages } from './harness/downloads';
import { writeTransplantHistory } from './harness/transplant-history';

const api = useApi();

type Query = RouteInput<typeof reportRoutes.visitReport>['query'];

async function reportOf(patient: TestUser, query: Query = {}, reader = patient) {
  const reply = await reader.send(reportRoutes.visitReport, {
    params: { patientId: patient.id },
    query,
  });
  expect(reply.headers.get('content-type')).toBe('application/pdf');
  return pdfPages(await reply.arrayBuffer());
}

function expectToSay(pages: string[], phrases: string[]) {
  for (const phrase of phrases) expect(pages.join(' ')).toContain(phrase);
}

it('fits a usual patient on two pages, for either reader and in either language', async () => {
  const { patient, doctor } = await api.linkedPair();
  await patient.call(profileRoutes.update, {
    body: {
      displayName: 'Анна Соколова',
      birthDate: '1976-05-14',
      locale: 'ru',
      creatinineUnit: 'umol',
    },
  });
  await doctor.call(targetRoutes.set, {
    params: { patientId: patient.id, from: '2026-10-01' },
    body: { min: 5, max: 8 },
  });
  await writeTransplantHistory(patient, 92);

  const russian = await reportOf(patient);
  const english = await reportOf(patient, {}, doctor);
  expect([russian.length, english.length]).toEqual([2, 2]);
  expectToSay(russian, [
    '2 дек. 2026 – 1 мар. 2027',
    '1 мар. 2027 128 44 G3b',
    '7,4 В пределах 5–8',
    'Стр. 2 из 2',
  ]);
  expectToSay(english, [
    'Анна Соколова',
    '14 May 1976, age 50',
    'Tacrolimus Critical drug 2.5 mg · 08:00, 20:00 · Capsule 176 3 0 98%',
    '1 Mar 2027 1.45 44 G3b',
    '8 Feb 2027 10.2 Above target 5–8',
    '18 Jan 2027 4.4 After the dose',
    '1 Mar 2027 Trace 1.015 2–4 /hpf ≤3 /hpf',
    'Graft 112 x 54 mm',
    'Blood pressure, mmHg 131/82 1 Mar 2027',
    '90 of 90 days marked',
  ]);
  expectToSay(await reportOf(patient, { locale: 'en', days: 30 }), [
    'Capsule 58 1 0 98%',
    '30 of 30 days marked',
  ]);
  const { items } = await patient.call(privacyRoutes.recordViews, { query: {} });
  expect(items).toMatchObject([{ viewers: [{ areas: ['report'] }] }]);
});

it('says what is missing from an empty record, and shows no figure for it', async () => {
  const pages = await reportOf(await api.signUp('patient'));
  expect(pages).toEqual([expect.not.stringMatching(/%|Tacrolimus|NaN|undefined/)]);
  expectToSay(pages, ['Allergies Not entered', 'No medications entered', 'Doses taken —']);
});

it('shows pauses, tapers and deleted drugs, and lists a long regimen whole', async () => {
  const patient = await api.signUp('patient');
  const names = Array.from(
    { length: 20 },
    (_, index) => `${'Long name '.repeat(9)}no. ${index + 10}`,
  );
  await patient.push(
    medicationRecord({ name: 'Everolimus', status: 'paused' }),
    medicationRecord({
      name: 'Prednisolone',
      doseAmount: 20,
      steps: [
        { from: '2027-03-01', amounts: [15] },
        { from: '2027-03-08', amounts: [10] },
      ],
    }),
    medicationRecord({ name: 'Long over', startDate: '2026-01-01', endDate: '2026-02-01' }),
    doseRecord({ medicationId: randomUUID(), name: 'Prograf', status: 'skipped' }),
    ...names.map((name) => medicationRecord({ name })),
  );
  const pages = await reportOf(patient);
  expectToSay(pages, [
    'Everolimus Critical drug Paused',
    'Prednisolone Critical drug 15 mg · 08:00 · Capsule 10 mg from 8 Mar 2027',
    'Prograf Critical drug Deleted 2 mg · last due 1 Mar 2027 0 0 1 0%',
    ...names,
  ]);
  expect(pages[1]).toMatch(/^Medication Dose and schedule/);
  expect(pages.join()).not.toContain('Long over');
});

it('holds a level against its target as the app and the flags do', async () => {
  const { patient, doctor } = await api.linkedPair();
  await doctor.call(targetRoutes.set, {
    params: { patientId: patient.id, from: '2027-01-01' },
    body: { min: 6, max: 10 },
  });
  const level = (takenAt: string, level: string, beforeMorningDose: boolean | null) =>
    sampleRecord('lab', { type: 'tacrolimus', takenAt, values: { level }, beforeMorningDose });
  await patient.push(
    level('2027-02-01', '7', true),
    level('2027-02-02', '<8', true),
    level('2027-02-03', '15', null),
  );
  expectToSay(await reportOf(patient), [
    '1 Feb 2027 7 In target 6–10',
    '2 Feb 2027 <8 Trough',
    '3 Feb 2027 15 Above target 6–10',
  ]);
});

it('takes today from the patient’s zone', async () => {
  const patient = await api.signUp('patient');
  await patient.call(profileRoutes.update, { body: { timeZone: 'Pacific/Auckland' } });
  api.clock.set('2027-03-01T18:00:00.000Z');
  const mark = wellbeingRecord(patient.id, 'bad', '2027-03-02');
  await patient.push(
    { ...mark, data: { ...mark.data, criticalAt: api.clock.instant() } },
    egfrRecord({ sampleDate: '2027-03-02', measuredAt: api.clock.instant() }),
    sampleRecord('lab', { type: 'tacrolimus', takenAt: '2027-03-02', values: { level: '<2' } }),
  );
  expectToSay(await reportOf(patient), [
    '3 Dec 2026 – 2 Mar 2027',
    '2 Mar 2027 1 68 G2',
    '2 Mar 2027 <2 Timing unknown',
    'Marked Critical: 2 Mar (changed later)',
  ]);
});
