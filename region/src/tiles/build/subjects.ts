import { boundsOf, centreOf } from '@dustline/core/geo/bounds';
import type { LatLon, LinePoint } from '@dustline/core/geo/point';
import { FLAG } from '@dustline/core/routing/ways';
import { shorten } from '@dustline/core/text/shorten';
import { nodePassage } from '../../roads/access';
import type { Tags } from '../../sources';
import { toWorld } from '../featureTable';
import type { LabelKind } from '../style/labelStyles';
import type { LineKind } from '../style/shapeStyles';
import type { Area } from './areas';
import { ringAreaM2 } from './chains';
import { tagMatcher, type LineClass } from './classify';
import { zoomToShow } from './shapeTables';

/** Something that deserves a label. Where two want the same room, the lower rank gets it. */
export interface Subject {
  kind: LabelKind;
  name: string;
  /** A last line, such as a height. */
  detail?: string;
  rank: number;
  minZoom: number;
  maxZoom?: number;
  /** One point, or a line to be labelled along its length. */
  part: Int32Array;
}

const MAX_NAME_LETTERS = 48;
/** What the label font cannot draw. */
const UNDRAWABLE =
  /[^\p{Script=Latin}\p{Script=Greek}\p{Script=Cyrillic}\u0020-\u007e\u00a0-\u00ff\u02b0-\u036f\u2010-\u2027\u2116]+/gu;

function nameOf(tags: Tags): string {
  const local = tags.name ?? '';
  const name = local.search(UNDRAWABLE) < 0 ? local : (tags['name:en'] ?? tags.int_name ?? local);
  const drawable = name.replace(UNDRAWABLE, ' ').replace(/\s+/g, ' ').trim().normalize();
  return shorten(drawable, MAX_NAME_LETTERS);
}

const at = ({ lat, lon }: LatLon): Int32Array => toWorld([[lat, lon]]);

const RANKS = { country: 0, number: 6, lake: 9, obstacle: 11, line: 20 };

const POINT_RULES = {
  city: { rank: 1, minZoom: 5, maxZoom: 15, distant: 'distantCity' },
  town: { rank: 2, minZoom: 6, maxZoom: 15, distant: 'distantTown' },
  village: { rank: 3, minZoom: 8, maxZoom: 16, distant: 'distantVillage' },
  saddle: { rank: 7, minZoom: 12 },
  fuel: { rank: 5, minZoom: 13, namedFrom: 16 },
  peak: { rank: 7, minZoom: 10 },
  hamlet: { rank: 4, minZoom: 12 },
  camp: { rank: 10, minZoom: 13, namedFrom: 14 },
  hut: { rank: 10, minZoom: 13, namedFrom: 14 },
  locality: { rank: 50, minZoom: 14 },
} satisfies Partial<Record<LabelKind, PointRule>>;

interface PointRule extends Pick<Subject, 'rank' | 'minZoom' | 'maxZoom'> {
  /** Before this zoom the symbol stands alone. */
  namedFrom?: number;
  /** How a place is shown while it is too small to have streets. */
  distant?: LabelKind;
}

const LAST_DISTANT_ZOOM = 11;

export const pointKindOf = tagMatcher<keyof typeof POINT_RULES>({
  city: { place: 'city' },
  town: { place: 'town' },
  village: { place: 'village' },
  hamlet: { place: 'hamlet suburb' },
  saddle: { mountain_pass: 'yes', natural: 'saddle' },
  peak: { natural: 'peak volcano' },
  fuel: { amenity: 'fuel' },
  camp: { tourism: 'camp_site' },
  hut: { tourism: 'alpine_hut wilderness_hut' },
  locality: { place: 'locality isolated_dwelling farm neighbourhood quarter island islet' },
});

export function pointSubjects(tags: Tags, place: LatLon): Subject[] {
  const kind = pointKindOf(tags);
  if (!kind) return [];
  const { namedFrom, distant, ...rule }: PointRule = POINT_RULES[kind];
  const subject: Subject = { ...rule, kind, name: nameOf(tags), part: at(place) };
  if (namedFrom) {
    return [
      { ...subject, name: '', maxZoom: namedFrom - 1 },
      { ...subject, minZoom: namedFrom },
    ];
  }
  if (kind === 'peak' || kind === 'saddle') {
    const heightM = /^\d+(\.\d+)?( ?m)?$/.test(tags.ele ?? '') && parseFloat(tags.ele ?? '');
    if (heightM) {
      subject.detail = `${Math.round(heightM)} m`;
      subject.rank -= Math.min(0.9, heightM / 10_000);
    }
    if (!subject.name || !heightM) subject.minZoom = subject.name ? 12 : 14;
    return subject.name || heightM ? [subject] : [];
  }
  if (!subject.name) return [];
  if (!distant) return [subject];
  const size = Math.log10(1 + Math.abs(parseInt(tags.population ?? '', 10) || 0)) / 10;
  subject.rank -= tags.capital === 'yes' ? 0.9 : size;
  return [
    { ...subject, kind: distant, maxZoom: LAST_DISTANT_ZOOM },
    { ...subject, minZoom: LAST_DISTANT_ZOOM + 1 },
  ];
}

