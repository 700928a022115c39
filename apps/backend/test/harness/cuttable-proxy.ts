import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';

/** A loopback relay that stands for the network to a server, until the test ends. */
export async function cuttableProxy(host: string, port: number) {
  const open = new Set<Socket>();
  let isCut = false;
  const server = createServer({ noDelay: true }, (client) => {
    if (isCut) return void client.destroy();
    open.add(client);
    pipeline(client, connect({ host, port, noDelay: true }), client, () => open.delete(client));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function cut() {
    isCut = true;
    for (const client of open) client.destroy();
  }
  onTestFinished(() => {
    cut();
    server.close();
  });
  return { port: (server.address() as AddressInfo).port, cut, mend: () => void (isCut = false) };
}
