import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import {
  attachmentRoutes,
  LIMITS,
  linkRoutes,
  type Attachment,
  type Failure,
} from '@glomera/shared';
import { beforeAll, describe, expect, it } from 'vitest';
import {
  announceFile,
  pdfBytes,
  refusal,
  ultrasoundRecord,
  uploadFile,
  useApi,
  type ApiClient,
  type TestUser,
} from './harness';

const STREAMED_PUT = { method: 'PUT', duplex: 'half' } as const;

const api = useApi();
const labId = randomUUID();
let patient: TestUser, doctor: TestUser, linkId: string;

beforeAll(async () => ({ patient, doctor, linkId } = await api.linkedPair()));

const of = (file: Attachment) => ({ params: { attachmentId: file.id } });
const incoming = () => readdir(join(api.settings.filesDirectory, 'incoming'));
const outcome = async (reply: Response) => [
  reply.status,
  ((await reply.json()) as { error?: Failure }).error?.code,
];
const put = async (file: { uploadUrl: string }, body: RequestInit['body'], user = patient) =>
  outcome(await user.fetch(file.uploadUrl, { ...STREAMED_PUT, body }));
const download = (user: ApiClient, file: Attachment) =>
  user.send(attachmentRoutes.download, of(file));
const bytesOf = async (user: ApiClient, file: Attachment) =>
  Buffer.from(await (await download(user, file)).arrayBuffer());

describe('an upload', () => {
  it('reaches the doctor whole, at exactly the limit, and is announced to them', async () => {
    const socket = await doctor.socket();
    const bytes = pdfBytes(LIMITS.attachmentBytes);
    const file = await uploadFile(patient, { labId }, bytes);

    expect(await socket.next('attachment.ready')).toEqual({ attachmentId: file.id });
    expect(await doctor.call(attachmentRoutes.read, of(file))).toMatchObject({
      uploadState: 'done',
    });
    expect((await bytesOf(doctor, file)).equals(bytes)).toBe(true);
    socket.close();
  });

  it('is refused one byte over the limit: announced, declared or only counted', async () => {
    const bytes = pdfBytes(LIMITS.attachmentBytes + 1);
    const announced = announceFile(patient, { labId, sizeBytes: bytes.length });
    expect(await refusal(announced)).toBe('file_too_large');

    const file = await announceFile(patient, { labId, sizeBytes: LIMITS.attachmentBytes });
    expect(await put(file, bytes)).toEqual([413, 'file_too_large']);
    expect(await put(file, new Blob([bytes]).stream())).toEqual([413, 'file_too_large']);
    expect(await incoming()).toEqual([]);
  });

  it.each([
    ['text named .jpg', Buffer.alloc(2000, 'text '), 415, 'file_type_unsupported'],
    ['a drawing that can run scripts', Buffer.alloc(2000, '<svg>'), 415, 'file_type_unsupported'],
    ['nothing', Buffer.alloc(0), 400, 'file_empty'],
    ['fewer bytes than announced', pdfBytes(1999), 400, 'file_size_mismatch'],
  ])('of %s is refused, and the right file can follow', async (_, bytes, status, code) => {
    const file = await announceFile(patient, { labId, mime: 'image/jpeg', name: 'scan.jpg' });
    expect(await put(file, bytes)).toEqual([status, code]);
    expect(await outcome(await download(patient, file))).toEqual([409, 'file_not_ready']);

    await put(file, pdfBytes());
    expect((await download(patient, file)).headers.get('content-type')).toBe('application/pdf');
  });

  it('that is cut halfway is never served, leaves nothing, and can be sent again', async () => {
    const bytes = pdfBytes(200_000);
    const file = await announceFile(patient, { labId, sizeBytes: bytes.length });
    const authorization = `Bearer ${await patient.accessToken()}`;
    const headers = { authorization, 'content-length': bytes.length };
    const cut = request(api.url + file.uploadUrl, { method: 'PUT', headers });
    cut.on('error', () => {}).write(bytes.subarray(0, 100_000));
    await expect.poll(incoming).toHaveLength(1);
    expect(await outcome(await download(doctor, file))).toEqual([409, 'file_not_ready']);

    cut.destroy();
    await expect.poll(incoming).toEqual([]);
    expect(await put(file, bytes)).toEqual([200, undefined]);
    expect((await bytesOf(doctor, file)).equals(bytes)).toBe(true);
    expect(api.logs.filter((line) => line.includes('"level":50'))).toEqual([]);
  });

  it('can be repeated, also at once, and the first copy stays', async () => {
    const file = await announceFile(patient, { labId });
    const repeats = await Promise.all([1, 2, 3].map(() => put(file, pdfBytes())));
    expect(repeats.map(([status]) => status)).toEqual([200, 200, 200]);
    expect(await put(file, pdfBytes(2000, 'y'))).toEqual([200, undefined]);
    expect(await announceFile(patient, file)).toEqual({ ...file, uploadState: 'done' });
    expect(await bytesOf(patient, file)).toEqual(pdfBytes());
  });

  it.each(['УЗИ почки (левая).pdf', '../../"a"\r\n.pdf'])(
    'keeps the name %j out of paths, headers and logs',
    async (name) => {
      const file = await uploadFile(patient, { labId, name });
      expect(await doctor.call(attachmentRoutes.read, of(file))).toMatchObject({
        name,
        objectKey: `${patient.id}/${file.id}`,
      });
      expect((await download(doctor, file)).headers.get('content-disposition')).toBe(
        `attachment; filename="${file.id}.pdf"`,
      );
      expect(api.logs.join()).not.toContain('.pdf');
    },
  );
});

