import { PbfReader } from 'pbf';
import type { OsmRelation, Tags } from '../sources';

/** OpenStreetMap's own precision, at which a coordinate fits 32 bits. */
export const STEPS_PER_DEGREE = 1e7;
const NANODEGREES_PER_STEP = 100;

// Field numbers are those of osmformat.proto.
const BLOCK = { strings: 1, group: 2, granularity: 17, latOffset: 19, lonOffset: 20 };
const GROUP = { node: 1, denseNodes: 2, way: 3, relation: 4 };
const ELEMENT = { id: 1, keys: 2, values: 3, info: 4 };
const INFO = { version: 1 };
const NODE = { denseInfo: 5, lat: 8, lon: 9, denseTags: 10 };
const WAY = { refs: 8 };
const RELATION = { roles: 8, refs: 9, types: 10 };
const MEMBER_TYPES = ['node', 'way', 'relation'] as const;

/** A version is 0 in a file that has none. */
export interface PrimitiveVisitor {
  node?(id: number, version: number, latSteps: number, lonSteps: number, tags?: Tags): void;
  /** `read` gives the rest of the way, to a visitor that wants it. */
  way?(id: number, version: number, read: () => { tags: Tags; refs: number[] }): void;
  relation?(relation: OsmRelation, version: number): void;
}

/** Appends a list that is stored as the steps between its values. */
function readDeltas(pbf: PbfReader, values: number[]): void {
  for (let end = pbf.readPackedEnd(), value = 0; pbf.pos < end;)
    values.push((value += pbf.readSVarint()));
}

/** Shows a visitor the nodes, ways and relations of one data block. */
export function readPrimitives(block: Uint8Array, visit: PrimitiveVisitor): void {
  const pbf = new PbfReader(block);
  const stringReader = new PbfReader(block);
  const stringStarts: number[] = [];
  const groupStarts: number[] = [];
  let granularity = 100;
  let latOffset = 0;
  let lonOffset = 0;

  const eachField = (read: (field: number) => void): void => pbf.readMessage(read, undefined);
  const steps = (offset: number, value: number): number =>
    Math.round((offset + granularity * value) / NANODEGREES_PER_STEP);

  // The scale of the coordinates is stored after the groups that need it.
  for (let field; (field = pbf.nextField());) {
    if (field === BLOCK.strings) eachField(() => stringStarts.push(pbf.pos));
    else if (field === BLOCK.group) groupStarts.push(pbf.pos);
    else if (field === BLOCK.granularity) granularity = pbf.readVarint();
    else if (field === BLOCK.latOffset) latOffset = pbf.readVarint(true);
    else if (field === BLOCK.lonOffset) lonOffset = pbf.readVarint(true);
  }

  const strings = new Array<string | undefined>(stringStarts.length);
  function stringAt(index: number): string {
    stringReader.pos = stringStarts[index];
    return (strings[index] ??= stringReader.readString());
  }

  /** Reads the version that every element may have, and hands its other fields to `read`. */
  function readVersion(read: (field: number) => void): number {
    let version = 0;
    eachField((field) => {
      if (field !== ELEMENT.info) read(field);
      else eachField((inner) => inner === INFO.version && (version = pbf.readVarint(true)));
    });
    return version;
  }

  function readElement(read: (field: number) => void): { tags: Tags; version: number } {
    const keys: number[] = [];
    const values: number[] = [];
    const version = readVersion((field) => {
      if (field === ELEMENT.keys) pbf.readPackedVarint(keys);
      else if (field === ELEMENT.values) pbf.readPackedVarint(values);
      else read(field);
    });
    const tags: Tags = {};
    for (let i = 0; i < keys.length; i++) tags[stringAt(keys[i])] = stringAt(values[i]);
    return { tags, version };
  }

  function readNode(): void {
    let [id, lat, lon] = [0, 0, 0];
    const { tags, version } = readElement((field) => {
      if (field === ELEMENT.id) id = pbf.readSVarint();
      else if (field === NODE.lat) lat = pbf.readSVarint();
      else if (field === NODE.lon) lon = pbf.readSVarint();
    });
    visit.node?.(id, version, steps(latOffset, lat), steps(lonOffset, lon), tags);
  }

  function readDenseNodes(): void {
    const [ids, lats, lons, pairs, versions]: number[][] = [[], [], [], [], []];
    eachField((field) => {
      if (field === ELEMENT.id) readDeltas(pbf, ids);
      else if (field === NODE.lat) readDeltas(pbf, lats);
      else if (field === NODE.lon) readDeltas(pbf, lons);
      else if (field === NODE.denseTags) pbf.readPackedVarint(pairs);
      else if (field === NODE.denseInfo)
        eachField((inner) => inner === INFO.version && pbf.readPackedVarint(versions, true));
    });
    // A zero ends each node's key and value pairs.
    for (let i = 0, pair = 0; i < ids.length; i++, pair++) {
      let tags: Tags | undefined;
      for (; pair < pairs.length && pairs[pair]; pair += 2)
        (tags ??= {})[stringAt(pairs[pair])] = stringAt(pairs[pair + 1]);
      const version = i < versions.length ? versions[i] : 0;
      visit.node?.(ids[i], version, steps(latOffset, lats[i]), steps(lonOffset, lons[i]), tags);
    }
  }

  function readWay(): void {
    const start = pbf.pos;
    let id = 0;
    const version = readVersion((field) => field === ELEMENT.id && (id = pbf.readVarint(true)));
    visit.way?.(id, version, () => {
      const refs: number[] = [];
      pbf.pos = start;
      const { tags } = readElement((field) => field === WAY.refs && readDeltas(pbf, refs));
      return { tags, refs };
    });
  }

  function readRelation(): void {
    let id = 0;
    const [roles, refs, types]: number[][] = [[], [], []];
    const { tags, version } = readElement((field) => {
      if (field === ELEMENT.id) id = pbf.readVarint(true);
      else if (field === RELATION.roles) pbf.readPackedVarint(roles);
      else if (field === RELATION.refs) readDeltas(pbf, refs);
      else if (field === RELATION.types) pbf.readPackedVarint(types);
    });
    const members = refs.map((ref, i) => ({
      type: MEMBER_TYPES[types[i]],
      ref,
      role: stringAt(roles[i]),
    }));
    visit.relation?.({ id, tags, members }, version);
  }

  for (const start of groupStarts) {
    pbf.pos = start;
    eachField((field) => {
      if (field === GROUP.node && visit.node) readNode();
      else if (field === GROUP.denseNodes && visit.node) readDenseNodes();
      else if (field === GROUP.way && visit.way) readWay();
      else if (field === GROUP.relation && visit.relation) readRelation();
    });
  }
}
