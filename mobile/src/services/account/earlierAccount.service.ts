import type { Route } from '@dustline/core/schemas/route';
import type { Trip } from '@dustline/core/schemas/trip';
import { currentRider } from '../../stores/sessionStore';
import { saveRoute, saveTrip } from '../library/library.service';
import { clearViewedTiles } from '../offline/tileCache.service';
import { storedProfile } from './profile.service';
import { createShelf } from '../library/shelf.service';
import { eraseRider, storedRiderIds } from '../storage.service';

/**
 * The id of an account on this phone that had the rider's address before. It was deleted from
 * another phone, or lost by the server, and only the rider knows which.
 */
export async function findEarlierAccount(): Promise<string | undefined> {
  const { id, email } = currentRider();
  for (const riderId of await storedRiderIds()) {
    if (riderId !== id && (await storedProfile(riderId).load())?.rider.email === email)
      return riderId;
  }
  return undefined;
}

export async function removeEarlierAccount(riderId: string): Promise<void> {
  await eraseRider(riderId);
  await clearViewedTiles();
}

/** Items keep their ids, so doing this again after a kill adds nothing twice. */
export async function adoptEarlierAccount(riderId: string): Promise<void> {
  const ownerId = currentRider().id;
  const shelf = createShelf(riderId, async () => {});
  await shelf.ready();
  for (const { version } of shelf.entries.values()) {
    const item = await shelf.read(version.id);
    if (item && version.kind === 'route') await saveRoute({ ...(item as Route), ownerId });
    if (item && version.kind === 'trip') await saveTrip({ ...(item as Trip), ownerId });
  }
  await eraseRider(riderId);
}
