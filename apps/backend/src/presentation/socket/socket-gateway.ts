import type { Server } from 'node:http';
import { setTimeout } from 'node:timers/promises';
import { LIMITS, SECOND_MS, SOCKET_PATH } from '@glomera/shared';
import { Injectable } from '@nestjs/common';
import { WebSocketServer, type WebSocket } from 'ws';
import { SessionsService } from '../../application/accounts/sessions.service';
import { Realtime } from '../../application/realtime/realtime';
import { Log } from '../../domain/log';
import { SocketEvents } from './socket-events';
import { SocketPeer, type PeerServices } from './socket-peer';

const INSPECT_EVERY_MS = 30 * SECOND_MS;
/** Pinging thousands of sockets at once would block the event loop, and delay chat delivery. */
const INSPECTION_BATCH_SIZE = 25;
const INSPECTION_BATCH_DELAY_MS = 20;

const OPTIONS = {
  noServer: true,
  clientTracking: false,
  path: SOCKET_PATH,
  maxPayload: LIMITS.socketFrameBytes,
  closeTimeout: 2 * SECOND_MS,
};

@Injectable()
export class SocketGateway {
  private readonly sockets = new WebSocketServer(OPTIONS);
  private readonly peers = new Set<SocketPeer>();
  private readonly services: PeerServices;
  private inspections?: NodeJS.Timeout;

  constructor(sessions: SessionsService, realtime: Realtime, events: SocketEvents, log: Log) {
    this.services = { sessions, realtime, events, log };
  }

  attach(server: Server): void {
    server.on('upgrade', (request, stream, head) =>
      this.sockets.handleUpgrade(request, stream, head, (socket) => this.accept(socket)),
    );
    this.inspections = setInterval(() => void this.inspect(), INSPECT_EVERY_MS);
  }

  async inspect(): Promise<void> {
    const inspections: Promise<unknown>[] = [];
    const errors: unknown[] = [];
    for (const peer of [...this.peers]) {
      if (!this.peers.has(peer)) continue;
      inspections.push(peer.inspect().catch((error: unknown) => errors.push(error)));
      if (inspections.length % INSPECTION_BATCH_SIZE === 0)
        await setTimeout(INSPECTION_BATCH_DELAY_MS);
    }
    await Promise.all(inspections);
    if (errors.length > 0) this.services.log.failure('Sockets could not be inspected', errors[0]);
  }

  async close(): Promise<void> {
    clearInterval(this.inspections);
    this.sockets.close();
    for (const peer of this.peers) peer.close('shutdown');
    await Promise.all([...this.peers].map((peer) => peer.finished));
  }

  private accept(socket: WebSocket): void {
    const peer = new SocketPeer(socket, this.services);
    this.peers.add(peer);
    void peer.finished.then(() => this.peers.delete(peer));
  }
}
