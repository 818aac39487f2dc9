import type { ReactElement } from 'react';
import type { Route } from '@dustline/core/schemas/route';
import { loadSharedRoute } from '../../services/live/sharedRoutes.service';
import { useRidersStore } from '../../stores/ridersStore';
import { showFailure } from '../../utils/errors';
import { Banner } from '../kit/Banner';

interface NewRouteBannerProps {
  routeId?: string;
  onSwitch: (route: Route) => Promise<void>;
}

/** Offers an event's present route in place of one that its organizer has replaced. */
export function NewRouteBanner({ routeId, onSwitch }: NewRouteBannerProps): ReactElement | null {
  const event = useRidersStore(({ scopes, replacedRoutes }) =>
    routeId && replacedRoutes ? scopes[replacedRoutes[routeId]] : undefined,
  );
  const newId = event?.type === 'event' && event.state !== 'ended' && event.routeId;
  if (!newId) return null;
  const onPress = (): Promise<void> =>
    loadSharedRoute(event.id, newId).then(onSwitch).catch(showFailure);
  return (
    <Banner
      tone="warning"
      text="This event has a new route."
      action={{ label: 'Switch', onPress }}
    />
  );
}
