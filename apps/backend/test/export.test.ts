import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { addDays, linkRoutes, messageRoutes, profileRoutes, reportRoutes } from '@glomera/shared';
import { parse } from 'csv-parse/sync';
import { afterEach, expect, it, vi } from 'vitest';
import { Log } from '../src/domain/log';
import { ExportRepository } from '../src/infrastructure/export/export.repository';
import {
  announceFile,
  doseRecord,
  medicationRecord,
  pdfBytes,
  sampleRecord,
  ultrasoundRecord,
  uploadFile,
  useApi,
} from './harness';
import { instruct, say } from './harness/chat';
import { exportOf } from './harness/downloads';

const api = useApi();
afterEach(() => void vi.restoreAllMocks());

const rowsOf = (csv?: Buffer, delimiter = ',') =>
  parse<Record<string, string>>(csv!, { bom: true, columns: true, delimiter });
const column = (csv: Buffer | undefined, name: string) => rowsOf(csv).map((row) => row[name]);

it('writes tables as a Russian Excel reads them, with no cell that it would run', async () => {
  const patient = await api.signUp('patient');
  await patient.call(profileRoutes.update, {
    body: { locale: 'ru', timeZone: 'Europe/Moscow', displayName: '=1+1' },
  });
  await patient.push(
    medicationRecord({ name: 'Програф', notes: 'До еды; "строго"\n=2+2' }),
    doseRecord({ name: 'Програф', doseAmount: 2.5, dueAt: '2027-03-01T05:00:00.000Z' }),
    sampleRecord('lab', {
      type: 'urinalysis',
      takenAt: '2027-03-01',
      values: { protein: 'следы', specificGravity: '1015', leukocytes: '2-4' },
    }),
  );
  const archive = await exportOf(patient);

  expect(String(archive['doses.csv']).split('\r\n')).toEqual([
    expect.stringMatching(/^\ufeffДата;Препарат;Доза;/),
    '2027-03-01;Програф;2,5;мг;Да;Не принято;2027-03-01 08:00;',
    '',
  ]);
  expect(rowsOf(archive['profile.csv'], ';')).toMatchObject([{ Имя: "'=1+1" }]);
  expect(rowsOf(archive['medications.csv'], ';')).toMatchObject([
    { Заметки: `До еды; "строго"\n'=2+2` },
  ]);
  expect(rowsOf(archive['labs.csv'], ';').map((row) => Object.values(row).slice(3, 8))).toEqual([
    ['Белок', '', 'Следы', '', '«следы»'],
    ['Удельный вес', '1,015', '', '', '«1015»'],
    ['Лейкоциты', '', '2–4', 'в п/зр', '«2-4»'],
  ]);
  const withPoints = await exportOf(patient, { decimalMark: 'point' });
  expect(column(withPoints['doses.csv'], 'Доза')).toEqual(['2.5']);
});

it('holds each record once, however many share a time, and no deleted one', async () => {
  const patient = await api.signUp('patient');
  const doses = Array.from({ length: 1200 }, (_, index) =>
    doseRecord({
      name: `Dose ${index}`,
      dueAt: `${addDays('2027-03-01', -Math.max(0, index - 600))}T05:00:00.000Z`,
    }),
  );
  const deleted = medicationRecord();
  await patient.push(deleted, ...doses.slice(0, 600));
  await patient.push(
    { ...deleted, data: null, updatedAt: api.clock.instant() },
    ...doses.slice(600),
  );

  const archive = await exportOf(patient);
  expect(column(archive['doses.csv'], 'Medication').sort()).toEqual(
    doses.map(({ data }) => data.name).sort(),
  );
  expect(rowsOf(archive['medications.csv'])).toEqual([]);
});

it('holds the files byte for byte, and names those that are not on the server', async () => {
  const patient = await api.signUp('patient');
  const [labId, bytes] = [randomUUID(), pdfBytes(300_000)];
  const scan = await uploadFile(patient, { labId, name: '../УЗИ.pdf' }, bytes);
  api.clock.advance(1000);
  const [queued, lost] = [
    await announceFile(patient, { labId }),
    await uploadFile(patient, { labId }),
  ];
  await rm(join(api.settings.filesDirectory, lost.objectKey));
  await patient.push(ultrasoundRecord([scan.id, queued.id, lost.id], labId));

  const archive = await exportOf(patient);
  const path = 'files/lab-0001.pdf';
  expect(Object.keys(archive).filter((name) => name.includes('/'))).toEqual([path]);
  expect(archive[path]!.equals(bytes)).toBe(true);
  expect(column(archive['labs.csv'], 'Files')).toEqual([path]);
  expect(column(archive['files.csv'], 'In this archive')).toEqual([
    path,
    'Not on the server',
    'Not on the server',
  ]);
});

it('holds the open thread whole, and of a closed one the patient’s side and the instructions', async () => {
  const { patient, doctor, linkId } = await api.linkedPair();
  const leaflet = await uploadFile(doctor, { threadId: linkId });
  await uploadFile(doctor, { threadId: linkId, name: 'Never sent' });
  await say(patient, linkId, 'Здравствуйте');
  await doctor.call(messageRoutes.send, {
    params: { threadId: linkId },
    body: { id: randomUUID(), body: 'Read this', attachmentId: leaflet.id },
  });
  await instruct(doctor, linkId);
  await doctor.fetch(`/patients/${patient.id}/labs`);

  const open = await exportOf(patient);
  expect(column(open['messages.csv'], 'Text')).toEqual(['Здравствуйте', 'Read this', 'Drink more']);
  expect(column(open['files.csv'], 'In this archive')).toEqual(['files/chat-0001.pdf']);
  expect(rowsOf(open['record-views.csv'])).toMatchObject([
    { Doctor: doctor.user.displayName, 'Parts viewed': 'labs' },
  ]);

  await patient.call(linkRoutes.end, { params: { linkId } });
  const closed = await exportOf(patient);
  expect(column(closed['messages.csv'], 'Text')).toEqual(['Здравствуйте', 'Drink more']);
  expect(column(closed['instructions.csv'], 'Title')).toEqual(['Drink more']);
  expect(rowsOf(closed['files.csv'])).toEqual([]);
});

it('breaks the download when a read fails, rather than end it early', async () => {
  const patient = await api.signUp('patient');
  vi.spyOn(api.get(Log), 'failure').mockReturnValue();
  vi.spyOn(ExportRepository.prototype, 'messages').mockImplementation(() => {
    throw new Error('Quotes a record');
  });
  const reply = await patient.send(reportRoutes.fullExport, { query: {} });
  await expect(reply.arrayBuffer()).rejects.toThrow();
  expect(api.logs.join()).not.toContain('Quotes a record');
});
