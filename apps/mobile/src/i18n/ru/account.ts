import type { Russian } from '../russian';

export const account: Russian<'account'> = {};
