import type { Network } from '@dustline/mobile/src/platform/network';

export interface SwitchableNetwork extends Network {
  setConnected(connected: boolean): void;
  /** Off, the phone is on mobile data. */
  setWifi(wifi: boolean): void;
}

const gzip = (text: string): Promise<ArrayBuffer> =>
  new Response(new Blob([text]).stream().pipeThrough(new CompressionStream('gzip'))).arrayBuffer();

/** A network whose signal can be cut: calls fail, answers under way are lost, and sockets close. */
export function switchableNetwork(
  real: Omit<Network, 'onReachability' | 'hasWifi'>,
  startsConnected = true,
): SwitchableNetwork {
  let connected = startsConnected;
  let wifi = true;
  const watchers: ((reachable: boolean) => void)[] = [];
  const cutters = new Set<() => void>();
  const requireSignal = (): void => {
    if (!connected) throw new Error('Network request failed');
  };
  return {
    serverUrl: real.serverUrl,
    async httpAdapter(request) {
      const compressed = request.headers.get('Content-Encoding') === 'gzip';
      const data = compressed ? await gzip(request.data) : request.data;
      requireSignal();
      const response = await real.httpAdapter({ ...request, data });
      requireSignal();
      return response;
    },
    openSocket(url, listeners) {
      if (!connected) {
        setTimeout(listeners.onClose);
        return { send: requireSignal, close() {} };
      }
      const cut = (): void => {
        if (!cutters.delete(cut)) return;
        socket.close();
        listeners.onClose();
      };
      cutters.add(cut);
      const socket = real.openSocket(url, {
        onOpen: listeners.onOpen,
        onMessage: (text) => cutters.has(cut) && listeners.onMessage(text),
        onClose: cut,
      });
      return socket;
    },
    onReachability(listener) {
      watchers.push(listener);
      listener(connected);
    },
    hasWifi: () => connected && wifi,
    setWifi: (next) => void (wifi = next),
    setConnected(next) {
      connected = next;
      if (!connected) for (const cut of [...cutters]) cut();
      for (const watcher of watchers) watcher(connected);
    },
  };
}
