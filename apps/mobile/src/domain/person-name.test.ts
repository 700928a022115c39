import { expect, it } from 'vitest';
import { givenName, initials } from './person-name';

it.each([
  ['Anna Lebedeva', 'Anna', 'AL'],
  ['Лебедева Анна Ильинична', 'Анна', 'ЛА'],
  ['Пётр Ильич Рабинович', 'Пётр', 'ПИ'],
  ['Рабинович Пётр Ильич', 'Пётр', 'РП'],
  ['Dr. Elena Orlova', 'Elena', 'EO'],
  ['Доктор', 'Доктор', 'Д'],
])('calls %s %s, with the initials %s', (fullName, ...expected) => {
  expect([givenName(fullName), initials(fullName)]).toEqual(expected);
});
