import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Session } from '../src/services/session/session.service';
import { mostUrgent } from '../src/stores/alertStore';
import { advanceClock } from './support/clock';
import { seededApp } from './support/seededApp';

let session: Session;
let spoken: string[];
let endPhrase = () => {};

const say = (kind, speech = kind) => session.alerts.raise({ kind, title: speech, speech });
const settle = () => nextTurn();
const shown = () => mostUrgent(session.alerts.store.getState())!.kind;

async function pass(ms: number) {
  await settle();
  advanceClock(ms);
  session.runtime.tick();
}

async function hearAll() {
  await settle();
  for (let heard = 0; heard < spoken.length; heard++) {
    endPhrase();
    await settle();
  }
  return spoken;
}

async function start(voice = 'all') {
  spoken = [];
  const speak = (phrase) =>
    new Promise<void>((resolve) => {
      spoken.push(phrase);
      endPhrase = resolve;
    });
  const signals: any = { speak, stopSpeaking: () => endPhrase() };
  ({ session } = await seededApp({ signals }, { voice }));
}

beforeEach(() => start());

it('speaks one phrase at a time, the most urgent first', async () => {
  for (const kind of ['fuel', 'grade', 'turn', 'off-route', 'oncoming', 'sos']) say(kind);
  await settle();
  expect(spoken).toEqual(['sos']);
  expect(await hearAll()).toEqual(['sos', 'oncoming', 'off-route', 'turn', 'grade', 'fuel']);
});

it('cuts a message off for an oncoming rider, and then says it again', async () => {
  say('message');
  await settle();
  say('oncoming');
  expect(await hearAll()).toEqual(['message', 'oncoming', 'message']);
});

it('drops what has gone stale, been cleared or been replaced, but no message', async () => {
  say('sos');
  say('oncoming');
  await pass(8000);
  say('off-route');
  session.alerts.clear('off-route');
  say('turn', 'Turn left in 200 metres');
  say('turn', 'Turn left');
  say('message', 'Puncture');
  say('message', 'All OK');
  expect(await hearAll()).toEqual(['sos', 'Turn left', 'Puncture', 'All OK']);
});

it.each([
  ['all', ['turn', 'grade', 'surface']],
  ['alerts', ['grade']],
  ['off', []],
])('with the voice set to %s, says %j', async (voice, expected) => {
  await start(voice);
  for (const kind of ['turn', 'grade', 'surface']) say(kind);
  expect(await hearAll()).toEqual(expected);
});

it('moves on from a phrase whose end is never reported', async () => {
  say('fuel');
  say('message');
  await pass(25_000);
  expect(spoken).toEqual(['fuel', 'message']);
});

it('shows the most urgent alert, and the next one when that expires', async () => {
  say('grade');
  session.alerts.raise({ kind: 'oncoming', title: 'Oncoming rider' }, 5000);
  await pass(4999);
  expect(shown()).toBe('oncoming');
  await pass(1);
  expect(shown()).toBe('grade');
});
