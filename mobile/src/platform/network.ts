import type { AxiosAdapter } from 'axios';

export interface SocketListeners {
  onOpen(): void;
  onMessage(text: string): void;
  /** Also for a socket that never opened. */
  onClose(): void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

export interface Network {
  /** With no trailing slash. */
  serverUrl: string;
  /**
   * Compresses a text body that is marked `Content-Encoding: gzip`, as React Native does. Bytes
   * cannot be sent so marked: Android drops the header.
   */
  httpAdapter: AxiosAdapter;
  openSocket(url: string, listeners: SocketListeners): Socket;
  /** A hint that the server came into reach or left it. Nothing is withheld on its word. */
  onReachability(listener: (reachable: boolean) => void): void;
  /** The phone is on a network whose data is not metered. */
  hasWifi(): boolean;
}

export function openWebSocket(url: string, listeners: SocketListeners): Socket {
  const socket = new WebSocket(url);
  socket.onopen = () => listeners.onOpen();
  socket.onmessage = ({ data }) => listeners.onMessage(String(data));
  // A close follows every error.
  socket.onerror = () => {};
  socket.onclose = () => listeners.onClose();
  return socket;
}
