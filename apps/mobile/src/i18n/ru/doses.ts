import type { Russian } from '../russian';

export const doses: Russian<'doses'> = {};
