import type { ReactElement } from 'react';
import { byCollection, collectionKey } from '@dustline/core/collection/shared';
import { Banner } from '../../components/kit/Banner';
import { Button } from '../../components/kit/Button';
import { Row } from '../../components/kit/Layout';
import { RoundButton } from '../../components/kit/RoundButton';
import { useAction } from '../../hooks/useAction';
import { useScope } from '../../hooks/useScopes';
import { useFeature, useRider, useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/screenParams';
import { askAboutEdition, describeUpdate } from '../../components/collection/editionQuestion';
import { GoneScreen, OUT_OF_GROUP } from '../Riders/shared/states';
import { askToUnshare } from '../Riders/shared/unshareQuestion';
import { CollectionPage } from './CollectionPage';

export function SharedCollectionScreen({
  route: { params },
  navigation,
}: ScreenProps<'SharedCollection'>): ReactElement {
  const { groupId } = params;
  const session = useSession();
  const riderId = useRider().id;
  const group = useScope(groupId);
  const { revisions } = useFeature('routes');
  const routes =
    byCollection(group?.type === 'group' ? group.routes : []).find(
      ([first]) => collectionKey(first) === params.key,
    ) ?? [];
  const collection = routes[0]?.collection;

  const save = useAction(async (name: string) => {
    const answer = await askAboutEdition(session, {
      name,
      trackNames: routes.map((route) => route.name),
    });
    if (!answer) return;
    const saved = await session.sharedCollections.saveCollection(groupId, routes, answer.earlierId);
    const text = answer.earlierId ? describeUpdate(saved) : 'Saved to your routes.';
    session.notices.showNotice(text, { tone: 'success' });
  });
  if (group?.type !== 'group' || !collection)
    return (
      <GoneScreen title="Collection" why={group ? 'This collection was removed' : OUT_OF_GROUP} />
    );

  const remove = (): Promise<boolean> =>
    askToUnshare(session, group, () =>
      session.scopeCalls.unshareCollection(groupId, routes[0].id).then(() => navigation.goBack()),
    );
  return (
    <CollectionPage
      collection={collection}
      members={routes.map((route) => ({ ...route, version: String(revisions.get(route.id)) }))}
      onOpen={(routeId) => navigation.navigate('SharedRoute', { groupId, routeId })}
      footer={
        <>
          {save.error && <Banner tone="error" text={save.error} />}
          <Row gap="sm">
            {[group.ownerId, routes[0].ownerId].includes(riderId) && (
              <RoundButton icon="trash" label="Remove from group" onPress={remove} />
            )}
            <Button
              grow
              icon="bookmark"
              label="Save to my routes"
              busy={save.busy}
              onPress={() => save.run(collection.name)}
            />
          </Row>
        </>
      }
    />
  );
}
