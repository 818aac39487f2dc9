import { linkNodes, type Links } from '@dustline/core/routing/arcs';
import { UNITS_PER_DEGREE, type Columns } from '@dustline/core/routing/graph';
import { readText, TextTable } from '@dustline/core/routing/texts';
import { FLAG, WAY_CLASSES, WAY_SURFACES } from '@dustline/core/routing/ways';
import { tidyText } from '@dustline/core/schemas/common';
import type { Column } from '../columnFile';
import { placeOf, sortedIds } from '../osm/sortedIds';
import type { HeightAt, OsmData } from '../sources';
import { nodePassage, type Passage } from './access';
import { countBends } from './bends';
import { datedPassage, type Dated } from './closures';
import { splitWays } from './edges';
import { shapeEdges, type Shapes } from './shapes';

const MAX_TEXT_LENGTH = 120;
const MAX_BENDS = 255;
const TEXT_COLUMNS = ['edgeName', 'edgeRef', 'edgeNote', 'edgeCalendar'] as const;

/** The columns that a way decides by itself. Those of all the pieces are laid end to end. */
interface WayColumns
  extends
    Shapes,
    Pick<
      Columns,
      'edgeClass' | 'edgeSurface' | 'edgeFlags' | 'edgeBends' | (typeof TEXT_COLUMNS)[number]
    > {
  edgeWayId: Float64Array;
  arcHeadOsmId: Float64Array;
  /** NaN where there is no terrain. */
  pointTerrainM: Float32Array;
}

/** The roads of some cells of the map, which one thread shapes without knowing the rest. */
export interface RoadPiece {
  columns: WayColumns;
  texts: Pick<Columns, 'textFirstChar' | 'chars'>;
  passages: (Dated<Passage> & { id: number })[];
}

export type PieceSize = Record<keyof WayColumns, number>;

/** Only one piece at a time is held beside the network that they are joined into. */
export interface StoredPiece {
  size: PieceSize;
  read(): RoadPiece;
}

export type RoadNetwork = WayColumns &
  Links &
  Pick<Columns, 'nodeFlags' | 'nodeNote' | 'nodeCalendar' | 'textFirstChar' | 'chars'>;

const textId = (texts: TextTable, text: string): number =>
  text ? texts.idOf(tidyText(text.slice(0, MAX_TEXT_LENGTH))) : 0;

export function roadPiece(cells: Omit<OsmData, 'memberWays'>[], heightAt: HeightAt): RoadPiece {
  const edges = cells.flatMap(splitWays);
  const traits = edges.map((edge) => edge.traits);
  const texts = new TextTable();
  const shapes = shapeEdges(edges, heightAt);
  const { pointLat, pointLon } = shapes;
  const columns: WayColumns = {
    ...shapes,
    edgeClass: new Uint8Array(traits.map(({ wayClass }) => WAY_CLASSES.indexOf(wayClass))),
    edgeSurface: new Uint8Array(traits.map(({ surface }) => WAY_SURFACES.indexOf(surface))),
    edgeFlags: new Uint16Array(traits.map(({ flags }) => flags)),
    edgeName: new Uint32Array(traits.map(({ name }) => textId(texts, name))),
    edgeRef: new Uint32Array(traits.map(({ ref }) => textId(texts, ref))),
    edgeNote: new Uint32Array(traits.map(({ note }) => textId(texts, note))),
    edgeCalendar: new Uint32Array(traits.map(({ calendar = '' }) => texts.idOf(calendar))),
    edgeBends: new Uint8Array(edges.length).map((_, edge) =>
      traits[edge].isCountryRoad && !(traits[edge].flags & FLAG.closed)
        ? Math.min(MAX_BENDS, countBends(edges[edge].coordinates))
        : 0,
    ),
    edgeWayId: new Float64Array(edges.map(({ wayId }) => wayId)),
    arcHeadOsmId: new Float64Array(2 * edges.length).map((_, arc) =>
      arc & 1 ? edges[arc >> 1].tailId : edges[arc >> 1].headId,
    ),
    pointTerrainM: new Float32Array(pointLat.length).map(
      (_, i) => heightAt(pointLat[i] / UNITS_PER_DEGREE, pointLon[i] / UNITS_PER_DEGREE) ?? NaN,
    ),
  };
  const passages = cells.flatMap(({ nodes }) =>
    nodes.flatMap((node) => {
      const passage = datedPassage(node.tags, node, nodePassage);
      return passage ? { id: node.id, ...passage } : [];
    }),
  );
  return { columns, texts: texts.toColumns(), passages };
}

export const sizeOf = ({ columns }: RoadPiece): PieceSize =>
  Object.fromEntries(
    Object.entries(columns).map(([name, { length }]) => [name, length]),
  ) as PieceSize;

/** Numbers nodes in the order in which the edges reach them, which keeps neighbours together. */
function numberNodes(arcHeadOsmId: Float64Array): Links & { nodeOf(osmId: number): number } {
  const osmIds = sortedIds([arcHeadOsmId]);
  const nodes = new Int32Array(osmIds.length).fill(-1);
  let count = 0;
  const arcHead = new Uint32Array(arcHeadOsmId.length).map((_, arc) => {
    const place = placeOf(osmIds, arcHeadOsmId[arc]);
    return nodes[place] < 0 ? (nodes[place] = count++) : nodes[place];
  });
  return { ...linkNodes(arcHead, count), nodeOf: (osmId) => nodes[placeOf(osmIds, osmId)] ?? -1 };
}

/** Takes one piece or more. */
export function joinPieces(pieces: StoredPiece[]): RoadNetwork {
  const joined: Partial<Record<keyof WayColumns, Column>> = {};
  const filled: Partial<PieceSize> = {};
  const texts = new TextTable();
  const passages = pieces.flatMap((stored) => {
    const { columns, ...piece } = stored.read();
    const newIds: number[] = [];
    for (let edge = 0; edge < columns.edgeClass.length; edge++) {
      for (const name of TEXT_COLUMNS) {
        const id = columns[name][edge];
        columns[name][edge] = newIds[id] ??= texts.idOf(readText(piece.texts, id));
      }
    }
    columns.edgeFirstPoint = columns.edgeFirstPoint.map((point) => point + (filled.pointLat ?? 0));
    for (const name of Object.keys(columns) as (keyof WayColumns)[]) {
      // The entry that ends a piece's last run of points also begins the next piece's first.
      const shared = Number(name === 'edgeFirstPoint');
      const Type = columns[name].constructor as new (length: number) => Column;
      joined[name] ??= new Type(
        pieces.reduce((sum, { size }) => sum + size[name] - shared, shared),
      );
      joined[name].set(columns[name], filled[name]);
      filled[name] = (filled[name] ?? 0) + columns[name].length - shared;
    }
    return piece.passages;
  });

  const columns = joined as WayColumns;
  const { nodeOf, ...links } = numberNodes(columns.arcHeadOsmId);
  const nodeFlags = new Uint16Array(links.nodeFirstExit.length - 1);
  const nodeNote = new Uint32Array(nodeFlags.length);
  const nodeCalendar = new Uint32Array(nodeFlags.length);
  for (const { id, flags, note, calendar = '' } of passages) {
    const node = nodeOf(id);
    if (node < 0) continue;
    nodeFlags[node] = flags;
    nodeNote[node] = textId(texts, note);
    nodeCalendar[node] = texts.idOf(calendar);
  }
  return { ...columns, ...links, nodeFlags, nodeNote, nodeCalendar, ...texts.toColumns() };
}
