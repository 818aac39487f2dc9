import { PbfReader } from 'pbf';
import type { OsmNode, OsmRelation, Tags } from '../sources';
import type { NodePositions } from './nodePositions';

// Field numbers are those of osmformat.proto.
const BLOCK = { strings: 1, group: 2, granularity: 17, latOffset: 19, lonOffset: 20 };
const GROUP = { node: 1, denseNodes: 2, way: 3, relation: 4 };
const ELEMENT = { id: 1, keys: 2, values: 3 };
const NODE = { lat: 8, lon: 9, denseTags: 10 };
const WAY = { refs: 8 };
const RELATION = { roles: 8, refs: 9, types: 10 };
const MEMBER_TYPES = ['node', 'way', 'relation'] as const;

/** The ways of one block, their node ids end to end in `refs`. */
export interface WayBatch {
  ways: { id: number; tags: Tags; refsEnd: number }[];
  refs: Float64Array;
}

export interface Primitives {
  positions: NodePositions;
  taggedNodes: OsmNode[];
  wayBatches: WayBatch[];
  relations: OsmRelation[];
}

/** Appends a list that is stored as the steps between its values. */
function readDeltas(pbf: PbfReader, values: number[] = []): number[] {
  const start = values.length;
  pbf.readPackedSVarint(values);
  for (let i = start + 1; i < values.length; i++) values[i] += values[i - 1];
  return values;
}

/** Adds the nodes, ways and relations of one data block to `found`. */
export function readPrimitives(block: Uint8Array, found: Primitives): void {
  const pbf = new PbfReader(block);
  const strings: string[] = [];
  const groupStarts: number[] = [];
  const ways: WayBatch['ways'] = [];
  const wayRefs: number[] = [];
  let granularity = 100;
  let latOffset = 0;
  let lonOffset = 0;

  const eachField = (read: (field: number) => void): void => pbf.readMessage(read, undefined);

  /** Reads the tags that every element has, and hands its other fields to `read`. */
  function readElement(read: (field: number) => void): Tags {
    const keys: number[] = [];
    const values: number[] = [];
    eachField((field) => {
      if (field === ELEMENT.keys) pbf.readPackedVarint(keys);
      else if (field === ELEMENT.values) pbf.readPackedVarint(values);
      else read(field);
    });
    const tags: Tags = {};
    for (let i = 0; i < keys.length; i++) tags[strings[keys[i]]] = strings[values[i]];
    return tags;
  }

  function addNode(id: number, latSteps: number, lonSteps: number, tags?: Tags): void {
    const lat = (latOffset + granularity * latSteps) / 1e9;
    const lon = (lonOffset + granularity * lonSteps) / 1e9;
    found.positions.add(id, lat, lon);
    if (tags) found.taggedNodes.push({ id, lat, lon, tags });
  }

  function readNode(): void {
    let [id, lat, lon] = [0, 0, 0];
    const tags = readElement((field) => {
      if (field === ELEMENT.id) id = pbf.readSVarint();
      else if (field === NODE.lat) lat = pbf.readSVarint();
      else if (field === NODE.lon) lon = pbf.readSVarint();
    });
    addNode(id, lat, lon, Object.keys(tags).length > 0 ? tags : undefined);
  }

  function readDenseNodes(): void {
    const [ids, lats, lons, pairs]: number[][] = [[], [], [], []];
    eachField((field) => {
      if (field === ELEMENT.id) readDeltas(pbf, ids);
      else if (field === NODE.lat) readDeltas(pbf, lats);
      else if (field === NODE.lon) readDeltas(pbf, lons);
      else if (field === NODE.denseTags) pbf.readPackedVarint(pairs);
    });
    // A zero ends each node's key and value pairs.
    for (let i = 0, pair = 0; i < ids.length; i++, pair++) {
      let tags: Tags | undefined;
      for (; pairs[pair]; pair += 2) (tags ??= {})[strings[pairs[pair]]] = strings[pairs[pair + 1]];
      addNode(ids[i], lats[i], lons[i], tags);
    }
  }

  function readWay(): void {
    let id = 0;
    const tags = readElement((field) => {
      if (field === ELEMENT.id) id = pbf.readVarint(true);
      else if (field === WAY.refs) readDeltas(pbf, wayRefs);
    });
    ways.push({ id, tags, refsEnd: wayRefs.length });
  }

  function readRelation(): void {
    let id = 0;
    const [roles, refs, types]: number[][] = [[], [], []];
    const tags = readElement((field) => {
      if (field === ELEMENT.id) id = pbf.readVarint(true);
      else if (field === RELATION.roles) pbf.readPackedVarint(roles);
      else if (field === RELATION.refs) readDeltas(pbf, refs);
      else if (field === RELATION.types) pbf.readPackedVarint(types);
    });
    const members = refs.map((ref, i) => ({
      type: MEMBER_TYPES[types[i]],
      ref,
      role: strings[roles[i]],
    }));
    found.relations.push({ id, tags, members });
  }

  // The scale of the coordinates is stored after the groups that need it.
  for (let field; (field = pbf.nextField());) {
    if (field === BLOCK.strings) eachField(() => strings.push(pbf.readString()));
    else if (field === BLOCK.group) groupStarts.push(pbf.pos);
    else if (field === BLOCK.granularity) granularity = pbf.readVarint();
    else if (field === BLOCK.latOffset) latOffset = pbf.readVarint(true);
    else if (field === BLOCK.lonOffset) lonOffset = pbf.readVarint(true);
  }
  for (const start of groupStarts) {
    pbf.pos = start;
    eachField((field) => {
      if (field === GROUP.node) readNode();
      else if (field === GROUP.denseNodes) readDenseNodes();
      else if (field === GROUP.way) readWay();
      else if (field === GROUP.relation) readRelation();
    });
  }
  if (ways.length > 0) found.wayBatches.push({ ways, refs: new Float64Array(wayRefs) });
}
