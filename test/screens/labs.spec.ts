import { targetRoutes } from '@glomera/shared';
import type { Page } from '@playwright/test';
import { button, choice, dialog, field, tab, text } from '../e2e/support/controls';
import { expect } from '../e2e/support/fixtures';
import { scanPhoto } from '../e2e/support/photos';
import { tour } from './support/fixtures';

const option = (page: Page, title: string) => button(dialog(page), new RegExp(`^${title}`));

tour('Labs and vitals', async ({ clinic, story, shoot, t }) => {
  const { patient, doctor } = await story.recipient({ days: 100, medications: 1 });
  const params = { patientId: patient.id, from: '2026-11-02' };
  await doctor.call(targetRoutes.set, { params, body: { min: 5, max: 8 } });
  const page = await clinic.phoneOf(patient);
  await tab(page, t('account.tabs.labs')).click();
  await expect(text(page, t('labs.standing.within'))).toBeVisible();
  await shoot(page, 'labs');
  await button(page, new RegExp(`^${t('labs.type.urinalysis')}`))
    .first()
    .click();
  await shoot(page, 'lab-urinalysis');
  await button(page, t('common.edit')).click();
  await field(page, t('labs.measure.protein')).fill('300');
  await button(page, t('common.save')).click();
  await shoot(page, 'lab-editor-urinalysis');
  await choice(page, t('labs.unit.mgdl')).click();
  await button(page, t('common.save')).click();
  await expect(button(page, t('labs.delete'))).toBeVisible();
  await button(page, t('common.back')).click();
  await choice(page, t('labs.type.cbc')).click();
  await shoot(page, 'labs-blood-count');

  await choice(page, t('vitals.title')).click();
  await shoot(page, 'vitals');
  await button(page, new RegExp(`^${t('vitals.type.pressure')}`))
    .first()
    .click();
  await shoot(page, 'vitals-pressure');
  await button(page, t('common.add')).click();
  await shoot(page, 'vital-editor');
});

tour('A first result, with files', async ({ clinic, story, shoot, t }) => {
  const page = await clinic.phoneOf(await story.patient());
  const add = async (type: 'tacrolimus' | 'other' | 'ultrasound') => {
    await button(page, t('labs.add')).click();
    if (type === 'tacrolimus') await shoot(page, 'labs-add');
    await option(page, t(`labs.type.${type}`)).click();
  };
  const attach = async (source: 'gallery' | 'pdf', file: Awaited<ReturnType<typeof scanPhoto>>) => {
    await button(page, t('files.add')).click();
    const chooser = page.waitForEvent('filechooser');
    await option(page, t(`files.source.${source}.title`)).click();
    await (await chooser).setFiles(file);
  };
  await tab(page, t('account.tabs.labs')).click();
  await shoot(page, 'labs-empty');
  for (const type of ['tacrolimus', 'other'] as const) {
    await add(type);
    await shoot(page, `lab-editor-${type}`);
    await button(page, t('common.back')).click();
  }

  await page.context().setOffline(true);
  await add('ultrasound');
  await attach('gallery', await scanPhoto(page));
  const name = story.words('Ultrasound report.pdf', 'Протокол УЗИ.pdf');
  await attach('pdf', { name, mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.4') });
  await field(page, t('labs.conclusion')).fill(
    story.words(
      'Graft 112 × 54 mm. No hydronephrosis. Resistive index 0.66.',
      'Трансплантат 112 × 54 мм. ЧЛС не расширена. Индекс резистентности 0,66.',
    ),
  );
  await expect(text(page, name)).toBeVisible();
  await shoot(page, 'lab-editor-ultrasound');
  await button(page, t('common.save')).click();
  await expect(text(page, t('files.state.queued'))).toHaveCount(2);
  await shoot(page, 'lab-ultrasound-offline');
  await page.getByRole('button', { name: t('files.photo', { number: 1 }) }).click();
  await shoot(page, 'file-viewer');
});
