import { expect, it } from 'vitest';
import { findDrug, suggestDrugNames } from './drug-names';
import { DRUGS } from './drugs';

it.each([
  'Prograf',
  '«Адваграф»',
  ' ПРОГРАФ 0,5мг ',
  'prograph',
  'Advagraf XL 1mg',
  'Tacrolimus-Teva',
  'takrolimus',
  'Tacrolimis',
  'Tacrolmius',
  'такролимуса моногидрат',
  'Пpoгpaф',
  'Tаcrоlimus',
  'Энварсус',
])('reads %s as tacrolimus', (name) => {
  expect(findDrug(name)).toMatchObject({ substance: 'tacrolimus', immunosuppressant: true });
});

it('reads every listed name as its own drug', () => {
  for (const drug of DRUGS)
    for (const name of [...drug.names.en, ...drug.names.ru]) expect(findDrug(name)).toBe(drug);
});

it.each(['Pimecrolimus', 'Temsirolimus', 'Vitamin C', 'Progesterone', 'Iron program', '5 mg', ''])(
  'makes no guess at %s',
  (name) => expect(findDrug(name)).toBeNull(),
);

it.each([
  ['tac', ['Tacrolimus', 'Tacni']],
  ['mycop', ['Mycophenolate', 'Mycophenolic acid']],
  ['адв', ['Адваграф']],
  ['t', []],
  ['tacrolimus', []],
])('suggests for %s', (typed, names) => {
  expect(suggestDrugNames(typed).map(({ name }) => name)).toEqual(names);
});
