import { MAX_ROUTED_PLACES, type TurnOff, type TurnOffQuestion } from '../api/routing';
import { distancesAlong, evenlySpaced, sliceLine } from '../geo/line';
import type { LinePoint } from '../geo/point';
import { encodeLine } from '../geo/polyline';
import { POI_CORRIDOR_M, MAX_DETOUR_M } from '../schemas/place';
import { distinctStops, type RoutePoi } from './corridor';

/** Close enough to tell which road a line is on, and few enough for a phone to work through. */
const STEP_M = 100;
const SECTION_M = 100_000;

/** Gives the turn-offs of each place, or nothing for one whose roads cannot be had. */
type TurnOffSource = (question: TurnOffQuestion) => Promise<(TurnOff[] | undefined)[]>;

function sectionsOf(passes: readonly RoutePoi[]): RoutePoi[][] {
  const sections: RoutePoi[][] = [];
  for (const pass of passes) {
    const last = sections.at(-1);
    const fits = last && last.length < MAX_ROUTED_PLACES && pass.atM - last[0].atM < SECTION_M;
    if (fits) last.push(pass);
    else sections.push([pass]);
  }
  return sections;
}

function byPlace(passes: readonly RoutePoi[]): RoutePoi[][] {
  const places = new Map(passes.map(({ id }): [string, RoutePoi[]] => [id, []]));
  for (const pass of passes) places.get(pass.id)?.push(pass);
  return [...places.values()];
}

/** One place's stops, without those that two overlapping sections both found. */
function withoutRepeats(stops: RoutePoi[]): RoutePoi[] {
  const isReached = stops.some(({ access }) => access === 'road');
  return distinctStops(
    stops.filter(({ access }) => !isReached || access !== 'none'),
    ({ access, thereM, offsetM }) => (access === 'road' ? thereM : 2 * POI_CORRIDOR_M + offsetM),
  );
}

/** Moves the POIs that a line passes to where a rider turns off for them, and adds their detours. */
export async function measureDetours(
  line: readonly LinePoint[],
  passes: readonly RoutePoi[],
  ask: TurnOffSource,
): Promise<RoutePoi[]> {
  const distances = distancesAlong(line);
  const stops: RoutePoi[] = [];
  for (const section of sectionsOf(passes)) {
    const fromM = Math.max(0, section[0].atM - MAX_DETOUR_M);
    const toM = Math.min(
      distances[line.length - 1],
      section[section.length - 1].atM + MAX_DETOUR_M,
    );
    const steps = Math.floor((toM - fromM) / STEP_M) + 1;
    const places = byPlace(section);
    const answer = await ask({
      polyline: encodeLine(evenlySpaced(sliceLine(line, distances, fromM, toM), steps + 1)),
      stepM: (toM - fromM) / steps,
      places: places.map((place) => ({
        lat: place[0].lat,
        lon: place[0].lon,
        passesM: place.map(({ atM }) => Math.round(atM - fromM)),
      })),
    });
    const measured = places.flatMap((place, i): RoutePoi[] => {
      const turnOffs = answer[i];
      if (!turnOffs) return place;
      if (turnOffs.length === 0) return place.map((pass) => ({ ...pass, access: 'none' }));
      const offsetM = Math.min(...place.map((pass) => pass.offsetM));
      return turnOffs.map((turnOff) => {
        const atM = Math.min(toM, fromM + turnOff.atM);
        return { ...place[0], ...turnOff, atM, offsetM, access: 'road' };
      });
    });
    stops.push(...measured);
  }
  return byPlace(stops)
    .flatMap(withoutRepeats)
    .sort((a, b) => a.atM - b.atM || a.thereM - b.thereM);
}
