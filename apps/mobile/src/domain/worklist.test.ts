import { expect, it } from 'vitest';
import { searchRoster, worklistItems } from './worklist';

const patient = (displayName, level = null) => ({ patientId: displayName, displayName, level });
const request = (displayName) => ({ id: displayName, peer: { displayName } });
const outline = (items) => items.map(({ key, count }) => (count ? `${key} ${count}` : key));

const roster = {
  patients: [patient('Пётр Волков', 'urgent'), patient('Anna Kim'), patient('Oleg Kim')],
  total: 250,
  needAttention: 1,
};

it('puts requests between those who need attention and the rest, and counts unfetched pages', () => {
  expect(outline(worklistItems(roster, [request('Maria')], ''))).toEqual([
    ...['attention 1', 'Пётр Волков', 'waiting 1', 'Maria'],
    ...['others 249', 'Anna Kim', 'Oleg Kim'],
  ]);
});

it('shows a patient once who moved from one page to the next', () => {
  const patients = [patient('Anna Kim'), patient('Anna Kim')];
  expect(outline(worklistItems({ patients, total: 1, needAttention: 0 }, [], ''))).toEqual([
    'all 1',
    'Anna Kim',
  ]);
});

it.each([
  ['волков, ПЕТР', ['attention 1', 'Пётр Волков']],
  ['kim a', ['waiting 1', 'Maria Kim', 'all 1', 'Anna Kim']],
  ['nobody', []],
])('finds %s among patients and requests', (search, found) => {
  const requests = [request('Maria Kim')];
  expect(outline(worklistItems(searchRoster(roster, search), requests, search))).toEqual(found);
});
