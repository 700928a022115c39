import type { Russian } from '../russian';

export const files: Russian<'files'> = {};
