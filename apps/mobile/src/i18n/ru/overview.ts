import type { Russian } from '../russian';

export const overview: Russian<'overview'> = {};
