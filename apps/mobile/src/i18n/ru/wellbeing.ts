import type { Russian } from '../russian';

export const wellbeing: Russian<'wellbeing'> = {};
