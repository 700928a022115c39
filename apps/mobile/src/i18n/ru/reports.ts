import type { Russian } from '../russian';

export const reports: Russian<'reports'> = {};
