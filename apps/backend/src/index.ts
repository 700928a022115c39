export { createServer, type Server } from './create-server';
export type { Settings } from './settings';
