import type { Russian } from '../russian';

export const instructions: Russian<'instructions'> = {};
