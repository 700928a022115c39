import { randomUUID } from 'node:crypto';
import { PASSWORD, pdfBytes, START, WRITTEN_AT } from '@glomera/backend/test';
import * as shared from '@glomera/shared';
import { operationRoutes } from '../../apps/backend/src/presentation/operations/operations.controller';
import { markedInstruction, markedRecords, SAMPLE_TRENDS } from './marked-content';
import type { Scene } from './scene';

/** A valid use of a route or socket event, aimed at what a scene holds. */
export interface SampleCall {
  target: shared.Route | shared.ClientEvent;
  /** `self`: it names nobody, and acts on whoever is signed in. The rest are the scene's. */
  openTo: 'public' | 'self' | 'patient' | 'doctor' | 'both';
  /** Path parameters that it leaves out are the scene's. An event's data is its `body`. */
  input(scene: Scene): { params?: object; query?: object; body?: unknown };
}

const call = (openTo, target, input = () => ({})): SampleCall => ({ openTo, target, input });
const withBody = (body) => () => ({ body });
const paged =
  (query = {}) =>
  () => ({ query: { cursor: undefined, limit: 50, ...query } });

const { attachmentRoutes, authRoutes, deviceRoutes, instructionRoutes, inviteRoutes } = shared;
const { linkRoutes, messageRoutes, privacyRoutes, targetRoutes, threadRoutes } = shared;
const email = 'newcomer@example.test';
const profile = { displayName: 'Anna', locale: 'ru', timeZone: 'Europe/Moscow' };
const proof = { password: PASSWORD };
const codeProof = { challengeId: randomUUID(), code: '123456' };

const ACCOUNTS = [
  ...Object.values(operationRoutes).map((route) => call('public', route)),
  call('public', authRoutes.signUp, () => ({
    body: { ...profile, ...proof, email, role: 'patient', acceptedDisclaimer: true },
  })),
  call('public', authRoutes.signIn, withBody({ email, ...proof, deviceName: 'Phone' })),
  call('public', authRoutes.requestCode, withBody({ email, locale: 'en' })),
  call('public', authRoutes.verifyCode, withBody({ ...codeProof, newPassword: PASSWORD })),
  call('public', authRoutes.refresh, withBody({ refreshToken: 'unknown' })),
  call('self', shared.profileRoutes.read),
  call('self', shared.profileRoutes.update, ({ doctor }) => ({
    body: { ...shared.profileSchema.parse(doctor.user), ...profile },
  })),
  call('self', deviceRoutes.list, paged()),
  call('self', deviceRoutes.forgetEarlier, ({ patient }) => ({
    body: { refreshToken: patient.tokens.refreshToken },
  })),
  call('self', privacyRoutes.recordViews, paged()),
  call('self', privacyRoutes.deleteAccount, withBody({ proof: codeProof })),
  call('self', shared.reportRoutes.fullExport, () => ({
    query: { locale: 'ru', decimalMark: 'comma' },
  })),
  call('self', inviteRoutes.create),
  call('self', inviteRoutes.list, paged()),
  call('doctor', inviteRoutes.revoke),
  call('self', linkRoutes.preview, withBody({ code: 'AAAAAA' })),
  call('self', linkRoutes.request, withBody({ code: 'AAAAAA' })),
  call('self', linkRoutes.list, paged({ status: undefined })),
  call('doctor', linkRoutes.accept),
];

const syncing = (...records) => ({
  body: { writerId: 'abcdef12', writes: records.map((record) => ({ revision: 1, record })) },
});

const RECORDS = [
  call('self', shared.syncRoutes.pull, () => ({
    query: { after: 0, since: undefined, limit: 50 },
  })),
  ...Object.keys(markedRecords('', '')).map((name) =>
    call('self', shared.syncRoutes.push, ({ params }) =>
      syncing({ ...markedRecords(params.patientId, 'New')[name], undoneAt: undefined }),
    ),
  ),
  ...shared.RECORD_KINDS.flatMap((kind) => {
    const { list, read, write, remove } = shared.recordRoutes[kind];
    const one = ({ records }) => ({ params: { id: records[kind].id } });
    const rewritten = ({ records, secret }) =>
      JSON.parse(JSON.stringify(records[kind].data).replaceAll(secret, 'Changed'));
    return [
      call('both', list, paged({ from: undefined, to: START, medicationId: undefined })),
      call('both', read, one),
      call('patient', write, (scene) => ({
        ...one(scene),
        body: { ...rewritten(scene), updatedAt: START },
      })),
      call('patient', remove, one),
    ];
  }),
  call('self', shared.patientRoutes.list, paged({ search: undefined })),
  call('doctor', shared.patientRoutes.overview),
  call('doctor', shared.flagRoutes.reviewed, paged()),
  call('both', targetRoutes.list, paged()),
  call('doctor', targetRoutes.set, withBody({ min: 4, max: 6 })),
  call('doctor', targetRoutes.remove),
  call('both', shared.reportRoutes.visitReport, () => ({ query: { locale: 'ru', days: 30 } })),
];

