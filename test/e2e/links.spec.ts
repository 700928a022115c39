import { button, choice, dialog, field, tab, text } from './support/controls';
import { expect, test } from './support/fixtures';

test('a patient links by code, the doctor accepts, and the patient ends it', async ({ clinic }) => {
  const [patient, doctor] = await Promise.all([clinic.patient(), clinic.doctor()]);
  const [anna, irina] = await Promise.all([clinic.phoneOf(patient), clinic.phoneOf(doctor)]);

  await choice(anna, 'Critical').click();
  await expect(text(anna, 'no doctor has been told')).toBeVisible();

  await button(irina, 'Generate invite code').click();
  const code = await irina.getByTestId('invite-code').innerText();
  await button(dialog(irina), 'Close').click();

  await tab(anna, 'Chat').click();
  await field(anna, 'Invite code').fill(code === 'AAAAAA' ? 'CCCCCC' : 'AAAAAA');
  await button(anna, 'Continue').click();
  await expect(anna.getByRole('alert')).toContainText('This code is unknown, used or expired');
  await field(anna, 'Invite code').fill(` ${code.slice(0, 3)} ${code.slice(3)}`.toLowerCase());
  await button(anna, 'Continue').click();
  await expect(dialog(anna)).toContainText(doctor.user.email);
  await expect(dialog(anna)).toContainText('A linked doctor sees');
  await button(anna, 'Send request').click();
  await expect(text(anna, 'Waiting for the doctor')).toBeVisible();

  await expect(text(irina, patient.user.email)).toBeVisible();
  await expect(irina.getByTestId('patient-row')).toHaveCount(0);
  await button(irina, 'Accept').click();
  await expect(irina.getByTestId('patient-row')).toContainText('Critical');
  await expect(field(anna, 'Message')).toBeVisible();

  await tab(anna, 'Profile').click();
  await button(anna, /^My doctor/).click();
  await button(anna, 'End link').click();
  await button(dialog(anna), 'End link').click();
  await expect(field(anna, 'Invite code')).toBeVisible();
  await expect(irina.getByTestId('patient-row')).toHaveCount(0);

  await tab(anna, 'Home').click();
  await expect(choice(anna, 'Critical')).toBeChecked();
});
