import type { LatLon } from '@dustline/core/geo/point';
import { placedRiders } from '@dustline/core/live/roster';
import { mayHaveLeft, type Person } from '@dustline/core/navigation/destination';
import { destinationsOf, dropPerson, movePerson } from '@dustline/core/navigation/detours';
import { useGuidanceStore } from '../../stores/guidanceStore';
import { useLiveStore } from '../../stores/liveStore';
import { activeScopes, useRidersStore } from '../../stores/ridersStore';
import { announceChange } from './announcer.service';
import { changeCourse, endNavigation, steer } from './steering.service';

type Whereabouts = (LatLon & { lastKnown: boolean }) | { endedBecause: string };

async function follow(person: Person, found: Whereabouts): Promise<void> {
  const { journey } = useGuidanceStore.getState();
  if (!journey) return;
  if ('endedBecause' in found) {
    const rest = dropPerson(journey, person);
    const changed = rest ? changeCourse(rest) : endNavigation();
    announceChange({ title: found.endedBecause, detail: `Guidance to ${person.name} has ended` });
    return changed;
  }
  const { lat, lon, lastKnown } = found;
  if (lat !== person.lat || lon !== person.lon || lastKnown !== !!person.lastKnown)
    steer(movePerson(journey, { ...person, lat, lon, lastKnown }));
}

/** Keeps guidance aimed at where people are now, and ends it for those who no longer need it. */
export async function followPeople(
  purpose: Person['purpose'],
  find: (person: Person) => Whereabouts,
): Promise<void> {
  const { journey } = useGuidanceStore.getState();
  const people = (journey ? destinationsOf(journey) : []).filter(
    (to): to is Person => to.purpose === purpose,
  );
  await Promise.all(people.map((person) => follow(person, find(person))));
}

export const followRiders = (now: number): Promise<void> =>
  followPeople('rider', (rider) => {
    const scopes = activeScopes();
    const position = placedRiders(scopes, useLiveStore.getState().positions).find(
      ({ member }) => member.userId === rider.id,
    )?.position;
    if (position)
      return { ...position, lastKnown: mayHaveLeft(now - position.ts, position.speedKmh) };
    const isSharing = scopes.some(({ members }) =>
      members.some(({ userId, sharing }) => userId === rider.id && sharing),
    );
    return isSharing || !useRidersStore.getState().loaded
      ? { ...rider, lastKnown: true }
      : { endedBecause: `${rider.name} no longer shares a position with you` };
  });
