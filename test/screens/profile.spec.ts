import { DAY_MS, inviteRoutes, linkRoutes } from '@glomera/shared';
import { button, dialog, field, tab, text } from '../e2e/support/controls';
import { expect } from '../e2e/support/fixtures';
import { tour } from './support/fixtures';

tour('linking and Profile', async ({ clinic, story, shoot, t }) => {
  const [patient, doctor] = await Promise.all([story.patient(), story.doctor()]);
  const invite = await doctor.call(inviteRoutes.create);
  const request = await patient.call(linkRoutes.request, { body: { code: invite.code } });
  const [page, doctors] = await Promise.all([clinic.phoneOf(patient), clinic.phoneOf(doctor)]);
  const row = (title: string) => button(page, new RegExp(`^${title}`));

  await button(doctors, t('links.invite.generate')).click();
  const code = await doctors.getByTestId('invite-code').innerText();
  await shoot(doctors, 'invite-code');
  await button(dialog(doctors), t('common.close')).click();

  await tab(page, t('account.tabs.profile')).click();
  await row(t('links.myDoctor')).click();
  await expect(button(page, t('links.pending.withdraw'))).toBeVisible();
  await doctor.call(linkRoutes.end, { params: { linkId: request.id } });
  await expect(text(page, t('links.closed.title'))).toBeVisible();
  await field(page, t('links.inviteCode')).fill(code);
  await shoot(page, 'link-declined');
  await button(page, t('common.continue')).click();
  await expect(dialog(page)).toBeVisible();
  await shoot(page, 'link-confirm');
  await button(page, t('links.preview.action')).click();
  await expect(text(page, t('links.pending.title'))).toBeVisible();
  await shoot(page, 'link-waiting');
  await button(doctors, t('links.request.accept')).click();
  await expect(button(page, t('links.end.action'))).toBeVisible();
  await shoot(page, 'my-doctor');

  await tab(doctors, t('account.tabs.profile')).click();
  await shoot(doctors, 'profile-doctor');
  await button(page, t('common.back')).click();
  await shoot(page, 'profile');
  await row(t('profile.birthDate.title')).click();
  await button(page, t('common.picker.openCalendar')).click();
  await shoot(page, 'date-picker');

  await clinic.advance(31 * DAY_MS);
  await page.reload();
  await expect(text(page, t('account.expired.title'))).toBeVisible();
  await shoot(page, 'sign-in-again');
});
