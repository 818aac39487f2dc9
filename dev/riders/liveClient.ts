import { EventEmitter, once } from 'node:events';
import { WebSocket } from 'ws';
import { Refusal } from '@dustline/core/api/errors';
import {
  serverMessageSchema,
  SOCKET_PATH,
  type ClientMessage,
  type ServerMessage,
} from '@dustline/core/api/socket';

export const socketUrl = (serverUrl: string): string =>
  serverUrl.replace(/^http/, 'ws') + SOCKET_PATH;

/** The live link from Node. It holds each message that it gets to its schema. */
export class LiveClient extends EventEmitter<{ message: [ServerMessage] }> {
  readonly socket: WebSocket;

  constructor(serverUrl: string) {
    super();
    this.socket = new WebSocket(socketUrl(serverUrl))
      .on('error', () => {})
      .on('message', (data) =>
        this.emit('message', serverMessageSchema.parse(JSON.parse(String(data)))),
      );
  }

  /** Resolves when the server is ready, and throws its refusal. */
  async signIn(token: string): Promise<this> {
    await once(this.socket, 'open');
    this.send({ type: 'auth', token });
    const [answer] = (await once(this, 'message')) as [ServerMessage];
    if (answer.type === 'refused') throw new Refusal(answer.code, answer.error);
    return this;
  }

  send(message: ClientMessage): void {
    this.socket.send(JSON.stringify(message));
  }
}
