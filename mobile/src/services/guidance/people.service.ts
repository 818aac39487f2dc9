import type { LatLon } from '@dustline/core/geo/point';
import { placedRiders } from '@dustline/core/live/roster';
import { mayHaveLeft, type Person } from '@dustline/core/navigation/destination';
import { destinationsOf, dropPerson, movePerson } from '@dustline/core/navigation/detours';
import type { LivePositions } from '../groups/livePositions.service';
import type { LiveNeeds } from '../groups/scopes.service';
import type { Announcer } from './announcer.service';
import type { Steering } from './steering.service';

type Whereabouts = (LatLon & { lastKnown: boolean }) | { endedBecause: string };

/** Keeps guidance aimed at where people are now, and ends it for those who no longer need it. */
export function createPeople(
  needs: LiveNeeds & { live: LivePositions; steering: Steering; announcer: Announcer },
) {
  const { runtime, scopes, live, steering, announcer } = needs;

  async function follow(person: Person, found: Whereabouts): Promise<void> {
    const { journey } = steering.store.getState();
    if (!journey) return;
    if ('endedBecause' in found) {
      const rest = dropPerson(journey, person);
      const changed = rest ? steering.changeCourse(rest) : steering.endNavigation();
      announcer.announceChange({
        title: found.endedBecause,
        detail: `Guidance to ${person.name} has ended`,
      });
      return changed;
    }
    const { lat, lon, lastKnown } = found;
    if (lat !== person.lat || lon !== person.lon || lastKnown !== !!person.lastKnown)
      steering.steer(movePerson(journey, { ...person, lat, lon, lastKnown }));
  }

  const followPeople = (purpose: Person['purpose'], find: (person: Person) => Whereabouts): void =>
    runtime.add({
      tick() {
        const { journey } = steering.store.getState();
        const people = (journey ? destinationsOf(journey) : []).filter(
          (to): to is Person => to.purpose === purpose,
        );
        return Promise.all(people.map((person) => follow(person, find(person))));
      },
    });

  followPeople('rider', (rider) => {
    const active = scopes.active();
    const position = placedRiders(active, live.store.getState().positions).find(
      ({ member }) => member.userId === rider.id,
    )?.position;
    if (position)
      return {
        ...position,
        lastKnown: mayHaveLeft(runtime.now() - position.ts, position.speedKmh),
      };
    const isSharing = active.some(({ members }) =>
      members.some(({ userId, sharing }) => userId === rider.id && sharing),
    );
    return isSharing || !scopes.store.getState().loaded
      ? { ...rider, lastKnown: true }
      : { endedBecause: `${rider.name} no longer shares a position with you` };
  });
  return followPeople;
}
