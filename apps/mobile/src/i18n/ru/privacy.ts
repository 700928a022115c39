import type { Russian } from '../russian';

export const privacy: Russian<'privacy'> = {};
