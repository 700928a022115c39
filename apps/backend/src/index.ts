export { createServer, type Ports, type Server } from './create-server';
export type { Settings } from './settings';
