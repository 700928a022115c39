import { execSync } from 'node:child_process';
import { extname, join } from 'node:path';
import type { BrowserContext } from '@playwright/test';

const DEV_FOLDER = join(import.meta.dirname, '../../../dev');
const BUILD_FOLDER = join(DEV_FOLDER, 'dist/web');

/** The dev entry as an optimised browser build. */
export function buildWebApp() {
  execSync('npx expo export --platform web --output-dir dist/web', {
    cwd: DEV_FOLDER,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** Serves the app from disk, so that like an installed one it also starts with no network. */
export async function installWebApp(context: BrowserContext, origin: string) {
  await context.route(`${origin}/**`, (route) => {
    const path = decodeURIComponent(new URL(route.request().url()).pathname);
    return route.fulfill({ path: join(BUILD_FOLDER, extname(path) ? path : 'index.html') });
  });
}
