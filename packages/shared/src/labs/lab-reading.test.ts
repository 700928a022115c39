import { describe, expect, it } from 'vitest';
import type { Measure, Unit } from '../clinical/measures';
import { problem } from '../input/problem';
import { LAB_NAMES } from './lab-names';
import { readLabValue } from './lab-reading';
import { LAB_WORDS } from './lab-spellings';

function read(measure: Measure, typed: string, unit?: Unit) {
  const reading = readLabValue(measure, typed, unit);
  return 'problem' in reading ? reading.problem : reading.value;
}

it.each<[Measure, string, number, Unit]>([
  ['tacrolimus', '7,4', 7.4, 'ngml'],
  ['tacrolimus', ' 7.4 NG/ML ', 7.4, 'ngml'],
  ['tacrolimus', '7,4\u00a0нг/мл', 7.4, 'ngml'],
  ['tacrolimus', '7.4 mcg/L', 7.4, 'ngml'],
  ['tacrolimus', '15.2 H', 15.2, 'ngml'],
  ['hemoglobin', '128', 128, 'gl'],
  ['hemoglobin', '128 г/л', 128, 'gl'],
  ['hemoglobin', '12.8 g/dL', 12.8, 'gdl'],
  ['hemoglobin', '9.8 L g/dL', 9.8, 'gdl'],
  ['hemoglobin', '9.8 g/dL (L)', 9.8, 'gdl'],
  ['hemoglobin', '98*', 98, 'gl'],
  ['hemoglobin', '98 ↓', 98, 'gl'],
  ['wbc', '6,2', 6.2, 'e9l'],
  ['wbc', '6,2 ×10⁹/л', 6.2, 'e9l'],
  ['wbc', '6,2*10^9/л', 6.2, 'e9l'],
  ['wbc', '6.2 ×10³/µL', 6.2, 'e9l'],
  ['wbc', '6.2 x10E3/uL', 6.2, 'e9l'],
  ['wbc', '6,20 тыс/мкл', 6.2, 'e9l'],
  ['platelets', '250 K/uL', 250, 'e9l'],
  ['platelets', '250,000', 250, 'e9l'],
  ['platelets', '1 200', 1200, 'e9l'],
  ['protein', '0,033', 0.033, 'gl'],
  ['protein', '0,033 г/л', 0.033, 'gl'],
  ['protein', '0,033‰', 0.033, 'gl'],
  ['protein', '30 mg/dL', 30, 'mgdl'],
  ['protein', '0', 0, 'gl'],
  ['specificGravity', '1.015', 1.015, 'ratio'],
  ['specificGravity', '1,015', 1.015, 'ratio'],
  ['specificGravity', '1015', 1.015, 'ratio'],
  ['specificGravity', '1015 г/л', 1.015, 'ratio'],
  ['specificGravity', '1,015 г/мл', 1.015, 'ratio'],
  ['leukocytes', '3', 3, 'hpf'],
  ['leukocytes', '25 /uL', 25, 'ul'],
  ['erythrocytes', '10 кл/мкл', 10, 'ul'],
])('reads %s %j as %s %s', (measure, typed, value, unit) => {
  expect(read(measure, typed)).toEqual({ form: 'number', value, unit });
});

it('takes the chosen unit, unless the text names another', () => {
  expect(read('hemoglobin', '12,8', 'gdl')).toMatchObject({ value: 12.8, unit: 'gdl' });
  expect(read('protein', '30', 'mgdl')).toMatchObject({ value: 30, unit: 'mgdl' });
  expect(read('leukocytes', '3 в п/зр', 'ul')).toMatchObject({ value: 3, unit: 'hpf' });
});

it.each<[Measure, string, string, number]>([
  ['tacrolimus', '<2', '<', 2],
  ['tacrolimus', '< 2,0 нг/мл', '<', 2],
  ['tacrolimus', 'менее 2', '<', 2],
  ['tacrolimus', '>30', '>', 30],
  ['specificGravity', '>=1.030', '>=', 1.03],
  ['leukocytes', 'до 3', '<=', 3],
  ['leukocytes', '< OR = 5 /HPF', '<=', 5],
  ['erythrocytes', 'более 100 в п/зр', '>', 100],
])('keeps the bound in %s %j', (measure, typed, comparator, value) => {
  expect(read(measure, typed)).toMatchObject({ form: 'number', comparator, value });
});

