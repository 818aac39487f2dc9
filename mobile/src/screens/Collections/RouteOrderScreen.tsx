import { useState, type ReactElement } from 'react';
import { AppText } from '../../components/kit/AppText';
import { ListRow } from '../../components/kit/ListRow';
import { OrderedList } from '../../components/kit/OrderedList';
import { Screen } from '../../components/kit/Screen';
import { routeLook } from '../../components/route/LineThumbnail';
import { useCollection } from '../../hooks/useCollections';
import { useSession, useUnits } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/screenParams';

export function RouteOrderScreen({ route: { params } }: ScreenProps<'RouteOrder'>): ReactElement {
  const { collections, notices } = useSession();
  const units = useUnits();
  const { members } = useCollection(params.collectionId);
  // A dropped row must stay where it fell while the order is being saved.
  const [routes, setRoutes] = useState(members);
  const reorder = (ordered: typeof members): void => {
    setRoutes(ordered);
    const ids = ordered.map(({ id }) => id);
    collections.reorderRoutes(params.collectionId, ids).catch((error) => {
      notices.showFailure(error);
      setRoutes(members);
    });
  };
  return (
    <Screen title="Riding order" scrolls={false}>
      <OrderedList
        items={routes}
        onChange={reorder}
        renderItem={(route) => <ListRow bare {...routeLook(route, units)} />}
        header={<AppText color="secondary">Drag a route by its handle, or use its arrows.</AppText>}
      />
    </Screen>
  );
}
