import { centreOf } from '@dustline/core/geo/bounds';
import { cumulativeM, lengthM, sliceLine } from '@dustline/core/geo/line';
import { LineIndex } from '@dustline/core/geo/lineIndex';
import { distanceM, type LatLon, type LinePoint } from '@dustline/core/geo/point';
import { block, gpxFile, point, text, wpt } from '@dustline/core/gpx/write';
import type { Place, PlaceKind } from '@dustline/core/schemas/place';
import type { Region } from '@dustline/region/region';

const SETTLEMENTS: PlaceKind[] = ['town', 'city', 'village'];
const TOUR_M = 70_000;
const SECTIONS = 3;
const BESIDE_TOUR_M = 1000;
const STOPS_OF_A_KIND = 4;
const SYMBOLS = { fuel: 'Gas Station', camp: 'Campground', lodging: 'Lodging', pass: 'Summit' };

async function placesOf(region: Region, kinds: string[]): Promise<Place[]> {
  const places: Place[] = [];
  for await (const some of region.readPlaces()) {
    places.push(...some.filter(({ kind }) => kinds.includes(kind)));
  }
  return places;
}

/** The town nearest to the middle of the region, where the dev GPS starts. */
export async function startingPoint(region: Region): Promise<LatLon> {
  const centre = centreOf(region.info.bounds);
  const [{ lat, lon } = centre] = (await placesOf(region, SETTLEMENTS)).sort(
    (a, b) =>
      SETTLEMENTS.indexOf(a.kind) - SETTLEMENTS.indexOf(b.kind) ||
      distanceM(a, centre) - distanceM(b, centre),
  );
  return { lat, lon };
}

/** A GPX file as a club would publish it: a round trip from that town in sections, with its stops. */
export async function sampleTour(region: Region): Promise<string> {
  const from = await startingPoint(region);
  const { loops } = await region.roads.ask('loops', {
    from,
    profile: 'offroad',
    distanceM: TOUR_M,
  });
  if (loops.length === 0) throw new Error('No roads form a ring here, so there is no sample tour.');
  const line: LinePoint[] = loops[0].geometry;
  const sectionM = lengthM(line) / SECTIONS;
  const sections = Array.from({ length: SECTIONS }, (_, i) => {
    const points = sliceLine(line, cumulativeM(line), i * sectionM, (i + 1) * sectionM);
    const segment = points.map((at) => point('trkpt', at));
    return block('trk', [text('name', `Section ${i + 1}`), block('trkseg', segment)]);
  });

  const index = new LineIndex(line);
  const beside = (await placesOf(region, Object.keys(SYMBOLS))).filter(
    (place) => place.name && index.nearest(place).offsetM < BESIDE_TOUR_M,
  );
  const stops = Object.entries(SYMBOLS).flatMap(([kind, symbol]) =>
    beside
      .filter((place) => place.kind === kind)
      .slice(0, STOPS_OF_A_KIND)
      .map(({ lat, lon, name }) => wpt({ lat, lon, name, symbol })),
  );
  return gpxFile('Sample tour', [...stops, ...sections]);
}
