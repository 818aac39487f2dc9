import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { WebSocketServer, type WebSocket } from 'ws';

/**
 * The plainest live server there could be: a socket is in each scope that it has named in a
 * message, and every message is passed on to the others in its scope. It checks and keeps nothing.
 */
export async function startEchoServer(): Promise<{ url: string; close(): void }> {
  const scopes = new Map<string, Set<WebSocket>>();
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  server.on('connection', (socket) => {
    socket
      .on('error', () => {})
      .on('close', () => scopes.forEach((members) => members.delete(socket)));
    socket.on('message', (data) => {
      const scopeId = /"scopeId":\s*"([^"]+)"/.exec(String(data))?.[1];
      if (!scopeId) return;
      const members = scopes.get(scopeId) ?? new Set();
      scopes.set(scopeId, members.add(socket));
      for (const member of members) if (member !== socket) member.send(data, { binary: false });
    });
  });
  await once(server, 'listening');
  return {
    url: `ws://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close() {
      for (const socket of server.clients) socket.terminate();
      server.close();
    },
  };
}
