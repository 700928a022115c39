import { DAY_MS, recordRoutes } from '@glomera/shared';
import { button, choice, dialog, setForeground, text } from './support/controls';
import { expect, test } from './support/fixtures';

test(
  'a day has one mark, which a second tap replaces',
  { tag: '@check-07' },
  async ({ clinic }) => {
    const patient = await clinic.patient();
    const page = await clinic.phoneOf(patient);
    const marks = async () => {
      const params = { patientId: patient.id };
      const { items } = await patient.call(recordRoutes.wellbeing.list, { params, query: {} });
      return items.map(({ day, level }) => `${day} ${level}`);
    };

    await choice(page, 'Good').click();
    await choice(page, 'Bad').click();
    await expect(page.getByRole('radio', { checked: true })).toHaveAccessibleName('Bad');
    await expect.poll(marks).toEqual(['2027-03-01 bad']);

    await test.step('the app resumes on Tuesday, and a tap marks Tuesday', async () => {
      await setForeground(page, false);
      await clinic.advance(DAY_MS);
      await setForeground(page, true);
      await expect(text(page, 'Tuesday, 2 March')).toBeVisible();
      await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
      await choice(page, 'Normal').click();
      await expect.poll(marks).toEqual(['2027-03-02 normal', '2027-03-01 bad']);
    });

    await test.step('the calendar changes and deletes any day’s mark', async () => {
      await button(page, 'Well-being calendar').click();
      await button(page, '1 March 2027, Bad').click();
      await choice(dialog(page), 'Good').click();
      await button(page, '2 March 2027, Normal').click();
      await button(dialog(page), 'Delete the mark').click();
      await expect.poll(marks).toEqual(['2027-03-01 good']);
    });
  },
);
