import { useState, type ReactElement } from 'react';
import { withEnds } from '@dustline/core/collection/listing';
import { mainLine } from '@dustline/core/collection/order';
import { formatDistance } from '@dustline/core/text/units';
import { ListRow } from '../../components/kit/ListRow';
import { Sheet } from '../../components/kit/Sheet';
import { Button } from '../../components/kit/Button';
import { Row } from '../../components/kit/Layout';
import { AwaitedScreen } from '../../components/kit/States';
import { SwitchRow } from '../../components/kit/SwitchRow';
import { routeLook } from '../../components/route/LineThumbnail';
import { useCollection } from '../../hooks/useCollections';
import { useLoaded } from '../../hooks/useLoaded';
import { useFeature, useSession, useUnits } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/screenParams';
import { DayEnds } from './DayEnds';

export function MakeDaysScreen({
  route: { params },
  navigation,
}: ScreenProps<'MakeDays'>): ReactElement {
  const { days } = useSession();
  const units = useUnits();
  const { collection, members } = useCollection(params.id);
  const [routeIds, setRouteIds] = useState(() =>
    collection ? mainLine(members.map(withEnds)).map(({ id }) => id) : [params.id],
  );
  /** The routes that are ticked, while their sheet is open. */
  const [ticked, setTicked] = useState<string[]>();
  // Straight after an import, surfaces and riding times are still on their way.
  const isMatched = useFeature('library', ({ routes }) =>
    routes.every(({ id, hasGuide }) => hasGuide || !routeIds.includes(id)),
  );
  const loaded = useLoaded(`${routeIds} ${isMatched}`, async () => {
    const source = await days.loadSource(routeIds.map((id) => ({ id })));
    return { routeIds, source, ...(await days.findOvernights(source)) };
  });
  if (loaded.value?.routeIds.join() !== routeIds.join())
    return <AwaitedScreen title="Make days" {...loaded} />;

  const closeSheet = (): void => {
    const chosen = members.map(({ id }) => id).filter((id) => ticked?.includes(id));
    if (chosen.length > 0) setRouteIds(chosen);
    setTicked(undefined);
  };
  const { source } = loaded.value;
  return (
    <>
      <DayEnds
        {...loaded.value}
        name={(collection ?? source.route).name}
        onRetry={loaded.retry}
        onSaved={(collectionId) => navigation.replace('Collection', { collectionId })}
      >
        {members.length > 1 && (
          <ListRow
            icon="albums"
            title={`${routeIds.length} of ${members.length} routes`}
            detail={`${formatDistance(source.trail.line.lengthM, units)}, end to end`}
            onPress={() => setTicked(routeIds)}
          />
        )}
      </DayEnds>
      {ticked && (
        <Sheet title="Routes to ride" count={ticked.length} height="80%" onClose={closeSheet}>
          <Row gap="sm">
            <Button
              grow
              tone="secondary"
              label={ticked.length > 0 ? 'Tick none' : 'Tick all'}
              onPress={() => setTicked(ticked.length > 0 ? [] : members.map(({ id }) => id))}
            />
            <Button grow label="Done" disabled={ticked.length === 0} onPress={closeSheet} />
          </Row>
          {members.map((route) => (
            <SwitchRow
              key={route.id}
              {...routeLook(route, units)}
              value={ticked.includes(route.id)}
              onChange={(isOn) =>
                setTicked(isOn ? [...ticked, route.id] : ticked.filter((id) => id !== route.id))
              }
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
