import type { TurnOff } from '@dustline/core/api/routing';
import { createQueue } from '@dustline/core/queue';
import type { Poi, PoiKind } from '@dustline/core/schemas/place';
import { DAY_MS } from '@dustline/core/time';
import type { Basics } from '../basics';

const KEPT_MS = 7 * DAY_MS;
const MAX_ANSWERS = 600;
const MAX_POIS = 25_000;
const MAX_QUESTION_CHARS = 500_000;

interface Answer {
  fetchedAt: number;
  /** Absent if a ride pack gave the answer, which the server may better. */
  regionVersion?: string;
}

/** One answer of the server: the POIs of a kind within `radiusM` of a line or a point. */
export interface PoiArea extends Answer {
  polyline: string;
  radiusM: number;
  pois: Poi[];
}

export interface TurnOffAnswer extends Answer {
  /** As JSON. */
  question: string;
  turnOffs: TurnOff[][];
}

export type PoiCache = ReturnType<typeof createPoiCache>;

/** The rider's answers of the last 7 days. A fault in it never costs a fresh answer. */
export function createPoiCache({ runtime, storage }: Basics) {
  const enqueue = createQueue();

  function answerCache<Kept extends Answer>(
    name: string,
    keyOf: (answer: Kept) => string,
    shareOfRoom: (answer: Kept) => number,
  ) {
    const stored = storage.document<Kept[]>(`pois/${name}`);

    /** Newest first. */
    async function load(): Promise<Kept[]> {
      const answers = (await stored.load()) ?? [];
      return answers.filter(({ fetchedAt }) => Math.abs(runtime.now() - fetchedAt) <= KEPT_MS);
    }

    async function add(fresh: Kept[]): Promise<void> {
      const replaced = new Set(fresh.map(keyOf));
      const older = (await load()).filter((answer) => !replaced.has(keyOf(answer)));
      let used = 0;
      const kept = [...fresh, ...older].filter((answer) => (used += shareOfRoom(answer)) <= 1);
      await stored.save(kept.slice(0, MAX_ANSWERS));
    }

    return { load, add: (fresh: Kept[]) => enqueue(() => add(fresh)).catch(runtime.reportError) };
  }

  return {
    areas: (kind: PoiKind) =>
      answerCache<PoiArea>(
        kind,
        ({ polyline }) => polyline,
        ({ pois }) => pois.length / MAX_POIS,
      ),
    turnOffs: (kind: PoiKind) =>
      answerCache<TurnOffAnswer>(
        `${kind}-turn-offs`,
        ({ question }) => question,
        ({ question }) => question.length / MAX_QUESTION_CHARS,
      ),
  };
}
