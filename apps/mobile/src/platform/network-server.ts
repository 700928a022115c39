import { SOCKET_PATH } from '@glomera/shared';
import type { Server } from './ports';

export function serverAt(address: string): Server {
  const url = address.replace(/\/+$/, '');
  return {
    url,
    fetch: (target, init) => fetch(target, init),
    connect(listener) {
      const socket = new WebSocket(url.replace(/^http/, 'ws') + SOCKET_PATH);
      socket.onopen = () => listener.onOpen();
      socket.onmessage = (event) => listener.onFrame(String(event.data));
      socket.onerror = () => listener.onClose();
      socket.onclose = () => listener.onClose();
      return socket;
    },
  };
}
