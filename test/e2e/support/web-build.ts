import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { extname, join } from 'node:path';
import type { BrowserContext } from '@playwright/test';
import { minifySync } from 'rolldown/utils';
import { WORKERS } from '../../workers';

const DEV_FOLDER = join(import.meta.dirname, '../../../dev');
const BUILD_FOLDER = join(DEV_FOLDER, 'dist/web');
const SCRIPTS_FOLDER = join(BUILD_FOLDER, '_expo/static/js/web');

/** The dev entry as an optimised browser build. */
export function buildWebApp() {
  const options = `--platform web --output-dir dist/web --max-workers ${WORKERS} --no-minify`;
  execSync(`npx expo export ${options}`, {
    cwd: DEV_FOLDER,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  // This minifier takes a second, and Metro's half a minute.
  for (const name of readdirSync(SCRIPTS_FOLDER)) {
    const file = join(SCRIPTS_FOLDER, name);
    writeFileSync(file, minifySync(name, readFileSync(file, 'utf8')).code);
  }
}

/** Serves the app from disk, so that like an installed one it also starts with no network. */
export async function installWebApp(context: BrowserContext, origin: string) {
  await context.route(`${origin}/**`, (route) => {
    const path = decodeURIComponent(new URL(route.request().url()).pathname);
    return route.fulfill({ path: join(BUILD_FOLDER, extname(path) ? path : 'index.html') });
  });
}
