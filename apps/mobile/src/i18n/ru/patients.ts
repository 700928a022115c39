import type { Russian } from '../russian';

export const patients: Russian<'patients'> = {};
