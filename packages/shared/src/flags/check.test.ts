import { expect, it } from 'vitest';
import { fingerprintOf } from './check';

// A different format would reopen every reviewed flag after an upgrade.
it('keeps the fingerprint format that released servers have stored', () => {
  const fingerprint = fingerprintOf({
    kind: 'fever',
    source: 'record-id',
    day: '2027-03-01',
    observed: { value: 38.5, unit: 'celsius', of: 'quantity' },
    level: 'urgent',
    reason: { rule: 'fever', value: 38.5, unit: 'celsius' },
  });
  expect(fingerprint).toBe('fever,record-id,2027-03-01,of,quantity,unit,celsius,value,38.5,');
});
