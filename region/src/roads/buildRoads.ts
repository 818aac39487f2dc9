import { readValue, spillValue, type Span } from '../building/scratch';
import type { Builder, Workplace } from '../building/task';
import { writeColumns } from '../columnFile';
import {
  readCells,
  themeInParts,
  wholeTheme,
  type MapPart,
  type SortedMap,
} from '../osm/sortedMap';
import { openTerrain } from '../terrain/terrain';
import { buildGraph } from './buildGraph';
import { graphPath } from './graphFile';
import { joinPieces, roadPiece, sizeOf, type PieceSize, type RoadPiece } from './pieces';

interface SpilledPiece {
  size: PieceSize;
  span: Span;
}

export async function shapeRoads(
  { scratch }: Workplace,
  { part, packDir }: { part: MapPart; packDir: string },
): Promise<SpilledPiece> {
  const terrain = await openTerrain(packDir);
  try {
    const piece = roadPiece([...readCells(scratch, part)], terrain.heightAt);
    return { size: sizeOf(piece), span: spillValue(scratch, piece) };
  } finally {
    terrain.close();
  }
}

export async function writeGraphFile(
  { scratch, onProgress }: Workplace,
  input: { pieces: SpilledPiece[]; restrictions: MapPart; packDir: string },
): Promise<void> {
  const network = joinPieces(
    input.pieces.map(({ size, span }) => ({
      size,
      read: () => readValue<RoadPiece>(scratch, span),
    })),
  );
  const relations = [...readCells(scratch, input.restrictions)].flatMap((osm) => osm.relations);
  await writeColumns(graphPath(input.packDir), buildGraph(network, relations, onProgress));
}

/** Needs the pack's terrain. */
export async function buildRoads(builder: Builder, map: SortedMap, packDir: string): Promise<void> {
  const parts = themeInParts(map, 'roads').map((part) => ({ part, packDir }));
  if (parts.length === 0) throw new Error('The map holds no road, track or path that is in use.');
  const pieces = await builder.run('edges', shapeRoads, parts);
  const restrictions = wholeTheme(map, 'restrictions');
  await builder.run('graph', writeGraphFile, [{ pieces, restrictions, packDir }]);
}
