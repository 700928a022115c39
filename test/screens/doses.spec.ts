import { HOUR_MS, MINUTE_MS, unchangedDoses } from '@glomera/shared';
import { instruct } from '../../apps/backend/test/harness/chat';
import { button, choice, dialog, field, tab, text } from '../e2e/support/controls';
import { notification, prescribe } from '../e2e/support/doses';
import { expect } from '../e2e/support/fixtures';
import { tour } from './support/fixtures';

const starting = (words: string) => new RegExp(`^${words}`);

tour('A first medication', async ({ clinic, story, shoot, t }) => {
  const phone = { notifications: 'askable', timezoneId: 'Asia/Novosibirsk' } as const;
  const patient = await story.patient();
  const name = story.words('Prednisolone', 'Преднизолон');
  const page = await clinic.phoneOf(patient, phone);
  await tab(page, t('account.tabs.meds')).click();
  await shoot(page, 'meds-empty');
  await button(page, t('meds.add')).last().click();
  await field(page, t('meds.editor.name')).fill(story.words('Pr', 'Пр'));
  await shoot(page, 'med-editor');

  await button(page, name).click();
  await field(page, t('meds.editor.dose')).fill('10');
  await choice(page, t('meds.editor.scheduleType.weekdays')).click();
  await button(page, t('meds.editor.addTime')).click();
  await page.getByRole('switch', { name: t('meds.editor.amountsDiffer') }).click();
  await button(page, t('meds.editor.addStep')).click();
  await button(page, t('common.save')).click();
  await shoot(page, 'med-editor-full');

  await choice(page, t('meds.editor.scheduleType.times')).click();
  await button(page, t('meds.editor.removeStep', { number: 1 })).click();
  await button(page, t('common.save')).click();
  await expect(dialog(page)).toBeVisible();
  await shoot(page, 'reminders-request');
  await button(dialog(page), t('reminders.ask.later')).click();
  await tab(page, t('account.tabs.home')).click();
  await shoot(page, 'home-new-zone');

  await button(page, t('doses.zone.keep')).click();
  await clinic.advance(3 * HOUR_MS);
  await tab(page, t('account.tabs.meds')).click();
  await button(page, starting(name)).click();
  await button(page, t('meds.pause.action')).click();
  await expect(dialog(page)).toBeVisible();
  await shoot(page, 'med-pause');
  await button(dialog(page), t('meds.pause.action')).click();
  await tab(page, t('account.tabs.home')).click();
  await expect(text(page, t('doses.sincePaused'))).toHaveCount(1);
  await prescribe(clinic, patient, { name: story.words('Prograf', 'Програф'), times: ['21:00'] });
  await expect(text(page, t('doses.rest.changedTitle'))).toBeVisible();
  await shoot(page, 'home-missed-dose');
  await button(page, t('doses.actOn', { action: t('doses.take'), name, time: '08:00' })).click();
  await shoot(page, 'late-dose');
});

tour('Twelve medications', async ({ clinic, story, shoot, t }) => {
  const { patient, doctor, linkId, medications } = await story.recipient({
    medications: 12,
    days: 30,
  });
  const tacrolimus = medications[0]!;
  const page = await clinic.phoneOf(patient);
  await tab(page, t('account.tabs.profile')).click();
  await button(page, starting(t('reminders.title'))).click();
  await expect(text(page, starting(t('reminders.setUntil', { when: '.+' })))).toBeVisible();
  await shoot(page, 'reminders');

  await tab(page, t('account.tabs.meds')).click();
  await button(page, starting(tacrolimus.name)).click();
  await button(page, starting(t('meds.supply.title'))).click();
  await field(page, t('meds.supply.pieces')).fill('28');
  await field(page, t('meds.supply.perPiece')).fill('1');
  await shoot(page, 'med-supply');
  await button(dialog(page), t('common.save')).click();
  await expect(dialog(page)).toBeHidden();
  await shoot(page, 'med-detail');
  await button(page, t('common.back')).click();
  await shoot(page, 'meds');

  await tab(page, t('account.tabs.home')).click();
  await expect(text(page, starting(t('meds.supply.low', { day: '6\u00a0' })))).toBeVisible();
  await clinic.advance(10 * MINUTE_MS);
  await expect(notification(page)).toBeVisible();
  await shoot(page, 'home-twelve-medications');
  await button(notification(page), t('doses.take')).click();
  await expect(dialog(page)).toBeVisible();
  await shoot(page, 'reminder-answered');
  await button(dialog(page), t('common.done')).click();

  const doseChange = unchangedDoses(tacrolimus, '2027-03-01');
  doseChange.doses[1]!.amount = 2;
  const title = tacrolimus.name;
  await instruct(doctor, linkId, { type: 'dose_change', title, doseChange });
  await tab(page, t('account.tabs.chat')).click();
  await button(page, t('instructions.acknowledge')).click();
  await instruct(doctor, linkId, {
    type: 'test_order',
    title,
    testDate: '2027-03-02',
    isTacrolimusTest: true,
  });
  await button(page, t('meds.order.apply')).click();
  await shoot(page, 'med-editor-order');
  await button(page, t('common.save')).click();
  await expect(dialog(page)).toBeVisible();
  await shoot(page, 'med-dose-warning');
  await button(dialog(page), t('common.cancel')).click();

  await tab(page, t('account.tabs.home')).click();
  await clinic.advance(24 * HOUR_MS);
  await button(page, 'Dismiss notifications').click();
  await shoot(page, 'home-lab-day');
  await text(page, t('doses.missedDetail')).click();
  await shoot(page, 'doses-today');
});
