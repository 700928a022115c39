import config from '@glomera/backend/rolldown.config';
import { watch } from 'rolldown';
import type { DevBackendOptions } from './dev-backend';
import { forkDevBackend, type BackendProcess } from './fork-backend';

export interface WatchedBackend {
  /** Resolves with its origin once it first runs. */
  ready: Promise<string>;
  stop(): Promise<void>;
}

/** Rebuilds and restarts the backend whenever its source changes. */
export function watchBackend(options: DevBackendOptions): WatchedBackend {
  const watcher = watch(config);
  let running: Promise<BackendProcess | undefined> = Promise.resolve(undefined);
  const report = (error: Error): undefined =>
    void console.error(`${error.message}\nWaiting for a change to the source.`);

  const ready = new Promise<string>((resolve) => {
    watcher.on('event', (event) => {
      if (event.code === 'ERROR') report(event.error);
      if (event.code !== 'BUNDLE_END') return;
      void event.result.close();
      running = running.then(async (previous) => {
        await previous?.stop();
        const backend = await forkDevBackend(options).catch(report);
        if (backend) resolve(backend.url);
        return backend;
      });
    });
  });

  async function stop(): Promise<void> {
    await watcher.close();
    await (await running)?.stop();
  }
  return { ready, stop };
}
