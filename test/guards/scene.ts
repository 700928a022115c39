import { randomBytes } from 'node:crypto';
import { instruct, pdfBytes, say, uploadFile, type TestApi } from '@glomera/backend/test';
import {
  deviceRoutes,
  inviteRoutes,
  patientRoutes,
  profileRoutes,
  targetRoutes,
} from '@glomera/shared';
import { markedInstruction, markedRecords } from './marked-content';

export type Scene = Awaited<ReturnType<typeof createScene>>;

/** A linked pair who have one of everything, with `secret` in all that they wrote. */
export async function createScene(api: TestApi) {
  const { patient, doctor, linkId } = await api.linkedPair();
  const secret = randomBytes(8).toString('hex');
  const records = markedRecords(patient.id, secret);
  const [attachmentId] = records.lab.data.attachmentIds!;
  const params = { patientId: patient.id, from: '2027-01-01' };
  const upload = (fields) =>
    uploadFile(patient, { ...fields, name: secret }, pdfBytes(2000, secret));

  await patient.call(profileRoutes.update, { body: { allergies: secret } });
  await patient.push(...Object.values(records));
  await upload({ id: attachmentId, labId: records.lab.id });
  await doctor.call(targetRoutes.set, { params, body: { min: 5, max: 8 } });
  return {
    patient,
    doctor,
    secret,
    records,
    chatFileId: (await upload({ threadId: linkId })).id,
    messageId: (await say(patient, linkId, secret)).id,
    instructionId: (await instruct(doctor, linkId, markedInstruction(secret))).id,
    /** By the names that the routes give them. */
    params: {
      ...params,
      attachmentId,
      linkId,
      threadId: linkId,
      flagId: (await doctor.call(patientRoutes.overview, { params })).flags[0].id,
      code: (await doctor.call(inviteRoutes.create)).code,
      deviceId: (await patient.call(deviceRoutes.list, { query: {} })).items[0].id,
    },
  };
}
