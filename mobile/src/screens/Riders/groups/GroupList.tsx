import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { Button } from '../../../components/kit/Button';
import { Row } from '../../../components/kit/Layout';
import { pageContent } from '../../../components/kit/Screen';
import { EmptyState } from '../../../components/kit/States';
import { askForCode, askToCreateGroup } from '../../../components/riders/joinQuestions';
import { useOpenScope } from '../../../components/riders/useOpenScope';
import { Unreachable } from '../../../services/api.service';
import { refreshScopes } from '../../../services/riders/riders.service';
import { useOnline } from '../../../stores/networkStore';
import { useActiveScopes, useRidersStore } from '../../../stores/ridersStore';
import { Awaited, LastSeenBanner } from '../shared/states';
import { useFetched } from '../shared/useFetched';
import { GroupRow } from './GroupRow';

function FirstLoad(): ReactElement {
  const load = useFetched(async () => {
    if (!(await refreshScopes())) throw new Unreachable();
  });
  return <Awaited {...load} />;
}

export function GroupList(): ReactElement {
  const open = useOpenScope();
  const online = useOnline();
  const loaded = useRidersStore((state) => state.loaded);
  const groups = useActiveScopes().filter((scope) => scope.type === 'group');
  const buttons = (
    <Row gap="sm">
      <Button
        grow
        tone="secondary"
        icon="keypad"
        label="Join by code"
        onPress={() => askForCode('group', open)}
      />
      <Button grow icon="add" label="Create group" onPress={() => askToCreateGroup(open)} />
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
