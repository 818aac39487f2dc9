import type { RequestListener, Server, ServerResponse } from 'node:http';
import type { Socket } from 'node:net';
import { SOCKET_PATH } from '@dustline/core/api/socket';
import { SECOND_MS } from '@dustline/core/time';
import type { ServerContext } from '../config/context';
import { isAboutAlert } from './admission';

const MAX_PIPELINED = 100;
const REQUEST_LINE_END = Buffer.from(' HTTP/1.1\r\n');
const GLANCE_BYTES = 2048;

const pipelined = new WeakMap<Socket, Set<ServerResponse>>();

/** Node would start every request on a connection, and keep all the answers that are not read. */
export const oneAtATime =
  (serve: RequestListener): RequestListener =>
  (request, response) => {
    if (response.socket) return serve(request, response);
    const { socket } = request;
    const waiting = pipelined.get(socket) ?? new Set();
    pipelined.set(socket, waiting.add(response));
    if (waiting.size > MAX_PIPELINED) socket.destroy();
    response.once('socket', () => {
      waiting.delete(response);
      if (!socket.destroyed) serve(request, response);
    });
  };

/** Node parses all that it has read, even of an ended connection, so a flood's bytes are wiped. */
function endFloodUnparsed(this: Socket, bytes: Buffer): void {
  for (let waiting = 0, at = -1; waiting <= MAX_PIPELINED + 1; waiting++) {
    at = bytes.indexOf(REQUEST_LINE_END, at + 1);
    if (at < 0) return;
  }
  bytes.fill(0);
  this.destroy();
}

/** Shows how a connection begins, and leaves that unread. One that stays silent begins with ''. */
function glanceAt(socket: Socket, onStart: (start: string) => void): void {
  const silence = setTimeout(show, SECOND_MS, Buffer.alloc(0));
  function drop(): void {
    clearTimeout(silence);
    socket.destroy();
  }
  function show(bytes: Buffer): void {
    clearTimeout(silence);
    socket.pause().off('data', show).off('end', drop);
    if (bytes.length) socket.unshift(bytes);
    onStart(bytes.toString('latin1', 0, GLANCE_BYTES));
  }
  socket.on('data', show).on('end', drop).on('error', drop);
}

/**
 * Lets Node parse a new connection only in its caller's turn. Connections are accepted in order, so
 * whatever is done at once for each of a thousand delays the SOS or the socket that comes next.
 */
export function admitInTurn(http: Server, { paced, knownTokens }: ServerContext): void {
  const serveHttp = http.listeners('connection')[0] as (socket: Socket) => void;
  function admit(socket: Socket): void {
    if (socket.destroyed) return;
    serveHttp.call(http, socket);
    socket.prependListener('data', endFloodUnparsed).resume().read();
  }

  http.off('connection', serveHttp).on('connection', (socket) =>
    glanceAt(socket, (start) => {
      const riderId = knownTokens.riderOf(
        /^authorization: *Bearer +(\S+)/im.exec(start)?.[1] ?? '',
      );
      const isAlert = isAboutAlert(start);
      if ((isAlert && riderId) || start.startsWith(`GET ${SOCKET_PATH}`)) return admit(socket);
      // An alert whose token has yet to be looked up waits only for others like it.
      const network = `${socket.remoteAddress} ${isAlert ? 'alerting' : 'connecting'}`;
      paced(() => admit(socket), { network, riderId }).catch(() => socket.destroy());
    }),
  );
}
