import { expect, it } from 'vitest';
import { problemErrorMap, readProblem } from '../input/problem';
import { labResultSchema } from './lab-result';

const parse = (fields: object) =>
  labResultSchema.safeParse({ takenAt: '2027-03-01', ...fields }, { error: problemErrorMap });
const fileIds = (length: number) =>
  Array.from({ length }, (_, index) => `00000000-0000-4000-8000-0000000000${10 + index}`);

it('takes a partly filled panel, and keeps what was typed beside what it means', () => {
  expect(parse({ type: 'cbc', values: { wbc: '6,2' } }).data).toMatchObject({
    values: { wbc: '6,2' },
    readings: { wbc: { form: 'number', value: 6.2, unit: 'e9l' } },
  });
});

it('reads the values itself, whatever readings a writer claims', () => {
  const readings = { level: { form: 'number', value: 8, unit: 'ngml' } };
  const { data } = parse({ type: 'tacrolimus', values: { level: 21.5 }, readings });
  expect(data?.readings.level).toMatchObject({ value: 21.5 });
});

it.each([
  { type: 'ultrasound', attachmentIds: fileIds(1) },
  { type: 'ultrasound', attachmentIds: fileIds(10) },
  { type: 'other', attachmentIds: fileIds(1) },
  { type: 'other', conclusion: 'No rejection' },
  { type: 'other', values: { 'BK virus': 'not detected' } },
])('takes %j', (lab) => {
  expect(parse(lab).error).toBeUndefined();
});

it.each([
  ['no_values', { type: 'cbc' }],
  ['empty_result', { type: 'other', title: 'Biopsy' }],
  ['no_files', { type: 'ultrasound', conclusion: 'Normal' }],
  ['too_many', { type: 'ultrasound', attachmentIds: fileIds(11) }],
  ['too_many', { type: 'other', values: { ...fileIds(41) } }],
  ['invalid', { type: 'ultrasound', attachmentIds: [...fileIds(1), ...fileIds(1)] }],
  ['invalid', { type: 'cbc', values: { level: '7' } }],
  ['invalid', { type: 'cbc', values: { hemoglobin: '128' }, units: { hemoglobin: 'kg' } }],
])('refuses with %s', (code, lab) => {
  expect(parse(lab).error?.issues.map(({ message }) => readProblem(message).code)).toEqual([code]);
});
