import { v4 } from 'uuid';
import { SECOND_MS } from '@dustline/core/time';
import type { Phone } from '../../platform/phone';

/** After this long, brief pauses end: guidance matters more, and timers may have stopped. */
const UNHURRIED_MS = SECOND_MS;

/** The part of a feature that runs by itself, outside React. */
interface Feature {
  /** Opens before the others, and ticks without waiting for them. */
  urgent?: boolean;
  /** Loads its state from the phone, after the features that it needs. It uses no network. */
  open?(): unknown;
  /** Runs once every feature is open. */
  start?(): unknown;
  /** Reads what is too slow for start-up to wait for. Fixes and ticks come meanwhile. */
  load?(pauses: Pauses): unknown;
  /** Checks deadlines, because timers stop with the screen off. Nothing waits for it. */
  tick?(now: number): unknown;
  /** The least time between its ticks. */
  everyMs?: number;
  /** The server has come back into reach. */
  onSignal?(): void;
  /** Ends at sign-out what it has going on the phone, such as a siren, and finishes its writes. */
  stop?(): unknown;
}

export interface Pauses {
  now(): number;
  /** Leaves a turn for the screen and for fixes. */
  pause(): Promise<void>;
}

interface BriefPauses extends Pauses {
  hurry(): void;
}

export interface Runtime extends Pauses {
  /** Aborted at sign-out. */
  signal: AbortSignal;
  /** For work that must also finish with the screen off: a tick soon hurries it to its end. */
  briefPauses(): Pauses;
  newId(): string;
  reportError(error: unknown): void;
  /** Starts work whose fault must stop nothing else. */
  attempt(work: () => unknown): Promise<void>;
  add(feature: Feature): void;
  open(): Promise<void>;
  hasLoaded(): boolean;
  /** Hurries the features through their `load`, for a command that needs what they read. */
  finishLoading(): Promise<void>;
  /** Driven by fixes, socket messages, changes of connectivity and a timer. */
  tick(): void;
  noteSignal(): void;
  stop(): Promise<void>;
}

/** Runs features in the order in which they were added. */
export function createRuntime({ clock, randomBytes, reportError }: Phone): Runtime {
  const life = new AbortController();
  const features: Feature[] = [];
  const tickedAt = new Map<Feature, number>();
  let running: Feature[] = [];
  const unhurriedSince = new Map<BriefPauses, number>();
  let loading: BriefPauses | undefined;
  let loaded: Promise<void> | undefined;
  let hasLoaded = false;

  const pause = (): Promise<void> => new Promise((resolve) => clock.after(0, resolve));

  function briefPauses(): BriefPauses {
    let wake: (() => void) | undefined;
    const hurried = new Promise<void>((resolve) => (wake = resolve));
    const pauses: BriefPauses = {
      now: clock.now,
      pause: () => Promise.race([pause(), hurried]),
      hurry() {
        unhurriedSince.delete(pauses);
        wake?.();
      },
    };
    unhurriedSince.set(pauses, clock.now());
    return pauses;
  }

  const attempt: Runtime['attempt'] = async (work) => {
    try {
      await work();
    } catch (error) {
      reportError(error);
    }
  };

  async function load(pauses: Pauses): Promise<void> {
    await pauses.pause();
    for (const feature of features)
      if (feature.load && !life.signal.aborted) await attempt(() => feature.load?.(pauses));
    hasLoaded = true;
  }

  function tick(): void {
    const now = clock.now();
    for (const [pauses, since] of unhurriedSince)
      if (Math.abs(now - since) >= UNHURRIED_MS) pauses.hurry();
    for (const feature of running) {
      const sinceMs = Math.abs(now - (tickedAt.get(feature) ?? -Infinity));
      if (!feature.tick || sinceMs < (feature.everyMs ?? 0)) continue;
      tickedAt.set(feature, now);
      void attempt(() => feature.tick?.(now));
    }
  }

  return {
    signal: life.signal,
    now: clock.now,
    // Hermes has no global crypto for uuid to draw on.
    newId: () => v4({ random: randomBytes(16) }),
    pause,
    briefPauses,
    reportError,
    attempt,
    add: (feature) => void features.push(feature),
    async open() {
      for (const feature of features.filter(({ urgent }) => urgent)) {
        await attempt(() => feature.open?.());
        running = [...running, feature];
        tick();
      }
      for (const feature of features) if (!feature.urgent) await attempt(() => feature.open?.());
      for (const feature of features) await attempt(() => feature.start?.());
      running = features;
      loading = briefPauses();
      loaded = load(loading);
    },
    hasLoaded: () => hasLoaded,
    async finishLoading() {
      loading?.hurry();
      await loaded;
    },
    tick,
    noteSignal: () => running.forEach((feature) => feature.onSignal?.()),
    async stop() {
      running = [];
      life.abort();
      for (const feature of [...features].reverse()) await attempt(() => feature.stop?.());
    },
  };
}
