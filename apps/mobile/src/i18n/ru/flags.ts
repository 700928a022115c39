import type { Russian } from '../russian';

export const flags: Russian<'flags'> = {};
