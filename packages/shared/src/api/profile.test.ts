import { expect, it } from 'vitest';
import { profileSchema } from './profile';

it.each([' Anna  Lebedeva ', 'Anna\u00a0Lebedeva', 'Anna\tLebedeva\n'])(
  'collapses the whitespace in the name %j',
  (displayName) => {
    expect(profileSchema.shape.displayName.parse(displayName)).toBe('Anna Lebedeva');
  },
);
