import { ridingWith } from '@dustline/core/live/company';
import type { Scope } from '@dustline/core/schemas/scope';
import { useLiveStore } from '../../stores/liveStore';
import { activeScopes } from '../../stores/ridersStore';
import { currentRider } from '../../stores/sessionStore';
import { sharedScopes } from '../../stores/sharingStore';
import { ownSighting } from '../live/ownPosition.service';

/** Of these groups and events, the one that the rider is out with. */
export const currentScope = (among = activeScopes()): Scope | undefined =>
  ridingWith(among, {
    riderId: currentRider().id,
    here: ownSighting(),
    positions: useLiveStore.getState().positions,
    shared: sharedScopes(),
    now: Date.now(),
  });
