import type { Russian } from '../russian';

export const chat: Russian<'chat'> = {};
