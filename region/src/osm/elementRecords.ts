import { PbfReader, type PbfWriter } from 'pbf';
import { slabsOf } from '../slab';
import type { OsmElements, OsmNode, OsmRelation, OsmWay } from '../sources';
import { STEPS_PER_DEGREE } from './primitives';

// Records need no header, so those that different threads wrote can be read end to end.
const [NODE, WAY, RELATION] = [0, 1, 2];

const newNumbers = slabsOf(Float64Array);

const writeAsJson =
  <Element>(type: number) =>
  (pbf: PbfWriter, element: Element): void => {
    pbf.writeVarint(type);
    pbf.writeString(JSON.stringify(element));
  };

export const writeNode = writeAsJson<OsmNode>(NODE);
export const writeRelation = writeAsJson<OsmRelation>(RELATION);

export function writeWay(pbf: PbfWriter, { id, tags, nodeIds, coordinates }: OsmWay): void {
  pbf.writeVarint(WAY);
  pbf.writeString(JSON.stringify(tags));
  pbf.writeDouble(id);
  pbf.writeVarint(nodeIds.length);
  for (let i = 0, lastId = 0, lastLat = 0, lastLon = 0; i < nodeIds.length; i++) {
    const lat = Math.round(coordinates[2 * i] * STEPS_PER_DEGREE);
    const lon = Math.round(coordinates[2 * i + 1] * STEPS_PER_DEGREE);
    pbf.writeSVarint(nodeIds[i] - lastId);
    pbf.writeSVarint(lat - lastLat);
    pbf.writeSVarint(lon - lastLon);
    lastId = nodeIds[i];
    lastLat = lat;
    lastLon = lon;
  }
}

export function readRecords(bytes: Uint8Array): OsmElements {
  const elements: OsmElements = { nodes: [], ways: [], relations: [] };
  const pbf = new PbfReader(bytes);
  while (pbf.pos < bytes.length) {
    const type = pbf.readVarint();
    const parsed = JSON.parse(pbf.readString());
    if (type !== WAY) {
      (type === NODE ? elements.nodes : elements.relations).push(parsed);
      continue;
    }
    const id = pbf.readDouble();
    const count = pbf.readVarint();
    const nodeIds = newNumbers(count);
    const coordinates = newNumbers(2 * count);
    for (let i = 0, nodeId = 0, lat = 0, lon = 0; i < count; i++) {
      nodeIds[i] = nodeId += pbf.readSVarint();
      coordinates[2 * i] = (lat += pbf.readSVarint()) / STEPS_PER_DEGREE;
      coordinates[2 * i + 1] = (lon += pbf.readSVarint()) / STEPS_PER_DEGREE;
    }
    elements.ways.push({ id, tags: parsed, nodeIds, coordinates });
  }
  return elements;
}
