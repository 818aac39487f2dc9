import type { LinePoint } from '@dustline/core/geo/point';
import { memberWayFinder, type MemberWays } from '../../osm/members';
import type { OsmData, OsmWay, Tags } from '../../sources';
import { SHAPE_ZOOMS } from '../packFiles';
import { areasOf } from './areas';
import { appendTo, joinWays } from './chains';
import { areaKindOf, levelOf, lineClassOf, type LineClass } from './classify';
import { readWorld } from './naturalEarth';
import { writeLabels } from './placeLabels';
import { bordersBeyond, mergeCoasts } from './seams';
import { ShapeTables, zoomToShow } from './shapeTables';
import {
  countrySubject,
  innerPoint,
  lakeSubjects,
  lineSubjects,
  pointKindOf,
  pointSubjects,
  waysideSubjects,
  type Subject,
} from './subjects';

const LAST_COARSE_WORLD_ZOOM = SHAPE_ZOOMS[0];
const FIRST_REGION_ZOOM = LAST_COARSE_WORLD_ZOOM + 1;
const FIRST_BUILDING_ZOOM = 14;
const FIRST_PROVINCE_ZOOM = 7;
const NOT_RIDDEN = ['path', 'pedestrian', 'closed'];

interface Draft {
  osm: OsmData;
  memberWays: MemberWays;
  shapes: ShapeTables;
  subjects: Subject[];
}

function bordersOf({ osm, memberWays }: Draft, adminLevel: string): LinePoint[][] {
  const isBorder = ({ tags }: { tags: Tags }): boolean =>
    tags.boundary === 'administrative' && tags.admin_level === adminLevel;
  const ways = osm.relations
    .filter(isBorder)
    .flatMap(({ members }) => memberWays(members))
    .concat(osm.ways.filter(isBorder));
  const onLand = ways.filter(({ tags }) => tags.maritime !== 'yes' && tags.natural !== 'coastline');
  return [...joinWays(onLand)];
}

async function addWorld(draft: Draft): Promise<void> {
  const { osm, shapes, subjects } = draft;
  const coarse = await readWorld('coarse');
  const far = { minZoom: 0, maxZoom: LAST_COARSE_WORLD_ZOOM, generalised: true };
  for (const ring of coarse.coasts) shapes.addArea({ kind: 'land', ...far }, [ring]);
  for (const line of coarse.borders) shapes.addLine({ kind: 'worldBorder', ...far }, line);
  for (const { name, rings } of coarse.countries()) subjects.push(countrySubject(name, rings));

  const fine = await readWorld('fine');
  const minZoom = FIRST_REGION_ZOOM;
  const ownCoasts = [...joinWays(osm.ways.filter(({ tags }) => tags.natural === 'coastline'))];
  const untouched = new Set(fine.coasts);
  for (const ring of mergeCoasts(fine.coasts, ownCoasts, osm.bounds))
    shapes.addArea({ kind: 'land', minZoom, generalised: untouched.has(ring) }, [ring]);

  const ownBorders = bordersOf(draft, '2');
  for (const line of ownBorders) shapes.addLine({ kind: 'border', minZoom }, line);
  for (const line of bordersBeyond(fine.borders, ownBorders, osm.bounds))
    shapes.addLine({ kind: 'worldBorder', minZoom, generalised: true }, line);
  for (const line of bordersOf(draft, '4'))
    shapes.addLine({ kind: 'province', minZoom: FIRST_PROVINCE_ZOOM }, line);
}

function addAreas({ osm, memberWays, shapes, subjects }: Draft): void {
  // Places are named at their nodes, where their mappers put the centre.
  const hasSymbol = (tags: Tags): boolean => !tags.place && !!pointKindOf(tags);
  for (const area of areasOf(osm, memberWays, (tags) => !!areaKindOf(tags) || hasSymbol(tags))) {
    const { tags, rings, areaM2 } = area;
    if (hasSymbol(tags)) subjects.push(...pointSubjects(tags, innerPoint(rings)));
    const kind = areaKindOf(tags);
    if (!kind) continue;
    const firstZoom = kind === 'building' ? FIRST_BUILDING_ZOOM : FIRST_REGION_ZOOM;
    const minZoom = Math.max(firstZoom, zoomToShow(Math.sqrt(areaM2), 1.2, rings[0][0][0]));
    shapes.addArea({ kind, minZoom }, rings);
    if (kind === 'water' || kind === 'glacier') subjects.push(...lakeSubjects(area));
  }
}

interface DrawnWay extends OsmWay {
  drawn: LineClass;
}

/** Joins the ways that share a key, and gives each line with one of its ways. */
function* joinAlike(
  ways: DrawnWay[],
  keyOf: (way: DrawnWay) => unknown[],
): Generator<[DrawnWay, LinePoint[]]> {
  const groups = new Map<string, DrawnWay[]>();
  for (const way of ways) appendTo(groups, keyOf(way).join('\n'), way);
  for (const group of groups.values()) for (const line of joinWays(group)) yield [group[0], line];
}

function addLines({ shapes, subjects }: Draft, ways: DrawnWay[]): void {
  const look = ({ drawn, tags }: DrawnWay): unknown[] => [drawn.kind, drawn.minZoom, levelOf(tags)];
  for (const [{ drawn, tags }, line] of joinAlike(ways, look))
    shapes.addLine({ ...drawn, level: levelOf(tags) }, line);

  const named = ways.filter(({ tags }) => tags.name || tags.ref);
  const naming = ({ drawn, tags }: DrawnWay): unknown[] => [
    drawn.minZoom,
    tags.name,
    tags.ref,
    !tags.highway,
  ];
  for (const [{ drawn, tags }, line] of joinAlike(named, naming))
    subjects.push(...lineSubjects(tags, line, drawn));
}

function addPoints({ osm, subjects }: Draft, ways: DrawnWay[]): void {
  const elsewhere = new Map(osm.nodes.map((node) => [node.id, node]));
  for (const { drawn, tags, nodeIds } of ways) {
    if (!tags.highway || tags.highway === 'service' || NOT_RIDDEN.includes(drawn.kind)) continue;
    for (const id of nodeIds) {
      const node = elsewhere.get(id);
      if (!node) continue;
      elsewhere.delete(id);
      subjects.push(...waysideSubjects(node.tags, node));
    }
  }
  for (const node of elsewhere.values()) subjects.push(...pointSubjects(node.tags, node));
}

/** Writes every shape and label that tiles are drawn from. */
export async function buildFeatures(osm: OsmData, packDir: string): Promise<void> {
  const draft: Draft = {
    osm,
    memberWays: memberWayFinder(osm),
    shapes: new ShapeTables(),
    subjects: [],
  };
  const ways = osm.ways.flatMap((way) => {
    const drawn = lineClassOf(way.tags);
    return drawn ? { ...way, drawn } : [];
  });
  await addWorld(draft);
  addAreas(draft);
  addLines(draft, ways);
  addPoints(draft, ways);
  await draft.shapes.save(packDir);
  await writeLabels(draft.subjects, packDir);
}
