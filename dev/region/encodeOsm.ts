import { deflateSync } from 'node:zlib';
import { PbfWriter } from 'pbf';
import type { Bounds } from '@dustline/core/geo/bounds';
import type { OsmNode, OsmRelation, Tags } from '@dustline/region/sources';

export interface OsmDraft {
  nodes: OsmNode[];
  ways: { id: number; tags: Tags; nodeIds: number[] }[];
  relations: OsmRelation[];
  box?: Bounds;
  /** What a reader must understand, beyond the usual. */
  features?: string[];
  /** Of every element. */
  version?: number;
  /** When the extract was cut, in Unix seconds. */
  cutAt?: number;
}

const deltas = (values: number[]): number[] =>
  values.map((value, i) => value - (values[i - 1] ?? 0));

function message(write: (pbf: PbfWriter) => void): Uint8Array {
  const pbf = new PbfWriter();
  write(pbf);
  return pbf.finish();
}

function fileBlock(type: string, content: Uint8Array): Buffer {
  const blob = message((pbf) => {
    pbf.writeVarintField(2, content.length);
    pbf.writeBytesField(3, deflateSync(content));
  });
  const header = message((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const headerSize = Buffer.alloc(4);
  headerSize.writeUInt32BE(header.length);
  return Buffer.concat([headerSize, header, blob]);
}

/** The bytes of a small .osm.pbf file. Field numbers are those of osmformat.proto. */
export function encodeOsm(draft: OsmDraft): Buffer {
  const { nodes, ways, relations, box, features = [], version, cutAt } = draft;
  const strings = new Map([['', 0]]);
  const stringId = (text = ''): number => {
    const id = strings.get(text) ?? strings.size;
    strings.set(text, id);
    return id;
  };
  const element = (id: number, tags: Tags, writeRest: (pbf: PbfWriter) => void): Uint8Array =>
    message((pbf) => {
      pbf.writeVarintField(1, id);
      pbf.writePackedVarint(2, Object.keys(tags).map(stringId));
      pbf.writePackedVarint(3, Object.values(tags).map(stringId));
      if (version)
        pbf.writeBytesField(
          4,
          message((info) => info.writeVarintField(1, version)),
        );
      writeRest(pbf);
    });

  const denseNodes = message((pbf) => {
    const pairs = nodes.flatMap(({ tags }) => [...Object.entries(tags).flat(), '']);
    pbf.writePackedSVarint(1, deltas(nodes.map(({ id }) => id)));
    pbf.writePackedSVarint(8, deltas(nodes.map(({ lat }) => Math.round(lat * 1e7))));
    pbf.writePackedSVarint(9, deltas(nodes.map(({ lon }) => Math.round(lon * 1e7))));
    pbf.writePackedVarint(10, pairs.map(stringId));
    const versions = version ? nodes.map(() => version) : [];
    if (version)
      pbf.writeBytesField(
        5,
        message((info) => info.writePackedVarint(1, versions)),
      );
  });
  const encodedWays = ways.map(({ id, tags, nodeIds }) =>
    element(id, tags, (pbf) => pbf.writePackedSVarint(8, deltas(nodeIds))),
  );
  const encodedRelations = relations.map(({ id, tags, members }) =>
    element(id, tags, (pbf) => {
      const roles = members.map(({ role }) => stringId(role));
      const types = members.map(({ type }) => ['node', 'way', 'relation'].indexOf(type));
      pbf.writePackedVarint(8, roles);
      pbf.writePackedSVarint(9, deltas(members.map(({ ref }) => ref)));
      pbf.writePackedVarint(10, types);
    }),
  );

  const list = (field: number, items: Uint8Array[]): Uint8Array =>
    message((pbf) => items.forEach((item) => pbf.writeBytesField(field, item)));
  const header = message((pbf) => {
    const sides = box ? [box.west, box.east, box.north, box.south] : [];
    const writeSides = (inner: PbfWriter): void =>
      sides.forEach((side, i) => inner.writeSVarintField(i + 1, Math.round(side * 1e9)));
    if (box) pbf.writeBytesField(1, message(writeSides));
    for (const feature of ['OsmSchema-V0.6', 'DenseNodes', ...features])
      pbf.writeStringField(4, feature);
    if (cutAt) pbf.writeVarintField(32, cutAt);
  });
  const stringTable = Array.from(strings.keys(), (text) => Buffer.from(text));
  const data = message((pbf) => {
    pbf.writeBytesField(1, list(1, stringTable));
    pbf.writeBytesField(2, list(2, [denseNodes]));
    pbf.writeBytesField(2, list(3, encodedWays));
    pbf.writeBytesField(2, list(4, encodedRelations));
  });
  return Buffer.concat([fileBlock('OSMHeader', header), fileBlock('OSMData', data)]);
}
