import type { Russian } from '../russian';

export const meds: Russian<'meds'> = {};
