import { recordRoutes } from '@glomera/shared';
import { changesOf, openDoctorsThread } from './support/chat';
import { button, choice, dialog, field, tab, text } from './support/controls';
import { expect, medicationRecord, test } from './support/fixtures';

test(
  'a dose change is acknowledged and changes no medication',
  { tag: '@check-10' },
  async ({ clinic }) => {
    const { patient, doctor, linkId } = await clinic.linkedPair();
    const tacrolimus = medicationRecord();
    await patient.push(tacrolimus);
    const params = { patientId: patient.id, id: tacrolimus.id };
    const before = await patient.call(recordRoutes.medication.read, { params });
    const status = async () => (await changesOf(doctor, linkId)).messages[0].instruction?.status;
    const [patients, doctors] = await Promise.all([
      clinic.phoneOf(patient),
      clinic.phoneOf(doctor),
    ]);
    const card = (page, name = 'Tacrolimus: new dose') => page.getByRole('group', { name });

    await openDoctorsThread(doctors);
    await button(doctors, 'Attach').click();
    await button(dialog(doctors), /^New instruction/).click();
    await choice(doctors, 'Dose change').click();
    await button(doctors, /^Choose a medication/).click();
    await choice(dialog(doctors), /^Tacrolimus/).click();
    await field(doctors, 'New amount at 08:00').fill('15');
    await button(doctors, 'Send instruction').click();
    await expect(dialog(doctors)).toContainText('Check the amounts');
    await button(dialog(doctors), 'Cancel').click();
    await field(doctors, 'New amount at 08:00').fill('1,5');
    await button(doctors, 'Send instruction').click();
    await expect(card(doctors)).toContainText('Not acknowledged yet');

    await expect(button(patients, /^1 new instruction/)).toBeVisible();
    await tab(patients, 'Chat, 1 new').click();
    await expect(card(patients)).toContainText(/08:001\.5\smgwas 2\smg/);
    await patients.context().setOffline(true);
    await button(patients, 'Acknowledge').click();
    await expect(card(patients)).toContainText('Acknowledged');
    expect(await status()).toBe('open');
    await patients.context().setOffline(false);
    await expect(card(doctors)).toContainText('Acknowledged, not applied yet');
    expect(await status()).toBe('acknowledged');
    expect(await patient.call(recordRoutes.medication.read, { params })).toEqual(before);

    await test.step('an edit reopens it, and a withdrawal shows', async () => {
      await button(doctors, 'Instruction actions').click();
      await button(dialog(doctors), /^Edit/).click();
      await expect(field(doctors, 'New amount at 08:00')).toHaveValue('1.5');
      await field(doctors, 'Details').fill('From tomorrow.');
      await button(doctors, 'Send instruction').click();
      await expect(card(patients)).toContainText('From tomorrow.');
      await expect(button(patients, 'Acknowledge')).toBeInViewport();

      await button(doctors, 'Instruction actions').click();
      await button(dialog(doctors), 'Withdraw').click();
      await expect(dialog(doctors)).toContainText('Withdraw this instruction?');
      await button(dialog(doctors), 'Withdraw').click();
      await expect(card(patients)).toContainText('Withdrawn by the doctor');
      await expect(button(patients, 'Acknowledge')).toBeHidden();
    });

    await test.step('a test order carries its date into the list', async () => {
      await button(doctors, 'Instructions').click();
      await button(doctors, 'New instruction').click();
      await choice(doctors, 'Test order').click();
      await field(doctors, 'Date of the test').fill('2027-03-08');
      await field(doctors, 'Title').fill('Blood count');
      await button(doctors, 'Send instruction').click();
      await expect(field(doctors, 'Message')).toBeVisible();

      await expect(button(patients, 'Instructions, 1 new')).toBeVisible();
      await tab(patients, 'Home').click();
      await button(patients, /^1 new instruction/).click();
      await expect(text(patients, 'Withdrawn · 1')).toBeVisible();
      await expect(card(patients, 'Blood count')).toContainText(/Test on .*8\sMarch/);
      await button(patients, 'Acknowledge').click();
      await expect(text(patients, 'Acknowledged · 1')).toBeVisible();
      await button(patients, 'Back').click();
      await expect(field(patients, 'Message')).toBeVisible();
    });
  },
);
