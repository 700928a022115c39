import { randomUUID } from 'node:crypto';
import {
  instructionRoutes,
  inviteRoutes,
  linkRoutes,
  messageRoutes,
  recordRoutes,
} from '@glomera/shared';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createClinic } from './render-app';

const press = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

function expectListed(user, route, params, items) {
  return waitFor(async () =>
    expect((await user.call(route, { params, query: {} })).items).toMatchObject(items),
  );
}

it('takes a patient through every tab, an instruction, a reply and shared trends', async () => {
  const { patient, doctor, threadId } = await createClinic();
  const order = { id: randomUUID(), type: 'general', title: 'Drink more water' };
  await doctor.call(instructionRoutes.issue, { params: { threadId }, body: order });
  await patient.open('/home');

  await press('radio', 'Good');
  const params = { patientId: patient.id, threadId };
  await expectListed(doctor, recordRoutes.wellbeing.list, params, [{ level: 'good' }]);
  for (const [tab, words] of [
    ['Meds', /No medications/],
    ['Labs', /No results/],
    ['Profile', 'patient@example.test'],
  ]) {
    await press('tab', tab);
    await screen.findByText(words);
  }

  await press('tab', 'Chat, 1 new');
  await screen.findByText('Offline');
  await press('button', 'Acknowledge');
  await screen.findByText('Acknowledged');
  await type('Message', 'I will');
  await press('button', 'Send');
  await screen.findByText('12:00 · Sent');
  await press('button', 'Attach');
  await press('button', /Share trends/);
  await screen.findByText('No doses were due in this period.');
  fireEvent.press(screen.getByRole('button', { name: 'Send', disabled: false }));
  await screen.findByText('Trends · 90 days');

  await expectListed(doctor, messageRoutes.list, params, [
    { trends: { wellbeing: [{ day: '2027-03-01', level: 'good' }] } },
    { body: 'I will' },
    { instruction: { status: 'acknowledged' } },
  ]);
});

it('takes a doctor from an unread chat to an instruction, until the link ends', async () => {
  const { patient, doctor, threadId } = await createClinic();
  const params = { threadId };
  await patient.call(messageRoutes.send, {
    params,
    body: { id: randomUUID(), body: 'I feel weak' },
  });
  await doctor.open('/chat');

  await press('button', /^Anna Lebedeva, 1 unread message, I feel weak/);
  await press('button', 'Attach');
  await press('button', /New instruction/);
  await press('radio', 'Test order');
  await type('Title', 'Blood count');
  await press('button', 'Send instruction');
  await screen.findByText('Not acknowledged yet');
  await expectListed(patient, messageRoutes.list, params, [
    { instruction: { type: 'test_order', title: 'Blood count' } },
    { readAt: expect.any(String) },
  ]);

  void patient.call(linkRoutes.end, { params: { linkId: threadId } });
  await screen.findByText('This chat is closed');
  expect(screen.queryByText('I feel weak', { includeHiddenElements: true })).toBeNull();
});

it("returns from the emailed code to its form by the phone's own way back", async () => {
  await (await createClinic()).openSignedOut();
  await press('button', 'Sign in');
  await type('Email', 'mistyped@example.test');
  await press('button', 'Email me a code');
  await screen.findByLabelText('Code');
  router.back();
  await screen.findByDisplayValue('mistyped@example.test');
});

it('dismisses the new-message toast when its thread opens', async () => {
  const { patient, doctor, threadId } = await createClinic();
  await patient.open('/chat');
  await screen.findByText('Offline');
  await press('tab', 'Meds');
  await screen.findByText(/No medications/);
  const message = { id: randomUUID(), body: 'How are you?' };
  await doctor.call(messageRoutes.send, { params: { threadId }, body: message });
  await screen.findByText('New message');

  await press('tab', /^Chat/);

  await screen.findByText('How are you?');
  expect(screen.queryByText('New message')).toBeNull();
});

it('closes an editor whose save completed while another tab was focused', async () => {
  const { patient } = await createClinic();
  await patient.open('/meds');
  await screen.findByText(/No medications/);
  router.push('/meds/medication');
  await type('Name', 'Amlodipine');
  await type('Dose', '5');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  fireEvent.press(screen.getByRole('tab', { name: 'Labs' }));
  await screen.findByText(/^Saved/);

  await press('tab', 'Meds');

  await screen.findByRole('button', { name: /^Amlodipine/ });
});

it('closes an open dialog when the device is signed out', async () => {
  const { patient } = await createClinic();
  const { session } = await patient.open('/profile/doctor');
  await press('button', 'End link');
  await screen.findByText(/^Irina Orlova will no longer/);

  await session.signOut();

  await screen.findByText('Create account');
  expect(screen.queryByText(/Irina Orlova/)).toBeNull();
});

it('tells a patient that the link request was declined', async () => {
  const { patient, doctor, threadId } = await createClinic();
  await patient.call(linkRoutes.end, { params: { linkId: threadId } });
  const { code } = await doctor.call(inviteRoutes.create);
  const { id: linkId } = await patient.call(linkRoutes.request, { body: { code } });
  await patient.open('/chat');
  await screen.findByText('Waiting for the doctor');

  await doctor.call(linkRoutes.end, { params: { linkId } });

  await screen.findByText('Your request was declined or withdrawn');
});
