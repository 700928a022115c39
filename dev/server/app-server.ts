import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { setTimeout } from 'node:timers/promises';

export interface AppServer {
  ready: Promise<void>;
  /** Resolves with Expo's exit code. */
  exited: Promise<number | null>;
  stop(): Promise<unknown>;
}

async function untilAnswering(port: number): Promise<void> {
  while (!(await fetch(`http://127.0.0.1:${port}/status`).catch(() => null))) await setTimeout(200);
}

/** Expo's dev server on the dev entry, for browsers and for development builds on phones. */
export function startAppServer(port: number, apiPort: number, isOnLan: boolean): AppServer {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const reach = isOnLan ? '--lan' : '--localhost';
  const expo = spawn(process.execPath, [cli, 'start', reach, '--port', String(port)], {
    cwd: new URL('..', import.meta.url),
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      ...process.env,
      EXPO_PUBLIC_API_PORT: String(apiPort),
    },
  });
  const exited = new Promise<number | null>((resolve) => expo.once('exit', resolve));
  // Also when this process fails, so that no server is left holding the port.
  process.once('exit', () => expo.kill());
  return {
    ready: untilAnswering(port),
    exited,
    stop() {
      expo.kill();
      return exited;
    },
  };
}
