import { useState, type ReactElement } from 'react';
import { AppText } from '../../components/kit/AppText';
import { OrderedList } from '../../components/kit/OrderedList';
import { Screen } from '../../components/kit/Screen';
import { useCollection } from '../../hooks/useCollections';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/screenParams';
import { RouteHeading } from './RouteHeading';

export function RouteOrderScreen({ route: { params } }: ScreenProps<'RouteOrder'>): ReactElement {
  const { collections, notices } = useSession();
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
        renderItem={(route) => <RouteHeading route={route} />}
        header={<AppText color="secondary">Drag a route by its handle, or use its arrows.</AppText>}
      />
    </Screen>
  );
}
