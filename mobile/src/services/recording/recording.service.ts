import { format } from 'date-fns/format';
import { Refusal } from '@dustline/core/api/errors';
import type { Fix } from '@dustline/core/geo/fix';
import { createQueue } from '@dustline/core/queue';
import { rejectionOf } from '@dustline/core/recording/filters';
import type { Journal } from '@dustline/core/recording/journal';
import { LONGEST_BRIDGE_MS } from '@dustline/core/recording/outliers';
import { watchPause, type PauseWatch } from '@dustline/core/recording/pauseWatch';
import type { RecorderEvent, RecorderState } from '@dustline/core/recording/recorder';
import { MAX_TRIP_POINTS, type Trip } from '@dustline/core/schemas/trip';
import { SECOND_MS } from '@dustline/core/time';
import { canLocate } from '../../platform/location';
import { createRecordingStore } from '../../stores/recordingStore';
import type { Alerts } from '../alerts/alerts.service';
import type { Basics } from '../basics';
import type { Library } from '../library/library.service';
import type { Position } from '../position/position.service';
import { createStoredJournal, type UnwrittenRows } from './journal.service';

const SILENCE_MS = 10 * SECOND_MS;
const WARNING_MS = 30 * SECOND_MS;
const WARNINGS = {
  ridingPaused: { title: 'Recording is paused', detail: 'You are moving. Resume to record this.' },
  storageFull: { title: 'Storage is full', detail: 'Free some space to keep this ride safe.' },
  storageFault: {
    title: 'This ride is not being saved',
    detail: 'Keep Dustline open while it tries again.',
  },
};

interface RecordingNeeds extends Basics {
  position: Position;
  library: Library;
  alerts: Alerts;
  unwrittenRows: UnwrittenRows;
}

interface Ride extends Journal {
  /** The app was killed while this was recording, and it has neither paused nor carried on yet. */
  interrupted?: boolean;
  pauseWatch?: PauseWatch;
  heard?: { at: number; signal: 'good' | 'weak' };
}

export type Recording = ReturnType<typeof createRecording>;

