import { DAY_MS, HOUR_MS, MINUTE_MS } from '@glomera/shared';
import { instruct } from '../../apps/backend/test/harness/chat';
import { button, choice, dialog, field, tab, text } from './support/controls';
import { group, notification, openMedication, prescribe } from './support/doses';
import { expect, test } from './support/fixtures';

const WARNING = 'without consulting your doctor';

test('the editor names each mistake, and every change to a critical drug warns', async ({
  clinic,
}) => {
  const patient = await clinic.patient();
  await prescribe(clinic, patient, { times: ['08:00', '20:00'] });
  const page = await clinic.phoneOf(patient);
  await openMedication(page, 'Tacrolimus');
  await button(page, 'Edit').click();

  await field(page, 'Dose').fill('0');
  await expect(text(page, WARNING)).toBeVisible();
  await field(page, 'Time 2').fill('8');
  await choice(page, 'Some days').click();
  await field(page, 'Last day').fill('31.12.2026');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([/zero/, /day/, /time/, /start/]);
  await expect(field(page, 'Dose')).toHaveValue('0');

  await field(page, 'Dose').fill('3');
  await field(page, 'Time 2').fill('21');
  await choice(page, 'Daily').click();
  await field(page, 'Last day').fill('');
  await page.getByRole('switch', { name: 'The dose differs by time' }).click();
  await field(page, 'Dose 2').fill('2,5');
  await button(page, 'Add a taper step').click();
  await field(page, 'Step 1 starts on').fill('8.3.2027');
  await field(page, 'Dose at 08:00').fill('2');
  await field(page, 'Dose at 21:00').fill('1.5');
  await button(page, 'Save').click();
  await expect(dialog(page)).toContainText(WARNING);
  await expect(dialog(page)).toContainText('21:00 · 2.5 mgTacrolimus · was 20:00 · 2 mg');
  await button(dialog(page), 'Save the change').click();
  await expect(text(page, '2 + 1.5 mg from 8 Mar')).toBeVisible();

  await button(page, 'Pause').click();
  await expect(dialog(page)).toContainText(WARNING);
  await button(dialog(page), 'Pause').click();
  await expect(text(page, 'No doses yet')).toBeVisible();
  await button(page, 'Resume').click();
  await button(dialog(page), 'Resume').click();
  await button(page, /^Today, 08:00/).click();
  await button(dialog(page), 'Mark as taken').click();

  await button(page, 'Delete').click();
  await expect(dialog(page)).toContainText(WARNING);
  await button(dialog(page), 'Delete').click();
  await expect(text(page, 'No medications yet')).toBeVisible();
  await button(page, 'Dose history').click();
  await expect(button(page, /^Tacrolimus/)).toHaveText([/3\smg · Today, 08:00.*Taken/]);
});

test('a dose change goes from the doctor to the reminders only when the patient saves it', async ({
  clinic,
}) => {
  const { patient, doctor, linkId } = await clinic.linkedPair();
  const medicationId = await prescribe(clinic, patient, { times: ['08:00', '20:00'] });
  const [page, doctors] = await Promise.all([clinic.phoneOf(patient), clinic.phoneOf(doctor)]);

  await doctors.goto(`/chat/${linkId}/instructions`);
  await button(doctors, 'New instruction').first().click();
  await choice(doctors, 'Dose change').click();
  await button(doctors, /^Choose a medication/).click();
  await dialog(doctors).getByText('Tacrolimus').click();
  await field(doctors, 'New amount at 08:00').fill('3');
  await button(doctors, 'Send instruction').click();

  await tab(page, 'Chat').click();
  await button(page, 'Acknowledge').click();
  for (const side of [page, doctors])
    await expect(text(side, 'Acknowledged, not applied yet')).toBeVisible();
  await tab(page, 'Home').click();
  await expect(text(page, 'your reminders still use the old one')).toBeVisible();
  await expect(group(page, 'Today, 08:00')).toContainText('2 mg');

  await tab(page, 'Chat').click();
  await button(page, 'Update my medication').click();
  await expect(field(page, 'Dose 1')).toHaveValue('3');
  await button(page, 'Save').click();
  await expect(dialog(page)).toContainText(WARNING);
  await expect(group(page, 'Now')).toContainText('08:00 · 2 mg20:00 · 2 mg');
  await expect(group(page, 'New')).toContainText('08:00 · 3 mg20:00 · 2 mg');
  await button(dialog(page), 'Save the change').click();

  for (const side of [page, doctors])
    await expect(text(side, 'Acknowledged and applied')).toBeVisible();
  await tab(page, 'Home').click();
  await expect(group(page, 'Today, 08:00')).toContainText('3 mg');

  await test.step('an order that is replaced while the editor is open cannot be saved', async () => {
    const order = (amount: number) => {
      const doses = [{ slotKey: 't0', time: '08:00', previousAmount: 3, amount }];
      const doseChange = { medicationId, name: 'Tacrolimus', doseUnit: 'mg', doses };
      return instruct(doctor, linkId, { type: 'dose_change', doseChange });
    };
    await tab(page, 'Chat').click();
    await order(50);
    await button(page, 'Acknowledge').click();
    await button(page, 'Update my medication').click();
    await expect(field(page, 'Dose')).toHaveValue('50');
    await order(5);
    await expect(tab(page, 'Chat, 1 new')).toBeVisible();
    await button(page, 'Save').click();
    await button(dialog(page), 'Save the change').click();
    await expect(dialog(page)).toContainText('This instruction is no longer current');
  });
});

