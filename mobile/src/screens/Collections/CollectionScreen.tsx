import { useState, type ReactElement } from 'react';
import { formatCount } from '@dustline/core/text/count';
import { SyncBadge } from '../../components/account/SyncBadge';
import { fitRoutes } from '../../components/collection/collectionScene';
import { useNextRoute } from '../../components/collection/useNextRoute';
import { Banner } from '../../components/kit/Banner';
import { Button } from '../../components/kit/Button';
import { Row } from '../../components/kit/Layout';
import { ask } from '../../components/kit/prompts';
import { Screen } from '../../components/kit/Screen';
import { EmptyState } from '../../components/kit/States';
import { withProgress } from '../../components/kit/withProgress';
import { CONTROLS_PADDING } from '../../components/map/cameras';
import { askToShare } from '../../components/riders/ShareRouteRow';
import { askToRename } from '../../components/route/renameQuestion';
import { useCollection, useCollectionLandmarks } from '../../hooks/useCollections';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/screenParams';
import { withUndo } from '../Routes/routeActions';
import { ActionsSheet, type SheetAction } from './ActionsSheet';
import { CollectionPage } from './CollectionPage';

export function CollectionScreen({
  route: { params },
  navigation,
}: ScreenProps<'Collection'>): ReactElement {
  const { collectionId } = params;
  const session = useSession();
  const { collections, notices } = session;
  const { collection, members } = useCollection(collectionId);
  const landmarks = useCollectionLandmarks(collection);
  const next = useNextRoute();
  const [sheetOpen, setSheetOpen] = useState(false);
  if (!collection) {
    return (
      <Screen title="Collection">
        <EmptyState icon="trash" title="This collection was deleted" />
      </Screen>
    );
  }

  const isEmpty = members.length === 0;
  const addRoutes = (): void => navigation.navigate('AddRoutes', { collectionId });
  const showOnMap = async (): Promise<void> => {
    if (!session.guidance.followedRoute()) await session.activeRoute.setActiveRoute(undefined);
    collections.showCollection(collectionId);
    session.map.focusHomeMap(fitRoutes(members, CONTROLS_PADDING));
    navigation.popTo('Tabs', { screen: 'Map' });
  };
  const deleting = (routes: 'delete' | 'keep') => (): Promise<void> =>
    withUndo(session, `“${collection.name}”`, () =>
      collections.deleteCollection(collectionId, routes),
    ).then(() => navigation.goBack());
  const remove = (): Promise<boolean> =>
    ask(session, {
      title: `Delete “${collection.name}”?`,
      message: isEmpty
        ? undefined
        : `It and its ${formatCount(members.length, 'route')} will go from all of your phones.`,
      confirmLabel: 'Delete',
      danger: true,
      onConfirm: deleting('delete'),
      alternative: isEmpty ? undefined : { label: 'Keep routes', onConfirm: deleting('keep') },
    });
  const actions: (SheetAction | false)[] = [
    !isEmpty && { icon: 'map', title: 'Show on map', act: showOnMap },
    !isEmpty && {
      icon: 'people',
      title: 'Share with a group',
      act: () =>
        askToShare(session, (groupId, onProgress) =>
          session.sharedCollections.shareCollection(groupId, collectionId, onProgress),
        ),
    },
    !isEmpty && {
      icon: 'share',
      title: 'Export GPX',
      act: () =>
        withProgress(session, 'Making the GPX file', (onProgress) =>
          collections.exportCollection(collectionId, onProgress),
        ),
    },
    { icon: 'add', title: 'Add routes', act: addRoutes },
    members.length > 1 && {
      icon: 'swap-vertical',
      title: 'Change the order',
      act: () => navigation.navigate('RouteOrder', { collectionId }),
    },
    { icon: 'pencil', title: 'Rename', act: () => askToRename(session, collection) },
    { icon: 'trash', title: 'Delete collection', danger: true, act: remove },
  ];

  const day = Math.max(
    0,
    members.findIndex(({ id }) => id === next?.id && !next.reversed),
  );
  const rideDay = async (): Promise<void> => {
    await session.onward.rideNext({ ...members[day], reversed: false });
    navigation.popTo('Tabs', { screen: 'Map' });
    navigation.navigate('Navigation');
  };
  const mainAction = isEmpty ? (
    <Button grow icon="add" label="Add routes" onPress={addRoutes} />
  ) : collection.days ? (
    <Button
      grow
      icon="navigate"
      label={`Ride day ${day + 1}`}
      onPress={() => rideDay().catch(notices.showFailure)}
    />
  ) : (
    <Button
      grow
      icon="calendar"
      label="Make days"
      onPress={() => navigation.navigate('MakeDays', { id: collectionId })}
    />
  );

  return (
    <>
      <CollectionPage
        collection={collection}
        members={members.map((route) => ({
          ...route,
          // Only a day's figures wait for the guide.
          version: `${route.updatedAt} ${collection.days && route.hasGuide}`,
        }))}
        landmarks={landmarks}
        onOpen={(routeId) => navigation.navigate('RouteDetail', { routeId })}
        footer={
          <Row gap="sm">
            <Button
              tone="secondary"
              icon="ellipsis-horizontal"
              label="More"
              onPress={() => setSheetOpen(true)}
            />
            {mainAction}
          </Row>
        }
      >
        {isEmpty && <Banner text="This collection has no routes yet." />}
        <SyncBadge id={collectionId} />
      </CollectionPage>
      {sheetOpen && (
        <ActionsSheet
          title={collection.name}
          actions={actions}
          onClose={() => setSheetOpen(false)}
        />
      )}
    </>
  );
}
