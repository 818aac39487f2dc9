import type { Bounds } from '@dustline/core/geo/bounds';
import type { Workplace } from '../../building/task';
import { readCells, type MapPart } from '../../osm/sortedMap';
import type { OsmData, OsmWay, Tags } from '../../sources';
import { SHAPE_ZOOMS } from '../packFiles';
import { joinWays } from './chains';
import type { SpilledChunks } from './featureFile';
import { spillSubjects, type SquarePart } from './labelSquares';
import { readWorld } from './naturalEarth';
import { bordersBeyond, mergeCoasts } from './seams';
import { ShapeTables } from './shapeTables';
import { countrySubject } from './subjects';

export const FIRST_REGION_ZOOM = SHAPE_ZOOMS[0] + 1;
const FIRST_PROVINCE_ZOOM = 7;
const MAX_HELD_POINTS = 500_000;

export interface Shaped {
  chunks: SpilledChunks;
  subjects: SquarePart[];
}

/** The whole Earth as it is seen from afar, with nothing of the region's own. */
export async function shapeCountries({ scratch }: Workplace): Promise<Shaped> {
  const { coasts, borders, countries } = await readWorld('coarse');
  const shapes = new ShapeTables();
  const far = { minZoom: 0, onlyIn: `shapes-${SHAPE_ZOOMS[0]}` } as const;
  for (const ring of coasts) shapes.addArea({ kind: 'land', ...far }, [ring]);
  for (const line of borders) shapes.addLine({ kind: 'worldBorder', ...far }, line);
  const subjects = countries().map(({ name, rings }) => countrySubject(name, rings));
  return { chunks: shapes.spillTo(scratch), subjects: spillSubjects(scratch, subjects) };
}

/** The ways of the borders on land, each once, though the lands on both sides name it. */
function borderWays(cells: OsmData[], adminLevel: string): OsmWay[] {
  const isOfLevel = ({ tags }: { tags: Tags }): boolean => tags.admin_level === adminLevel;
  const taken = new Set<number>();
  const notYetTaken = (ways: OsmWay[]): OsmWay[] => {
    const fresh = ways.filter(
      ({ id, tags }) => !taken.has(id) && tags.maritime !== 'yes' && tags.natural !== 'coastline',
    );
    for (const { id } of fresh) taken.add(id);
    return fresh;
  };
  return cells.flatMap(({ ways, relations, memberWays }) =>
    relations
      .filter(isOfLevel)
      .flatMap(({ members }) => members.flatMap((member) => notYetTaken(memberWays([member]))))
      .concat(notYetTaken(ways.filter(isOfLevel))),
  );
}

/** The region's coasts and borders, tied in to those of the rest of the world. */
export async function shapeWorld(
  { scratch }: Workplace,
  { coasts, borders, bounds }: { coasts: MapPart; borders: MapPart; bounds: Bounds },
): Promise<SpilledChunks[]> {
  const world = await readWorld('fine');
  const shapes = new ShapeTables();
  const spilled: SpilledChunks[] = [];
  const minZoom = FIRST_REGION_ZOOM;

  const ownCoasts = joinWays([...readCells(scratch, coasts)].flatMap(({ ways }) => ways));
  const untouched = new Set(world.coasts);
  let heldPoints = 0;
  for (const ring of mergeCoasts(world.coasts, ownCoasts, bounds)) {
    const onlyIn = untouched.has(ring) ? 'world' : undefined;
    shapes.addArea({ kind: 'land', minZoom, onlyIn }, [ring]);
    heldPoints += ring.length;
    if (heldPoints < MAX_HELD_POINTS) continue;
    spilled.push(shapes.spillTo(scratch));
    heldPoints = 0;
  }

  const borderCells = [...readCells(scratch, borders)];
  const ownBorders = [...joinWays(borderWays(borderCells, '2'))];
  for (const line of ownBorders) shapes.addLine({ kind: 'border', minZoom }, line);
  for (const line of bordersBeyond(world.borders, ownBorders, bounds))
    shapes.addLine({ kind: 'worldBorder', minZoom, onlyIn: 'world' }, line);
  for (const line of joinWays(borderWays(borderCells, '4')))
    shapes.addLine({ kind: 'province', minZoom: FIRST_PROVINCE_ZOOM }, line);
  return [...spilled, shapes.spillTo(scratch)];
}
