import { recordRoutes } from '@glomera/shared';
import type { Page } from '@playwright/test';
import { button, choice, dialog, field, text } from './support/controls';
import { expect, test } from './support/fixtures';

const ring = (page: Page) => page.getByRole('img', { name: /^(eGFR \d+, stage|No eGFR)/ });

test('the calculator', { tag: ['@check-01', '@check-02', '@check-03'] }, async ({ clinic }) => {
  const page = await clinic.phoneOf(await clinic.patient());
  await button(page, 'New calculation').click();

  await test.step('a woman of 50 with 1.0 mg/dL has 68, G2, and her sex is not guessed', async () => {
    await choice(page, 'mg/dL').click();
    await field(page, 'Creatinine').fill('1.0');
    await field(page, 'Age').fill('50');
    await expect(ring(page)).toHaveAccessibleName('No eGFR yet');
    await choice(page, 'Female').click();
    await expect(ring(page)).toHaveAccessibleName('eGFR 68, stage G2');
    await expect(text(page, 'Rounded down from 68.6')).toBeVisible();
  });

  await test.step('a comma is a decimal point, and two are refused', async () => {
    await field(page, 'Creatinine').fill(' 1,2 ');
    await expect(ring(page)).toHaveAccessibleName('eGFR 55, stage G3a');
    await field(page, 'Creatinine').fill('1,2,3');
    await button(page, 'Save to history').click();
    await expect(page.getByRole('alert')).toHaveText('Use only one decimal point or comma');
  });

  await test.step('a man of 60 with 150 µmol/L has 45, G3a', async () => {
    await field(page, 'Creatinine').fill('150');
    await expect(page.getByRole('alert')).toContainText('This looks like a value in µmol/L');
    await choice(page, 'µmol/L').click();
    await field(page, 'Age').fill('60');
    await choice(page, 'Male').click();
    await expect(ring(page)).toHaveAccessibleName('eGFR 45, stage G3a');
  });

  await test.step('an age of 16 blocks the calculation', async () => {
    await field(page, 'Age').fill('16');
    await expect(page.getByRole('alert')).toHaveText('Adult formula only');
    await expect(ring(page)).toHaveAccessibleName('No eGFR yet');
    await button(page, 'Save to history').click();
    await button(page, 'eGFR history').click();
    await expect(text(page, 'No calculations yet')).toBeVisible();
  });
});

test('results are saved, edited and deleted offline, then sent', async ({ clinic }) => {
  const patient = await clinic.patient({
    birthDate: '1967-02-15',
    sex: 'male',
    creatinineUnit: 'umol',
  });
  const page = await clinic.phoneOf(patient);
  const row = (day: string) => page.getByRole('button', { name: new RegExp(`^${day}`) });
  await page.context().setOffline(true);

  for (const [creatinine, drawn, age] of [
    ['150', '20.02.2027', '60'],
    ['140', '5 Jan 2027', '59'],
    ['170', '2026-12-01', '59'],
  ] as const) {
    await button(page, 'New calculation').click();
    await field(page, 'Creatinine').fill(creatinine);
    await field(page, 'Blood drawn').fill(drawn);
    await expect(field(page, 'Age')).toHaveValue(age);
    await button(page, 'Save to history').click();
  }
  await expect(text(page, 'Offline · 3 changes not sent yet')).toBeVisible();
  await page.reload();

  await row('5 Jan 2027').click();
  await button(dialog(page), 'Edit').click();
  await expect(field(page, 'Creatinine')).toHaveValue('140');
  await field(page, 'Creatinine').fill('135,5');
  await button(page, 'Save').click();
  await row('1 Dec 2026').click();
  await button(dialog(page), 'Delete').click();
  await button(dialog(page), 'Delete').click();
  await expect(page.getByRole('img', { name: /^eGFR.*: 2 values/ })).toBeVisible();

  await page.context().setOffline(false);
  await expect(text(page, 'not sent yet')).toBeHidden();
  await expect
    .poll(() =>
      patient.call(recordRoutes.egfr.list, { params: { patientId: patient.id }, query: {} }),
    )
    .toMatchObject({
      items: [
        { sampleDate: '2027-02-20', creatinine: 150, egfr: 45 },
        { sampleDate: '2027-01-05', creatinine: 135.5, egfr: 51 },
      ],
    });
});
