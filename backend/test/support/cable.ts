import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** Leads to a server by a loopback port of its own, and can be pulled out and plugged in again. */
export async function cableTo(serverUrl: string, defaultPort: number) {
  const { hostname, port } = new URL(serverUrl);
  const ends = new Set<Socket>();
  let isPluggedIn = true;
  const cable = createServer((near) => {
    if (!isPluggedIn) return near.destroy();
    const far = connect(Number(port || defaultPort), hostname);
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      ends.add(from.setNoDelay());
      from
        .on('error', () => {})
        .on('close', () => to.destroy())
        .pipe(to);
    }
  }).listen(0, '127.0.0.1');
  await once(cable, 'listening');
  const url = new URL(serverUrl);
  url.host = `127.0.0.1:${(cable.address() as AddressInfo).port}`;
  return {
    url: url.href,
    pull() {
      isPluggedIn = false;
      for (const end of ends) end.destroy();
    },
    plugIn: () => (isPluggedIn = true),
    close: () => cable.close(),
  };
}
