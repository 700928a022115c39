import { linkRoutes } from '@glomera/shared';
import { pdfBytes } from '../../apps/backend/test/harness/sample-files';
import { bubble, changesOf, instruct, openDoctorsThread, say, write } from './support/chat';
import { button, choice, dialog, field, tab, text } from './support/controls';
import { egfrRecord, expect, test, wellbeingRecord } from './support/fixtures';

const MARKUP = '<img src=x onerror="x()"> <b>bold</b> &amp; {{count}} 👩🏽‍⚕️';

async function sendFile(page, source: RegExp, file) {
  await button(page, 'Attach').click();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(dialog(page), source).click(),
  ]);
  await chooser.setFiles(file);
  await button(dialog(page), 'Send').click();
}

test('a patient and a doctor talk, online and off', async ({ clinic }) => {
  const { patient, doctor, linkId } = await clinic.linkedPair();
  const result = egfrRecord({ measuredAt: '2027-02-20T08:00:00.000Z' });
  await patient.push(result, wellbeingRecord(patient.id, 'good'));
  const [patients, doctors] = await Promise.all([clinic.phoneOf(patient), clinic.phoneOf(doctor)]);

  await test.step('text arrives as typed, with an alert and a badge, and is read', async () => {
    await tab(patients, 'Chat').click();
    await expect(text(patients, 'Chat is not for emergencies')).toBeVisible();
    await Promise.all([
      expect(text(doctors, 'New message')).toBeVisible(),
      write(patients, MARKUP),
    ]);
    await expect(tab(doctors, 'Chat, 1 new')).toBeVisible();
    await expect(bubble(patients, MARKUP)).toContainText('Sent');
    await openDoctorsThread(doctors);
    await expect(bubble(doctors, MARKUP)).toBeVisible();
    await expect(bubble(patients, MARKUP)).toContainText('Read');
    await expect(tab(doctors, 'new')).toBeHidden();
  });

  await test.step('an edit and a deletion show on the other side', async () => {
    await bubble(patients, MARKUP).click();
    await button(dialog(patients), 'Edit').click();
    await field(dialog(patients), 'Text').fill('Good morning');
    await button(dialog(patients), 'Save').click();
    await expect(bubble(doctors, 'Good morning')).toContainText('Edited');
    await bubble(patients, 'Good morning').click();
    await button(dialog(patients), 'Delete').click();
    await expect(dialog(patients)).toContainText('Delete this message?');
    await button(dialog(patients), 'Delete').click();
    await expect(text(doctors, 'Message deleted')).toBeVisible();
  });

  await test.step('a photo, a PDF and trends open for the doctor', async () => {
    const buffer = await patients.screenshot();
    await sendFile(patients, /^Choose from gallery/, {
      name: 'a.png',
      mimeType: 'image/png',
      buffer,
    });
    await button(doctors, 'Photo 1').click();
    await button(dialog(doctors), 'Close').click();

    const pdf = { name: 'Выписка.pdf', mimeType: 'application/pdf', buffer: pdfBytes() };
    await sendFile(patients, /^Choose a PDF/, pdf);
    await Promise.all([doctors.context().waitForEvent('page'), button(doctors, pdf.name).click()]);

    await button(patients, 'Attach').click();
    await button(dialog(patients), /^Share trends/).click();
    await expect(dialog(patients)).toContainText('2 Dec 2026 – 1 Mar 2027');
    await button(dialog(patients), 'Send').click();
    await button(doctors, /^Trends · 90 days eGFR 68 Adherence — Well-being Good/).click();
    await expect(dialog(doctors)).toContainText('No doses were due in this period.');
    await button(dialog(doctors), 'Close').click();
  });

  await test.step('history, the outbox and the draft outlast a restart offline', async () => {
    await patients.context().setOffline(true);
    for (const words of ['First', 'Second']) await write(patients, words);
    await field(patients, 'Message').fill('я'.repeat(4001));
    await expect(text(patients, 'This one has 4001')).toBeVisible();
    await field(patients, 'Message').fill('я'.repeat(4000));
    // Writes take turns, so once a later one shows, the draft is saved.
    await tab(patients, 'Home').click();
    await choice(patients, 'Normal').click();
    await expect(text(patients, '3 changes not sent yet')).toBeVisible();
    await patients.goto('/chat');
    await expect(bubble(patients, 'Second')).toContainText('Sending');
    await expect(button(patients, /^Trends/)).toBeVisible();
    await button(patients, 'Send').click();

    await patients.context().setOffline(false);
    await expect(text(doctors, 'я'.repeat(4000))).toBeInViewport();
    const { messages } = await changesOf(doctor, linkId);
    const inOrder = messages.sort((one, other) => one.position - other.position);
    expect(inOrder.slice(4).map(({ body }) => body)).toEqual(['First', 'Second', 'я'.repeat(4000)]);
  });
});

test('a long thread holds its end, pages back, and closes with its link', async ({ clinic }) => {
  const { patient, doctor, linkId } = await clinic.linkedPair();
  await instruct(doctor, linkId, { title: 'The very first' });
  for (let number = 1; number <= 120; number += 1) await say(patient, linkId, `Note ${number}.`);
  const [patients, doctors] = await Promise.all([clinic.phoneOf(patient), clinic.phoneOf(doctor)]);
  await tab(patients, 'Chat').click();
  await button(doctors, /^Anna Lebedeva/).click();
  await button(doctors, /^Chat/).click();
  await expect(bubble(doctors, 'Note 120.')).toBeInViewport({ ratio: 1 });
  await expect(bubble(patients, 'Note 120.')).toContainText('Read');

  await test.step('the last message stays in view when a keyboard takes the room', async () => {
    await patients.setViewportSize({ width: 390, height: 480 });
    await expect(field(patients, 'Message')).toBeInViewport({ ratio: 1 });
    await expect(bubble(patients, 'Note 120.')).toBeInViewport({ ratio: 1 });
  });

  await test.step('a message that comes while the reader is far back stays unread', async () => {
    await doctors.mouse.move(200, 400);
    await expect(async () => {
      await doctors.mouse.wheel(0, -3000);
      await expect(text(doctors, 'The very first')).toBeInViewport({ timeout: 200 });
    }).toPass({ intervals: [0] });
    await say(patient, linkId, 'One more thing');
    const toLatest = button(doctors, 'Go to the latest message, 1 new');
    await expect(toLatest).toBeVisible();
    await expect(bubble(patients, 'One more thing')).toContainText('Sent');
    await expect(text(doctors, 'The very first')).toBeInViewport();
    await toLatest.click();
    await expect(bubble(doctors, 'One more thing')).toBeInViewport();
    await expect(bubble(patients, 'One more thing')).toContainText('Read');
  });

  await patient.call(linkRoutes.end, { params: { linkId } });
  await expect(text(patients, 'Your link with Irina Orlova has ended')).toBeVisible();
  await expect(field(patients, 'Invite code')).toBeVisible();
  await button(patients, /^Instructions/).click();
  await expect(text(patients, 'The very first')).toBeVisible();

  await expect(text(doctors, 'This chat is closed')).toBeVisible();
  await expect(doctors.locator('body')).not.toContainText(/Anna|One more thing/);
  const threadUrl = doctors.url();
  await button(doctors, 'Back').click();
  await expect(text(doctors, 'You no longer have access')).toBeVisible();
  await doctors.context().setOffline(true);
  await doctors.goto(threadUrl);
  await expect(text(doctors, 'This chat is closed')).toBeVisible();
});
