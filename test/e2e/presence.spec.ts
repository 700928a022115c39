import { HEARTBEAT_EVERY_MS, OFFLINE_AFTER_MS } from '@glomera/shared';
import { setForeground, tab, text } from './support/controls';
import { expect, test } from './support/fixtures';

const ONLINE = /^Online$/;
const OFFLINE = /^Offline · last seen \d\d:\d\d$/;

async function watchedDoctor(clinic) {
  const { patient, doctor } = await clinic.linkedPair();
  const [patients, doctors] = await Promise.all([clinic.phoneOf(patient), clinic.phoneOf(doctor)]);
  await tab(patients, 'Chat').click();
  await expect(text(patients, ONLINE)).toBeVisible();
  return { patients, doctors };
}

test.describe('the doctor shows as offline', { tag: '@check-11' }, () => {
  test('at once when they leave or close the app', async ({ clinic }) => {
    const { patients, doctors } = await watchedDoctor(clinic);
    await setForeground(doctors, false);
    await expect(text(patients, OFFLINE)).toBeVisible();
    await setForeground(doctors, true);
    await expect(text(patients, ONLINE)).toBeVisible();

    await doctors.close();
    await expect(text(patients, OFFLINE)).toBeVisible();
  });

  test('60 seconds after their connection goes silent', async ({ clinic }) => {
    const { patients, doctors } = await watchedDoctor(clinic);
    const line = { isSilent: false, events: [] as string[] };
    await doctors.routeWebSocket('**/socket', (phone) => {
      const server = phone.connectToServer();
      // The server is never told of a close, as when a phone loses its signal.
      phone.onClose(() => undefined);
      phone.onMessage((frame) => line.isSilent || server.send(frame));
      server.onMessage((frame) => {
        line.events.push(JSON.parse(frame).event);
        if (!line.isSilent) phone.send(frame);
      });
    });
    await doctors.reload();
    await tab(doctors, 'Chat').click();
    await expect(doctors.getByRole('button', { name: /Online$/ })).toBeVisible();

    for (let heartbeats = 0; heartbeats < 4; heartbeats += 1) {
      line.events = [];
      await clinic.advance(HEARTBEAT_EVERY_MS);
      await expect.poll(() => line.events).toContain('reply');
    }
    await expect(text(patients, ONLINE)).toBeVisible();

    line.isSilent = true;
    await clinic.advance(OFFLINE_AFTER_MS);
    await expect(text(patients, OFFLINE)).toBeVisible();
  });
});
