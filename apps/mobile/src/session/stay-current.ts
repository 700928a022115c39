import { inviteRoutes, linkRoutes } from '@glomera/shared';
import type { HttpClient } from '../api/http-client';
import { routeKey, SERVER_QUERIES } from '../api/query-keys';
import type { Device } from '../platform/ports';
import type { CoreAccount } from './core-account';

/** Keeps the socket open while the app is, and catches up whenever something may have been missed. */
export function stayCurrent(account: CoreAccount, device: Device, http: HttpClient): void {
  const { socket, sync, profile, queryClient } = account;
  const { id: userId } = profile.user.getState();

  const refreshLinks = (): void => {
    void queryClient.invalidateQueries({ queryKey: routeKey(linkRoutes.list) });
    void queryClient.invalidateQueries({ queryKey: routeKey(inviteRoutes.list) });
  };
  const resume = (): void => {
    if (device.isInForeground()) socket.open();
    void sync.run();
  };

  account.onClose(
    // Closing the socket is what shows the user as offline at once.
    device.onForegroundChange((inForeground) => (inForeground ? resume() : socket.close())),
    device.onNetworkChange((connected) => {
      if (connected) return resume();
      http.reachable.setState(false);
      socket.drop();
    }),
    socket.connected.subscribe((connected) => {
      // After a drop, this finds out whether the server is gone or only the socket.
      void sync.run();
      if (connected) void queryClient.invalidateQueries({ queryKey: [SERVER_QUERIES] });
    }),
    socket.on('records.changed', ({ patientId }) => {
      if (patientId === userId) void sync.run();
    }),
    socket.on('profile.changed', (changed) =>
      changed.userId === userId ? void sync.run() : refreshLinks(),
    ),
    socket.on('link.changed', refreshLinks),
  );
  resume();
}
