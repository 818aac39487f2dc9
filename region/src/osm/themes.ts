import { isPlace } from '../places/placeKinds';
import { nodePassage } from '../roads/access';
import { wayTraits } from '../roads/wayTraits';
import type { Tags } from '../sources';
import { areaKindOf, lineClassOf } from '../tiles/build/classify';
import { pointKindOf } from '../tiles/build/subjects';

export type ElementType = 'node' | 'way' | 'relation';

const never = (): boolean => false;
const isDrawnArea = (tags: Tags): unknown => areaKindOf(tags) ?? pointKindOf(tags);
const isBorder = (tags: Tags): boolean =>
  tags.boundary === 'administrative' && Number(tags.admin_level) <= 6;

/** The elements that each part of the build reads. All others are dropped as they are met. */
const THEMES = {
  roads: { node: (tags: Tags) => nodePassage(tags).flags, way: wayTraits, relation: never },
  restrictions: {
    node: never,
    way: never,
    relation: (tags: Tags) => tags.type?.startsWith('restriction'),
  },
  drawn: {
    node: (tags: Tags) => pointKindOf(tags) ?? nodePassage(tags).flags,
    way: (tags: Tags) => tags.highway ?? isDrawnArea(tags) ?? lineClassOf(tags),
    relation: (tags: Tags) => tags.type === 'multipolygon' && isDrawnArea(tags),
  },
  coasts: { node: never, way: (tags: Tags) => tags.natural === 'coastline', relation: never },
  /** Down to counties, since extracts are cut along theirs. */
  borders: { node: never, way: isBorder, relation: isBorder },
  places: { node: isPlace, way: isPlace, relation: isPlace },
} satisfies Record<string, Record<ElementType, (tags: Tags) => unknown>>;

export type Theme = keyof typeof THEMES;

export const THEME_NAMES = Object.keys(THEMES) as Theme[];

export const themesOf = (type: ElementType, tags: Tags): Theme[] =>
  THEME_NAMES.filter((theme) => THEMES[theme][type](tags));
