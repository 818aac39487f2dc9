import { createStore } from 'zustand';
import { statusApi } from '@dustline/core/api/status';
import { MINUTE_MS, SECOND_MS } from '@dustline/core/time';
import type { Basics } from '../basics';
import type { Server } from '../net/server.service';
import type { Position } from '../position/position.service';
import { createJob } from '../runtime/job.service';

const PROBE = { everyMs: 15 * SECOND_MS, slowMs: 1.5 * SECOND_MS, timeoutMs: 5 * SECOND_MS };
const WEAK_FOR_MS = 2 * MINUTE_MS;

interface TileSignalState {
  /** Where the map may ask the server for a tile. Only where it may not does it enlarge a stored one. */
  fetches: 'everywhere' | 'outside-packs' | 'nowhere';
}

/** Each change rebuilds the map, so one call that fails changes nothing until a probe agrees. */
export function createTileSignal({
  runtime,
  net,
  server,
  position,
}: Basics & { server: Server; position: Position }) {
  const watchers = new Set<symbol>();
  let isCutOff = !net.isOnline();
  let weakAt = -Infinity;

  function judge(): TileSignalState['fetches'] {
    if (isCutOff) return 'nowhere';
    // On the move the signal can go at any bend, sooner than a probe would tell.
    const isUnsure =
      position.store.getState().riding || Math.abs(runtime.now() - weakAt) < WEAK_FOR_MS;
    return isUnsure ? 'outside-packs' : 'everywhere';
  }

  const store = createStore(() => ({ fetches: judge() }));
  function publish(): void {
    const fetches = judge();
    if (fetches !== store.getState().fetches) store.setState({ fetches });
  }

  async function probe(signal: AbortSignal): Promise<void> {
    const startedAt = runtime.now();
    await net
      .api(statusApi.health, undefined, { signal, timeoutMs: PROBE.timeoutMs })
      .catch(() => {});
    if (runtime.now() - startedAt > PROBE.slowMs) weakAt = runtime.now();
    isCutOff = !net.isOnline();
    publish();
  }

  const probing = createJob(runtime, probe, {
    isWanted: () => watchers.size > 0 && !isCutOff && !position.store.getState().riding,
    restMs: () => PROBE.everyMs,
  });
  const stop = server.store.subscribe(({ online }) => {
    if (online) isCutOff = false;
    else void probing.run();
    publish();
  });
  runtime.add({ tick: publish, stop });

  return {
    store,
    /** Keeps trying the signal while a map shows a pack. Gives the function that undoes it. */
    watchSignal(): () => void {
      const watcher = Symbol();
      watchers.add(watcher);
      return () => void watchers.delete(watcher);
    },
  };
}
