import Flatbush from 'flatbush';
import { boundsAround, boundsOf, centreOf } from '@dustline/core/geo/bounds';
import { distanceM, type LatLon, type LinePoint } from '@dustline/core/geo/point';
import { tidyText } from '@dustline/core/schemas/common';
import type { Place, PlaceKind } from '@dustline/core/schemas/place';
import { nameWords } from '@dustline/core/search/nameWords';
import type { OsmData, OsmWay, Tags } from '../sources';
import { placeKindsOf } from './placeKinds';

export interface RegionPlace extends Place {
  /** Its brand and its names in other languages, by which search also finds it. */
  otherNames: string[];
}

const NAME_KEY = /^(brand|(alt_|int_|loc_|official_|short_)?name(:[a-z]{2})?)$/;

/** How far apart two objects of one kind may be and still be one place, by how their names agree. */
const TWIN_M = {
  station: { same: 80, compatible: 60, different: 25 },
  building: { same: 60, compatible: 20, different: -1 },
  grounds: { same: 300, compatible: 150, different: -1 },
  other: { same: 300, compatible: -1, different: -1 },
};
const EXTENTS: Partial<Record<PlaceKind, keyof typeof TWIN_M>> = {
  fuel: 'station',
  food: 'building',
  lodging: 'building',
  water: 'building',
  repair: 'building',
  shop: 'building',
  camp: 'grounds',
  hospital: 'grounds',
};

const textOf = (value = ''): string | undefined => tidyText(value) || undefined;

function middleOf(ways: OsmWay[]): LatLon | undefined {
  const points = ways.flatMap(({ nodeIds, coordinates }) =>
    Array.from(nodeIds, (_, i): LinePoint => [coordinates[2 * i], coordinates[2 * i + 1]]),
  );
  return points.length > 0 ? centreOf(boundsOf(points)) : undefined;
}

function mappedPlaces(osm: OsmData): RegionPlace[] {
  const places = new Map<string, RegionPlace>();
  const add = (id: string, tags: Tags, at: LatLon | undefined): void => {
    if (!at) return;
    const metres = /^-?\d{1,4}(\.\d+)?(?= ?m?$)/.exec(tags.ele ?? '');
    const facts = {
      name: textOf(tags.name ?? tags.brand ?? tags.operator),
      hours: textOf(tags.opening_hours),
      phone: textOf(
        (tags.phone ?? tags['contact:phone'] ?? tags['contact:mobile'])?.split(/[;,]/)[0],
      ),
      lat: Number(at.lat.toFixed(7)),
      lon: Number(at.lon.toFixed(7)),
      ele: metres ? Number(metres[0]) : undefined,
      otherNames: Object.entries(tags).flatMap(([key, name = '']) =>
        NAME_KEY.test(key) ? name : [],
      ),
    };
    for (const [i, kind] of placeKindsOf(tags).entries()) {
      const ownId = i === 0 ? id : `${id}-${kind}`;
      places.set(ownId, { ...facts, id: ownId, kind, otherNames: [...facts.otherNames] });
    }
  };

  for (const node of osm.nodes) add(`n${node.id}`, node.tags, node);
  for (const way of osm.ways) add(`w${way.id}`, way.tags, middleOf([way]));
  for (const { id, tags, members } of osm.relations)
    if (tags.amenity ?? tags.tourism ?? tags.shop)
      add(`r${id}`, tags, middleOf(osm.memberWays(members)));
  return [...places.values()];
}

/** "Repsol" is compatible with "Repsol Encamp", and a missing name with any. */
function compareNames(a: Place, b: Place): 'same' | 'compatible' | 'different' {
  const [shorter, longer] = [a, b]
    .map(({ name = '' }) => nameWords(name))
    .sort((first, second) => first.length - second.length);
  if (shorter.some((word) => !longer.includes(word))) return 'different';
  return shorter.length > 0 && shorter.length === longer.length ? 'same' : 'compatible';
}

/** One record for each real place, though a station is often mapped as pumps, roof and forecourt. */
export function findPlaces(cells: Iterable<OsmData>): RegionPlace[] {
  const places = Array.from(cells, mappedPlaces).flat();
  places.sort((a, b) => (b.name?.length ?? 0) - (a.name?.length ?? 0));
  if (places.length === 0) return [];
  const index = new Flatbush(places.length);
  for (const { lat, lon } of places) index.add(lon, lat);
  index.finish();

  const isKept = new Uint8Array(places.length);
  for (const [number, place] of places.entries()) {
    const { kind } = place;
    const twinM = TWIN_M[EXTENTS[kind] ?? 'other'];
    const { west, south, east, north } = boundsAround(place, twinM.same);
    const twin = index
      .search(west, south, east, north, (i) => isKept[i] === 1 && places[i].kind === kind)
      .map((i) => places[i])
      .find((other) => distanceM(place, other) <= twinM[compareNames(place, other)]);
    if (twin) {
      twin.otherNames.push(...place.otherNames);
      twin.hours ??= place.hours;
      twin.phone ??= place.phone;
    } else isKept[number] = 1;
  }
  return places.filter((_, number) => isKept[number]);
}
