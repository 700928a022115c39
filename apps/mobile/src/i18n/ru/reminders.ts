import type { Russian } from '../russian';

export const reminders: Russian<'reminders'> = {};
