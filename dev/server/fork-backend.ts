import { fork } from 'node:child_process';
import { join } from 'node:path';
import type { DevBackendOptions } from './dev-backend';
import { RUN_SECRET } from './local-settings';

export const BACKEND_PROCESS = join(import.meta.dirname, '../dist/backend-process.mjs');

export interface BackendProcess {
  url: string;
  /** Shuts it down cleanly. */
  stop(): Promise<void>;
  /** Ends it at once, as a crash would. */
  kill(): Promise<void>;
}

/** Runs the dev backend in a process of its own. Call `buildBackend` first. */
export function forkDevBackend(options: DevBackendOptions): Promise<BackendProcess> {
  const child = fork(BACKEND_PROCESS, { execArgv: ['--enable-source-maps'] });
  const exited = new Promise<void>((resolve) => child.once('exit', () => resolve()));
  const stop = (): Promise<void> => {
    if (child.connected) child.disconnect();
    return exited;
  };
  const kill = (): Promise<void> => {
    child.kill('SIGKILL');
    return exited;
  };
  child.send({ secret: RUN_SECRET, ...options });
  return new Promise((resolve, reject) => {
    child.once('message', (url: string) => resolve({ url, stop, kill }));
    void exited.then(() => reject(new Error('The backend stopped before it was ready.')));
  });
}
