import type { User } from '../api/profile';
import { describe, expect, it } from 'vitest';
import { resolveProfileUpdate } from './resolve-profile-update';

const STORED_AT = '2027-03-02T00:00:00.000Z';
const NOW = '2027-03-04T00:00:00.000Z';
const stored = { allergies: 'Penicillin', fieldUpdatedAt: { allergies: STORED_AT } } as User;

function updateAllergies(updatedAt: string | undefined) {
  const update = { allergies: null, fieldUpdatedAt: { allergies: updatedAt } };
  return resolveProfileUpdate(stored, update, Date.parse(NOW));
}

describe('resolveProfileUpdate', () => {
  it.each([
    ['no timestamp', undefined, NOW],
    ['a later timestamp', '2027-03-03T00:00:00.000Z', '2027-03-03T00:00:00.000Z'],
    ['a future timestamp', '2027-03-05T00:00:00.000Z', NOW],
  ])('stores a field with %s', (_, updatedAt, expectedTimestamp) => {
    expect(updateAllergies(updatedAt)).toEqual({
      allergies: null,
      fieldUpdatedAt: { allergies: expectedTimestamp },
    });
  });

  it.each([
    ['an earlier timestamp', '2027-03-01T00:00:00.000Z'],
    ['the stored timestamp', STORED_AT],
  ])('ignores a field with %s', (_, updatedAt) => {
    expect(updateAllergies(updatedAt)).toEqual({ fieldUpdatedAt: stored.fieldUpdatedAt });
  });
});
