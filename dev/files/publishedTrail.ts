import { toLatLon, travel, type LatLon, type LinePoint } from '@dustline/core/geo/point';
import { seededRandom } from '../../core/test/support/random';
import { practiceLine } from '../region/practiceSpots';

export interface TrailOptions {
  tracks?: number;
  points?: number;
  waypoints?: number;
  /**
   * The second edition has a new date in every name, moves the middle of section 2, has another
   * section in place of the last, and swaps the last waypoint for a new hazard.
   */
  edition?: 1 | 2;
  seed?: number;
}

interface Section {
  code: string;
  line: LinePoint[];
}

interface Wpt extends LatLon {
  name: string;
  sym: string;
  desc?: string;
}

type Random = () => number;

const EDITION_DATES = { 1: '20250512', 2: '20260418' };
const PROVINCES = ['CAT', 'ARA', 'NAV', 'RIO', 'CYL', 'GAL', 'EXT', 'AND'];
const COLORS = ['Red', 'Blue', 'DarkGreen', 'Magenta'];
/** How the points are shared out. Of 140,000 in 29 tracks, the longest has about 13,000. */
const shareOf = (section: number): number => (section === 3 ? 2.9 : [1, 0.7, 1.3][section % 3]);
const PLACES = [
  ['Gas Station', 'Estació', 'Card only after 22:00'],
  ['Scenic Area', 'Mirador', 'Worth the stop'],
  ['Campground', 'Càmping', 'Open April to October, showers & shade'],
  ['Information', 'Note', 'Leave gates as you find them'],
  ['Restaurant', 'Bar', 'Closed on Mondays'],
  ['Lodging', 'Hostal', 'Locked yard for bikes'],
  ['Navaid, Green', 'Link'],
  ['Shopping Center', 'Botiga'],
  ['ATV', 'Motos', 'Tyres and tubes'],
  ['Lodge', 'Refugi'],
  ['Navaid, Red', 'Section end'],
  ['Drinking Water', 'Font'],
  ['Ferry', 'Barca'],
  ['Flag, Blue', 'Descent', 'Caution: deep ruts after rain'],
];

/** Tarmac from Vallpols through the tunnel, then dirt up to the pass. */
const PRACTICE_START = practiceLine(
  'vallpols',
  'toClimb',
  'toTunnel',
  'tunnel',
  'fromTunnel',
  'grade2',
  'untagged',
);

/** On the first section, about 850 m from its start. Only its name says what it is. */
export const TRAIL_HAZARD: Wpt = {
  ...toLatLon(practiceLine('toClimb')[0]),
  name: 'DANGER washout',
  sym: 'Flag, Blue',
  desc: 'Keep to the left',
};

/** Heights as riders' devices give them: each has its own level and scatter. */
function wander(from: LinePoint, count: number, courseDeg: number, random: Random): LinePoint[] {
  let at = toLatLon(from);
  let [swerveDeg, grade, groundM, levelM, scatterM] = [0, 0, from[2] ?? 900, 0, 0];
  return Array.from({ length: count }, (_, i) => {
    if (i % 1500 === 1499) [levelM, scatterM] = [80 * random() - 40, 5 * random()];
    const stepM = 20 + 80 * random();
    swerveDeg = 0.98 * swerveDeg + 50 * (random() - 0.5);
    grade = 0.95 * grade + 0.04 * (random() - 0.5) + (1000 - groundM) / 1e6;
    groundM += grade * stepM;
    at = travel(at, courseDeg + swerveDeg, stepM);
    return [at.lat, at.lon, groundM + levelM + scatterM * (random() - 0.5)];
  });
}

function sectionsOf({ tracks, points, edition, seed }: Required<TrailOptions>): Section[] {
  const shares = Array.from({ length: tracks }, (_, i) => shareOf(i));
  const sumTo = (end: number): number => shares.slice(0, end).reduce((a, b) => a + b, 0);
  const pointsBefore = (i: number): number => Math.round((points * sumTo(i)) / sumTo(tracks));
  let main: LinePoint[] = [];
  return shares.map((_, i) => {
    const count = pointsBefore(i + 1) - pointsBefore(i);
    const number = edition === 2 && i > 1 && i === tracks - 1 ? i + 2 : i + 1;
    const isAlternative = i % 7 === 6;
    const joint = main[isAlternative ? main.length >> 1 : main.length - 1];
    const start = i === 0 ? PRACTICE_START.slice(0, count) : [joint];
    // The trail crosses its country to and fro.
    const courseDeg = isAlternative ? 0 : i % 10 < 5 ? 75 : 285;
    const random = seededRandom(seed * 7919 + number * 104_729);
    let line = [
      ...start,
      ...wander(start[start.length - 1], count - start.length, courseDeg, random),
    ];
    if (!isAlternative) main = line;
    if (i % 9 === 4) line = line.map(([lat, lon]) => [lat, lon]);
    return {
      code: `${String(number).padStart(2, '0')}-${PROVINCES[number % 8]}-${isAlternative ? 'ALT' : 'N'}`,
      line,
    };
  });
}

