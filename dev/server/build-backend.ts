import { join } from 'node:path';
import config from '@glomera/backend/rolldown.config';
import { build } from 'rolldown';
import { BACKEND_PROCESS } from './fork-backend';

/** Compiles the backend as for production. tsx cannot stand in: it drops decorator metadata. */
export async function buildBackend(): Promise<void> {
  await build(config);
  await build({
    input: join(import.meta.dirname, 'backend-process.ts'),
    platform: 'node',
    external: [config.external, '@glomera/backend'],
    output: { file: BACKEND_PROCESS },
  });
}
