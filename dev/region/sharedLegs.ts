import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { LatLon } from '@dustline/core/geo/point';
import { SHARED_DIR } from '../paths';

interface SharedLeg {
  from: LatLon;
  to: LatLon;
  valhallaM: number;
}

/** Seeded pairs of points, on whose distance Valhalla and Routino agree. */
export const sharedLegs = (region: string): SharedLeg[] =>
  JSON.parse(readFileSync(join(SHARED_DIR, 'routing', `${region}-legs.json`), 'utf8'));