const announcing = (fields) => ({
  body: { id: randomUUID(), mime: 'application/pdf', sizeBytes: 2000, name: 'Scan', ...fields },
});

const FILES = [
  call('patient', attachmentRoutes.create, ({ params, records }) =>
    announcing({ id: params.attachmentId, labId: records.lab.id }),
  ),
  call('both', attachmentRoutes.create, ({ params }) => announcing({ threadId: params.threadId })),
  ...[() => ({}), ({ chatFileId }) => ({ params: { attachmentId: chatFileId } })].flatMap((one) => [
    call('patient', attachmentRoutes.upload, (scene) => ({ ...one(scene), body: pdfBytes() })),
    call('both', attachmentRoutes.read, one),
    call('both', attachmentRoutes.download, one),
    call('patient', attachmentRoutes.remove, one),
  ]),
];

/** The same action by REST and on the socket. */
const eitherWay = (openTo, route, event, input) => [
  call(openTo, route, input),
  call(openTo, event, (scene) => {
    const { params, body } = input(scene);
    return { body: { threadId: scene.params.threadId, ...params, ...body } };
  }),
];
const adding = (content) => (scene) => ({ body: { id: randomUUID(), ...content(scene) } });
const sending = (openTo, content) =>
  eitherWay(openTo, messageRoutes.send, 'message.send', adding(content));
const issuing = (content) =>
  eitherWay('doctor', instructionRoutes.issue, 'instruction.new', adding(content));
const about = (name, body?) => (scene) => ({ params: { id: scene[name] }, body });

const CHAT = [
  call('self', 'presence.heartbeat', withBody({})),
  call('self', threadRoutes.list, paged()),
  call('both', threadRoutes.changes, () => ({ query: { lastSeenId: 0, limit: 50 } })),
  call('both', threadRoutes.presence),
  call('both', messageRoutes.list, paged()),
  call('both', instructionRoutes.list, paged()),
  ...eitherWay('both', threadRoutes.markRead, 'message.read', withBody({ lastSeenId: 2 })),
  ...sending('both', () => ({ body: 'Hello', trends: SAMPLE_TRENDS })),
  ...sending('both', ({ chatFileId }) => ({ attachmentId: chatFileId })),
  ...sending('patient', ({ messageId }) => ({ id: messageId, body: 'Again' })),
  ...issuing(() => markedInstruction('New')),
  ...issuing(() => ({ type: 'test_order', title: 'Trough', testDate: WRITTEN_AT.slice(0, 10) })),
  ...issuing(({ instructionId }) => ({ id: instructionId, type: 'general', title: 'Again' })),
  ...eitherWay(
    'patient',
    instructionRoutes.acknowledge,
    'instruction.ack',
    about('instructionId', { revision: 1 }),
  ),
  call(
    'doctor',
    instructionRoutes.amend,
    about('instructionId', { ...markedInstruction('Changed'), revision: 2 }),
  ),
  call('patient', messageRoutes.edit, about('messageId', { revision: 2, body: 'Changed' })),
  call('patient', messageRoutes.remove, about('messageId')),
  call('doctor', messageRoutes.remove, about('instructionId')),
];

const isDeletion = ({ target }) => Number(target.method === 'DELETE');

/** Deletions come last, so that each call finds what it names. */
export const SAMPLE_CALLS = [
  call('public', 'auth', withBody({ accessToken: 'unknown' })),
  call('doctor', shared.flagRoutes.review, withBody({ revision: 1 })),
  ...[ACCOUNTS, FILES, RECORDS, CHAT].flat(),
].sort((one, other) => isDeletion(one) - isDeletion(other));

/** These end a link or a sign-in, so each is made from a device of its own, after the others. */
export const FINAL_CALLS = [
  call('patient', deviceRoutes.signOut),
  call('both', linkRoutes.end),
  call('self', authRoutes.signOut),
  call('self', deviceRoutes.signOutOthers),
  call('self', privacyRoutes.changePassword, withBody({ proof, newPassword: PASSWORD })),
  call('self', privacyRoutes.deleteAccount, withBody({ proof })),
];
