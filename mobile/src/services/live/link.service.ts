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

const hasLapsed = ({ heardAt }: Link, now: number): boolean =>
  Math.abs(now - heardAt) > LINK_SILENCE_MS[useLiveStore.getState().linked ? 'open' : 'connecting'];

function hear(from: Link, message: ServerMessage, now: number): void {
  // A lapse may be the phone's clock being changed, and only a new link reads the server's afresh.
  if (!hasLapsed(from, now)) from.heardAt = now;
  if (message.type === 'ready') {
    failures = 0;
    clock = readClock([], message.now, now);
    useLiveStore.setState({ linked: true });
  } else if (message.type === 'heartbeat') {
    clock = readClock(clock, message.now, now);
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
      hear(link, message, Date.now());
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
    const begunWithoutSignal = signalReturned && !linked;
    if (!hasLapsed(link, now) && !begunWithoutSignal && link.token === token && !expired) return;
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
