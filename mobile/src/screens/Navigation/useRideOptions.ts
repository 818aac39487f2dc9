import { useNavigation } from '@react-navigation/native';
import { useShallow } from 'zustand/shallow';
import { lineUnderWheel, waypointToSkip, WAYS_ROUND_M } from '@dustline/core/navigation/bypasses';
import { hasSequel } from '@dustline/core/navigation/detours';
import { distanceMeasure } from '@dustline/core/text/units';
import type { IconName } from '../../components/kit/Icon';
import { useFeature, useRider, useSession } from '../../hooks/useSession';

const VOICES = {
  all: { label: 'Voice: all', icon: 'volume-high', next: 'alerts' },
  alerts: { label: 'Voice: alerts', icon: 'volume-low', next: 'off' },
  off: { label: 'Voice: off', icon: 'volume-mute', next: 'all' },
} as const;

export interface RideOption {
  label: string;
  icon?: IconName;
  act: () => unknown;
  /** The sheet stays open after it. */
  stays?: boolean;
  /** It opens something that a remote cannot work. */
  needsTouch?: boolean;
}

interface OptionRow {
  heading?: string;
  options: RideOption[];
}

type Maybe<Value> = Value | false | undefined;

const row = (...options: Maybe<RideOption>[]): OptionRow => ({
  options: options.filter((option) => !!option),
});

/** What Ride options offers just now. */
export function useRideOptions(openLayers: () => void): OptionRow[] {
  const { guidance, freeRide, profile, recording } = useSession();
  const navigation = useNavigation();
  const rider = useRider();
  const isFree = useFeature('freeRide', (state) => state.isOn);
  const trip = useFeature('recording', (state) => state.recording?.state);
  const now = useFeature(
    'guidance',
    useShallow(({ journey, northUp }) => ({
      northUp,
      isGuided: !!journey,
      hasRoute: !!journey?.route,
      canCancel: !!journey && hasSequel(journey),
      canRestart: !!journey?.route && journey.detour?.to.purpose !== 'start',
      hasSkipped: !!journey?.route?.state.skip && !journey.arrived,
      riding: journey && lineUnderWheel(journey) && (journey.detour ? 'detour' : 'route'),
      waypoint: journey && waypointToSkip(journey),
    })),
  );
  const { next: nextVoice, ...voice } = VOICES[rider.voice];
  const waysRound = WAYS_ROUND_M.map((furtherM) => {
    const { value, unit } = distanceMeasure(furtherM, rider.units);
    return { label: `${Number(value)} ${unit}`, act: () => guidance.markBlocked(furtherM) };
  });
  const openTripSave = (): void => navigation.navigate('TripSave');
  const needsTouch = true;
  const rows: OptionRow[] = [
    row(
      now.hasSkipped && {
        label: 'Back to the skipped part',
        icon: 'arrow-undo',
        act: guidance.detourToSkipped,
      },
    ),
    row(
      now.canCancel && {
        label: 'Cancel the detour',
        icon: 'return-up-back',
        act: guidance.cancelDetour,
      },
    ),
    row(
      { label: 'Nearest fuel', icon: 'fuel', act: guidance.detourToFuel },
      { label: 'Nearest tarmac', icon: 'exit', act: guidance.detourToTarmac },
    ),
    row(
      now.riding === 'detour' && {
        label: 'Blocked ahead',
        icon: 'remove-circle',
        act: () => guidance.markBlocked(),
      },
    ),
    {
      heading: 'Blocked ahead? Rejoin the route in',
      options: now.riding === 'route' ? waysRound : [],
    },
    row(
      now.waypoint && {
        label: [`Skip waypoint ${now.waypoint.number}`, now.waypoint.name]
          .filter(Boolean)
          .join(': '),
        icon: 'play-skip-forward',
        act: guidance.skipWaypoint,
      },
    ),
    row(
      isFree &&
        !now.hasRoute && {
          label: 'Back along my track',
          icon: 'footsteps',
          act: freeRide.trackBack,
        },
    ),
    row(
      now.canRestart && { label: 'To the start', icon: 'flag', act: guidance.detourToStart },
      !trip && { label: 'Record', icon: 'radio-button-on', act: recording.startRecording },
      trip === 'stopped' && { label: 'Save trip', icon: 'save', needsTouch, act: openTripSave },
    ),
    row(
      trip === 'recording' && {
        label: 'Pause recording',
        icon: 'pause',
        act: recording.pauseRecording,
      },
      trip === 'paused' && {
        label: 'Resume recording',
        icon: 'play',
        act: recording.resumeRecording,
      },
      (trip === 'recording' || trip === 'paused') && {
        label: 'Stop recording',
        icon: 'stop',
        needsTouch,
        act: () => recording.stopRecording().then(openTripSave),
      },
    ),
    row(
      {
        label: now.northUp ? 'Heading up' : 'North up',
        icon: 'compass',
        act: () => guidance.chooseNorthUp(!now.northUp),
      },
      { ...voice, stays: true, act: () => profile.updateProfile({ voice: nextVoice }) },
    ),
    row(
      { label: 'Map layers', icon: 'layers', needsTouch, act: openLayers },
      now.isGuided && {
        label: 'Cue sheet',
        icon: 'list',
        needsTouch,
        act: () => navigation.navigate('CueSheet', {}),
      },
    ),
    row(
      {
        label: 'Safety',
        icon: 'shield-checkmark',
        needsTouch,
        act: () => navigation.navigate('Safety'),
      },
      { label: 'Minimise', icon: 'contract', needsTouch, act: navigation.goBack },
    ),
  ];
  return rows.filter(({ options }) => options.length > 0);
}
