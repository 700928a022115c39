import { join } from 'node:path';
import { startAppServer } from './app-server';
import { buildBackend } from './build-backend';
import { requireDatabase, requirePort } from './preflight';
import { ensureTestLogins, TEST_LOGINS } from './test-logins';
import { watchBackend } from './watch-backend';

// The dev backend shows every sign-in code to whoever can reach it, so the network is opt-in.
const isOnLan = process.env.DEV_LAN === '1';
const host = isOnLan ? '0.0.0.0' : '127.0.0.1';
const apiPort = await requirePort('API_PORT', 3000, host);
const appPort = await requirePort('APP_PORT', 8081, host);
const databaseUrl = await requireDatabase();
const filesDirectory = join(import.meta.dirname, '../../.data/files');

await buildBackend();
const backend = watchBackend({ host, port: apiPort, databaseUrl, filesDirectory });
const app = startAppServer(appPort, apiPort, isOnLan);

let isStopping = false;
async function stop(exitCode: number): Promise<void> {
  if (isStopping) return;
  isStopping = true;
  await Promise.all([app.stop(), backend.stop()]);
  process.exit(exitCode);
}
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void stop(0));
void app.exited.then((code) => stop(code ?? 1));

const apiUrl = await backend.ready;
await ensureTestLogins(apiUrl);
await app.ready;

const logins = TEST_LOGINS.map(({ role, email, password }) => {
  const address = `http://${role}.localhost:${appPort}`;
  return `  ${role.padEnd(9)}${address.padEnd(33)}${email.padEnd(23)}${password}`;
});
console.log(`
Glomera is running. Open one address per role, and sign in or create an account:

${logins.join('\n')}

  API      ${apiUrl}
  Mail     ${apiUrl}/dev/mail (the app shows caught codes too)

${isOnLan ? `Phones on this network can connect to port ${appPort}.` : 'Set DEV_LAN=1 to let a phone connect.'} Ctrl-C stops it all.
`);
