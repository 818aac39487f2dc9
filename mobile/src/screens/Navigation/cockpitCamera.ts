import type { LayoutRectangle } from 'react-native';
import { EARTH_RADIUS_M, RADIANS, travel, type LatLon } from '@dustline/core/geo/point';
import type { Motion } from '@dustline/core/navigation/motion';
import type { Instruction } from '@dustline/core/navigation/outlook';
import type { SceneCamera } from '../../platform/mapScene';

const EQUATOR_M_PER_POINT = (2 * Math.PI * EARTH_RADIUS_M) / 256;
const LOOK_AHEAD_S = 25;
const LEAST_VIEW_M = 250;
const CLOSEST_ZOOM = 16.5;
/** Any closer, and a pack without close-up detail is a blur of huge lettering. */
const CLOSEST_COARSE_ZOOM = 15.5;
const ZOOM_STEP = 0.25;
// Heading up, the rider sits low so that most of the map is road to come.
const RIDER_DOWN = { headingUp: 0.74, northUp: 0.5 };

export const withinZooms = (zoom: number): number => Math.max(8, Math.min(CLOSEST_ZOOM + 1, zoom));

interface CameraInput {
  at: LatLon;
  motion: Motion;
  instruction?: Instruction;
  zoomBy: number;
  isMapCoarse: boolean;
  northUp: boolean;
  screen: LayoutRectangle;
  /** The part of the screen that no panel covers. */
  opening: LayoutRectangle;
}

/** How far ahead to show: more at speed, less at a junction, and enough to see the way back. */
function viewM({ speedKmh }: Motion, instruction: Instruction = { kind: 'waiting' }): number {
  const bySpeedM = LEAST_VIEW_M + (speedKmh / 3.6) * LOOK_AHEAD_S;
  if ('to' in instruction) return Math.max(bySpeedM, Math.min(instruction.inM * 3, 3 * bySpeedM));
  return instruction.kind === 'turn'
    ? Math.min(bySpeedM, LEAST_VIEW_M + instruction.inM * 1.5)
    : bySpeedM;
}

export function cockpitCamera({
  at,
  motion,
  instruction,
  zoomBy,
  isMapCoarse,
  northUp,
  screen,
  opening,
}: CameraInput): SceneCamera {
  const headingDeg = northUp ? 0 : (motion.headingDeg ?? 0);
  const aheadPoints = Math.max(1, opening.height) * RIDER_DOWN[northUp ? 'northUp' : 'headingUp'];
  const worldMPerPoint = EQUATOR_M_PER_POINT * Math.cos(at.lat * RADIANS);
  const exactZoom = Math.log2((worldMPerPoint * aheadPoints) / viewM(motion, instruction));
  const closestZoom = isMapCoarse ? CLOSEST_COARSE_ZOOM : CLOSEST_ZOOM;
  const zoom = withinZooms(
    Math.min(closestZoom, Math.round(exactZoom / ZOOM_STEP) * ZOOM_STEP) + zoomBy,
  );

  const right = screen.width / 2 - (opening.x + opening.width / 2);
  const up = opening.y + aheadPoints - screen.height / 2;
  const centre = travel(
    at,
    headingDeg + Math.atan2(right, up) / RADIANS,
    (Math.hypot(right, up) * worldMPerPoint) / 2 ** zoom,
  );
  return { centre, zoom, headingDeg };
}
