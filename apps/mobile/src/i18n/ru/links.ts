import type { Russian } from '../russian';

export const links: Russian<'links'> = {};
