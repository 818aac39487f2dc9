import type { ReactElement } from 'react';
import { isActive } from '@dustline/core/live/scopes';
import { Screen } from '../../components/kit/Screen';
import { EmptyState } from '../../components/kit/States';
import { useScope } from '../../hooks/useScopes';
import type { ScreenProps } from '../../navigation/screenParams';
import { LiveMap } from './LiveMap';

export function LiveMapScreen({ route: { params } }: ScreenProps<'LiveMap'>): ReactElement {
  const scope = useScope(params.scopeId);
  if (scope && isActive(scope))
    return <LiveMap key={params.riderId} scope={scope} riderId={params.riderId} />;
  const whyNot =
    scope?.type === 'event' && scope.state === 'ended' ? 'has ended' : 'is not live now';
  return (
    <Screen title={scope?.name ?? 'Live map'}>
      {scope ? (
        <EmptyState
          icon="flag"
          title={`This event ${whyNot}`}
          detail="Riders see each other only while it is live."
        />
      ) : (
        <EmptyState
          icon="people"
          title="You are no longer a member"
          detail="Only members see each other on the map."
        />
      )}
    </Screen>
  );
}
