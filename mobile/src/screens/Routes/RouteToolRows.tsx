import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Route } from '@dustline/core/schemas/route';
import { askToMove } from '../../components/collection/MoveDialog';
import { ListRow } from '../../components/kit/ListRow';
import { askToRename } from '../../components/route/renameQuestion';
import { useFeature, useSession } from '../../hooks/useSession';

/** The ways to divide a saved route, and to file it. */
export function RouteToolRows({ route }: { route: Route }): ReactElement {
  const { id } = route;
  const session = useSession();
  const navigation = useNavigation();
  const collection = useFeature('library', ({ collections }) =>
    collections.find(({ routeIds }) => routeIds.includes(id)),
  );
  return (
    <>
      <ListRow
        icon="calendar"
        title="Make days"
        onPress={() => navigation.navigate('MakeDays', { id })}
      />
      <ListRow
        icon="cut"
        title="Split or trim"
        onPress={() => navigation.navigate('CutRoute', { routeId: id })}
      />
      <ListRow
        icon="albums"
        title="Move to a collection"
        detail={collection && `Now in ${collection.name}`}
        onPress={() => askToMove(session, [id])}
      />
      <ListRow icon="pencil" title="Rename" onPress={() => askToRename(session, route)} />
    </>
  );
}
