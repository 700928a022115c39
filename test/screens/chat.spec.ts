import { randomUUID } from 'node:crypto';
import { DAY_MS, linkRoutes, messageRoutes } from '@glomera/shared';
import { uploadFile } from '../../apps/backend/test/harness/sample-files';
import { instruct, say } from '../e2e/support/chat';
import { button, choice, dialog, field, tab, text } from '../e2e/support/controls';
import { expect } from '../e2e/support/fixtures';
import { tour } from './support/fixtures';

const row = (scope, name: string) => scope.getByRole('button', { name });

tour('Chat and instructions', async ({ clinic, story, shoot, t }) => {
  const { words } = story;
  const { patient, doctor, linkId: threadId } = await story.recipient({ medications: 2 });
  const other = await story.patient({ displayName: words('Pavel Volkov', 'Павел Волков') });
  const otherId = await clinic.link(other, doctor);
  await say(other, otherId, words('May I take ibuprofen?', 'Можно ли мне принять ибупрофен?'));
  await instruct(doctor, threadId, {
    type: 'test_order',
    title: words('Repeat the tacrolimus level', 'Повторить анализ на такролимус'),
    testDate: '2027-03-08',
    isTacrolimusTest: true,
  });
  await clinic.advance(DAY_MS);
  const file = await uploadFile(patient, { threadId, name: words('Results.pdf', 'Анализы.pdf') });
  const body = { id: randomUUID(), attachmentId: file.id };
  await patient.call(messageRoutes.send, { params: { threadId }, body });
  const [patients, doctors] = await Promise.all([clinic.phoneOf(patient), clinic.phoneOf(doctor)]);

  await tab(patients, t('account.tabs.chat')).click();
  await button(patients, t('chat.composer.attach')).click();
  await row(dialog(patients), t('chat.trends.share')).click();
  await expect(button(dialog(patients), t('chat.composer.send'))).toBeVisible();
  await shoot(patients, 'share-trends');
  await button(dialog(patients), t('chat.composer.send')).click();

  await tab(doctors, t('account.tabs.chat')).click();
  await expect(row(doctors, t('chat.kind.trends'))).toBeVisible();
  await shoot(doctors, 'chats');
  await row(doctors, t('chat.kind.trends')).click();
  const answer = words(
    'Thank you. Your level is a little above target, so I am lowering the evening dose.',
    'Спасибо. Уровень немного выше целевого, поэтому снижаю вечернюю дозу.',
  );
  const sent = await say(doctor, threadId, answer);
  await button(doctors, t('chat.composer.attach')).click();
  await row(dialog(doctors), t('instructions.new')).click();
  await choice(doctors, t('instructions.type.dose_change')).click();
  await row(doctors, t('instructions.form.choose')).click();
  await choice(dialog(doctors), /^(Tacrolimus|Такролимус)/).click();
  await field(doctors, t('instructions.form.amount', { time: '20:00' })).fill('2');
  await shoot(doctors, 'new-instruction');
  await button(doctors, t('instructions.form.send')).click();

  await expect(text(patients, t('instructions.notAutomatic'))).toBeVisible();
  await shoot(patients, 'chat');
  await button(patients, t('instructions.acknowledge')).last().click();
  await expect(text(doctors, t('instructions.status.notApplied'))).toBeVisible();
  await doctors.context().setOffline(true);
  await row(doctors, answer).click();
  await button(dialog(doctors), t('common.edit')).click();
  await field(dialog(doctors), t('chat.message.text')).fill(words('Thank you.', 'Спасибо.'));
  await button(dialog(doctors), t('common.save')).click();
  await expect(text(doctors, t('chat.status.sending'))).toBeVisible();
  await doctor.call(messageRoutes.edit, { params: sent, body: { revision: 2, body: answer } });
  await doctors.context().setOffline(false);
  await expect(text(doctors, t('errors.message_changed'))).toBeVisible();
  await shoot(doctors, 'chat-doctor');
  await tab(doctors, t('account.tabs.patients')).click();
  await button(doctors, t('sync.refused', { count: 1 })).click();
  // Until the sheet has loaded, the only such button is that of a toast.
  await expect(dialog(doctors)).toContainText(t('errors.message_changed'));
  await button(dialog(doctors), t('chat.alert.open')).last().click();
  await button(doctors, t('common.retry')).click();
  await expect(row(patients, answer)).toBeHidden();
  await row(patients, t('instructions.title')).first().click();
  await shoot(patients, 'instructions');

  await button(patients, t('common.back')).click();
  await doctor.call(linkRoutes.end, { params: { linkId: threadId } });
  await expect(text(patients, t('chat.ended.message'))).toBeVisible();
  await shoot(patients, 'chat-ended');
});
