import { expect, it } from 'vitest';
import { ageAtSample, calculatorSchema, liveEstimate } from './calculator-form';

const TODAY = '2027-01-07';
const FIELDS = { creatinine: '1', unit: 'mgdl', ageYears: '50', sex: 'female', sampleDate: TODAY };

const parse = (change) => calculatorSchema(TODAY).safeParse({ ...FIELDS, ...change });

it.each([
  [{ creatinine: '1,2,3' }, 'several_separators'],
  [{ creatinine: '150' }, 'creatinine_fits_umol'],
  [{ creatinine: '1,2', unit: 'umol', ageYears: '', sex: undefined }, 'creatinine_fits_mgdl'],
  [{ ageYears: '17' }, 'adult_only'],
  [{ sampleDate: '8.1.2027' }, 'future_date'],
])('refuses %j as %s', (change, message) => {
  expect(parse(change).error.issues[0]).toMatchObject({ message, path: [Object.keys(change)[0]] });
});

it('estimates without a date, and never without a sex', () => {
  expect(liveEstimate({ ...FIELDS, sampleDate: '' })).toMatchObject({ egfr: 68, stage: 'G2' });
  expect(liveEstimate({ ...FIELDS, sex: undefined })).toBeUndefined();
});

it('gives the age on the day of the sample', () => {
  const ages = ['4.1.2027', '5.1.2027', '5.1.'].map((day) => ageAtSample('1977-01-05', day));
  expect(ages).toEqual(['49', '50', '']);
});
