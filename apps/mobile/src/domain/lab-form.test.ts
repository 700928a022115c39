import { MEASURES, readProblem, type LabResult, type LabType } from '@glomera/shared';
import { expect, it } from 'vitest';
import { sampleLab } from '../../test/sample-lab';
import { BLANK_LINE, labFields, labFormSchema, lastUnit, type LabFields } from './lab-form';

const today = '2027-03-01';
const opened = (type: LabType, edited?: LabResult) =>
  labFields({ type, edited, today, unitFor: (_, measure) => MEASURES[measure].units[0] });
const line = (name: string, value: string, unit = '') => ({ name, value, unit });
const parse = (type: LabType, fields: Partial<LabFields>) =>
  labFormSchema(type, today).safeParse({ ...opened(type), ...fields });

it.each<[LabType, Partial<LabFields>, string[]]>([
  ['tacrolimus', {}, ['timing required', 'lines.0.value required']],
  ['cbc', {}, ['whole no_values']],
  ['ultrasound', {}, ['attachmentIds no_files']],
  ['other', {}, ['whole empty_result']],
  [
    'cbc',
    { takenAt: '02.03.2027', lines: [line('hemoglobin', '', 'gl'), line('wbc', '6200', 'e9l')] },
    ['takenAt future_date', 'lines.1.value count_per_microlitre'],
  ],
  [
    'other',
    { lines: [line('K', '4'), line(' K ', '5'), line('', '140'), line('Urea', '')] },
    ['lines.1.name duplicate_name', 'lines.2.name required', 'lines.3.value required'],
  ],
  [
    'other',
    { lines: [line('Uric acid', '4'), line('Uric  acid', '5')] },
    ['lines.1.name duplicate_name'],
  ],
  ['other', { lines: [line('', '140')] }, ['lines.0.name required']],
  ['other', { lines: [line('K', '4'.repeat(81))] }, ['lines.0.value too_long']],
  ['other', { lines: [line('K', '4'), line('__proto__', '1')] }, ['lines.1.name invalid']],
])('puts each problem of %s beside its field: %j', (type, fields, expected) => {
  const problems = parse(type, fields).error?.issues.map(
    ({ path, message }) => `${path.join('.')} ${readProblem(message).code}`,
  );
  expect(problems).toEqual(expected);
});

it('passes over blank lines', () => {
  const { data } = parse('other', { lines: [BLANK_LINE, line(' Калий ', '4,6', 'ммоль/л')] });
  expect([data?.values, data?.units]).toEqual([{ Калий: '4,6' }, { Калий: 'ммоль/л' }]);
});

it.each([
  sampleLab({ values: { level: '<2' }, beforeMorningDose: false }),
  sampleLab({ type: 'cbc', values: { hemoglobin: '12,8' }, units: { hemoglobin: 'gdl' } }),
  sampleLab({ type: 'urinalysis', values: { protein: 'следы', leukocytes: '25 /uL' } }),
  sampleLab({ type: 'other', title: 'Ions', values: { K: '4,6' }, units: { K: 'mmol/L' } }),
])('saves an untouched $type result as it was', (lab) => {
  const { id, updatedAt } = lab;
  expect({ ...parse(lab.type, opened(lab.type, lab)).data, id, updatedAt }).toMatchObject(lab);
});

it('offers the unit of the newest number, passing over words', () => {
  const labs = ['trace', '30 mg/dL', '0,1 г/л'].map((protein) =>
    sampleLab({ type: 'urinalysis', values: { protein } }),
  );
  expect(lastUnit(labs, 'protein')).toBe('mgdl');
});
