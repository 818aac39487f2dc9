import { ridingProfileSchema, type RidingProfile } from '../schemas/route';
import type { WayClass, WaySurface } from './ways';

/** A way is ridden at the lowest of its class's speed, its surface's speed and its limit. */
export const CLASS_SPEED_KMH: Record<WayClass, number> = {
  motorway: 110,
  trunk: 85,
  primary: 75,
  secondary: 60,
  tertiary: 50,
  lane: 40,
  street: 30,
  service: 15,
  track: 30,
  path: 15,
};

export const SURFACE_SPEED_KMH: Record<WaySurface, number> = {
  paved: 110,
  gravel: 50,
  rough: 18,
  trail: 12,
  unknown: 25,
};

/**
 * What a second on each kind of way counts for: under 1 is sought, over 1 is avoided, and
 * Infinity is never taken. A class that is not listed counts 1.
 */
interface Preferences {
  surfaces: Record<WaySurface, number>;
  classes: Partial<Record<WayClass, number>>;
  /** Dirt that is steeper than this is avoided, and the more the steeper, whatever its tags say. */
  easyGradePct: number;
}

// Dirt is slow, so its weights look smaller than they are: a kilometre of the best track counts
// as about 400 m of main road, which bounds the detour that is made for it.
const DIRT_CLASSES = { motorway: 1.6, trunk: 1.2, primary: 1.1, street: 2, service: 3 };

export const PROFILES: Record<RidingProfile, Preferences> = {
  road: {
    surfaces: { paved: 1, gravel: 5, rough: 12, trail: Infinity, unknown: 1.2 },
    classes: { service: 1.5, track: 8 },
    easyGradePct: 25,
  },
  offroad: {
    surfaces: { paved: 1, gravel: 0.38, rough: 8, trail: Infinity, unknown: 0.42 },
    classes: { ...DIRT_CLASSES, track: 0.45 },
    easyGradePct: 25,
  },
  hard: {
    surfaces: { paved: 1, gravel: 0.42, rough: 0.24, trail: Infinity, unknown: 0.38 },
    classes: { ...DIRT_CLASSES, track: 0.38 },
    easyGradePct: 33,
  },
  trail: {
    surfaces: { paved: 1, gravel: 0.42, rough: 0.24, trail: 0.15, unknown: 0.38 },
    classes: { ...DIRT_CLASSES, track: 0.38, path: 0.38 },
    easyGradePct: 38,
  },
};

/** What a metre of dirt costs beyond a profile's easy grade: at 5% over, 100 m count as 20 minutes. */
export const steepCost = (excessPct: number): number => 0.5 * Math.max(0, excessPct) ** 2;

/** The order in which a graph stores what differs by profile. */
export const PROFILE_ORDER = ridingProfileSchema.options;

/** Dearer than any detour, so a destination-only way is entered only when no other way leads there. */
export const DESTINATION_COST = 100_000_000;

/**
 * For entering a dead end. Every way to a place inside pays it alike, so it only keeps a rider from
 * being sent in to turn round, and spares the search most of a town.
 */
export const POCKET_COST = 600;
