import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { Button } from '../../../components/kit/Button';
import { Row } from '../../../components/kit/Layout';
import { pageContent } from '../../../components/kit/Screen';
import { EmptyState } from '../../../components/kit/States';
import { askForCode, askToCreateGroup } from '../../../components/riders/joinQuestions';
import { useOpenScope } from '../../../components/riders/useOpenScope';
import { useOnline } from '../../../hooks/useApp';
import { useActiveScopes } from '../../../hooks/useScopes';
import { useFeature, useSession } from '../../../hooks/useSession';
import { Awaited, LastSeenBanner } from '../shared/states';
import { useFetched } from '../shared/useFetched';
import { GroupRow } from './GroupRow';

function FirstLoad(): ReactElement {
  const { refreshScopes } = useSession().scopes;
  const load = useFetched(refreshScopes);
  return <Awaited {...load} />;
}

export function GroupList(): ReactElement {
  const session = useSession();
  const open = useOpenScope();
  const online = useOnline();
  const loaded = useFeature('scopes', (state) => state.loaded);
  const groups = useActiveScopes().filter((scope) => scope.type === 'group');
  const buttons = (
    <Row gap="sm">
      <Button
        grow
        tone="secondary"
        icon="keypad"
        label="Join by code"
        onPress={() => askForCode(session, 'group', open)}
      />
      <Button
        grow
        icon="add"
        label="Create group"
        onPress={() => askToCreateGroup(session, open)}
      />
    </Row>
  );
  const empty = (
    <EmptyState
      icon="people"
      title="Ride together"
      detail="In a group you see each other on the map, and an SOS reaches everyone."
    >
      {buttons}
    </EmptyState>
  );
  return (
    <FlatList
      data={groups}
      renderItem={({ item }) => <GroupRow group={item} onPress={() => open(item)} />}
      contentContainerStyle={pageContent}
      ListHeaderComponent={loaded && !online ? <LastSeenBanner /> : null}
      ListEmptyComponent={loaded ? empty : <FirstLoad />}
      ListFooterComponent={groups.length > 0 ? buttons : null}
    />
  );
}
