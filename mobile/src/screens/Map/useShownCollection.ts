import { useNavigation } from '@react-navigation/native';
import {
  useCollectionScene,
  type CollectionScene,
} from '../../components/collection/useCollectionScene';
import {
  useCollection,
  useCollectionLandmarks,
  useRouteContents,
} from '../../hooks/useCollections';
import { useFeature } from '../../hooks/useSession';

export const useShownCollection = (): ReturnType<typeof useCollection> =>
  useCollection(useFeature('collections', (state) => state.shownId));

/** What the collection on the home map adds to it. */
export function useShownCollectionScene(): CollectionScene {
  const navigation = useNavigation();
  const { collection, members } = useShownCollection();
  const routes = useRouteContents(members.map(({ id, updatedAt }) => ({ id, version: updatedAt })));
  return useCollectionScene(routes.value, useCollectionLandmarks(collection), (routeId) =>
    navigation.navigate('RouteDetail', { routeId }),
  );
}
