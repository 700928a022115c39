import { button, choice, dialog, field, tab, text } from '../e2e/support/controls';
import { expect } from '../e2e/support/fixtures';
import { tour } from './support/fixtures';

tour('Home, eGFR and well-being', async ({ clinic, story, shoot, t }) => {
  const { patient } = await story.recipient();
  const page = await clinic.phoneOf(patient);
  const latest = page.getByRole('button', { name: t('egfr.kidneyFunction') });
  await expect(latest).toBeVisible();
  await choice(page, t('wellbeing.level.good')).click();
  await shoot(page, 'home');

  await latest.click();
  await shoot(page, 'egfr-history');
  await button(page, t('egfr.newCalculation')).click();
  await field(page, t('egfr.calculator.creatinine')).fill('118');
  await shoot(page, 'egfr-calculator');
  await button(page, t('common.back')).click();
  await shoot(page, 'unsaved-changes');
  await button(dialog(page), t('common.unsaved.leave')).click();
  await expect(button(page, t('egfr.newCalculation'))).toBeVisible();
  await button(page, t('common.back')).click();

  await button(page, t('wellbeing.calendar.open')).click();
  await button(page, t('common.picker.previousMonth')).click();
  await shoot(page, 'wellbeing-calendar');
  await tab(page, t('account.tabs.home')).click();

  await page.context().setOffline(true);
  await choice(page, t('wellbeing.level.critical')).click();
  await expect(text(page, t('wellbeing.critical.unsent'))).toBeVisible();
  await expect(button(page, t('wellbeing.contact.call'))).toBeVisible();
  await shoot(page, 'home-critical-offline');
  await page.getByRole('button', { name: t('sync.unsent', { count: 1 }) }).click();
  await shoot(page, 'unsent-changes');
});
