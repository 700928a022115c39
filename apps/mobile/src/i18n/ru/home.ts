import type { Russian } from '../russian';

export const home: Russian<'home'> = {};