it.each([
  ['negative', 'negative'],
  ['NEG', 'negative'],
  ['отриц.', 'negative'],
  ['Отсутствует', 'negative'],
  ['не обнаружен', 'negative'],
  ['trace', 'trace'],
  ['следы', 'trace'],
  ['1+', 'plus1'],
  ['2+', 'plus2'],
  ['3+', 'plus3'],
  ['+++', 'plus3'],
  ['4+', 'plus4'],
])('keeps protein %j as a word, never as zero', (typed, word) => {
  expect(read('protein', typed)).toEqual({ form: 'word', word });
});

describe.each(['leukocytes', 'erythrocytes'] as const)('urine %s', (measure) => {
  it.each([
    ['2-4', 2, 4],
    ['2–4 в п/зр', 2, 4],
    ['2 — 4 в поле зрения', 2, 4],
    ['2-4 в п/зр.', 2, 4],
    ['0-5 /hpf', 0, 5],
    ['1-0-2', 0, 2],
  ])('%j stay a count per field', (typed, low, high) => {
    expect(read(measure, typed)).toEqual({ form: 'range', low, high, unit: 'hpf' });
  });

  it.each([
    ['единичные', 'few'],
    ['ед. в п/зр', 'few'],
    ['единичные в препарате', 'few'],
    ['сплошь', 'packed'],
    ['TNTC', 'packed'],
    ['none seen', 'negative'],
  ])('%j stay a word', (typed, word) => {
    expect(read(measure, typed)).toEqual({ form: 'word', word });
  });
});

it.each(['en', 'ru'] as const)('reads back every word as it is shown in %s', (locale) => {
  expect(LAB_WORDS.map((word) => read('leukocytes', LAB_NAMES[locale].word[word]))).toEqual(
    LAB_WORDS.map((word) => ({ form: 'word', word })),
  );
});

it.each<[Measure, string, string, string, string, Unit?]>([
  ['tacrolimus', '-0.1', '0', '100', '100.1'],
  ['hemoglobin', '19.9', '20', '250', '251'],
  ['hemoglobin', '1.9', '2', '25', '25.1', 'gdl'],
  ['wbc', '0.04', '0.05', '500', '500.1'],
  ['platelets', '0.9', '1', '2000', '2001'],
  ['protein', '-0.1', '0', '50', '50.1'],
  ['protein', '-1', '0', '5000', '5001', 'mgdl'],
  ['specificGravity', '0.999', '1.000', '1.060', '1.061'],
  ['specificGravity', '999', '1000', '1060', '1061'],
  ['leukocytes', '-1', '0', '500', '501'],
  ['erythrocytes', '-1', '0-1', '400-500', '400-501'],
])('%s refuses %s, takes %s to %s and refuses %s', (measure, under, min, max, over, unit) => {
  const isTaken = (typed: string) => 'value' in readLabValue(measure, typed, unit);
  expect([under, min, max, over].map(isTaken)).toEqual([false, true, true, false]);
});

it.each<[Measure, string, string, Unit?]>([
  ['hemoglobin', '12.8', problem('fits_other_unit', { unit: 'gdl' })],
  ['hemoglobin', '128', problem('fits_other_unit', { unit: 'gl' }), 'gdl'],
  ['protein', '300', problem('fits_other_unit', { unit: 'mgdl' })],
  ['leukocytes', '2000', problem('fits_other_unit', { unit: 'ul' })],
  ['wbc', '6200', problem('count_per_microlitre', { value: 6.2 })],
  ['platelets', '250 000', problem('count_per_microlitre', { value: 250 })],
  ['platelets', '1,200', problem('ambiguous_thousands', { whole: '1200', decimal: '1.2' })],
  ['platelets', '1.200', 'not_whole'],
  ['tacrolimus', '124', problem('missing_separator', { min: 0, max: 100 })],
  ['tacrolimus', '7,4,1', 'several_separators'],
  ['tacrolimus', '5-10', 'not_a_number'],
  ['tacrolimus', 'negative', 'not_a_number'],
  ['tacrolimus', '<', 'not_a_number'],
  ['tacrolimus', '9 nmol/L', 'not_a_number'],
  ['tacrolimus', ' ', 'required'],
  ['protein', '33 mg/L', 'not_a_protein_value'],
  ['protein', '33 мг/л', 'not_a_protein_value'],
  ['protein', '5+', 'not_a_protein_value'],
  ['protein', '+5', 'not_a_protein_value'],
  ['leukocytes', '3 в препарате', 'not_a_cell_count'],
  ['leukocytes', 'normal', 'not_a_cell_count'],
])('refuses %s %j as %s', (measure, typed, cause, unit) => {
  expect(read(measure, typed, unit)).toBe(cause);
});
