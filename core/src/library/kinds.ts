import type { z } from 'zod';
import { collectionToGpx, landmarksToGpx, routeToGpx, tripToGpx } from '../gpx/export';
import { withoutAddedPoints } from '../route/ownHeights';
import { collectionSchema } from '../schemas/collection';
import type { ItemKind, ItemOf, LibraryItem } from '../schemas/library';
import { routeSchema, type Route } from '../schemas/route';
import { savedPlaceSchema, type SavedPlace } from '../schemas/savedPlace';
import { tripSchema } from '../schemas/trip';
import { finish } from '../steps';
import { mergeCollections } from './members';
import {
  routeSummary,
  tripSummary,
  type CollectionSummary,
  type RouteSummary,
  type TripSummary,
} from './summary';

export type ItemSummary = SavedPlace | CollectionSummary | RouteSummary | TripSummary;
export type SummaryOf<Kind extends ItemKind> = Extract<ItemSummary, { kind: Kind }>;

interface KindRules<Item, Summary> {
  schema: z.ZodType<Item, { id: string }>;
  /** What a list needs of an item, whatever its size. */
  summarize(item: Item): Summary;
  /** Lists run from the latest of these. */
  listedBy(summary: Summary): string;
  /**
   * The fields that merge on their own. Of two different edits to one, the `later` stays, or
   * `both` are worth keeping and the item is copied. Every other field goes with the line.
   */
  looseFields: Record<string, 'later' | 'both'>;
  /** Whatever changes with a rider's edit to those other fields. */
  lineOf(item: Item): unknown;
  /** One item from two different edits to those. Without it, both are kept. */
  mergeLines?(earlier: Item, later: Item): Item;
  /** For the export of a rider's data. */
  toGpx?(item: Item): string;
}

/** Leaves out what filling in heights changes: the heights, and the points along a drawn leg. */
const chosenLine = ({ profile, options, waypoints, geometry }: Route): unknown => [
  options ? [profile, options] : profile,
  waypoints.map(({ lat, lon, name, legMode, bends, exact, index }, i) => [
    [lat, lon, name, legMode, bends],
    (exact || legMode === 'smart') &&
      geometry.slice(waypoints[i - 1]?.index, index).map((point) => [point[0], point[1]]),
  ]),
];

const KINDS: { [Kind in ItemKind]: KindRules<ItemOf<Kind>, SummaryOf<Kind>> } = {
  place: {
    schema: savedPlaceSchema,
    summarize: (place) => place,
    listedBy: ({ createdAt }) => createdAt,
    looseFields: { name: 'later', symbol: 'later', note: 'both' },
    lineOf: ({ lat, lon }) => [lat, lon],
    toGpx: (place) => landmarksToGpx(place.name, [place]),
  },
  collection: {
    schema: collectionSchema,
    summarize: ({ landmarks: _landmarks, moves: _moves, ...summary }) => summary,
    listedBy: ({ updatedAt }) => updatedAt,
    looseFields: { name: 'later' },
    // Its landmarks change only with its edition.
    lineOf: ({ routeIds, moves, edition }) => [routeIds, moves, edition],
    mergeLines: mergeCollections,
    toGpx: (collection) => finish(collectionToGpx(collection)),
  },
  route: {
    schema: routeSchema,
    summarize: routeSummary,
    listedBy: ({ updatedAt }) => updatedAt,
    looseFields: { name: 'later', color: 'later', landmarks: 'both' },
    lineOf: (route) => chosenLine(withoutAddedPoints(route)),
    toGpx: routeToGpx,
  },
  trip: {
    schema: tripSchema,
    summarize: tripSummary,
    listedBy: ({ startedAt }) => startedAt,
    looseFields: { name: 'later' },
    lineOf: ({ points }) => points.map(({ t }) => t),
    toGpx: tripToGpx,
  },
};

/** A later release may have put other kinds in the same library. */
export const isKnownKind = (kind: string): kind is ItemKind => Object.hasOwn(KINDS, kind);

export const rulesOf = (kind: ItemKind): KindRules<LibraryItem, ItemSummary> => KINDS[kind];

export const summaryOf = (item: LibraryItem): ItemSummary => rulesOf(item.kind).summarize(item);