test('on a lab day tacrolimus waits for the blood test', async ({ clinic }) => {
  const { patient, doctor, linkId } = await clinic.linkedPair();
  await prescribe(clinic, patient, { name: 'Адваграф' });
  await prescribe(clinic, patient, { name: 'Prednisolone' });
  const order = { title: 'Trough level', testDate: '2027-03-01', isTacrolimusTest: true };
  await instruct(doctor, linkId, { type: 'test_order', ...order });
  const page = await clinic.phoneOf(patient);
  await expect(text(page, 'The morning dose of Адваграф waits')).toBeVisible();

  await clinic.advance(10 * MINUTE_MS);
  await expect(notification(page)).toContainText(
    '1 medication waits for the blood test. 1 medication is due.',
  );
  await button(notification(page), 'Take').click();
  await button(dialog(page), 'Done').click();
  const morning = group(page, 'Today, 08:00');
  await expect(morning).toContainText(/Prednisolone.*Taken.*Адваграф.*After the blood test/);

  await clinic.setTime('2027-03-01T07:30:00.500Z');
  await expect(morning).toHaveText(/^08:00Blood testАдваграф/);
  await button(page, 'Blood was drawn').click();
  const released = page.getByRole('group', { name: /^Today, 10:3/ });
  await expect(released).toContainText(/Due now.*Адваграф/);

  await clinic.advance(MINUTE_MS);
  await expect(notification(page)).toContainText('Time for your medication');
  await clinic.advance(30 * MINUTE_MS);
  await expect(notification(page)).toContainText('Have you taken your medication?');
  await clinic.advance(1.5 * HOUR_MS);
  await expect(released).toContainText('Missed');

  await test.step('the patient plans a test of their own', async () => {
    await button(page, 'Dismiss notifications').click();
    await tab(page, 'Labs').click();
    await button(page, 'Add').click();
    await button(dialog(page), /^Planned tacrolimus test/).click();
    await field(page, 'Day of the test').fill('2.3.2027');
    await button(dialog(page), 'Save').click();
    await tab(page, 'Home').click();
    await clinic.advance(5 * HOUR_MS);
    await expect(text(page, 'Blood test tomorrow')).toBeVisible();
  });
});

test('the doctor sees a dose missed while the phone is off, and both see the same adherence', async ({
  clinic,
}) => {
  const { patient, doctor } = await clinic.linkedPair();
  await prescribe(clinic, patient);
  const [page, doctors] = await Promise.all([clinic.phoneOf(patient), clinic.phoneOf(doctor)]);
  await button(page, 'Take Tacrolimus, 08:00').click();
  const row = button(doctors, /^Anna Lebedeva/);
  await expect(row).toContainText('100%');

  await page.close();
  await clinic.advance(2 * DAY_MS + 3 * HOUR_MS);
  await expect(row).toContainText('33%');
  await row.click();
  await choice(doctors, 'Meds').click();
  await expect(text(doctors, /2 missed/).first()).toBeVisible();

  const reopened = await clinic.launch(page.context());
  await openMedication(reopened, 'Tacrolimus');
  await expect(group(reopened, 'Adherence')).toContainText('33%Taken1Missed2Skipped0');
});
