import { readFile } from 'node:fs/promises';
import { MINUTE_MS, recordRoutes } from '@glomera/shared';
import type { Page } from '@playwright/test';
import { pdfPages, unzip } from '../../apps/backend/test/harness/downloads';
import { enterPassword } from './support/clinic';
import { button, choice, dialog, field, setForeground, tab, text } from './support/controls';
import { notification, prescribe } from './support/doses';
import { expect, PASSWORD, test } from './support/fixtures';

async function openInProfile(page: Page, name: string | RegExp) {
  await tab(page, 'Profile').click();
  await button(page, name).click();
}

async function untilRemindersAreSet(page: Page) {
  await openInProfile(page, /^Reminders/);
  await expect(text(page, 'They are set until')).toBeVisible();
  await button(page, 'Back').click();
}

async function download(page: Page, action: string) {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, action).click()]);
  return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
}

test('another phone asks for a changed password, and wipes itself when signed out', async ({
  clinic,
}) => {
  const patient = await clinic.patient();
  await prescribe(clinic, patient);
  const page = await clinic.phoneOf(patient);
  const other = await clinic.phoneOf(patient);

  await Promise.all([page, other].map(untilRemindersAreSet));

  await button(page, 'Change password').click();
  await field(page, 'Current password').fill('not the password');
  await field(page, 'New password').fill('a brand new password');
  await button(page, 'Save').click();
  await expect(text(page, 'The password is wrong.')).toBeVisible();
  await field(page, 'Current password').fill(PASSWORD);
  await button(page, 'Save').click();
  await expect(text(page, 'Password changed')).toBeVisible();
  await expect(other.getByRole('tablist')).toBeHidden();
  await enterPassword(other, 'a brand new password');

  await button(page, 'Devices').click();
  await expect(text(page, /Must sign in again/)).toBeVisible();
  await button(page, /Last active.*Signed in on/).click();
  await expect(dialog(page)).toContainText('reminders stop');
  await button(dialog(page), 'Sign out').click();
  await expect(button(page, /Last active/)).toHaveCount(1);

  await expect(button(other, 'Create account')).toBeVisible();
  await other.reload();
  await expect(button(other, 'Create account')).toBeVisible();
  await clinic.advance(15 * MINUTE_MS);
  await expect(notification(page)).toBeVisible();
  await expect(notification(other)).toBeHidden();
});

test('the lock hides the record, while a reminder rings and is answered', async ({ clinic }) => {
  const patient = await clinic.patient();
  await prescribe(clinic, patient);
  const page = await clinic.phoneOf(patient);
  let isOwner = true;
  page.on('dialog', (prompt) => (isOwner ? prompt.accept() : prompt.dismiss()));
  const lock = page.getByRole('switch', { name: 'Lock Glomera' });

  await untilRemindersAreSet(page);
  await button(page, /^App lock/).click();
  await lock.click();
  await expect(lock).toBeChecked();
  isOwner = false;
  await setForeground(page, false);
  await setForeground(page, true);
  await expect(text(page, 'Glomera is locked')).toBeVisible();
  await expect(lock).toBeHidden();

  await clinic.advance(10 * MINUTE_MS);
  await button(notification(page), 'Take').click();
  const today = { params: { patientId: patient.id }, query: { to: '2027-03-02T00:00:00.000Z' } };
  await expect
    .poll(async () => (await patient.call(recordRoutes.dose.list, today)).items)
    .toMatchObject([{ status: 'taken' }]);
  await expect(page.getByText(/Anna|Tacrolimus/).filter({ visible: true })).toHaveCount(0);

  isOwner = true;
  await button(page, 'Unlock').click();
  await expect(dialog(page)).toContainText(/Tacrolimus.*Taken/);

  isOwner = false;
  await page.reload();
  await expect(text(page, 'Glomera is locked')).toBeVisible();
});

test('both take the report, the patient sees who did, and exports everything', async ({
  clinic,
}) => {
  const { patient, doctor } = await clinic.linkedPair();
  const [page, doctors] = await Promise.all([clinic.phoneOf(patient), clinic.phoneOf(doctor)]);

  let syncFails = true;
  await page.route('**/sync', (route) => (syncFails ? route.abort() : route.fallback()));
  await choice(page, 'Good').click();
  await openInProfile(page, 'Visit report');
  await choice(page, '30 days').click();
  await choice(page, 'Русский').click();
  await button(page, 'Get the PDF').click();
  await expect(text(page, /The server cannot be reached/)).toBeVisible();
  syncFails = false;
  const report = await download(page, 'Get the PDF');
  expect(report.name).toBe('glomera-report-2027-03-01.pdf');
  expect(await pdfPages(report.bytes)).toEqual([expect.stringContaining('отмечено 1 из 30 дней')]);

  await button(doctors, /^Anna Lebedeva/).click();
  await button(doctors, 'More actions').click();
  await button(dialog(doctors), /^Visit report/).click();
  const { bytes } = await download(doctors, 'Get the PDF');
  expect(await pdfPages(bytes)).toEqual([
    expect.stringMatching(/Anna Lebedeva.*1 of 90 days marked/),
  ]);

  await button(page, 'Back').click();
  await button(page, 'Who viewed my record').click();
  await expect(text(page, 'Irina Orlova')).toBeVisible();
  await expect(text(page, /^Viewed: .*overview.*visit report/)).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Export my data').click();
  await choice(page, '1,5').click();
  const archive = unzip((await download(page, 'Get the archive')).bytes);
  expect(String(archive['wellbeing.csv'])).toContain('2027-03-01;Good;');
});

test('a patient deletes the account with an emailed code', async ({ clinic }) => {
  const patient = await clinic.patient();
  const page = await clinic.phoneOf(patient);
  await openInProfile(page, 'Delete account');
  await button(page, 'Forgot it? Email me a code').click();
  await field(page, 'Code').fill(await page.getByTestId('caught-code').innerText());
  await button(page, 'Delete account').click();
  await button(dialog(page), 'Delete for good').click();

  await expect(dialog(page)).toContainText('Your account is deleted');
  await button(dialog(page), 'OK').click();
  await expect(button(page, 'Create account')).toBeVisible();
  await expect(patient.anotherDevice()).rejects.toMatchObject({ code: 'wrong_credentials' });
});
