import { inviteRoutes, linkRoutes, targetRoutes } from '@glomera/shared';
import { START } from '../e2e/support/clinic';
import { button, choice, tab, text } from '../e2e/support/controls';
import { egfrRecord, expect, sampleRecord, wellbeingRecord } from '../e2e/support/fixtures';
import { tour } from './support/fixtures';

const TODAY = START.slice(0, 10);

tour("the doctor's list and a patient's overview", async ({ clinic, story, shoot, t }) => {
  const doctor = await story.doctor();
  const page = await clinic.phoneOf(doctor);
  await expect(text(page, t('patients.empty'))).toBeVisible();
  await shoot(page, 'patients-empty');

  const [pavel, maria, anna, oleg] = await Promise.all([
    story.patient({
      displayName: story.words('Pavel Volkov', 'Павел Волков'),
      sex: 'male',
      birthDate: '1968-11-02',
      transplantDate: '2026-08-27',
    }),
    story.patient({ displayName: story.words('Maria Kim', 'Мария Константинопольская') }),
    story.patient(),
    story.patient({ displayName: story.words('Oleg Sidorov', 'Олег Сидоров') }),
  ]);
  await Promise.all([
    story.addHistory(pavel, { days: 120, creatinine: 150 }),
    story.addHistory(maria, { days: 8, creatinine: 92 }),
    story.addHistory(anna, { days: 3 }),
  ]);
  await pavel.push(
    wellbeingRecord(pavel.id, 'critical'),
    egfrRecord({ creatinine: 208, unit: 'umol', ageYears: 52, measuredAt: START }),
    sampleRecord('lab', {
      type: 'tacrolimus',
      takenAt: TODAY,
      values: { level: 4.1 },
      beforeMorningDose: true,
    }),
  );
  const now = { day: TODAY, time: '07:50', measuredAt: START };
  await maria.push(
    sampleRecord('vital', { ...now, type: 'pressure', systolic: 168, diastolic: 96 }),
  );
  await Promise.all([pavel, maria, anna].map((patient) => clinic.link(patient, doctor)));
  await doctor.call(targetRoutes.set, {
    params: { patientId: pavel.id, from: '2026-11-01' },
    body: { min: 6, max: 10 },
  });
  const { code } = await doctor.call(inviteRoutes.create);
  await oleg.call(linkRoutes.request, { body: { code } });

  const rows = page.getByTestId('patient-row');
  await expect(rows).toHaveCount(3);
  await expect(text(page, t('patients.more', { count: 1 }))).toBeVisible();
  await expect(button(page, t('links.request.accept'))).toBeVisible();
  await shoot(page, 'patients');

  await rows.filter({ hasText: story.words('Pavel', 'Павел') }).click();
  await expect(choice(page, t('overview.parts.summary'))).toBeChecked();
  await shoot(page, 'overview');
  await button(page, t('flags.review', { count: 4 })).click();
  await shoot(page, 'flag-review');
  await button(page, `${t('flags.markReviewed')}: ${t('flags.kind.creatinine')}`).click();
  await button(page, t('common.close')).click();

  const visit = async (tile: string, name: string) => {
    await button(page, new RegExp(`^${tile}`)).click();
    await shoot(page, name);
    await button(page, t('common.back')).click();
  };
  await visit(t('egfr.calculator.creatinine'), 'overview-egfr');
  await visit(t('vitals.type.pressure'), 'overview-vital');
  for (const part of ['meds', 'calendar', 'labs'] as const) {
    await choice(page, t(`overview.parts.${part}`)).click();
    await shoot(page, `overview-${part}`);
  }
  await button(page, t('overview.target.change')).click();
  await shoot(page, 'tacrolimus-target');
  await button(page, t('common.close')).click();

  await button(page, t('common.more')).click();
  await button(page, t('flags.reviewed.title')).click();
  await shoot(page, 'flags-reviewed');

  const phone = await clinic.phoneOf(maria);
  await tab(phone, t('account.tabs.labs')).click();
  await choice(phone, t('vitals.title')).click();
  await expect(text(phone, t('flags.advice.watch'))).toBeVisible();
  await shoot(phone, 'reading-advice');
});
