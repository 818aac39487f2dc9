import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import * as Speech from 'expo-speech';
import { reportError } from './crashReports';

let modeSet: Promise<void> | undefined;

/** Not at launch, since on Android this also turns the speakerphone on. */
const setMode = (): Promise<void> =>
  (modeSet ??= setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'duckOthers',
  }).catch((error) => {
    modeSet = undefined;
    reportError(error);
  }));

/** Other apps' sound is lowered while any loop plays, and comes back when the last one stops. */
function loopOf(asset: number): { start(): Promise<void>; stop(): void } {
  let player: AudioPlayer | undefined;
  let isWanted = false;

  function load(): AudioPlayer {
    const loaded = createAudioPlayer(asset);
    loaded.loop = true;
    // After a phone call Android resumes what the call cut off, even if it has been stopped since.
    loaded.addListener('playbackStatusUpdate', ({ playing }) => {
      if (playing && !isWanted) loaded.pause();
    });
    return loaded;
  }

  return {
    async start() {
      isWanted = true;
      await setMode();
      if (!isWanted) return;
      try {
        player ??= load();
        // Each interruption halves the volume, and not every one restores it.
        player.volume = 1;
        player.play();
      } catch (error) {
        // iOS can refuse to play during a phone call.
        reportError(error);
      }
    },
    stop() {
      isWanted = false;
      player?.pause();
    },
  };
}

export const siren = loopOf(require('../../../assets/siren.wav'));
// Speech asks for no audio focus, so this plays under each phrase to lower the music.
const silence = loopOf(require('../../../assets/silence.wav'));
let turn = 0;

export async function speak(phrase: string): Promise<void> {
  const ownTurn = ++turn;
  await silence.start();
  if (turn !== ownTurn) return;
  await new Promise<void>((resolve) => {
    const done = (): void => resolve();
    Speech.speak(phrase, { language: 'en', onDone: done, onStopped: done, onError: done });
  });
  if (turn === ownTurn) silence.stop();
}

export function stopSpeaking(): void {
  turn++;
  Speech.stop().catch(reportError);
  silence.stop();
}
