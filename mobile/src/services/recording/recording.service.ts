import { format } from 'date-fns/format';
import { Refusal } from '@dustline/core/api/errors';
import type { Fix } from '@dustline/core/geo/fix';
import { rejectionOf } from '@dustline/core/recording/filters';
import {
  journalHeader,
  recordEvent,
  replayJournal,
  type Journal,
} from '@dustline/core/recording/journal';
import { watchPause, type PauseWatch } from '@dustline/core/recording/pauseWatch';
import {
  Recorder,
  type RecorderEvent,
  type RecorderState,
} from '@dustline/core/recording/recorder';
import { LONGEST_BRIDGE_MS } from '@dustline/core/recording/outliers';
import { MAX_TRIP_POINTS, type Trip } from '@dustline/core/schemas/trip';
import { SECOND_MS } from '@dustline/core/time';
import { phone } from '../../platform/phone';
import { useLocationStore } from '../../stores/locationStore';
import { useRecordingStore } from '../../stores/recordingStore';
import { currentRider } from '../../stores/sessionStore';
import { newId } from '../../utils/ids';
import { createSerialQueue } from '../../utils/serialQueue';
import {
  appendToJournal,
  beginJournal,
  journalTrouble,
  readJournal,
  removeJournal,
} from './journal.service';
import { saveTrip } from '../library/library.service';
import { askForLocation, canLocate, needTracking } from '../location.service';
import type { Feature } from '../pulse.service';
import { warnAboutRecording, withdrawRecordingWarning } from './recordingAlerts.service';

const SILENCE_MS = 10 * SECOND_MS;

interface Recording extends Journal {
  /** The app was killed while this was recording, and it has neither paused nor carried on yet. */
  interrupted?: boolean;
  pauseWatch?: PauseWatch;
  heard?: { at: number; signal: 'good' | 'weak' };
}

const inTurn = createSerialQueue();
let recording: Recording | undefined;
let hasScreens = false;

function publish(now = Date.now()): void {
  if (!recording) return useRecordingStore.setState({ recording: undefined });
  const { recorder, heard } = recording;
  const { points, distanceM } = recorder.track;
  const signal = heard && now - heard.at < SILENCE_MS ? heard.signal : 'none';
  useRecordingStore.setState({
    recording: {
      state: recorder.state,
      elapsedS: recorder.elapsedS(now),
      distanceM,
      speedKmh: signal === 'good' ? recorder.speedKmh : 0,
      signal,
      storageTrouble: journalTrouble(),
      points,
      pointCount: points.length,
    },
  });
}

async function commit(journal: Journal, events: RecorderEvent[]): Promise<void> {
  const earlierTrouble = journalTrouble();
  await appendToJournal(events.map((event) => recordEvent(journal, event)).join(''));
  publish();
  const trouble = journalTrouble();
  if (trouble !== earlierTrouble)
    await (trouble ? warnAboutRecording(trouble) : withdrawRecordingWarning());
}

// The task runs through a pause, to notice a rider who forgets to resume.
const matchTracking = (): Promise<void> =>
  needTracking('recording', !!recording && recording.recorder.state !== 'stopped');

async function changeState(state: RecorderState, at = Date.now()): Promise<void> {
  if (!recording || recording.recorder.state === state) return;
  recording.interrupted = false;
  recording.pauseWatch = undefined;
  await withdrawRecordingWarning();
  await commit(recording, [{ state, at }]);
}

async function pauseIfInterrupted(): Promise<void> {
  if (recording?.interrupted) await changeState('paused', recording.recorder.activeUntil);
}

async function restore(): Promise<void> {
  const journal = replayJournal(await readJournal());
  recording = journal && { ...journal, interrupted: journal.recorder.state === 'recording' };
  if (hasScreens) await pauseIfInterrupted();
}

async function begin(): Promise<void> {
  const recorder = new Recorder(newId(), Date.now());
  await beginJournal(journalHeader(recorder));
  recording = { recorder, rowCount: 0 };
}

async function discard(): Promise<void> {
  await removeJournal();
  recording = undefined;
}

async function save(name?: string): Promise<void> {
  await changeState('stopped');
  const trip = recordedTrip();
  if (!trip) return;
  // A kill between the two leaves a journal that saves again under the same id.
  await saveTrip({ ...trip, name: name ?? trip.name, state: 'saved' });
  await discard();
}

async function takeFixes(fixes: Fix[]): Promise<void> {
  if (
    recording?.recorder.state === 'recording' &&
    recording.rowCount + fixes.length > MAX_TRIP_POINTS
  )
    await save().then(begin);
  if (!recording) return;
  const { recorder } = recording;
  const usable = fixes.filter((fix) => !rejectionOf(fix));
  recording.heard = { at: Date.now(), signal: usable.at(-1) === fixes.at(-1) ? 'good' : 'weak' };

  // The task alone carries an interrupted ride on, unless it comes back only much later.
  const lastT = recorder.lastFix?.t ?? recorder.activeUntil;
  if (fixes[0].t - lastT > LONGEST_BRIDGE_MS) await pauseIfInterrupted();
  recording.interrupted = false;

  if (recorder.state === 'recording')
    await commit(
      recording,
      usable.map((fix) => ({ fix })),
    );
  if (recorder.state !== 'paused') return;
  for (const fix of usable) {
    const { watch, remind } = watchPause(recording.pauseWatch, fix);
    recording.pauseWatch = watch;
    if (remind) await warnAboutRecording('ridingPaused');
  }
}

const command = (work: () => Promise<void>): Promise<void> =>
  inTurn(async () => {
    await work();
    publish();
    await matchTracking();
  });

/** The trip as it stands, under a name made from its start. */
export function recordedTrip(): Trip | undefined {
  if (!recording) return undefined;
  const start = new Date(recording.recorder.startedAt);
  const partOfDay = ['night', 'morning', 'afternoon', 'evening'][Math.floor(start.getHours() / 6)];
  return {
    ...recording.recorder.toTrip(),
    ownerId: currentRider().id,
    name: `${format(start, 'EEEE')} ${partOfDay} ride`,
    updatedAt: new Date().toISOString(),
  };
}

export async function startRecording(): Promise<void> {
  if (!canLocate(useLocationStore.getState().access) && !(await askForLocation()))
    throw new Refusal('forbidden', 'Allow location to record a trip.');
  await command(async () => {
    // A journal that could not be read at launch must not be written over.
    if (!recording) await restore();
    if (!recording) await begin();
  });
  await phone().signals.allowNotifications();
}

export const pauseRecording = (): Promise<void> => command(() => changeState('paused'));
export const resumeRecording = (): Promise<void> => command(() => changeState('recording'));
export const stopRecording = (): Promise<void> => command(() => changeState('stopped'));
export const saveRecording = (name: string): Promise<void> => command(() => save(name));
export const discardRecording = (): Promise<void> => command(discard);

/** A ride that a kill interrupted comes back paused when it is the rider who starts the app. */
export function noteScreensStarted(): Promise<void> {
  hasScreens = true;
  return inTurn(pauseIfInterrupted);
}

export const recordingFeature: Feature = {
  open: () => command(restore),
  close: () =>
    command(async () => {
      if (recording?.recorder.state === 'recording') await changeState('paused');
      await withdrawRecordingWarning();
      recording = undefined;
    }),
  onFixes: (fixes) => inTurn(() => takeFixes(fixes)),
  async tick(now) {
    if (!recording) return;
    publish(now);
    if (journalTrouble()) await inTurn(async () => recording && commit(recording, []));
  },
};
