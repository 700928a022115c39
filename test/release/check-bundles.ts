import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { devNull } from 'node:os';
import { join, posix } from 'node:path';

// Proves from the source maps of `npm run build` that nothing from dev/ or test/ is shipped,
// and that Hermes compiles the phone bundles.

const ROOT = join(import.meta.dirname, '../..');
const BUILDS = [
  { name: 'backend', folder: 'apps/backend/dist', entry: 'apps/backend/src/main.ts' },
  ...['ios', 'android'].map((name) => ({
    name,
    folder: `apps/mobile/dist/_expo/static/js/${name}`,
    entry: 'apps/mobile/index.tsx',
  })),
];

/** npm has no Hermes compiler for Linux on Arm, which is why the build itself makes no bytecode. */
const HERMES_FOLDER = {
  'linux-x64': 'linux64-bin',
  'darwin-x64': 'osx-bin',
  'darwin-arm64': 'osx-bin',
  'win32-x64': 'win64-bin',
}[`${process.platform}-${process.arch}` as string];

const TOOLING = [
  /^(apps\/\w+\/|node_modules\/@glomera\/)?(dev|test|bench)\//,
  /^(apps|packages)\/.*\.test\.tsx?$/,
];

/** As paths from the root. Metro starts its own with a slash; rolldown's are relative to the map. */
function sourcesIn(folder: string) {
  return readdirSync(join(ROOT, folder))
    .filter((file) => file.endsWith('.map'))
    .flatMap((file): string[] => JSON.parse(readFileSync(join(ROOT, folder, file), 'utf8')).sources)
    .map((source) =>
      source.startsWith('.') ? posix.join(folder, source) : source.replace(/^\//, ''),
    );
}

for (const { name, folder, entry } of BUILDS) {
  const sources = sourcesIn(folder);
  assert(
    sources.includes(entry),
    `The ${name} source maps do not name ${entry}, so they prove nothing.`,
  );
  const tooling = sources.filter((source) => TOOLING.some((pattern) => pattern.test(source)));
  assert(tooling.length === 0, `The ${name} build holds tooling: ${tooling.join(', ')}`);
  console.log(`${name}: ${sources.length} sources, none from dev/ or test/`);

  if (name === 'backend' || !HERMES_FOLDER) continue;
  const hermesc = join(ROOT, 'node_modules/hermes-compiler/hermesc', HERMES_FOLDER, 'hermesc');
  const bundle = readdirSync(join(ROOT, folder)).find((file) => file.endsWith('.js'))!;
  execFileSync(hermesc, ['-emit-binary', '-O0', '-w', '-out', devNull, join(ROOT, folder, bundle)]);
  console.log(`${name}: compiles to Hermes bytecode`);
}
