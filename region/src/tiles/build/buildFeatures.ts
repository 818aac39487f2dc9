import type { Builder, Workplace } from '../../building/task';
import {
  readCells,
  themeInParts,
  wholeTheme,
  type MapPart,
  type SortedMap,
} from '../../osm/sortedMap';
import { NODE_MARK, type OsmData, type OsmWay, type Tags } from '../../sources';
import { areasOf } from './areas';
import { joinWays } from './chains';
import { areaKindOf, levelOf, lineClassOf, type LineClass } from './classify';
import { writeFeatureFile, type SpilledChunks } from './featureFile';
import { labelSquares, spillSubjects } from './labelSquares';
import { ShapeTables, zoomToShow } from './shapeTables';
import {
  innerPoint,
  lakeSubjects,
  lineSubjects,
  pointKindOf,
  pointSubjects,
  waysideSubjects,
  type Subject,
} from './subjects';
import { FIRST_REGION_ZOOM, shapeCountries, shapeWorld, type Shaped } from './world';

const FIRST_BUILDING_ZOOM = 14;

interface Draft {
  shapes: ShapeTables;
  subjects: Subject[];
}

function addAreas({ shapes, subjects }: Draft, osm: OsmData): void {
  // Places are named at their nodes, where their mappers put the centre.
  const hasSymbol = (tags: Tags): boolean => !tags.place && !!pointKindOf(tags);
  for (const area of areasOf(osm, (tags) => !!areaKindOf(tags) || hasSymbol(tags))) {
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

function addLines({ shapes, subjects }: Draft, osm: OsmData): void {
  const alike = new Map<string, { look: LineClass & { level: number }; ways: OsmWay[] }>();
  for (const way of osm.ways) {
    const { tags } = way;
    const drawn = lineClassOf(tags);
    if (!drawn) continue;
    const level = levelOf(tags);
    const key = `${drawn.kind} ${drawn.minZoom} ${level}`;
    if (!alike.has(key)) alike.set(key, { look: { ...drawn, level }, ways: [] });
    alike.get(key)?.ways.push(way);
    if (tags.name || tags.ref)
      for (const line of joinWays([way])) subjects.push(...lineSubjects(tags, line, drawn));
  }
  for (const { look, ways } of alike.values())
    for (const line of joinWays(ways)) shapes.addLine(look, line);
}

function addPoints({ subjects }: Draft, osm: OsmData): void {
  for (const node of osm.nodes) {
    const subjectsOf = osm.marksOf(node.id) & NODE_MARK.ridden ? waysideSubjects : pointSubjects;
    subjects.push(...subjectsOf(node.tags, node));
  }
}

export function shapeCells({ scratch }: Workplace, part: MapPart): Shaped {
  const draft: Draft = { shapes: new ShapeTables(), subjects: [] };
  for (const osm of readCells(scratch, part))
    for (const add of [addAreas, addLines, addPoints]) add(draft, osm);
  return {
    chunks: draft.shapes.spillTo(scratch),
    subjects: spillSubjects(scratch, draft.subjects),
  };
}

/** Writes every shape and label that tiles are drawn from. */
export async function buildFeatures(
  builder: Builder,
  map: SortedMap,
  packDir: string,
): Promise<void> {
  const [coasts, borders] = [wholeTheme(map, 'coasts'), wholeTheme(map, 'borders')];
  const shapeAndLabel = async (): Promise<SpilledChunks[]> => {
    const shaped = await Promise.all([
      builder.run('countries', shapeCountries, [undefined]),
      builder.run('shapes', shapeCells, themeInParts(map, 'drawn')),
    ]).then((lists) => lists.flat());
    const subjects = shaped.flatMap((part) => part.subjects);
    return shaped.map(({ chunks }) => chunks).concat(await labelSquares(builder, subjects));
  };
  const [[world], rest] = await Promise.all([
    builder.run('world', shapeWorld, [{ coasts, borders, bounds: map.bounds }]),
    shapeAndLabel(),
  ]);
  await writeFeatureFile(builder.scratch, world.concat(rest), packDir);
}