export function createRecording(needs: RecordingNeeds) {
  const { phone, runtime, rider, position, library, alerts } = needs;
  const store = createRecordingStore();
  const journal = createStoredJournal(needs, needs.unwrittenRows);
  const enqueue = createQueue();
  let ride: Ride | undefined;

  /** Also as a notification, since the phone may be in a pocket. With nothing, it withdraws both. */
  function warn(warning?: keyof typeof WARNINGS): Promise<void> {
    if (!warning) {
      alerts.clear('recording');
      return phone.signals.dismissNotification('recording');
    }
    const { title, detail } = WARNINGS[warning];
    alerts.raise({ kind: 'recording', title, detail, speech: title }, WARNING_MS);
    return phone.signals.notify({ id: 'recording', title, body: detail });
  }

  function publish(now = runtime.now()): void {
    if (!ride) return store.setState({ recording: undefined });
    const { recorder, heard } = ride;
    const { points, distanceM } = recorder.track;
    const signal = heard && now - heard.at < SILENCE_MS ? heard.signal : 'none';
    store.setState({
      recording: {
        state: recorder.state,
        elapsedS: recorder.elapsedS(now),
        distanceM,
        speedKmh: signal === 'good' ? recorder.speedKmh : 0,
        signal,
        storageTrouble: journal.trouble(),
        points,
        pointCount: points.length,
      },
    });
  }

  async function commit(events: RecorderEvent[]): Promise<void> {
    const earlierTrouble = journal.trouble();
    if (ride) await journal.record(ride, events);
    publish();
    if (journal.trouble() !== earlierTrouble) await warn(journal.trouble());
  }

  async function changeState(state: RecorderState, at = runtime.now()): Promise<void> {
    if (!ride || ride.recorder.state === state) return;
    ride.interrupted = false;
    ride.pauseWatch = undefined;
    await warn();
    await commit([{ state, at }]);
  }

  async function pauseIfInterrupted(): Promise<void> {
    if (ride?.interrupted) await changeState('paused', ride.recorder.activeUntil);
  }

  async function restore(): Promise<void> {
    const found = await journal.restore();
    ride = found && { ...found, interrupted: found.recorder.state === 'recording' };
  }

  async function discard(): Promise<void> {
    await journal.remove();
    ride = undefined;
  }

  async function wholeTrip(): Promise<Trip | undefined> {
    if (!ride) return undefined;
    await journal.loadEarlierPoints(ride);
    const start = new Date(ride.recorder.startedAt);
    const partOfDay = ['night', 'morning', 'afternoon', 'evening'][
      Math.floor(start.getHours() / 6)
    ];
    return {
      ...ride.recorder.toTrip(),
      ownerId: rider().id,
      name: `${format(start, 'EEEE')} ${partOfDay} ride`,
      updatedAt: new Date(runtime.now()).toISOString(),
    };
  }

  async function save(name?: string): Promise<void> {
    await changeState('stopped');
    const trip = await wholeTrip();
    if (!trip) return;
    // A kill between the two leaves a journal that saves again under the same id.
    await library.saveItem({ ...trip, name: name ?? trip.name, state: 'saved' });
    await discard();
  }

  async function takeFixes(fixes: Fix[]): Promise<void> {
    if (ride?.recorder.state === 'recording' && ride.rowCount + fixes.length > MAX_TRIP_POINTS) {
      ride = await save().then(journal.begin);
    }
    if (!ride) return;
    const { recorder } = ride;
    const usable = fixes.filter((fix) => !rejectionOf(fix));
    ride.heard = { at: runtime.now(), signal: usable.at(-1) === fixes.at(-1) ? 'good' : 'weak' };

    // The task alone carries an interrupted ride on, unless it comes back only much later.
    const lastT = recorder.lastFix?.t ?? recorder.activeUntil;
    if (fixes[0].t - lastT > LONGEST_BRIDGE_MS) await pauseIfInterrupted();
    ride.interrupted = false;

    if (recorder.state === 'recording') await commit(usable.map((fix) => ({ fix })));
    if (recorder.state !== 'paused') return;
    for (const fix of usable) {
      const { watch, remind } = watchPause(ride.pauseWatch, fix);
      ride.pauseWatch = watch;
      if (remind) await warn('ridingPaused');
    }
  }

  const command = (work: () => unknown): Promise<void> =>
    enqueue(async () => {
      await work();
      publish();
      // The task runs through a pause, to notice a rider who forgets to resume.
      await position.needTracking('recording', !!ride && ride.recorder.state !== 'stopped');
    });

  position.onFixes((fixes) => enqueue(() => takeFixes(fixes)));
  runtime.add({
    open: () => command(restore),
    tick(now) {
      if (ride) publish(now);
      return journal.trouble() && enqueue(() => commit([]));
    },
    stop: () =>
      command(() =>
        ride?.recorder.state === 'recording' ? changeState('paused').then(() => warn()) : warn(),
      ),
  });

  return {
    store,
    async startRecording(): Promise<void> {
      if (!canLocate(position.store.getState().access) && !(await position.askForLocation()))
        throw new Refusal('forbidden', 'Allow location to record a trip.');
      await command(async () => {
        // A journal that could not be read at launch must not be written over.
        if (!ride) await restore();
        ride ??= await journal.begin();
      });
      await phone.signals.allowNotifications();
    },
    pauseRecording: () => command(() => changeState('paused')),
    resumeRecording: () => command(() => changeState('recording')),
    stopRecording: () => command(() => changeState('stopped')),
    saveRecording: (name: string) => command(() => save(name)),
    discardRecording: () => command(discard),
    /** The trip as it stands, under a name made from its start. */
    recordedTrip: () => enqueue(wholeTrip),
    /** A ride that a kill interrupted comes back paused when it is the rider who starts the app. */
    pauseIfInterrupted: () => enqueue(pauseIfInterrupted),
    /** After a restart the store has only the end of the track, until a map asks for the rest. */
    loadTrack: () => command(() => ride && journal.loadEarlierPoints(ride)),
  };
}
