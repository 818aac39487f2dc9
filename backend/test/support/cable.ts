import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

export type Cable = Awaited<ReturnType<typeof cableTo>>;

/** Leads to a server by a loopback port of its own, and can fail and be plugged in again. */
export async function cableTo(serverUrl: string, defaultPort?: number) {
  const { hostname, port } = new URL(serverUrl);
  const ends = new Set<Socket>();
  let state: 'sound' | 'pulled' | 'silent' = 'sound';
  const cable = createServer((near) => {
    ends.add(near.on('error', () => {}));
    if (state === 'pulled') return near.destroy();
    if (state === 'silent') return near.resume();
    const far = connect(Number(port || defaultPort), hostname);
    ends.add(far.on('error', () => {}));
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      from
        .setNoDelay()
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
      state = 'pulled';
      for (const end of ends) end.destroy();
    },
    /** Swallows all that is sent. The connections made until `plugIn` stay open, and dead. */
    goSilent() {
      state = 'silent';
      for (const end of ends) end.unpipe().resume();
    },
    nextConnection: () => once(cable, 'connection'),
    plugIn: () => (state = 'sound'),
    close: () => cable.close(),
  };
}
