import { expect, it } from 'vitest';
import { labResultSchema } from '../records/lab-result';
import { labLines } from './lab-text';

const lab = (fields: object) => ({
  ...labResultSchema.parse({ takenAt: '2027-03-01', ...fields }),
  id: '',
  updatedAt: '',
});

it('shows a Russian sheet to a doctor who reads English, with the patient’s own word', () => {
  const values = { protein: 'отриц.', specificGravity: '1010', leukocytes: '2-4 в п/зр' };
  expect(labLines(lab({ type: 'urinalysis', values }), 'en')).toEqual([
    { name: 'Protein', value: 'Negative', unit: '', wording: 'отриц.' },
    { name: 'Specific gravity', value: '1.010', unit: '' },
    { name: 'Leukocytes', value: '2–4', unit: '/hpf' },
    { name: 'Erythrocytes', value: null, unit: '' },
  ]);
});

it('writes a bound and the decimal mark of the reader', () => {
  expect(labLines(lab({ type: 'tacrolimus', values: { level: 'below 1.5' } }), 'ru')).toEqual([
    { name: 'Уровень такролимуса', value: '<1,5', unit: 'нг/мл' },
  ]);
});

it('leaves the values that a patient names as they were typed', () => {
  const other = { type: 'other', values: { K: '4,6', constructor: 'x' }, units: { K: 'ммоль/л' } };
  expect(labLines(lab(other), 'en')).toEqual([
    { name: 'K', value: '4,6', unit: 'ммоль/л' },
    { name: 'constructor', value: 'x', unit: '' },
  ]);
});
