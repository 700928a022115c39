import { button, choice, field, text } from '../e2e/support/controls';
import { expect, PASSWORD } from '../e2e/support/fixtures';
import { tour } from './support/fixtures';

tour('signing up and in', async ({ clinic, story, shoot, t }) => {
  const page = await clinic.newPhone({ locale: story.language });
  await expect(button(page, t('account.createAccount'))).toBeVisible();
  await shoot(page, 'welcome');

  await button(page, t('account.signIn')).click();
  await field(page, t('account.email')).fill('anna@example.test');
  await field(page, t('account.password')).fill(PASSWORD);
  await button(page, t('account.signIn')).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await shoot(page, 'sign-in');

  await button(page, t('common.back')).click();
  await button(page, t('account.createAccount')).click();
  await choice(page, t('account.roles.patient')).click();
  await field(page, t('account.signUp.name')).fill(story.words('Anna Lebedeva', 'Анна Лебедева'));
  await field(page, t('account.email')).fill(`anna.${story.language}@example.test`);
  await field(page, t('account.password')).fill(PASSWORD);
  await page.getByRole('checkbox').click();
  await shoot(page, 'sign-up');

  await button(page, t('common.continue')).click();
  await field(page, t('account.code.label')).fill(
    await page.getByTestId('caught-code').innerText(),
  );
  await shoot(page, 'email-code');

  await button(page, t('common.continue')).click();
  await expect(text(page, t('egfr.history.empty'))).toBeVisible();
  await shoot(page, 'home-empty');
});
