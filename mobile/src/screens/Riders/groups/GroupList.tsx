import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { Column } from '../../../components/kit/Layout';
import { pageContent } from '../../../components/kit/Screen';
import { Awaited, EmptyState } from '../../../components/kit/States';
import { askToCreateGroup } from '../../../components/riders/joinQuestions';
import { useOpenScope } from '../../../components/riders/useOpenScope';
import { useOnline } from '../../../hooks/useApp';
import { useActiveScopes } from '../../../hooks/useScopes';
import { useFeature, useSession } from '../../../hooks/useSession';
import { JoinOrCreate } from '../shared/JoinOrCreate';
import { LastSeenBanner } from '../shared/states';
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
  const header = (
    <Column>
      <JoinOrCreate type="group" onCreate={() => askToCreateGroup(session, open)} />
      {loaded && !online && <LastSeenBanner />}
    </Column>
  );
  const empty = (
    <EmptyState
      icon="people"
      title="Ride together"
      detail="In a group you see each other on the map, and an SOS reaches everyone."
    />
  );
  return (
    <FlatList
      data={groups}
      renderItem={({ item }) => <GroupRow group={item} onPress={() => open(item)} />}
      contentContainerStyle={pageContent}
      ListHeaderComponent={header}
      ListEmptyComponent={loaded ? empty : <FirstLoad />}
    />
  );
}
