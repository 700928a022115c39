import { buildBackend } from '@glomera/dev/server/build-backend';
import { buildWebApp } from './web-build';

export default async function globalSetup() {
  await buildBackend();
  if (!process.env.REUSE_WEB_BUILD) buildWebApp();
}
