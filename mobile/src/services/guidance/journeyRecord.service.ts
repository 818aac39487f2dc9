import type { Leg } from '@dustline/core/api/routing';
import { buildCourse, type CourseLine } from '@dustline/core/navigation/course';
import type { Destination } from '@dustline/core/navigation/destination';
import { headForRoute, headForStart } from '@dustline/core/navigation/detours';
import { NEW_JOURNEY, type Detour, type Journey } from '@dustline/core/navigation/journey';
import {
  NAVIGATOR_START,
  withCallsForgotten,
  type Following,
  type NavigatorState,
} from '@dustline/core/navigation/navigator';
import type { Route } from '@dustline/core/schemas/route';
import { phone } from '../../platform/phone';
import { useGuidanceStore, type GuidanceState } from '../../stores/guidanceStore';
import { useMapStore } from '../../stores/mapStore';
import { currentRider } from '../../stores/sessionStore';
import { createSerialQueue } from '../../utils/serialQueue';
import { riderPath, storedDocument, storedValue, type Stored } from '../storage.service';

interface Bookmark {
  /** Tells whether the state belongs to the stored line, should a kill have come between them. */
  lengthM: number;
  state: NavigatorState;
}

/** The small part, which is written all through the ride. The lines are written as they change. */
interface Progress {
  routeId?: string;
  route?: Bookmark;
  detour?: Omit<Detour, 'way'> & { way?: Bookmark };
  /** Absent in storage format 1. */
  waiting?: Destination[];
}

const storedProgress = (): Stored<Progress> => storedValue(riderPath('navigation'));
const storedRoute = (): Stored<Route> => storedDocument(riderPath('navigation/route'));
const storedLeg = (): Stored<Leg> => storedDocument(riderPath('navigation/leg'));

const enqueue = createSerialQueue();
let written: Pick<GuidanceState, 'route' | 'leg'> = {};

const write = <Value>(stored: Stored<Value>, value: Value | undefined): Promise<void> =>
  value ? stored.save(value) : stored.remove();

const bookmarkOf = (line?: Following): Bookmark | undefined =>
  line && { lengthM: line.course.finder.lengthM, state: line.state };

function reopen(line?: CourseLine, bookmark?: Bookmark): Following | undefined {
  if (!line || !bookmark) return undefined;
  const course = buildCourse(line, currentRider());
  return {
    course,
    state:
      course.finder.lengthM === bookmark.lengthM
        ? withCallsForgotten(bookmark.state)
        : NAVIGATOR_START,
  };
}

/** Stores the journey as it stands, or removes one that is over. A full disk stops nothing. */
export function saveJourney(): Promise<void> {
  const guidance = useGuidanceStore.getState();
  const { journey, route, leg }: Partial<GuidanceState> = guidance.journey?.arrived ? {} : guidance;
  const progress = journey && {
    routeId: route?.id,
    route: bookmarkOf(journey.route),
    detour: journey.detour && { ...journey.detour, way: bookmarkOf(journey.detour.way) },
    waiting: journey.waiting,
  };
  const stored = { progress: storedProgress(), route: storedRoute(), leg: storedLeg() };
  return enqueue(async () => {
    await write(stored.progress, progress);
    const before = written;
    written = { route, leg };
    if (route !== before.route) await write(stored.route, route);
    if (leg !== before.leg) await write(stored.leg, leg);
  }).catch(phone().reportError);
}

/** Storage format 1 did not say where along the route a detour to it ends. */
function withPlaceOnRoute(journey: Journey): Journey {
  const to: Pick<Destination, 'purpose' | 'lat' | 'lon'> | undefined = journey.detour?.to;
  if (!to || 'atM' in to) return journey;
  if (to.purpose === 'start') return headForStart(journey);
  return to.purpose === 'way-back' ? headForRoute(journey, to) : journey;
}

export async function loadJourney(): Promise<Pick<GuidanceState, 'journey' | 'route' | 'leg'>> {
  written = {};
  const progress = await storedProgress().load();
  if (!progress) return {};
  // The home map has usually read the same route already.
  const { activeRoute } = useMapStore.getState();
  const [route, leg] = await Promise.all([
    progress.route && (activeRoute?.id === progress.routeId ? activeRoute : storedRoute().load()),
    storedLeg().load(),
  ]);
  written = { route, leg };
  const journey = {
    ...NEW_JOURNEY,
    route: reopen(route, progress.route),
    detour: progress.detour && { ...progress.detour, way: reopen(leg, progress.detour.way) },
    waiting: progress.waiting ?? [],
  };
  return journey.route || journey.detour ? { journey: withPlaceOnRoute(journey), route, leg } : {};
}