it('refuses a lab with an eleventh file', async () => {
  const ids = Array.from({ length: 11 }, () => randomUUID());
  const results = await patient.push(ultrasoundRecord(ids), ultrasoundRecord(ids.slice(1)));
  expect(results.map((result) => result.outcome)).toEqual(['refused', 'saved']);
});

describe.each(['lab', 'thread'])('the file of a %s', (home) => {
  const fields = (threadId: string) => (home === 'lab' ? { labId } : { threadId });

  it('is closed to strangers, and only its owner changes it', async () => {
    const file = await uploadFile(patient, fields(linkId));
    const others = await api.linkedPair();
    for (const stranger of [others.doctor, others.patient]) {
      expect(await outcome(await download(stranger, file))).toEqual([403, 'not_linked']);
      expect(await refusal(stranger.call(attachmentRoutes.read, of(file)))).toBe('not_linked');
      const sameId = announceFile(stranger, { id: file.id, threadId: others.linkId });
      expect(await refusal(sameId)).toBe('not_linked');
      expect(await refusal(announceFile(stranger, { threadId: linkId }))).toBe('not_linked');
    }
    await others.patient.push(ultrasoundRecord([file.id], labId));
    expect((await download(others.doctor, file)).status).toBe(403);
    expect((await download(api.nobody, file)).status).toBe(401);
    expect(await put(file, pdfBytes(), doctor)).toEqual([403, 'not_linked']);
    expect(await refusal(doctor.call(attachmentRoutes.remove, of(file)))).toBe('not_linked');
    expect(await bytesOf(doctor, file)).toEqual(pdfBytes());

    await patient.call(attachmentRoutes.remove, of(file));
    expect((await download(patient, file)).status).toBe(404);
  });

  it('closes to the doctor when the link ends', async () => {
    const pair = await api.linkedPair();
    const file = await uploadFile(pair.patient, fields(pair.linkId));
    await pair.patient.call(linkRoutes.end, { params: { linkId: pair.linkId } });
    expect((await download(pair.doctor, file)).status).toBe(403);
    expect((await download(pair.patient, file)).status).toBe(home === 'lab' ? 200 : 403);
  });
});
