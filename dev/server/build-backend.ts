import config from '@glomera/backend/rolldown.config';
import { build } from 'rolldown';

/** Compiles the backend as for production. tsx cannot stand in: it drops decorator metadata. */
export async function buildBackend(): Promise<void> {
  await build(config);
}