const OBSTACLES = [
  { flag: FLAG.closed, kind: 'barrier', minZoom: 14 },
  { flag: FLAG.ford, kind: 'ford', minZoom: 13 },
  { flag: FLAG.gate, kind: 'gate', minZoom: 14 },
] as const;

/** For a node of a way that can be ridden, where obstacles matter and a pass outranks any peak. */
export function waysideSubjects(tags: Tags, place: LatLon): Subject[] {
  const { flags } = nodePassage(tags);
  const obstacle = OBSTACLES.find(({ flag }) => flags & flag);
  if (obstacle) return [{ ...obstacle, name: '', rank: RANKS.obstacle, part: at(place) }];
  return pointSubjects(tags, place).map((subject) =>
    subject.kind === 'saddle' && subject.name
      ? { ...subject, kind: 'pass', rank: subject.rank / 2, minZoom: 10 }
      : subject,
  );
}

/** The middle of an area's widest crossing at half its height, which unlike its centre is inside it. */
export function innerPoint(rings: LinePoint[][]): LatLon {
  const largest = rings.reduce((a, b) => (ringAreaM2(b) > ringAreaM2(a) ? b : a));
  const centre = centreOf(boundsOf(largest));
  const crossings = rings
    .flatMap((ring) =>
      ring.flatMap(([lat, lon], i) => {
        const [nextLat, nextLon] = ring[(i + 1) % ring.length];
        if (lat > centre.lat === nextLat > centre.lat) return [];
        return lon + ((nextLon - lon) * (centre.lat - lat)) / (nextLat - lat);
      }),
    )
    .sort((a, b) => a - b);
  let widest = 0;
  for (let i = 0; i < crossings.length; i += 2) {
    if (crossings[i + 1] - crossings[i] <= widest) continue;
    widest = crossings[i + 1] - crossings[i];
    centre.lon = crossings[i] + widest / 2;
  }
  return centre;
}

export function lakeSubjects({ tags, rings, areaM2 }: Area): Subject[] {
  const name = nameOf(tags);
  if (!name || tags.waterway || tags.water === 'river') return [];
  const place = innerPoint(rings);
  const minZoom = Math.min(15, zoomToShow(Math.sqrt(areaM2), 26, place.lat));
  return [{ kind: 'lake', name, rank: RANKS.lake + minZoom / 20, minZoom, part: at(place) }];
}

export function countrySubject(name: string, rings: LinePoint[][]): Subject {
  const place = innerPoint(rings);
  const sizeM = Math.sqrt(Math.max(...rings.map(ringAreaM2)));
  const minZoom = Math.max(2, Math.min(6, zoomToShow(sizeM, 24, place.lat)));
  const maxZoom = Math.min(7, minZoom + 4);
  return {
    kind: 'country',
    name,
    rank: RANKS.country - sizeM / 1e7,
    minZoom,
    maxZoom,
    part: at(place),
  };
}

const LINE_NAMES: Partial<Record<LineKind, [kind: LabelKind, minZoom: number]>> = {
  motorway: ['roadName', 13],
  primary: ['roadName', 13],
  secondary: ['roadName', 13],
  tertiary: ['roadName', 13],
  unpavedRoad: ['trackName', 12],
  gravel: ['trackName', 13],
  rough: ['trackName', 13],
  trail: ['trackName', 13],
  unknown: ['trackName', 13],
  minor: ['roadName', 15],
  service: ['roadName', 16],
  pedestrian: ['roadName', 16],
  closed: ['trackName', 16],
  path: ['trackName', 16],
  river: ['riverName', 12],
  stream: ['riverName', 14],
  ferry: ['riverName', 11],
};

export function lineSubjects(tags: Tags, line: LinePoint[], drawn: LineClass): Subject[] {
  const subjects: Subject[] = [];
  const part = toWorld(line);
  const name = nameOf(tags);
  const naming = LINE_NAMES[drawn.kind];
  if (name && naming && name !== tags.ref) {
    const [kind, minZoom] = naming;
    subjects.push({
      kind,
      name,
      part,
      rank: RANKS.line + drawn.minZoom,
      minZoom: Math.max(minZoom, drawn.minZoom),
    });
  }
  const number = nameOf({ name: tags.ref?.split(';')[0] });
  if (number && number.length <= 8 && tags.highway && drawn.minZoom <= 11) {
    const isMain = drawn.kind === 'motorway' || drawn.kind === 'primary';
    subjects.push({
      kind: isMain ? 'mainNumber' : 'minorNumber',
      name: number,
      part,
      rank: RANKS.number + drawn.minZoom / 20 - 1,
      minZoom: drawn.minZoom + 2,
    });
  }
  return subjects;
}
