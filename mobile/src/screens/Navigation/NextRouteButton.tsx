import type { ReactElement } from 'react';
import { useNextRoute } from '../../components/collection/useNextRoute';
import { Button } from '../../components/kit/Button';
import { useSession } from '../../hooks/useSession';

export function NextRouteButton(): ReactElement | null {
  const { onward, notices } = useSession();
  const next = useNextRoute();
  if (!next) return null;
  return (
    <Button
      icon="navigate"
      label={`Ride ${next.name}`}
      onPress={() => onward.rideNext(next).catch(notices.showFailure)}
    />
  );
}
