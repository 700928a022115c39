import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@glomera/shared';
import { button, dialog, field, tab, text } from './support/controls';
import { group, notification, openMedication, prescribe } from './support/doses';
import { expect, test } from './support/fixtures';

test('a reminder arrives, and Take on it counts', { tag: '@check-04' }, async ({ clinic }) => {
  const page = await clinic.phoneOf(await clinic.patient(), { notifications: 'askable' });
  await tab(page, 'Meds').click();
  await expect(text(page, 'No medications yet')).toBeVisible();
  await button(page, 'Add a medication').last().click();
  await field(page, 'Name').fill('tacr');
  await button(page, 'Tacrolimus').click();
  await expect(page.getByRole('switch', { name: 'Immunosuppressant (critical)' })).toBeChecked();
  await expect(field(page, 'Dose')).toHaveValue('');
  await field(page, 'Dose').fill('2,5');
  await field(page, 'Time 1').fill('8.02');
  await clinic.setTime('2027-03-01T05:00:00.000Z');
  await button(page, 'Save').click();

  await button(dialog(page), 'Turn on reminders').click();
  await button(dialog(page), 'Allow').click();
  const row = page.getByRole('button', { name: /^Tacrolimus/ });
  await expect(row).toContainText(/2\.5\smg · 08:02—/);
  await expect(notification(page)).toBeHidden();

  await clinic.advance(2 * MINUTE_MS);
  await expect(notification(page)).toContainText('1 medication is due.');
  await button(notification(page), 'Take').click();
  await expect(dialog(page)).toContainText(/Tacrolimus.*Undo.*Taken/);
  await button(dialog(page), 'Done').click();
  await expect(row).toContainText('100%');
});

test(
  'a dose is missed after two hours, and can still be answered',
  { tag: '@check-05' },
  async ({ clinic }) => {
    const patient = await clinic.patient();
    await prescribe(clinic, patient);
    const page = await clinic.phoneOf(patient);
    await openMedication(page, 'Tacrolimus');
    const logged = page.getByRole('button', { name: /^Today, 08:00/ });
    await expect(logged).toContainText('Planned');

    await clinic.advance(2 * HOUR_MS);
    await expect(notification(page)).toContainText('Have you taken your medication?');
    await button(page, 'Dismiss notifications').click();
    await expect(group(page, 'Adherence')).toContainText('—Taken0Missed0Skipped0');

    await clinic.setTime('2027-03-01T07:00:01.000Z');
    await expect(logged).toContainText('Missed');
    await expect(group(page, 'Adherence')).toContainText('0%Taken0Missed1Skipped0');

    await clinic.setTime('2027-03-01T21:20:00.000Z');
    await tab(page, 'Home').click();
    await button(group(page, 'Yesterday, 08:00'), /^Take/).click();
    await expect(dialog(page)).toContainText('Never take a double dose');
    await button(dialog(page), 'On time, at 08:00').click();
    await expect(group(page, 'Yesterday, 08:00')).toContainText('Taken08:00');

    await button(group(page, 'Today, 08:00'), /^Take/).click();
    await expect(dialog(page)).toContainText('This dose is not due yet');
  },
);

test(
  'with notifications denied, Home says so and lists the doses',
  { tag: '@check-06' },
  async ({ clinic }) => {
    const patient = await clinic.patient();
    await prescribe(clinic, patient);
    await prescribe(clinic, patient, { name: 'Omeprazole', critical: false });
    const page = await clinic.phoneOf(patient, { notifications: 'denied' });
    const morning = group(page, 'Today, 08:00');
    await expect(text(page, 'Reminders are off')).toBeVisible();

    await button(morning, 'Take both').dblclick();
    await expect(morning).toContainText('Done');
    await button(morning, 'Undo Tacrolimus, 08:00').click();
    await button(morning, 'Skip Tacrolimus, 08:00').click();
    await expect(dialog(page)).toContainText('without consulting your doctor');
    await button(dialog(page), 'Skip anyway').click();
    await expect(morning).toContainText(/Tacrolimus.*Skipped.*Omeprazole.*Taken/);

    await button(page, 'Open settings').click();
    await page.getByRole('switch', { name: 'Allow notifications' }).click();
    await button(dialog(page), 'Close').click();
    await expect(text(page, 'Reminders are off')).toBeHidden();

    await tab(page, 'Profile').click();
    await button(page, /^Reminders/).click();
    await expect(text(page, 'They are set until 15 Mar, 08:00.')).toBeVisible();
    await button(page, /^Send a test reminder/).click();
    await clinic.advance(10 * SECOND_MS);
    await expect(notification(page)).toContainText('Test reminder');
  },
);

test('in a new zone the schedule waits for an answer', async ({ clinic }) => {
  const patient = await clinic.patient();
  await prescribe(clinic, patient, { times: ['20:00'] });
  const page = await clinic.phoneOf(patient, { timezoneId: 'Asia/Novosibirsk' });
  await expect(text(page, /It is 11:5\d here, but 07:5\d by your schedule/)).toBeVisible();
  await expect(group(page, 'Today, 20:00')).toBeVisible();

  await button(page, 'Move the schedule').click();
  await expect(dialog(page)).toContainText(/20:00 · 2\smgTacrolimus · was Tomorrow, 00:00/);
  await button(dialog(page), 'Move the schedule').click();
  await expect(text(page, 'Your phone is in a new time zone')).toBeHidden();
  await tab(page, 'Profile').click();
  await button(page, /^Reminders/).click();
  await expect(text(page, 'They are set until 15 Mar, 20:00.')).toBeVisible();

  await clinic.setTime('2027-03-01T13:00:00.000Z');
  await expect(notification(page)).toContainText('Time for your medication');
  await button(notification(page), 'Skip').click();
  await expect(dialog(page)).toContainText('Skip a critical medication?');
  await button(dialog(page), 'Cancel').click();
  await expect(button(dialog(page), 'Take Tacrolimus, 20:00')).toBeVisible();
});
