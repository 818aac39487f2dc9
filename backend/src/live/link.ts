import type { WebSocket } from 'ws';
import { Refusal } from '@dustline/core/api/errors';
import { readJson } from '@dustline/core/api/json';
import {
  clientMessageSchema,
  HEARTBEAT_MS,
  type CheckedClientMessage,
  type ServerMessage,
} from '@dustline/core/api/socket';
import type { ServerContext } from '../config/context';
import { loggable } from '../config/logger';
import { toRefusal } from '../middleware/errorHandler';

const MAX_UNREAD_BYTES = 2 * 1024 * 1024;
const MAX_MESSAGES_PER_BEAT = 500;
const MAX_SILENT_BEATS = 3;
const POLICY_VIOLATION = 1008;

/** Encoded once, however many riders it goes to. */
export const frameOf = (message: ServerMessage): Buffer => Buffer.from(JSON.stringify(message));

/** One phone's socket, held to its limits. */
export class Link {
  /** Set once the phone has been sent `ready`. Until then it hears of nobody else. */
  isReady = false;
  private silentBeats = 0;
  private messagesThisBeat = 0;
  private unfinishedMessages = 0;

  constructor(
    private readonly context: ServerContext,
    private readonly socket: WebSocket,
  ) {
    const heartbeat = setInterval(() => this.beat(), HEARTBEAT_MS);
    // The library closes a socket that breaks the protocol or sends too large a frame.
    socket.on('error', () => {}).on('close', () => clearInterval(heartbeat));
    socket.on('pong', () => this.countFrame()).on('ping', () => this.countFrame());
  }

  get isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  onMessage(handle: (message: CheckedClientMessage) => Promise<void>): void {
    this.socket.on('message', async (data) => {
      this.countFrame();
      if (!this.isOpen) return;
      let message: CheckedClientMessage | undefined;
      this.unfinishedMessages++;
      try {
        message = readJson(clientMessageSchema, String(data));
        await handle(message);
      } catch (error) {
        if (this.isReady) this.refuse(error, message && 'id' in message ? message.id : undefined);
        else this.dismiss(error);
      }
      this.unfinishedMessages--;
    });
  }

  onClose(listener: () => void): void {
    this.socket.on('close', listener);
  }

  send(message: ServerMessage): void {
    this.sendFrame(frameOf(message));
  }

  /** Cuts off a phone that has stopped reading. On reconnecting it gets all that still matters. */
  sendFrame(frame: Buffer): void {
    if (this.socket.bufferedAmount > MAX_UNREAD_BYTES) this.socket.terminate();
    else if (this.isOpen) this.socket.send(frame, { binary: false });
  }

  dismiss(cause: unknown): void {
    this.refuse(cause);
    this.socket.close(POLICY_VIOLATION);
  }

  private refuse(cause: unknown, id?: string): void {
    const { code, message } = toRefusal(cause);
    if (code === 'internal') this.context.logger.error('message failed', loggable(cause));
    this.send({ type: 'refused', code, error: message, id });
  }

  private countFrame(): void {
    this.silentBeats = 0;
    if (++this.messagesThisBeat > MAX_MESSAGES_PER_BEAT && this.isOpen) {
      this.dismiss(new Refusal('rate_limited', 'Too many messages.'));
    }
  }

  private beat(): void {
    if (!this.isReady || ++this.silentBeats > MAX_SILENT_BEATS) return this.socket.terminate();
    // Messages that still wait for the database count on, so they cannot pile up.
    this.messagesThisBeat = this.unfinishedMessages;
    this.send({ type: 'heartbeat', now: this.context.now() });
    if (this.silentBeats > 1 && this.isOpen) this.socket.ping();
  }
}
