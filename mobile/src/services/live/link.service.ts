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
import { phone } from '../../platform/phone';
import { useLiveStore } from '../../stores/liveStore';
import { useNetworkStore } from '../../stores/networkStore';
import { useSessionStore } from '../../stores/sessionStore';

interface Link {
  socket: Socket;
  token: string;
  heardAt: number;
}

type Receiver = (message: ServerMessage) => void;

let link: Link | undefined;
let clock: ClockReadings = [];
let failures = 0;
let droppedAt = 0;
let waitMs = 0;
let wasOnline = true;

export const toServerTime = (phoneTime: number): number => phoneTime - clockLeadMs(clock);
export const toPhoneTime = (serverTime: number): number => serverTime + clockLeadMs(clock);

function drop(now: number): void {
  const dropped = link;
  link = undefined;
  droppedAt = now;
  waitMs = reconnectWaitMs(failures++, Math.random());
  dropped?.socket.close();
  useLiveStore.setState({ linked: false });
}

/** A newer server's messages are passed over, like whatever else is not ours. */
function parse(text: string): ServerMessage | undefined {
  try {
    return serverMessageSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

function hear(from: Link, message: ServerMessage): void {
  if (message.type === 'ready') {
    failures = 0;
    clock = readClock([], message.now, from.heardAt);
    useLiveStore.setState({ linked: true });
  } else if (message.type === 'heartbeat') {
    clock = readClock(clock, message.now, from.heardAt);
  } else if (message.type === 'refused' && message.code === 'unauthorized') {
    if (from.token === useSessionStore.getState().token)
      useSessionStore.setState({ expired: true });
  }
}

function connect(token: string, now: number, receive: Receiver): void {
  const { serverUrl, openSocket } = phone().network;
  const socket = openSocket(serverUrl.replace(/^http/, 'ws') + SOCKET_PATH, {
    onOpen() {
      if (link?.socket !== socket) return;
      socket.send(JSON.stringify({ type: 'auth', token } satisfies ClientMessage));
    },
    onMessage(text) {
      const message = parse(text);
      if (link?.socket !== socket || !message) return;
      link.heardAt = Date.now();
      hear(link, message);
      receive(message);
    },
    onClose() {
      if (link?.socket === socket) drop(Date.now());
    },
  });
  link = { socket, token, heardAt: now };
}

/** Says whether the message left, which is not to say that it arrived. */
export function sendOnLink(message: ClientMessage): boolean {
  if (!link || !useLiveStore.getState().linked) return false;
  link.socket.send(JSON.stringify(message));
  return true;
}

/** Keeps one socket open for the rider, and never gives up. */
export function tendLink(now: number, receive: Receiver): void {
  const { token, expired } = useSessionStore.getState();
  const { online } = useNetworkStore.getState();
  const { linked } = useLiveStore.getState();
  const signalReturned = online && !wasOnline;
  wasOnline = online;
  if (link) {
    const silent = Math.abs(now - link.heardAt) > LINK_SILENCE_MS[linked ? 'open' : 'connecting'];
    const begunWithoutSignal = signalReturned && !linked;
    if (!silent && !begunWithoutSignal && link.token === token && !expired) return;
    drop(now);
  } else if (!signalReturned && Math.abs(now - droppedAt) < waitMs) {
    return;
  }
  if (token && !expired) connect(token, now, receive);
}

export function closeLink(): void {
  drop(0);
  failures = 0;
}
