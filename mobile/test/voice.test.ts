import { installPhone } from '../src/platform/phone';
import { speakAlerts, speakNext } from '../src/services/guidance/voice.service';
import {
  clearAlert,
  expireAlerts,
  mostUrgent,
  raiseAlert,
  useAlertStore,
} from '../src/stores/alertStore';
import { useSessionStore } from '../src/stores/sessionStore';

let spoken: string[];
let endPhrase = () => {};
let stopVoice: () => void;

const setVoice = (voice) => useSessionStore.setState({ rider: { voice } as any });
const say = (kind, speech = kind) => raiseAlert({ kind, title: speech, speech });
const settle = () => jest.advanceTimersByTimeAsync(0);

async function hearAll() {
  await settle();
  for (let heard = 0; heard < spoken.length; heard++) {
    endPhrase();
    await settle();
  }
  return spoken;
}

beforeEach(() => {
  jest.useFakeTimers();
  spoken = [];
  const speak = (phrase) =>
    new Promise<void>((resolve) => {
      spoken.push(phrase);
      endPhrase = resolve;
    });
  installPhone({ signals: { speak, stopSpeaking: () => endPhrase() } } as any);
  setVoice('all');
  useAlertStore.setState({}, true);
  stopVoice = speakAlerts();
});

afterEach(() => {
  stopVoice();
  jest.useRealTimers();
});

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
  await jest.advanceTimersByTimeAsync(8000);
  say('off-route');
  clearAlert('off-route');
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
  setVoice(voice);
  for (const kind of ['turn', 'grade', 'surface']) say(kind);
  expect(await hearAll()).toEqual(expected);
});

it('moves on from a phrase whose end is never reported', async () => {
  say('fuel');
  say('message');
  await jest.advanceTimersByTimeAsync(25_000);
  speakNext();
  expect(spoken).toEqual(['fuel', 'message']);
});

it('shows the most urgent alert, and the next one when that expires', () => {
  say('grade');
  raiseAlert({ kind: 'oncoming', title: 'Oncoming rider', expiresAt: 5000 });
  expireAlerts(4999);
  expect(mostUrgent(useAlertStore.getState()).kind).toBe('oncoming');
  expireAlerts(5000);
  expect(mostUrgent(useAlertStore.getState()).kind).toBe('grade');
});
