import { profileRoutes } from '@glomera/shared';
import { button, choice, dialog, field, tab, text } from './support/controls';
import { expect, test } from './support/fixtures';

test('the profile changes offline, and signing out warns of what is unsent', async ({ clinic }) => {
  const patient = await clinic.patient({ creatinineUnit: 'mgdl' });
  const page = await clinic.phoneOf(patient);
  await tab(page, 'Profile').click();
  await page.context().setOffline(true);

  await button(page, /^Birth date/).click();
  await field(page, 'Day, month and year').fill('03/04/1975');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('can be read two ways');
  await field(page, 'Day, month and year').fill('3 апреля 1975');
  await button(page, 'Save').click();
  await button(page, /^Sex/).click();
  await choice(page, 'Female').click();
  await button(page, /^Creatinine unit/).click();
  await choice(page, 'µmol/L').click();

  await expect(text(page, '3 changes not sent yet')).toBeVisible();
  await button(page, 'Sign out').click();
  await expect(dialog(page)).toContainText('3 changes have not been sent yet and will be lost');
  await expect(dialog(page)).toContainText('Dose reminders will stop');
  await button(dialog(page), 'Cancel').click();

  await page.context().setOffline(false);
  await button(page, /^Language/).click();
  await choice(page, 'Русский').click();
  await expect(tab(page, 'Профиль')).toBeVisible();
  await expect
    .poll(() => patient.call(profileRoutes.read))
    .toMatchObject({
      birthDate: '1975-04-03',
      sex: 'female',
      creatinineUnit: 'umol',
      locale: 'ru',
    });

  await button(page, 'Выйти').click();
  await button(dialog(page), 'Выйти').click();
  await expect(button(page, 'Создать аккаунт')).toBeVisible();
});
