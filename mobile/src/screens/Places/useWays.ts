import { useRef, useState } from 'react';
import type { WayTo } from '@dustline/core/planner/waysTo';
import { titleOf } from '../../components/places/placeKinds';
import { useOnline } from '../../hooks/useApp';
import { useLoaded, type Loaded } from '../../hooks/useLoaded';
import { useFeature, useSession } from '../../hooks/useSession';
import type { FoundPlace } from '../../stores/placeStore';

interface Ways extends Omit<Loaded<WayTo[]>, 'value'> {
  ways?: WayTo[];
  chosen?: WayTo;
  choose: (style: WayTo['style']) => void;
  isOnRoute: boolean;
  whyOne: string;
  /** Starts guidance, first waiting for the ways if they are still being found. */
  start: (isStillWanted: () => boolean) => Promise<boolean>;
}

export function useWays(place: FoundPlace): Ways {
  const { go, guidance, position } = useSession();
  const goal = { lat: place.lat, lon: place.lon, name: titleOf(place) };
  const isOnRoute = useFeature('guidance', () => go.isOnRoute());
  const hasFix = useFeature('position', () => !!position.freshFix());
  const avoid = useFeature('routing', (state) => state.avoid);
  const [style, choose] = useState<WayTo['style']>('quick');
  const finding = useRef<Promise<WayTo[]>>(undefined);
  const quickOnly = isOnRoute || place.kind === 'rider';
  const { value, ...loaded } = useLoaded(
    `${goal.lat} ${goal.lon} ${hasFix} ${quickOnly} ${avoid.join()} ${useOnline()}`,
    () => {
      finding.current = quickOnly ? go.findDetour(goal).then((way) => [way]) : go.findWays(goal);
      return finding.current;
    },
  );
  const pick = (among?: WayTo[]): WayTo | undefined =>
    among?.find((way) => way.style === style) ?? among?.[0];
  const ways = loaded.loading || loaded.error ? undefined : value;
  return {
    ...loaded,
    ways,
    chosen: pick(ways),
    choose,
    isOnRoute,
    whyOne: isOnRoute
      ? 'Your route waits, and goes on from here afterwards.'
      : quickOnly
        ? 'Guidance follows them as they move.'
        : 'No way with more dirt was found.',
    async start(isStillWanted) {
      const found = quickOnly ? undefined : await finding.current?.catch(() => undefined);
      if (!isStillWanted()) return false;
      if (place.kind === 'rider')
        await guidance.navigateTo(goal, { purpose: 'rider', id: place.id });
      else await go.goTo(goal, pick(found));
      return true;
    },
  };
}
