import { addDays, daySortTime, linkRoutes, patientRoutes } from '@glomera/shared';
import type { Page } from '@playwright/test';
import { button, choice, dialog, expectRows, field, tab, text } from './support/controls';
import { egfrRecord, expect, sampleRecord, test, wellbeingRecord } from './support/fixtures';

const ago = (days: number) => addDays('2027-03-01', -days);
const creatinine = (days: number, umol: number) =>
  egfrRecord({ creatinine: umol, unit: 'umol', measuredAt: daySortTime(ago(days)) });
const trough = (days: number, level: number) =>
  sampleRecord('lab', {
    type: 'tacrolimus',
    takenAt: ago(days),
    values: { level },
    beforeMorningDose: true,
  });

const PAVEL = {
  displayName: 'Pavel Volkov',
  birthDate: '1964-06-01',
  sex: 'male',
  creatinineUnit: 'umol',
} as const;

const rows = (page: Page) => page.getByTestId('patient-row');

test(
  'a Critical mark gives advice, and puts the patient first in the list',
  { tag: '@check-08' },
  async ({ clinic }) => {
    const { patient: anna, doctor } = await clinic.linkedPair();
    await anna.push(creatinine(40, 100), creatinine(0, 200));
    const pavel = await clinic.patient(PAVEL);
    await clinic.link(pavel, doctor);
    const [phone, desk] = await Promise.all([clinic.phoneOf(pavel), clinic.phoneOf(doctor)]);
    await expectRows(rows(desk), /Anna/, /Pavel/);

    await choice(phone, 'Critical').click();
    await expect(text(phone, 'Contact your doctor or emergency services')).toBeVisible();
    await expectRows(rows(desk), /Pavel Volkov.*Marked Critical today/, /Anna/);
    await expect(text(desk, 'Need attention · 2')).toBeVisible();

    await desk.getByRole('searchbox').fill(' LEBED ');
    await expectRows(rows(desk), /Anna Lebedeva.*Creatinine up 100%/);
  },
);

test(
  'ending the link clears the open overview, and refuses it afterwards',
  { tag: '@check-12' },
  async ({ clinic }) => {
    const { patient, doctor, linkId } = await clinic.linkedPair({ allergies: 'Penicillin' });
    const desk = await clinic.phoneOf(doctor);
    await rows(desk).click();
    await expect(text(desk, 'Penicillin')).toBeVisible();
    const overview = desk.url();

    await patient.call(linkRoutes.end, { params: { linkId } });
    await expect(text(desk, 'You no longer have access')).toBeVisible();
    await expect(desk.getByText(/Penicillin|Lebedeva/)).toHaveCount(0);

    const answer = desk.waitForResponse(/\/overview$/);
    await desk.goto(overview);
    expect((await answer).status()).toBe(403);
    await button(desk, 'Back to patients').click();
    await expect(text(desk, 'No patients yet')).toBeVisible();
  },
);

test('a creatinine rise within one stage is advised on offline, tops the list and is reviewed', async ({
  clinic,
}) => {
  const { patient, doctor } = await clinic.linkedPair(PAVEL, {
    creatinineUnit: 'umol',
    clinicPhone: '+7 495 555 01 00',
  });
  await clinic.link(await clinic.patient(), doctor);
  await patient.push(
    creatinine(60, 155),
    ...[2, 1].map((days) => wellbeingRecord(patient.id, 'bad', ago(days))),
  );
  const [phone, desk] = await Promise.all([clinic.phoneOf(patient), clinic.phoneOf(doctor)]);
  await expectRows(rows(desk), /Anna/, /Pavel/);

  await button(phone, /^Kidney function/).click();
  await phone.context().setOffline(true);
  await button(phone, 'New calculation').click();
  await field(phone, 'Creatinine').fill('205');
  await button(phone, 'Save to history').click();
  const reason = 'Creatinine 205 µmol/\u2060L is 32% above the baseline of 155.';
  await expect(text(phone, reason)).toBeVisible();
  await expect(button(phone, 'Call the clinic')).toBeVisible();
  await expect(button(phone, 'Open chat')).toBeVisible();
  await button(phone, 'Hide this advice').click();
  await expect(phone.getByText(reason)).toHaveCount(0);

  await phone.context().setOffline(false);
  await expectRows(rows(desk), /Pavel Volkov.*Creatinine up 32%/, /Anna/);
  await button(desk, /^Pavel/).click();
  await button(desk, 'Review the flag').click();
  await expect(text(dialog(desk), reason)).toBeVisible();
  await button(desk, 'Mark reviewed: Creatinine rise').click();
  await expect(text(desk, 'No open flags')).toBeVisible();
  await button(desk, 'More actions').click();
  await button(desk, 'Reviewed flags').click();
  await expect(text(desk, reason)).toBeVisible();
  await tab(desk, 'Patients').click();
  await expect(text(desk, 'All patients · 2')).toBeVisible();

  await tab(phone, 'Home').click();
  await choice(phone, 'Bad').click();
  await expect(text(phone, 'Well-being has been bad three days running.')).toBeVisible();
  await expectRows(rows(desk), /Pavel Volkov.*Felt bad three days running/, /Anna/);
});

test('a tacrolimus target gives time in range, a flag and advice', async ({ clinic }) => {
  const { patient, doctor } = await clinic.linkedPair();
  await patient.push(trough(20, 6), trough(10, 8), trough(0, 10));
  const [phone, desk] = await Promise.all([clinic.phoneOf(patient), clinic.phoneOf(doctor)]);
  await rows(desk).click();
  await choice(desk, 'Labs').click();
  await button(desk, 'Set target').click();
  await field(desk, 'Lower').fill('9');
  await field(desk, 'Upper').fill('9,0');
  await field(desk, 'Applies from').fill('1.2.2027');
  await button(desk, 'Save').click();
  await expect(field(desk, 'Upper')).toHaveAttribute('aria-invalid', 'true');
  await field(desk, 'Lower').fill('5,5');
  await button(desk, 'Save').click();

  await expect(text(desk, /^75%$/)).toBeVisible();
  await expect(text(desk, /^25%$/)).toBeVisible();
  await expect(text(desk, 'Tacrolimus 10 ng/\u2060mL, above')).toBeVisible();
  await expect(text(phone, 'Tacrolimus 10 ng/\u2060mL is above the target')).toBeVisible();
  const params = { patientId: patient.id };
  expect((await doctor.call(patientRoutes.overview, { params })).tacrolimus.targets).toEqual([
    { from: '2027-02-01', min: 5.5, max: 9 },
  ]);
});
