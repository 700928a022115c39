import { HOUR_MS, patientRoutes } from '@glomera/shared';
import { button, dialog, field, setForeground, tab, text } from '../e2e/support/controls';
import { expect } from '../e2e/support/fixtures';
import { tour } from './support/fixtures';

tour('privacy, the report and the export', async ({ clinic, story, shoot, t }) => {
  const [patient, doctor] = await Promise.all([story.patient(), story.doctor()]);
  await clinic.link(patient, doctor);
  await patient.anotherDevice(undefined, 'Samsung Galaxy Tab S9 FE');
  await doctor.call(patientRoutes.list, { query: {} });
  await clinic.advance(24 * HOUR_MS);
  for (const part of ['overview', 'labs', 'wellbeing', 'report']) {
    await doctor.fetch(`/patients/${patient.id}/${part}`);
    await clinic.advance(HOUR_MS);
  }
  const page = await clinic.phoneOf(patient);
  await tab(page, t('account.tabs.profile')).click();

  async function visit(title: string, name: string, further?: () => Promise<void>) {
    await button(page, new RegExp(`^${title}`)).click();
    await shoot(page, name);
    await further?.();
    await button(page, t('common.back')).click();
  }

  await visit(t('reports.report.title'), 'visit-report');
  await visit(t('reports.export.title'), 'export');
  await visit(t('privacy.views.title'), 'record-views');
  await visit(t('privacy.page.title'), 'privacy');
  await visit(t('privacy.password.title'), 'change-password');
  await visit(t('privacy.devices.title'), 'devices', async () => {
    await button(page, /^Samsung/).click();
    await shoot(page, 'device-sign-out');
    await button(dialog(page), t('common.cancel')).click();
  });
  await visit(t('privacy.deletion.title'), 'delete-account', async () => {
    await field(page, t('privacy.proof.password')).fill('not the password');
    await button(page, t('privacy.deletion.title')).click();
    await button(dialog(page), t('privacy.deletion.ask.action')).click();
    await expect(text(page, t('errors.wrong_password'))).toBeVisible();
    await shoot(page, 'delete-account-refused');
  });

  await button(page, new RegExp(`^${t('privacy.lock.title')}`)).click();
  page.once('dialog', (prompt) => prompt.accept());
  await page.getByRole('switch').click();
  await expect(page.getByRole('switch')).toBeChecked();
  await shoot(page, 'lock-settings');
  await setForeground(page, false);
  await setForeground(page, true);
  await shoot(page, 'locked');
});
