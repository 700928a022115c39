import type { Russian } from '../russian';

export const profile: Russian<'profile'> = {};
