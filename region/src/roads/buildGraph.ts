import { edgeLengthM, forProfile, linkNodes } from '@dustline/core/routing/arcs';
import { writeGraph } from '@dustline/core/routing/graph';
import { measureLandmarks } from '@dustline/core/routing/landmarks';
import { ridingTimeS } from '@dustline/core/routing/guide';
import { PROFILE_ORDER, PROFILES } from '@dustline/core/routing/profiles';
import { indexEdges } from '@dustline/core/routing/snap';
import { TextTable } from '@dustline/core/routing/texts';
import { FLAG, WAY_CLASSES, WAY_SURFACES } from '@dustline/core/routing/ways';
import { tidyText } from '@dustline/core/schemas/common';
import type { RidingProfile } from '@dustline/core/schemas/route';
import type { HeightAt, OsmData } from '../sources';
import { splitWays, type Edge } from './edges';
import { wayHeights } from './heights';
import { edgeNetworks, tarmacEdges } from './networks';
import { pitchCost, type HeightShapes } from './pitches';
import { findPockets } from './pockets';
import { readRestrictions } from './restrictions';
import { shapeEdges, type Shapes } from './shapes';
import { lawfulTurns } from './turns';

const LANDMARKS = 16;
const MAX_TEXT_LENGTH = 120;

function edgeCosts(edges: Edge[], shapes: Shapes & HeightShapes, profile: RidingProfile): number[] {
  const { surfaces, classes, easyGradePct } = PROFILES[profile];
  return edges.map(({ traits }, edge) => {
    if (traits.flags & FLAG.closed) return Infinity;
    const weight = surfaces[traits.surface] * (classes[traits.wayClass] ?? 1);
    // No two ways round a block cost quite the same, so the server and a phone choose alike.
    const tieBreak = 1 + 1e-4 * Math.sin(edge * edge);
    const timeS = ridingTimeS(edgeLengthM(shapes, edge), shapes.edgeSpeedKmh[edge]);
    const pitchesS = traits.surface === 'paved' ? 0 : pitchCost(shapes, edge, easyGradePct);
    return (timeS * weight + pitchesS) * tieBreak;
  });
}

/** The road graph of a map, for every riding profile. */
export function buildGraph(osm: OsmData, heightAt: HeightAt): ArrayBuffer {
  const split = splitWays(osm);
  const { edges, passages } = split;
  const traits = edges.map((edge) => edge.traits);
  const texts = new TextTable();
  const textIds = new Map<string, number>();
  const textId = (text = ''): number => {
    if (!textIds.has(text)) textIds.set(text, texts.idOf(tidyText(text.slice(0, MAX_TEXT_LENGTH))));
    return textIds.get(text) ?? 0;
  };
  const arcHead = new Uint32Array(2 * edges.length).map((_, arc) =>
    arc & 1 ? edges[arc >> 1].tail : edges[arc >> 1].head,
  );
  const network = {
    ...shapeEdges(edges, heightAt),
    ...linkNodes(arcHead, passages.length),
    edgeClass: new Uint8Array(traits.map(({ wayClass }) => WAY_CLASSES.indexOf(wayClass))),
    edgeSurface: new Uint8Array(traits.map(({ surface }) => WAY_SURFACES.indexOf(surface))),
    edgeFlags: new Uint16Array(traits.map(({ flags }) => flags)),
    edgeName: new Uint32Array(traits.map(({ name }) => textId(name))),
    edgeRef: new Uint32Array(traits.map(({ ref }) => textId(ref))),
    edgeNote: new Uint32Array(traits.map(({ note }) => textId(note))),
    nodeFlags: new Uint16Array(passages.map((passage) => passage?.flags ?? 0)),
    nodeNote: new Uint32Array(passages.map((passage) => textId(passage?.note))),
  };
  for (const edge of tarmacEdges(network)) network.edgeFlags[edge] |= FLAG.tarmac;

  const nodePocket = findPockets(network);
  const graph = {
    ...network,
    nodePocket,
    pointHeightDm: wayHeights(network, heightAt),
    ...lawfulTurns({ ...network, nodePocket }, readRestrictions(osm.relations, split, network)),
    edgeCost: new Float32Array(PROFILE_ORDER.length * edges.length),
    edgeNetwork: new Uint8Array(PROFILE_ORDER.length * edges.length),
  };
  for (const profile of PROFILE_ORDER) {
    const edgeCost = forProfile(graph.edgeCost, profile);
    edgeCost.set(edgeCosts(edges, graph, profile));
    forProfile(graph.edgeNetwork, profile).set(edgeNetworks(graph, edgeCost));
  }

  return writeGraph({
    ...graph,
    ...indexEdges(graph),
    ...texts.toColumns(),
    landmarkCost: measureLandmarks(graph, LANDMARKS),
  });
}
