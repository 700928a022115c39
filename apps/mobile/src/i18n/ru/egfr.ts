import type { Russian } from '../russian';

export const egfr: Russian<'egfr'> = {};
