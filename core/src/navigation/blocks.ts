import { sliceLine } from '../geo/line';
import { distanceM, toLatLon, type LatLon, type LinePoint } from '../geo/point';
import { finderOf, type PassFinder } from './passes';

/** The gate or the slide is taken to stand between these distances in front of the rider. */
const AHEAD_M = { nearest: 10, farthest: 60 };
/** A rider may roll on this far towards it. One who gets further has got through. */
export const ROLL_ON_M = 200;
const ON_ROAD_M = 25;
const LEFT_BEHIND_M = 100;

/** A spot that cannot be passed. Plain JSON, so that it is stored with the journey. */
export interface Block {
  id: string;
  /** The road onward from where it was marked. */
  road: LinePoint[];
  /** How far along that road the rider has been. */
  reachedM: number;
  /** The rider who marked it is still at it, so may yet ride closer. */
  isAtHand?: boolean;
  /** The rider has told their group of it. */
  isTold?: boolean;
  /** The mate who told of it. */
  toldBy?: string;
  /** Where on the line the rider last took or declined a way round it. */
  answeredAtM?: number;
  /** Where the way round that they took is to begin. */
  leaveAtM?: number;
}

export const blockAt = (id: string, { line, distances }: PassFinder, atM: number): Block => ({
  id,
  road: sliceLine(line, distances, atM, atM + ROLL_ON_M + AHEAD_M.farthest),
  reachedM: 0,
});

/** For the router. There are two, so that a lay-by is not taken for a way round. */
export const spotsOf = ({ road, reachedM }: Block): LatLon[] =>
  Object.values(AHEAD_M).map((aheadM) => finderOf(road).pointAt(reachedM + aheadM));

/** Keeps each block in front of the rider who marked it, and forgets one that was ridden through. */
export const trackBlocks = (blocks: Block[], at: LatLon): Block[] =>
  !blocks.some(({ isAtHand }) => isAtHand)
    ? blocks
    : blocks.flatMap((block) => {
        if (!block.isAtHand) return block;
        const { atM, offsetM } = finderOf(block.road).nearest(at);
        if (offsetM <= ON_ROAD_M && atM > block.reachedM)
          return atM > ROLL_ON_M ? [] : { ...block, reachedM: atM };
        const hasLeft = distanceM(at, toLatLon(block.road[0])) > block.reachedM + LEFT_BEHIND_M;
        return hasLeft ? { ...block, isAtHand: false } : block;
      });
