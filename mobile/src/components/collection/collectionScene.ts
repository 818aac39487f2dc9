import { boundsAround, overlaps } from '@dustline/core/geo/bounds';
import { LineIndex } from '@dustline/core/geo/lineIndex';
import type { LatLon } from '@dustline/core/geo/point';
import { decodeLine } from '@dustline/core/geo/polyline';
import { memoize } from '@dustline/core/memoize';
import type { Route } from '@dustline/core/schemas/route';
import { sizes } from '../../config/theme';
import {
  metresPerPointIn,
  type Insets,
  type MapViewport,
  type SceneCamera,
} from '../../platform/mapScene';
import { fitLine } from '../map/cameras';
import { boundsOfLine } from '../map/sceneDetail';
import { outlinedLines, type MapLine } from '../map/sceneLines';

type Track = Pick<Route, 'id' | 'geometry' | 'color'>;

const linesOf = memoize(({ id, geometry, color }: Track) =>
  outlinedLines([{ id: `collection-${id}`, points: geometry }], color, 'track'),
);

export const collectionLines = (tracks: readonly Track[]): MapLine[] => tracks.flatMap(linesOf);

export const fitRoutes = (routes: readonly { thumbnail: string }[], padding: Insets): SceneCamera =>
  fitLine(
    routes.flatMap(({ thumbnail }) => decodeLine(thumbnail)),
    padding,
  );

/** The nearest track that a finger on this spot would touch. */
export function tappedTrack(
  tracks: readonly Track[],
  at: LatLon,
  view: MapViewport | undefined,
): Track | undefined {
  const reachM = view ? (metresPerPointIn(view) * sizes.touch) / 2 : 0;
  const finger = boundsAround(at, reachM);
  return tracks
    .filter(({ geometry }) => overlaps(boundsOfLine(geometry), finger))
    .map((track) => ({ track, offsetM: new LineIndex(track.geometry).nearest(at).offsetM }))
    .filter(({ offsetM }) => offsetM <= reachM)
    .sort((a, b) => a.offsetM - b.offsetM)[0]?.track;
}
