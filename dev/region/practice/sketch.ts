import type { OsmNode, Tags } from '@dustline/region/sources';
import type { OsmDraft } from '../encodeOsm';
import { locate, type Xy } from './plane';

/** Collects OSM elements. Ways that pass through the same position are joined there. */
export class Sketch {
  private readonly nodes = new Map<string, OsmNode>();
  private readonly ways: OsmDraft['ways'] = [];

  node(point: Xy, tags: Tags = {}): number {
    const { lat, lon } = locate(point);
    const key = `${lat} ${lon}`;
    const node = this.nodes.get(key) ?? { id: this.nodes.size + 1, lat, lon, tags: {} };
    Object.assign(node.tags, tags);
    this.nodes.set(key, node);
    return node.id;
  }

  way(points: readonly Xy[], tags: Tags): void {
    const nodeIds = points.map((point) => this.node(point));
    this.ways.push({ id: this.ways.length + 1, tags, nodeIds });
  }

  finish(): OsmDraft {
    return { nodes: [...this.nodes.values()], ways: this.ways, relations: [] };
  }
}
