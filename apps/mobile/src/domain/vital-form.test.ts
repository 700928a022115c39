import { problemErrorMap, readProblem, type Vital, type VitalType } from '@glomera/shared';
import { expect, it } from 'vitest';
import { vitalFormSchema } from './vital-form';

const MOSCOW_NOON = { now: () => Date.parse('2027-03-01T09:00:00Z'), timeZone: 'Europe/Moscow' };
const BLANK = { systolic: '', diastolic: '', pulse: '', value: '', unit: '' };

const parse = (type: VitalType, fields: object, clock = MOSCOW_NOON, edited?: Vital) =>
  vitalFormSchema(type, clock, edited).safeParse(
    { ...BLANK, day: '01.03.2027', time: '8:05', ...fields },
    { error: problemErrorMap },
  );
const problems = (type: VitalType, fields: object) =>
  parse(type, fields).error?.issues.map(
    ({ path, message }) => `${path.join()} ${readProblem(message).code}`,
  );

it('reads a decimal comma, and the time on the patient’s clock', () => {
  expect(parse('temperature', { value: '36,6', unit: 'celsius' }).data).toEqual({
    type: 'temperature',
    value: 36.6,
    unit: 'celsius',
    day: '2027-03-01',
    time: '08:05',
    measuredAt: '2027-03-01T05:05:00.000Z',
  });
});

it.each<[VitalType, string, number[], object]>([
  ['pressure', 'systolic', [49, 50, 280, 281], { diastolic: '40' }],
  ['pressure', 'diastolic', [29, 30, 180, 181], { systolic: '200' }],
  ['pressure', 'pulse', [24, 25, 250, 251], { systolic: '120', diastolic: '80' }],
  ['temperature', 'value', [32.9, 33, 43, 43.1], { unit: 'celsius' }],
  ['temperature', 'value', [91.3, 91.4, 109.4, 109.5], { unit: 'fahrenheit' }],
  ['weight', 'value', [19.9, 20, 350, 350.1], { unit: 'kg' }],
  ['weight', 'value', [44, 44.1, 771.6, 771.7], { unit: 'lb' }],
  ['urineOutput', 'value', [-1, 0, 15_000, 15_001], { unit: 'ml' }],
])('%s takes as %s only the inner two of %j, with %j', (type, name, values, others) => {
  const isTaken = (value: number) => parse(type, { ...others, [name]: String(value) }).success;
  expect(values.map(isTaken)).toEqual([false, true, true, false]);
});

it.each<[VitalType, object, string[]]>([
  ['pressure', {}, ['systolic required', 'diastolic required']],
  ['pressure', { systolic: '80', diastolic: '120' }, ['systolic pressure_swapped']],
  ['pressure', { systolic: '12', diastolic: '80' }, ['systolic out_of_range']],
  ['pressure', { systolic: '120', diastolic: '800' }, ['diastolic out_of_range']],
  ['pressure', { systolic: '120,5', diastolic: '80' }, ['systolic not_whole']],
  ['temperature', { value: '98.6', unit: 'celsius' }, ['value fits_other_unit']],
  ['temperature', { value: '366', unit: 'celsius' }, ['value missing_separator']],
  ['urineOutput', { value: '1,5', unit: 'ml' }, ['value litres_for_millilitres']],
  ['urineOutput', { value: '1,500', unit: 'ml' }, ['value ambiguous_thousands']],
  ['weight', { value: '70', unit: 'kg', time: '13:00' }, ['time future_time']],
  ['weight', { value: '70', unit: 'kg', day: '02.03.2027' }, ['day future_date']],
])('refuses %s %j with %j', (type, fields, expected) => {
  expect(problems(type, fields)).toEqual(expected);
});

it('keeps the moment of a reading that is corrected in another zone', () => {
  const edited = { ...parse('weight', { value: '70', unit: 'kg' }).data!, id: '', updatedAt: '' };
  const inLondon = { ...MOSCOW_NOON, timeZone: 'Europe/London' };
  expect(parse('weight', { value: '71', unit: 'kg' }, inLondon, edited).data).toMatchObject({
    value: 71,
    measuredAt: edited.measuredAt,
  });
});
