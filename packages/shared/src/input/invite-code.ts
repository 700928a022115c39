import { z } from 'zod';
import { problem } from './problem';

export const INVITE_CODE_LENGTH = 6;
/** No pair that reads alike: 0 and O, 1 and I or L, 2 and Z, 5 and S, 8 and B, U and V. */
export const INVITE_CODE_ALPHABET = 'ACDEFGHJKMNPQRTWXY34679';

const CYRILLIC_TWINS = 'АСЕНКМРТХУЗ';
const LATIN_ORIGINALS = 'ACEHKMPTXY3';

function normalize(code: string): string {
  return code
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s-]/g, '')
    .replace(/[А-Я]/g, (letter) => LATIN_ORIGINALS[CYRILLIC_TWINS.indexOf(letter)] ?? letter);
}

export const inviteCodeSchema = z
  .string()
  .overwrite(normalize)
  .regex(new RegExp(`^[A-Z0-9]{${INVITE_CODE_LENGTH}}$`), problem('not_an_invite_code'));
