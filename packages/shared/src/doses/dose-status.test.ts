import { expect, it } from 'vitest';
import { HOUR_MS } from '../time/clock';
import { doseStatusAt, isAnswerableAt } from './dose-status';

const dueAt = '2027-03-01T08:00:00.000Z';
const after = (hours: number) => Date.parse(dueAt) + hours * HOUR_MS;

it('calls an unanswered dose missed from two hours on', () => {
  expect(doseStatusAt({ dueAt, status: 'pending' }, after(2) - 1)).toBe('pending');
  expect(doseStatusAt({ dueAt, status: 'pending' }, after(2))).toBe('missed');
  expect(doseStatusAt({ dueAt, status: 'skipped' }, after(2))).toBe('skipped');
});

it('takes an answer for 24 hours', () => {
  expect([after(24), after(24) + 1].map((now) => isAnswerableAt({ dueAt }, now))).toEqual([
    true,
    false,
  ]);
});
