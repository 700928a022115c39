import { systemClock } from '@glomera/shared';
import { createServer } from './create-server';
import { readSettings, SettingsError } from './settings';

try {
  const server = await createServer(readSettings(process.env), { clock: systemClock });
  await server.listen();
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
} catch (error) {
  console.error('Glomera cannot start.');
  console.error(error instanceof SettingsError ? error.message : error);
  process.exit(1);
}
