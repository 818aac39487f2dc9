import { connect, type Socket } from 'node:net';

/** Sends requests such as `GET /me` down one connection, with no body, and reads no answer. */
export function deafCall(
  serverUrl: string,
  requests: string[],
  headers: Record<string, string | number> = {},
): Socket {
  const { host, hostname, port } = new URL(serverUrl);
  const lines = Object.entries({ host, ...headers }).map(
    ([name, value]) => `${name}: ${value}\r\n`,
  );
  const socket = connect(Number(port), hostname).on('error', () => {});
  socket.write(requests.map((request) => `${request} HTTP/1.1\r\n${lines.join('')}\r\n`).join(''));
  return socket;
}
