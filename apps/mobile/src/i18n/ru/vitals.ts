import type { Russian } from '../russian';

export const vitals: Russian<'vitals'> = {};
