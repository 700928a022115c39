import { SOCKET_PATH, type Route } from '@glomera/shared';
import { WebSocket } from 'ws';
import type { Server, SocketListener } from '../../apps/mobile/src/platform/ports';

interface SentRequest {
  method: string;
  path: string;
  body: RequestInit['body'];
}

/** Stands between the phone and the server. It may hold, repeat, skip or answer `send`. */
type Interceptor = (send: () => Promise<Response>, sent: SentRequest) => Promise<Response>;

function isCallOf({ method, path }: Route, sent: SentRequest) {
  const pattern = new RegExp(`${path.replace(/:\w+/g, '[^/]+')}$`);
  return sent.method === method && pattern.test(sent.path);
}

/** A phone's line to a real server, which a test can cut or tamper with. */
export class NodeNetwork implements Server {
  /** Every request that left the phone. */
  readonly requests: SentRequest[] = [];
  isOnline = true;
  /** Decides when, and how often, a socket frame gets through, in either direction. */
  passFrame: (deliver: () => void, frame: string) => void = (deliver) => deliver();
  private readonly interceptors = new Map<Route | 'all', Interceptor>();
  private readonly sockets = new Set<WebSocket>();

  constructor(readonly url: string) {}

  fetch = async (url: string, init: RequestInit) => {
    if (!this.isOnline) throw new TypeError('Network request failed');
    const sent = { method: init.method ?? 'GET', path: new URL(url).pathname, body: init.body };
    this.requests.push(sent);
    const send = () => fetch(url, init);
    for (const [route, interceptor] of this.interceptors) {
      if (route === 'all' || isCallOf(route, sent)) return interceptor(send, sent);
    }
    return send();
  };

  connect = (listener: SocketListener) => {
    const socket = new WebSocket(this.url.replace('http', 'ws') + SOCKET_PATH);
    this.sockets.add(socket);
    socket.on('open', () => listener.onOpen());
    socket.on('message', (frame) =>
      this.passFrame(() => listener.onFrame(String(frame)), String(frame)),
    );
    socket.on('error', () => undefined);
    socket.on('close', () => {
      this.sockets.delete(socket);
      listener.onClose();
    });
    if (!this.isOnline) socket.terminate();
    return {
      send: (frame: string) => this.passFrame(() => socket.send(frame), frame),
      close: () => socket.close(),
    };
  };

  /** Gives the function that ends it. */
  intercept(route: Route | 'all', interceptor: Interceptor) {
    this.interceptors.set(route, interceptor);
    return () => void this.interceptors.delete(route);
  }

  interceptOnce(route: Route, interceptor: Interceptor) {
    const end = this.intercept(route, (send, sent) => {
      end();
      return interceptor(send, sent);
    });
  }

  callsOf(route: Route) {
    return this.requests.filter((sent) => isCallOf(route, sent));
  }

  cutSockets() {
    this.sockets.forEach((socket) => socket.terminate());
  }
}

export const loseReply: Interceptor = async (send) => {
  await (await send()).arrayBuffer();
  throw new TypeError('Network request failed');
};
