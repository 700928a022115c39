import { startDevBackend, type DevBackendOptions } from './dev-backend';

// The child side of `forkDevBackend`. It lives as long as the channel to its parent.
process.once('message', (options: DevBackendOptions) => {
  const started = startDevBackend(options);
  void started.then(({ url }) => process.connected && process.send?.(url));
  process.once('disconnect', async () => {
    await (await started).close();
    process.exit();
  });
});

// Ctrl-C reaches the parent too, which then stops this process in order.
process.on('SIGINT', () => undefined);
