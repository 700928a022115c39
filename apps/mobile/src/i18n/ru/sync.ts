import type { Russian } from '../russian';

export const sync: Russian<'sync'> = {};
