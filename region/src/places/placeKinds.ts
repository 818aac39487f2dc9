import { poiKindSchema, type PlaceKind, type PoiKind } from '@dustline/core/schemas/place';
import type { Tags } from '../sources';
import { fuelsMotorcycles } from './petrol';

const FOOD = ['restaurant', 'cafe', 'fast_food', 'food_court', 'pub', 'bar', 'biergarten'];
const LODGING = ['hotel', 'motel', 'guest_house', 'hostel', 'alpine_hut', 'wilderness_hut'];
const GROCERS = ['supermarket', 'convenience', 'general', 'grocery', 'bakery'];
const SETTLEMENTS = ['city', 'town', 'village', 'hamlet'] as const;

const isOneOf = (value: string | undefined, wanted: string[]): boolean =>
  !!value && value.split(/\s*;\s*/).some((one) => wanted.includes(one));

/** Shut, or a pump for aircraft or boats: a rider must not count on it. */
const isNotForRiders = (tags: Tags): boolean =>
  tags.aeroway !== undefined ||
  tags.waterway === 'fuel' ||
  tags.disused === 'yes' ||
  tags.abandoned === 'yes' ||
  tags.opening_hours === 'closed';

const OFFERS: Record<PoiKind, (tags: Tags) => boolean> = {
  fuel: (tags) => isOneOf(tags.amenity, ['fuel']) && fuelsMotorcycles(tags),
  food: (tags) => isOneOf(tags.amenity, FOOD),
  camp: (tags) =>
    tags.tourism === 'camp_site'
      ? tags.tents !== 'no' && tags.group_only !== 'yes'
      : tags.tourism === 'caravan_site' && tags.tents === 'yes',
  lodging: (tags) => isOneOf(tags.tourism, LODGING),
  // A spring or a fountain counts only where the map says that it is safe.
  water: (tags) =>
    isOneOf(tags.amenity, ['drinking_water', 'water_point'])
      ? tags.drinking_water !== 'no'
      : tags.drinking_water === 'yes' && !tags.tourism,
  repair: (tags) =>
    isOneOf(tags.shop, ['motorcycle_repair', 'tyres']) ||
    (isOneOf(tags.shop, ['motorcycle']) && tags['motorcycle:repair'] !== 'no') ||
    ['motorcycle:repair', 'service:vehicle:motorcycle', 'service:vehicle:tyres'].some(
      (key) => tags[key] === 'yes',
    ),
  shop: (tags) => isOneOf(tags.shop, GROCERS),
  hospital: (tags) =>
    tags.amenity === 'hospital' || (tags.amenity === 'clinic' && tags.emergency === 'yes'),
};

function poiKindsOf(tags: Tags): PoiKind[] {
  const mayBeOne = tags.amenity ?? tags.tourism ?? tags.shop ?? tags.drinking_water;
  if (!mayBeOne || isNotForRiders(tags)) return [];
  // A pump has access rules of its own, by vehicle.
  const isPublic = tags.access !== 'no' && tags.access !== 'private';
  return poiKindSchema.options.filter(
    (kind) => (isPublic || kind === 'fuel') && OFFERS[kind](tags),
  );
}

/** An inn is both food and lodging, and a station may have a shop. */
export function placeKindsOf(tags: Tags): PlaceKind[] {
  const kinds = poiKindsOf(tags);
  if (kinds.length > 0 || !tags.name) return kinds;
  if (tags.mountain_pass === 'yes' || tags.natural === 'saddle') return ['pass'];
  if (tags.natural === 'peak' || tags.natural === 'volcano') return ['peak'];
  return SETTLEMENTS.filter((kind) => kind === tags.place);
}

export const isPlace = (tags: Tags): boolean => placeKindsOf(tags).length > 0;
