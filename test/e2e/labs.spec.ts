import { addDays, recordRoutes, targetRoutes } from '@glomera/shared';
import type { Page } from '@playwright/test';
import { button, choice, dialog, expectRows, field, tab, text } from './support/controls';
import { doseRecord, expect, sampleRecord, test } from './support/fixtures';

async function add(page: Page, kind: RegExp) {
  await button(page, 'Add').click();
  await button(dialog(page), kind).click();
}

const chart = (page: Page, name: RegExp) => page.getByRole('img', { name });

test('results are typed as sheets print them, corrected and deleted, all offline', async ({
  clinic,
}) => {
  const patient = await clinic.patient({ creatinineUnit: 'umol' });
  const page = await clinic.phoneOf(patient);
  await tab(page, 'Labs').click();
  await expect(text(page, 'No results yet')).toBeVisible();
  await page.context().setOffline(true);

  await add(page, /^Blood count/);
  await field(page, 'Hemoglobin').fill('12,8');
  await field(page, 'WBC').fill('6200');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([/another unit: g\/dL/, /per µL.* 6\.2/]);
  await choice(page, 'g/dL').click();
  await field(page, 'WBC').fill('6,2');
  await button(page, 'Save').click();
  await expect(button(page, /^Blood count.*Hemoglobin 12\.8 g\/dL/)).toBeVisible();

  await add(page, /^Urinalysis/);
  await field(page, 'Date').fill('20.02.2027');
  await button(page, 'Protein: Trace').click();
  await field(page, 'Specific gravity').fill('1015');
  await field(page, 'Leukocytes').fill('2–4 в п/зр');
  await button(page, 'Save').click();

  await add(page, /^Other/);
  await field(page, 'Title').fill('Electrolytes');
  await field(page, 'Date').fill('25.02.2027');
  await field(page, 'What was measured').fill('Potassium');
  await field(page, 'Result').fill('4,6');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  const rows = button(page, /2027/);
  await expectRows(rows, /^Blood count/, /^Electrolytes.*4,6/, /Trace.*1\.015.*2–4/);

  await button(page, /^Electrolytes/).click();
  await button(page, 'Delete result').click();
  await button(dialog(page), 'Delete').click();
  await choice(page, 'Blood count').click();
  await expect(rows).toHaveCount(1);
  await rows.click();
  await button(page, 'Edit').click();
  await expect(field(page, 'Hemoglobin')).toHaveValue('12,8');
  await field(page, 'Platelets').fill('250');
  await button(page, 'Save').click();
  await expect(button(page, 'Delete result')).toBeVisible();
  await button(page, 'Back').click();
  await choice(page, 'Platelets').click();
  await expect(chart(page, /^Platelets.*: 250 on 1 March/)).toBeVisible();

  await page.context().setOffline(false);
  const synced = async () =>
    (await patient.call(recordRoutes.lab.list, { params: { patientId: patient.id }, query: {} }))
      .items;
  await expect
    .poll(synced)
    .toMatchObject([
      { values: { hemoglobin: '12,8', wbc: '6,2', platelets: '250' } },
      { readings: { protein: { word: 'trace' }, specificGravity: { value: 1.015 } } },
    ]);
  await add(page, /^Creatinine/);
  await expect(page.getByRole('heading', { name: 'eGFR calculator' })).toBeVisible();
});

test('the tacrolimus chart shows dose changes and the doctor’s target, offline too', async ({
  clinic,
}) => {
  const { patient, doctor } = await clinic.linkedPair();
  const { medicationId } = doseRecord().data;
  await patient.push(
    sampleRecord('lab', {
      type: 'tacrolimus',
      takenAt: '2027-02-10',
      values: { level: '12,4' },
      beforeMorningDose: true,
    }),
    ...[6, 6, 5, 5].map((doseAmount, index) => {
      const dueAt = `${addDays('2027-02-10', index)}T05:00:00.000Z`;
      return doseRecord({ medicationId, name: 'Адваграф', dueAt, doseAmount, status: 'taken' });
    }),
  );
  const page = await clinic.phoneOf(patient);
  await tab(page, 'Labs').click();
  await expect(text(page, /^Trough$/)).toBeVisible();
  await expect(text(page, '5 mg from 12 Feb')).toBeVisible();

  const params = { patientId: patient.id, from: '2027-02-01' };
  await doctor.call(targetRoutes.set, { params, body: { min: 6, max: 10 } });
  await expect(text(page, 'Above target')).toBeVisible();

  await page.context().setOffline(true);
  await add(page, /^Tacrolimus/);
  await field(page, 'Tacrolimus level').fill('7,4,');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([/required/, /only one decimal point/]);
  await choice(page, 'Yes').click();
  await field(page, 'Tacrolimus level').fill('7,4');
  await button(page, 'Save').click();
  await expect(chart(page, /2 values.*First 12\.4, latest 7\.4/)).toBeVisible();
  await page.reload();
  await expect(text(page, 'In target')).toBeVisible();
  await expect(text(page, '6–\u206010 ng/\u2060mL from 1 Feb')).toBeVisible();
});

test('vitals are checked, charted, corrected and deleted', async ({ clinic }) => {
  const page = await clinic.phoneOf(await clinic.patient());
  await tab(page, 'Labs').click();
  await page.context().setOffline(true);
  await add(page, /^Vitals/);
  await button(dialog(page), /^Blood pressure/).click();
  await field(page, 'Upper').fill('80');
  await field(page, 'Lower').fill('125');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText(/Check the order/);
  await field(page, 'Upper').fill('125');
  await field(page, 'Lower').fill('80');
  await field(page, 'Pulse').fill('68');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await button(page, 'Save').click();

  await add(page, /^Temperature/);
  await field(page, 'Temperature').fill('98,6');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText(/another unit: °F/);
  await choice(page, '°F').click();
  await button(page, 'Save').click();
  await button(page, /^Temperature Today.*98\.6/).click();
  await button(page, 'Delete reading').click();
  await button(dialog(page), 'Delete').click();
  await expect(text(page, '98.6')).toHaveCount(0);

  await button(page, /^Blood pressure 125\/80/).click();
  await button(page, /^Today/).click();
  await field(page, 'Lower').fill('82');
  await button(page, 'Save').click();
  await expect(chart(page, /125\/82 on 1 March/)).toBeVisible();
  await choice(page, 'Pulse').click();
  await expect(chart(page, /^Pulse, bpm: 68/)).toBeVisible();
});
