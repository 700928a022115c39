import { randomUUID } from 'node:crypto';
import { allPages, instructionRoutes, linkRoutes, MINUTE_MS } from '@glomera/shared';
import { expect, it } from 'vitest';
import { refusal, useApi, type TestUser } from './harness';
import { instruct } from './harness/chat';

const api = useApi();

async function titles(reader: TestUser, patientId: string) {
  const messages = await allPages((cursor) =>
    reader.call(instructionRoutes.list, { params: { patientId }, query: { cursor, limit: 1 } }),
  );
  return messages.map(({ instruction }) => instruction?.title);
}

it('leaves instructions with the patient when a link ends, and shows them to no other doctor', async () => {
  const { patient, doctor, linkId } = await api.linkedPair();
  await instruct(doctor, linkId, { title: 'From the first' });
  await doctor.call(linkRoutes.end, { params: { linkId } });
  api.clock.advance(MINUTE_MS);
  const next = await api.signUp('doctor');
  await instruct(next, await api.link(patient, next), { title: 'From the second' });

  expect(await titles(patient, patient.id)).toEqual(['From the second', 'From the first']);
  expect(await titles(next, patient.id)).toEqual(['From the second']);
  expect(await refusal(titles(doctor, patient.id))).toBe('not_linked');
});

it('holds each side to its role on the socket', async () => {
  const { patient, doctor, linkId: threadId } = await api.linkedPair();
  const [patients, doctors] = await Promise.all([patient.socket(), doctor.socket()]);
  const order = { threadId, id: randomUUID(), type: 'general', title: 'Rest' } as const;
  expect(await refusal(patients.send('instruction.new', order))).toBe('wrong_role');
  await doctors.send('instruction.new', order);
  expect(await refusal(doctors.send('instruction.ack', { ...order, revision: 1 }))).toBe(
    'wrong_role',
  );
});

it('recognises a repeated amendment of a dose change', async () => {
  const { doctor, linkId: threadId } = await api.linkedPair();
  const { id } = await instruct(doctor, threadId);
  const doses = [{ slotKey: 't0', time: '20:00', previousAmount: 3, amount: 2.5 }];
  const doseChange = { medicationId: randomUUID(), name: 'Tacrolimus', doseUnit: 'mg', doses };
  const body = { revision: 2, type: 'dose_change', title: 'Lower', doseChange } as const;
  const amend = () => doctor.call(instructionRoutes.amend, { params: { threadId, id }, body });

  const amended = await amend();
  expect(amended.instruction).toMatchObject({ status: 'open', revision: 2, doseChange });
  expect(await amend()).toEqual(amended);
});
