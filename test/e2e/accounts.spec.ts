import { DAY_MS, recordRoutes } from '@glomera/shared';
import { enterPassword } from './support/clinic';
import { button, choice, field, tab, text } from './support/controls';
import { expect, PASSWORD, test } from './support/fixtures';

test('a newcomer signs up, and is still signed in after a restart', async ({ clinic }) => {
  const page = await clinic.newPhone();
  await button(page, 'Create account').click();
  await choice(page, 'Patient').click();
  await field(page, 'Full name').fill('Anna Lebedeva');
  await field(page, 'Email').fill(' Newcomer@Example.TEST ');
  await field(page, 'Password').fill('too short');
  await button(page, 'Continue').click();
  await expect(page.getByRole('alert')).toHaveText([/10 characters/, /accept/]);

  await field(page, 'Password').fill(PASSWORD);
  await page.getByRole('checkbox').click();
  await button(page, 'Continue').click();
  await expect(text(page, 'newcomer@example.test')).toBeVisible();
  const code = await page.getByTestId('caught-code').innerText();
  await field(page, 'Code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await button(page, 'Continue').click();
  await expect(page.getByRole('heading', { name: 'Good morning, Anna' })).toBeVisible();

  await page.reload();
  await expect(page.getByRole('heading', { name: 'Good morning, Anna' })).toBeVisible();
});

test('sign-in keeps the email through failures, and a code sets a new password', async ({
  clinic,
}) => {
  const { user } = await clinic.doctor();
  const page = await clinic.newPhone();
  await button(page, 'Sign in').click();
  await field(page, 'Email').fill(user.email);
  await field(page, 'Password').fill('not the password');

  await page.context().setOffline(true);
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('The server cannot be reached');
  await page.context().setOffline(false);
  await button(page, 'Retry').click();
  await expect(page.getByRole('alert')).toHaveText('The email or password is wrong.');
  await expect(field(page, 'Email')).toHaveValue(user.email);

  await button(page, 'Email me a code').click();
  const code = await page.getByTestId('caught-code').innerText();
  await field(page, 'Code').fill(code === '000000' ? '111111' : '000000');
  await field(page, 'New password').fill('a brand new password');
  await button(page, 'Continue').click();
  await expect(page.getByRole('alert')).toHaveText('The code is wrong or has expired.');
  await field(page, 'Code').fill(code);
  await button(page, 'Continue').click();
  await expect(tab(page, 'Patients')).toHaveAttribute('aria-selected', 'true');

  const another = await clinic.newPhone();
  await button(another, 'Sign in').click();
  await field(another, 'Email').fill(user.email);
  await enterPassword(another, 'a brand new password');
});

test('an expired sign-in locks the screens and keeps what was not sent', async ({ clinic }) => {
  const patient = await clinic.patient();
  const page = await clinic.phoneOf(patient);
  await page.context().setOffline(true);
  await choice(page, 'Good').click();
  await expect(text(page, 'Offline · 1 change not sent yet')).toBeVisible();

  await clinic.advance(31 * DAY_MS);
  await page.reload();
  await expect(text(page, 'Offline · 1 change not sent yet')).toBeVisible();
  await page.context().setOffline(false);
  await expect(text(page, 'Please sign in again')).toBeVisible();
  await expect(page.getByRole('tablist')).toBeHidden();

  await enterPassword(page);
  const marks = () =>
    patient.call(recordRoutes.wellbeing.list, { params: { patientId: patient.id }, query: {} });
  await expect.poll(marks).toMatchObject({ items: [{ day: '2027-03-01', level: 'good' }] });
});
