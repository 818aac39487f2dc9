import type { OsmNode, Tags } from '@dustline/region/sources';
import type { OsmDraft } from '../encodeOsm';
import { locate, type Xy } from './plane';

/** Collects OSM elements. Ways that pass through the same position are joined there. */
export class Sketch {
  private readonly nodes = new Map<string, OsmNode>();
  private readonly ways: OsmDraft['ways'] = [];
  private readonly relations: OsmDraft['relations'] = [];

  node(point: Xy, tags: Tags = {}): number {
    const { lat, lon } = locate(point);
    const key = `${lat} ${lon}`;
    const node = this.nodes.get(key) ?? { id: this.nodes.size + 1, lat, lon, tags: {} };
    Object.assign(node.tags, tags);
    this.nodes.set(key, node);
    return node.id;
  }

  way(points: readonly Xy[], tags: Tags = {}): number {
    const nodeIds = points.map((point) => this.node(point));
    return this.ways.push({ id: this.ways.length + 1, tags, nodeIds });
  }

  /** An area whose clockwise rings are holes. */
  multipolygon(rings: Xy[][], tags: Tags): void {
    const members = rings.map((ring) => {
      const turning = ring
        .slice(1)
        .reduce((sum, [x, y], i) => sum + ring[i][0] * y - ring[i][1] * x, 0);
      return { type: 'way' as const, ref: this.way(ring), role: turning > 0 ? 'outer' : 'inner' };
    });
    const id = this.relations.length + 1;
    this.relations.push({ id, tags: { type: 'multipolygon', ...tags }, members });
  }

  finish(): OsmDraft {
    return { nodes: [...this.nodes.values()], ways: this.ways, relations: this.relations };
  }
}
