import {
  serverMessageSchema,
  SOCKET_PATH,
  type ClientMessage,
  type ServerMessage,
} from '@dustline/core/api/socket';
import {
  clockLeadMs,
  LINK_SILENCE_MS,
  readClock,
  reconnectWaitMs,
  type ClockReadings,
} from '@dustline/core/live/link';
import type { Socket } from '../../platform/network';
import type { Phone } from '../../platform/phone';
import { createEvent } from '../runtime/event.service';
import type { Runtime } from '../runtime/runtime.service';
import type { Net } from './net.service';

type MessageOf<Type> = Extract<ServerMessage, { type: Type }>;
type Listener<Type> = (message: MessageOf<Type>) => unknown;
export type Link = ReturnType<typeof createLink>;

/** A newer server's messages are passed over, like whatever else is not ours. */
function parse(text: string): ServerMessage | undefined {
  try {
    return serverMessageSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** Keeps one socket open for the rider, and never gives up. */
export function createLink({ phone, runtime, net }: { phone: Phone; runtime: Runtime; net: Net }) {
  const heard = createEvent<ServerMessage>(runtime);
  const dropped = createEvent(runtime);
  const isLinked = (): boolean => net.store.getState().linked;
  let open: { socket: Socket; token: string } | undefined;
  let heardAt = 0;
  let readyAt = 0;
  let readings: ClockReadings = [];
  let retry = { failures: 0, droppedAt: 0, waitMs: 0 };

  function drop(): void {
    const [socket, wasLinked] = [open?.socket, isLinked()];
    const waitMs = reconnectWaitMs(retry.failures, Math.random());
    open = undefined;
    retry = { failures: retry.failures + 1, droppedAt: runtime.now(), waitMs };
    socket?.close();
    if (!wasLinked) return;
    net.store.setState({ linked: false });
    void dropped.emit();
  }

  const hasLapsed = (now: number): boolean =>
    Math.abs(now - heardAt) > LINK_SILENCE_MS[isLinked() ? 'open' : 'connecting'];

  function hear(message: ServerMessage, now: number): void {
    // A lapse may be the phone's clock being changed, and only a new link reads the server's afresh.
    if (!hasLapsed(now)) heardAt = now;
    if (message.type === 'ready') {
      retry.failures = 0;
      readyAt = now;
      readings = readClock([], message.now, now);
      net.store.setState({ linked: true });
    } else if (message.type === 'heartbeat') {
      readings = readClock(readings, message.now, now);
    } else if (message.type === 'refused' && message.code === 'unauthorized') {
      net.noteRefused(open?.token);
    }
    void heard.emit(message);
    // With the screen off and no fix, a message is all that wakes the app.
    runtime.tick();
  }

  function connect(token: string, now: number): void {
    const { serverUrl, openSocket } = phone.network;
    const socket = openSocket(serverUrl.replace(/^http/, 'ws') + SOCKET_PATH, {
      onOpen() {
        if (open?.socket !== socket) return;
        socket.send(JSON.stringify({ type: 'auth', token } satisfies ClientMessage));
      },
      onMessage(text) {
        const message = parse(text);
        if (open?.socket === socket && message) hear(message, runtime.now());
      },
      onClose() {
        if (open?.socket === socket) drop();
      },
    });
    open = { socket, token };
    heardAt = now;
  }

  runtime.add({
    tick(now) {
      const { token, expired } = net.store.getState();
      if (open) {
        if (!hasLapsed(now) && open.token === token && !expired) return;
        drop();
      } else if (Math.abs(now - retry.droppedAt) < retry.waitMs) return;
      if (token && !expired) connect(token, now);
    },
    onSignal() {
      if (open && !isLinked()) drop();
      retry.waitMs = 0;
    },
    stop: drop,
  });

  return {
    on: <Type extends ServerMessage['type']>(type: Type, listener: Listener<Type>) =>
      heard.on((message) => message.type === type && listener(message as MessageOf<Type>)),
    onDropped: dropped.on,
    isLinked,
    /** When the link came up, if it is up. */
    linkedSince: () => (isLinked() ? readyAt : undefined),
    /** Says whether the message left, which is not to say that it arrived. */
    send(message: ClientMessage): boolean {
      if (!isLinked()) return false;
      open?.socket.send(JSON.stringify(message));
      return true;
    },
    /** By how much the phone's clock is ahead of the server's. */
    clockLeadMs: () => clockLeadMs(readings),
  };
}
