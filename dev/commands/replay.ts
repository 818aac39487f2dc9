import type { Fix } from '@dustline/core/geo/fix';
import { buildCourse } from '@dustline/core/navigation/course';
import { isOnLine, navigate, NAVIGATOR_START } from '@dustline/core/navigation/navigator';
import { Recorder } from '@dustline/core/recording/recorder';
import type { Trip } from '@dustline/core/schemas/trip';
import { importGpxFile, readGpxFile } from './gpxFiles';

interface Replay {
  trip: Pick<Trip, 'distanceM' | 'movingTimeS' | 'maxSpeedKmh'>;
  progressM: (number | null)[];
  /** `fix` is an index into `progressM`. */
  alerts: { kind: string; fix: number }[];
}

const isTimed = ({ t }: Fix): boolean => !Number.isNaN(t);

export function fixesOf(file: string): Fix[] {
  const fixes = readGpxFile(file)
    .lines.filter(({ routePoints }) => routePoints.length === 0)
    .flatMap(({ points }) => points)
    .map(({ time = '', ...place }) => ({ ...place, t: Date.parse(time), accuracyM: 5 }));
  if (!fixes.some(isTimed)) throw new Error(`${file} has no track with times`);
  return fixes;
}

function record(fixes: Fix[]): Replay['trip'] {
  const recorder = new Recorder('replay', fixes[0].t);
  for (const fix of fixes) recorder.apply({ fix });
  recorder.apply({ state: 'stopped', at: recorder.activeUntil });
  const { distanceM, movingTimeS, maxSpeedKmh } = recorder.track;
  return { distanceM, movingTimeS, maxSpeedKmh };
}

function follow(fixes: Fix[], routeFile: string): Omit<Replay, 'trip'> {
  const [route] = importGpxFile(routeFile).routes;
  if (!route) throw new Error(`${routeFile} has no track or route`);
  const course = buildCourse(route);
  const alerts: Replay['alerts'] = [];
  let state = NAVIGATOR_START;
  const progressM = fixes.map((fix, index) => {
    if (!isTimed(fix)) return null;
    const step = navigate(course, state, fix);
    state = step.state;
    for (const { kind } of step.events) alerts.push({ kind, fix: index });
    return isOnLine(state) ? state.progressM : null;
  });
  return { progressM, alerts };
}

/** Feeds a timed track to the recorder, and to the navigator if there is a route to follow. */
export function replayRide(rideFile: string, routeFile?: string): Replay {
  const fixes = fixesOf(rideFile);
  const guidance = routeFile
    ? follow(fixes, routeFile)
    : { progressM: fixes.map(() => null), alerts: [] };
  return { trip: record(fixes.filter(isTimed)), ...guidance };
}
