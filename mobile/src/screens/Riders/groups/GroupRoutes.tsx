import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { byCollection, collectionKey } from '@dustline/core/collection/shared';
import { memberOf } from '@dustline/core/live/scopes';
import type { Group } from '@dustline/core/schemas/scope';
import { formatDistance } from '@dustline/core/text/units';
import { describeCollection } from '../../../components/collection/wording';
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
      {byCollection(group.routes).map((routes) => {
        const [{ id, name, ownerId, distanceM, thumbnail, color, collection }] = routes;
        const from = `from ${memberOf(group, ownerId)?.displayName ?? 'a past member'}`;
        const key = collectionKey(routes[0]);
        return collection ? (
          <ListRow
            key={key}
            icon="albums"
            title={collection.name}
            detail={`${describeCollection(collection, routes, units)} · ${from}`}
            onPress={() => navigation.navigate('SharedCollection', { groupId: group.id, key })}
          />
        ) : (
          <ListRow
            key={key}
            title={name}
            detail={`${formatDistance(distanceM, units)} · ${from}`}
            leading={<LineThumbnail polyline={thumbnail} color={color} />}
            onPress={() => navigation.navigate('SharedRoute', { groupId: group.id, routeId: id })}
          />
        );
      })}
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
