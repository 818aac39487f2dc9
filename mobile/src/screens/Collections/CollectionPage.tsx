import { useMemo, type ReactElement, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { figuresOfDays } from '@dustline/core/collection/dayFigures';
import { totalM } from '@dustline/core/collection/listing';
import type { Landmark } from '@dustline/core/schemas/route';
import type { SharedRoute } from '@dustline/core/schemas/scope';
import { distanceMeasure, heightMeasure } from '@dustline/core/text/units';
import { fitRoutes } from '../../components/collection/collectionScene';
import { useCollectionScene } from '../../components/collection/useCollectionScene';
import { Figures } from '../../components/kit/Figures';
import { Column } from '../../components/kit/Layout';
import { ListRow } from '../../components/kit/ListRow';
import { FailureBanner } from '../../components/kit/States';
import { MapPage, mapPageContent, useMapPagePadding } from '../../components/map/MapPage';
import { PackOffer } from '../../components/offline/PackOffer';
import { routeLook } from '../../components/route/LineThumbnail';
import { useRouteContents } from '../../hooks/useCollections';
import { useLoaded } from '../../hooks/useLoaded';
import { useSession, useUnits } from '../../hooks/useSession';
import { DayRow } from './DayRow';

type Member = Pick<SharedRoute, 'id' | 'name' | 'color' | 'distanceM' | 'ascentM' | 'thumbnail'>;

interface CollectionPageProps {
  collection: { id: string; name: string; days?: boolean };
  /** A route's content is read again when its `version` changes. */
  members: (Member & { version: string })[];
  landmarks?: Landmark[];
  onOpen: (routeId: string) => void;
  footer: ReactNode;
  /** Between the totals and the routes. */
  children?: ReactNode;
}

/** The rider's own collection or a group's: every track on one map, the totals and the list. */
export function CollectionPage(props: CollectionPageProps): ReactElement {
  const { collection, members, landmarks, onOpen, footer, children } = props;
  const { findFuel } = useSession().days;
  const units = useUnits();
  const contents = useRouteContents(members.map(({ id, version }) => ({ id, version })));
  const scene = useCollectionScene(contents.value, landmarks, onOpen);

  const padding = useMapPagePadding();
  const memberIds = members
    .map(({ id }) => id)
    .sort()
    .join();
  const camera = useMemo(
    () => (members.length > 0 ? fitRoutes(members, padding) : undefined),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- only other routes may move the map
    [memberIds],
  );

  const days = collection.days ? contents.value : undefined;
  const fuel = useLoaded(
    `${days?.map(({ id, updatedAt }) => id + updatedAt)} ${landmarks?.length}`,
    async (signal) =>
      days &&
      findFuel(days, [...(landmarks ?? []), ...days.flatMap((day) => day.landmarks)], signal),
  );
  const knownFuel = fuel.loading ? undefined : fuel.value;
  const figures = useMemo(() => days && figuresOfDays(days, knownFuel), [days, knownFuel]);

  const ascentM = members.reduce((sum, member) => sum + member.ascentM, 0);
  const noun = (collection.days ? 'Day' : 'Route') + (members.length === 1 ? '' : 's');
  return (
    <MapPage title={collection.name} map={{ ...scene, camera }} footer={footer}>
      <FlatList
        data={members}
        extraData={figures}
        contentContainerStyle={mapPageContent}
        ListHeaderComponent={
          <Column>
            <Figures
              look="bar"
              figures={[
                { label: noun, value: String(members.length) },
                { label: 'Distance', ...distanceMeasure(totalM(members), units) },
                { label: 'Ascent', ...heightMeasure(ascentM, units) },
              ]}
            />
            <FailureBanner tone="error" {...contents} />
            {children}
            {members.length > 0 && (
              <PackOffer
                subject={{ kind: 'collection', id: collection.id, name: collection.name }}
              />
            )}
          </Column>
        }
        renderItem={({ item, index }) => {
          const row = { title: item.name, onPress: () => onOpen(item.id) };
          return figures && days?.[index]?.id === item.id ? (
            <DayRow {...row} number={index + 1} color={item.color} figures={figures[index]} />
          ) : (
            <ListRow {...row} {...routeLook(item, units)} />
          );
        }}
      />
    </MapPage>
  );
}
