import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { memberOf } from '@dustline/core/live/scopes';
import type { Group } from '@dustline/core/schemas/scope';
import { formatDistance } from '@dustline/core/text/units';
import { Button } from '../../../components/kit/Button';
import { ListRow } from '../../../components/kit/ListRow';
import { LineThumbnail } from '../../../components/route/LineThumbnail';
import { useSession, useUnits } from '../../../hooks/useSession';
import { RoutePicker } from '../shared/RoutePicker';

export function GroupRoutes({ group }: { group: Group }): ReactElement {
  const { shareRoute } = useSession().scopeCalls;
  const navigation = useNavigation();
  const units = useUnits();
  const [picking, setPicking] = useState(false);
  return (
    <>
      {group.routes.map(({ id, name, ownerId, distanceM, thumbnail, color }) => (
        <ListRow
          key={id}
          title={name}
          detail={`${formatDistance(distanceM, units)} · from ${memberOf(group, ownerId)?.displayName ?? 'a past member'}`}
          leading={<LineThumbnail polyline={thumbnail} color={color} />}
          onPress={() => navigation.navigate('SharedRoute', { groupId: group.id, routeId: id })}
        />
      ))}
      <Button tone="secondary" icon="add" label="Share a route" onPress={() => setPicking(true)} />
      {picking && (
        <RoutePicker
          onPick={(route) => shareRoute(group.id, route)}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