const withMiddleMoved = (line: LinePoint[]): LinePoint[] =>
  line.map(([lat, ...rest], i) => [
    lat + Math.max(0, 0.005 - 0.03 * Math.abs(i / line.length - 0.5)),
    ...rest,
  ]);

function waypointsOf(sections: Section[], options: Required<TrailOptions>): Wpt[] {
  const { waypoints, edition, seed } = options;
  const random = seededRandom(seed);
  // The last section differs between the editions, and its waypoints would too.
  const points = sections.slice(0, Math.max(1, sections.length - 1)).flatMap(({ line }) => line);
  return Array.from({ length: waypoints }, (_, i): Wpt => {
    if (i === 0) return TRAIL_HAZARD;
    const beside = toLatLon(points[Math.floor(random() * points.length)]);
    if (edition === 2 && i === waypoints - 1)
      return { ...beside, name: 'Bridge out', sym: 'Skull and Crossbones' };
    const [sym, name, desc] = PLACES[(i - 1) % PLACES.length];
    const awayM = random() * (sym === 'Flag, Blue' ? 10 : 400);
    return { ...travel(beside, 360 * random(), awayM), name: `${name} ${i}`, sym, desc };
  });
}

const position = (lat: number, lon: number): string =>
  `lat="${lat.toFixed(15)}" lon="${lon.toFixed(15)}"`;

function wpt({ lat, lon, name, sym, desc }: Wpt): string {
  const note = desc?.replaceAll('&', '&amp;');
  return `  <wpt ${position(lat, lon)}>
    <time>2025-05-12T08:30:00Z</time>
    <name>${name}</name>${note ? `\n    <cmt>${note}</cmt>\n    <desc>${note}</desc>` : ''}
    <sym>${sym}</sym>
    <type>user</type>
    <extensions>
      <gpxx:WaypointExtension>
        <gpxx:DisplayMode>SymbolAndName</gpxx:DisplayMode>
      </gpxx:WaypointExtension>
      <wptx1:WaypointExtension>
        <wptx1:DisplayMode>SymbolAndName</wptx1:DisplayMode>
      </wptx1:WaypointExtension>
    </extensions>
  </wpt>`;
}

const trkpt = ([lat, lon, ele]: LinePoint): string =>
  ele === undefined
    ? `      <trkpt ${position(lat, lon)} />`
    : `      <trkpt ${position(lat, lon)}>\n        <ele>${ele.toFixed(2)}</ele>\n      </trkpt>`;

const trk = (name: string, color: string, line: LinePoint[]): string => `  <trk>
    <name>${name}</name>
    <extensions>
      <gpxx:TrackExtension>
        <gpxx:DisplayColor>${color}</gpxx:DisplayColor>
      </gpxx:TrackExtension>
    </extensions>
    <trkseg>
${line.map(trkpt).join('\n')}
    </trkseg>
  </trk>`;

/** A country's trail as Garmin BaseCamp saves it: by default 16 MB, like the largest published. */
export function publishedTrail(wanted: TrailOptions = {}): string {
  const options: Required<TrailOptions> = {
    tracks: 29,
    points: 140_000,
    waypoints: 3500,
    edition: 1,
    seed: 1,
    ...wanted,
  };
  const sections = sectionsOf(options);
  const tracks = sections.map(({ code, line }, i) =>
    trk(
      `XYZ_E-${code}_${EDITION_DATES[options.edition]}`,
      COLORS[i % COLORS.length],
      options.edition === 2 && i === 1 ? withMiddleMoved(line) : line,
    ),
  );
  return `\uFEFF<?xml version="1.0" encoding="utf-8"?>
<gpx creator="Garmin Desktop App" version="1.1" xmlns="http://www.topografix.com/GPX/1/1" xmlns:gpxx="http://www.garmin.com/xmlschemas/GpxExtensions/v3" xmlns:wptx1="http://www.garmin.com/xmlschemas/WaypointExtension/v1">
${[...waypointsOf(sections, options).map(wpt), ...tracks].join('\n')}
</gpx>
`;
}
