import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { successorOf } from '@dustline/core/live/sharedRoutes';
import type { Route } from '@dustline/core/schemas/route';
import { useApp } from '../../hooks/useApp';
import { useFeature, useSession } from '../../hooks/useSession';
import { Banner } from '../kit/Banner';

interface NewRouteBannerProps {
  routeId?: string;
  onSwitch: (route: Route) => Promise<void>;
}

/** Offers a group's or an event's present route in place of one that was replaced. */
export function NewRouteBanner({ routeId, onSwitch }: NewRouteBannerProps): ReactElement | null {
  const { loadSharedRoute } = useSession().sharedRoutes;
  const { showFailure } = useApp().notices;
  const next = useFeature(
    'scopes',
    useShallow((state) => successorOf(routeId ?? '', state)),
  );
  if (!next || (next.scope.type === 'event' && next.scope.state === 'ended')) return null;
  const onPress = (): Promise<void> =>
    loadSharedRoute(next.scope.id, next.route.id).then(onSwitch).catch(showFailure);
  return (
    <Banner
      tone="warning"
      text={
        next.scope.type === 'event'
          ? 'This event has a new route.'
          : 'This shared route has changed.'
      }
      action={{ label: 'Switch', onPress }}
    />
  );
}
