import type { Server } from 'node:http';

import { WebSocketServer, type WebSocket } from 'ws';

export const UNAUTHENTICATED_CLOSE_CODE = 4401;

/** The `/events` endpoint. Every authenticated socket receives every event. */
export class EventSockets {
  /** While true, handshakes fail and the app has to poll. */
  isRefusing = false;

  private readonly server: WebSocketServer;
  private readonly authenticatedSockets = new Set<WebSocket>();

  constructor(server: Server, isValidToken: (accessToken: string) => boolean) {
    this.server = new WebSocketServer({
      server,
      path: '/events',
      verifyClient: () => !this.isRefusing,
    });
    this.server.on('connection', socket => {
      socket.on('close', () => this.authenticatedSockets.delete(socket));
      socket.on('message', data => {
        const message = JSON.parse(data.toString());
        if (message.type === 'ping') {
          socket.send(JSON.stringify({ type: 'pong' }));
        } else if (isValidToken(message.accessToken)) {
          this.authenticatedSockets.add(socket);
          socket.send(JSON.stringify({ type: 'ready' }));
        } else {
          socket.close(UNAUTHENTICATED_CLOSE_CODE);
        }
      });
    });
  }

  get connectedCount(): number {
    return this.authenticatedSockets.size;
  }

  emitEvent(type: string, id: string): void {
    for (const socket of this.authenticatedSockets) {
      socket.send(JSON.stringify({ type, id }));
    }
  }

  closeAll(closeCode: number): void {
    this.server.clients.forEach(socket => socket.close(closeCode));
    this.authenticatedSockets.clear();
  }

  /** Ends the connections without a closing handshake, as a lost signal does. */
  dropAll(): void {
    this.server.clients.forEach(socket => socket.terminate());
    this.authenticatedSockets.clear();
  }
}
