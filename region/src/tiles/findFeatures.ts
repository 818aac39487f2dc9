import { readSync } from 'node:fs';
import Flatbush from 'flatbush';
import { readChunk } from './featureChunks';
import type { Box, Feature } from './featureTable';
import { SHAPE_ZOOMS, type MapData, type TableName } from './packFiles';
import type { LabelKind } from './style/labelStyles';
import type { ShapeKind } from './style/shapeStyles';

function search<Kind extends string>(
  { features: { file, index } }: MapData,
  tables: TableName[],
  zoom: number,
  box: Box,
): Feature<Kind>[] {
  const found: Feature<Kind>[] = [];
  for (const table of tables) {
    const [tree, spans] = [index[`${table}.tree`], index[`${table}.spans`]];
    for (const chunk of tree ? Flatbush.from(tree.buffer).search(...box) : []) {
      const bytes = Buffer.allocUnsafe(spans[2 * chunk + 1] - spans[2 * chunk]);
      readSync(file, bytes, 0, bytes.length, spans[2 * chunk]);
      readChunk(bytes, zoom, box, found);
    }
  }
  return found;
}

/**
 * Reads from disk the shapes that show at a zoom and whose boxes meet a box, in no order. A large
 * area comes in pieces that abut, so it can be filled but not outlined.
 */
export function findShapes(data: MapData, zoom: number, box: Box): Feature<ShapeKind>[] {
  const [closest] = SHAPE_ZOOMS.filter((each) => each >= zoom);
  return search(data, ['world', `shapes-${closest}`], zoom, box);
}

export const findLabels = (data: MapData, zoom: number, box: Box): Feature<LabelKind>[] =>
  search(data, [`labels-${zoom}`], zoom, box);
