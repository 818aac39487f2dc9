import { SECOND_MS } from '@dustline/core/time';
import { ALERT_PRIORITY, type AlertKind } from '../../stores/alertStore';
import type { Basics } from '../basics';

// A speech engine that never reports the end of a phrase must not silence the rest of the ride.
const LONGEST_PHRASE_MS = 20 * SECOND_MS;

interface Manner {
  /** How long a phrase may wait for its turn and still be true. */
  freshS: number;
  /** Cuts off a less urgent phrase. */
  interrupts?: boolean;
  /** Each phrase stands on its own, which a later one does not replace. */
  stacks?: boolean;
  /** Left out when the rider wants alerts only. */
  routine?: boolean;
}

const MANNERS: Record<AlertKind, Manner> = {
  sos: { freshS: 120, interrupts: true, stacks: true },
  oncoming: { freshS: 6, interrupts: true },
  'off-route': { freshS: 15, interrupts: true },
  turn: { freshS: 6, interrupts: true, routine: true },
  caution: { freshS: 12, stacks: true },
  grade: { freshS: 12 },
  fuel: { freshS: 30 },
  guidance: { freshS: 30 },
  gps: { freshS: 15 },
  message: { freshS: 60, stacks: true },
  surface: { freshS: 10, routine: true },
  progress: { freshS: 10, routine: true },
  recording: { freshS: 60 },
};

interface Phrase {
  kind: AlertKind;
  text: string;
  staleAt: number;
}

const rank = ({ kind }: Phrase): number => ALERT_PRIORITY.indexOf(kind);

const replaces = (later: Phrase, earlier: Phrase): boolean =>
  later.kind === earlier.kind && !MANNERS[later.kind].stacks;

/** Gives the function that queues a phrase. `isRaised` tells whether its alert still stands. */
export function createVoice(
  { phone, runtime, rider }: Basics,
  isRaised: (kind: AlertKind) => boolean,
): (kind: AlertKind, text: string) => void {
  let waiting: Phrase[] = [];
  let speaking: { phrase: Phrase; since: number } | undefined;

  function isWorthSaying({ kind, staleAt }: Phrase, now: number): boolean {
    const { voice } = rider();
    const isWanted = voice === 'all' || (voice === 'alerts' && !MANNERS[kind].routine);
    // A message is still worth hearing after its banner has gone.
    const stillHolds = kind === 'message' || isRaised(kind);
    return isWanted && stillHolds && now < staleAt && !runtime.signal.aborted;
  }

  function hush(): void {
    if (speaking) phone.signals.stopSpeaking();
    speaking = undefined;
  }

  /** Starts the most urgent phrase that is still true, if the voice is free or must give way. */
  function speakNext(now = runtime.now()): void {
    if (speaking && now - speaking.since > LONGEST_PHRASE_MS) hush();
    waiting = waiting
      .filter((phrase) => isWorthSaying(phrase, now))
      .sort((a, b) => rank(a) - rank(b) || a.staleAt - b.staleAt);
    const phrase = waiting.at(0);
    if (!phrase) return;
    if (speaking) {
      if (!MANNERS[phrase.kind].interrupts || rank(phrase) >= rank(speaking.phrase)) return;
      const { phrase: cutOff } = speaking;
      if (!waiting.some((later) => replaces(later, cutOff))) waiting.push(cutOff);
      hush();
    }
    waiting.shift();
    const turn = (speaking = { phrase, since: now });
    void phone.signals.speak(phrase.text).then(() => {
      if (speaking !== turn) return;
      speaking = undefined;
      speakNext();
    });
  }

  runtime.add({ tick: speakNext, stop: hush });

  return (kind, text) => {
    const phrase = { kind, text, staleAt: runtime.now() + MANNERS[kind].freshS * SECOND_MS };
    waiting = [...waiting.filter((earlier) => !replaces(phrase, earlier)), phrase];
    // Alerts that one fix raises together are all queued before any is chosen.
    void Promise.resolve().then(() => speakNext());
  };
}
