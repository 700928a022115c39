import type { Russian } from '../russian';

export const labs: Russian<'labs'> = {};
