import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { LIMITS } from '@glomera/shared';
import type { Page } from '@playwright/test';
import { pdfBytes } from '../../apps/backend/test/harness/sample-files';
import { button, choice, dialog, field, tab, text } from './support/controls';
import { expect, test } from './support/fixtures';
import { cameraPhoto, inspectPhoto } from './support/photos';

const pdf = (name: string, buffer = pdfBytes()) => ({ name, mimeType: 'application/pdf', buffer });

async function startUltrasound(page: Page) {
  await tab(page, 'Labs').click();
  await button(page, 'Add a result').click();
  await button(dialog(page), /^Ultrasound/).click();
}

async function attach(page: Page, source: RegExp, files: ReturnType<typeof pdf>[]) {
  await button(page, 'Add a photo or PDF').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, source).click();
  await (await chooser).setFiles(files);
}

async function openUltrasoundAsDoctor(page: Page) {
  await button(page, /^Anna Lebedeva/).click();
  await choice(page, 'Labs').click();
  await button(page, /^Ultrasound/).click();
}

test(
  'a photo taken offline waits through a restart, and reaches the doctor upright with no location',
  { tag: '@check-09' },
  async ({ clinic, backend }) => {
    const { patient, doctor } = await clinic.linkedPair();
    const page = await clinic.phoneOf(patient);
    await page.context().grantPermissions(['camera']);
    await page.context().setOffline(true);
    await startUltrasound(page);
    await attach(page, /^Take a photo/, [await cameraPhoto(page)]);
    await field(page, 'Conclusion').fill('No hydronephrosis');
    await button(page, 'Save').click();
    await expect(text(page, 'Queued')).toBeVisible();

    await page.reload();
    await expect(text(page, 'Queued')).toBeVisible();
    await page.context().setOffline(false);
    await expect(text(page, 'Done')).toBeVisible();

    const doctors = await clinic.phoneOf(doctor);
    await openUltrasoundAsDoctor(doctors);
    await expect(text(doctors, 'No hydronephrosis')).toBeVisible();
    await button(doctors, 'Photo 1').click();
    const photo = dialog(doctors).getByRole('img', { name: 'Photo 1' });
    await expect(photo).toHaveJSProperty('naturalHeight', 400);
    await button(doctors, 'Zoom in').click();
    await expect.poll(async () => (await photo.boundingBox())?.width).toBe(780);

    const folder = join(backend.filesDirectory, patient.id);
    const stored = await readFile(join(folder, (await readdir(folder))[0]));
    expect(stored.includes('Exif')).toBe(false);
    expect(await inspectPhoto(page, stored)).toEqual({
      width: 300,
      height: 400,
      isDarkOnTop: true,
    });

    await button(page, 'Delete result').click();
    await button(dialog(page), 'Delete').click();
    await expect.poll(() => readdir(folder)).toEqual([]);
  },
);

test('a failed PDF is still uploading for the doctor, and opens after Retry', async ({
  clinic,
}) => {
  const { patient, doctor } = await clinic.linkedPair();
  const [page, doctors] = await Promise.all([clinic.phoneOf(patient), clinic.phoneOf(doctor)]);
  await page.route('**/content', (transfer) => transfer.abort());
  await startUltrasound(page);
  await attach(page, /^Choose a PDF/, [pdf('УЗИ почки.pdf')]);
  await button(page, 'Save').click();
  await expect(async () => {
    await clinic.advance(5000);
    await expect(button(page, 'УЗИ почки.pdf, Failed')).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });
  await openUltrasoundAsDoctor(doctors);
  await expect(text(doctors, 'Still uploading')).toBeVisible();

  await page.route('**/content', async (transfer) => {
    await expect(button(page, 'УЗИ почки.pdf, Uploading')).toContainText('0%');
    await transfer.continue();
  });
  await button(page, 'Retry: УЗИ почки.pdf').click();
  await expect(text(page, 'Done')).toBeVisible();
  const opened = doctors.context().waitForEvent('page');
  await button(doctors, 'УЗИ почки.pdf').click();
  await opened;
});

test('each file that cannot be added is named with its cause, and the rest stay', async ({
  clinic,
}) => {
  const page = await clinic.phoneOf(await clinic.patient());
  await startUltrasound(page);
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Add at least one photo or PDF');

  await button(page, 'Add a photo or PDF').click();
  await button(page, /^Take a photo/).click();
  await expect(dialog(page)).toContainText('No access to the camera');
  await expect(button(page, 'Open settings')).toBeVisible();
  await button(page, 'Cancel').click();

  const notes = { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('plain text') };
  await attach(page, /^Choose from gallery/, [notes, await cameraPhoto(page)]);
  await expect(dialog(page)).toContainText(/1 file was not added.*photo.*PDF/);
  await button(page, 'OK').click();

  await attach(page, /^Choose a PDF/, [
    pdf('large.pdf', pdfBytes(LIMITS.attachmentBytes + 1)),
    pdf('empty.pdf', Buffer.alloc(0)),
    ...Array.from({ length: 10 }, (_, index) => pdf(`page ${index + 1}.pdf`)),
  ]);
  await expect(dialog(page)).toContainText(
    /3 files were not added.*large\.pdf: .*15\sMB.*empty\.pdf: .*empty.*room for only 9 files/s,
  );
  await button(page, 'OK').click();
  await expect(text(page, 'A result can have up to 10 files')).toBeVisible();
  await button(page, 'Remove file 10').click();
  await button(page, 'Save').click();
  await expect(text(page, 'Done')).toHaveCount(9);

  await button(page, 'Photo 1, Done').click();
  await dialog(page).getByRole('img', { name: 'Photo 1' }).hover();
  await page.mouse.down();
  await page.mouse.move(20, 450, { steps: 4 });
  await page.mouse.up();
  await expect(dialog(page)).toContainText(/2 of 9.*page 1\.pdf/);

  await button(dialog(page), 'Close').click();
  await button(page, 'Edit').click();
  await button(page, 'Remove file 9').click();
  await button(page, 'Save').click();
  await expect(button(page, 'Delete result')).toBeVisible();
  await expect(text(page, 'Done')).toHaveCount(8);
});
