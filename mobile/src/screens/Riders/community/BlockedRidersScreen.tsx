import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { type CommunityRider } from '@dustline/core/api/community';
import { Avatar } from '../../../components/kit/Avatar';
import { Button } from '../../../components/kit/Button';
import { ListRow } from '../../../components/kit/ListRow';
import { pageContent, Screen } from '../../../components/kit/Screen';
import { Awaited, EmptyState } from '../../../components/kit/States';
import { sizes } from '../../../config/theme';
import { useAction } from '../../../hooks/useAction';
import { useApp } from '../../../hooks/useApp';
import { useSession } from '../../../hooks/useSession';
import { useFetched } from '../shared/useFetched';

function BlockedRow({
  rider,
  onUnblocked,
}: {
  rider: CommunityRider;
  onUnblocked: () => void;
}): ReactElement {
  const { showFailure } = useApp().notices;
  const { id, displayName, vehicle } = rider;
  const { setBlocked } = useSession().community;
  const unblock = useAction(() => setBlocked(id, false).then(onUnblocked, showFailure));
  return (
    <ListRow
      title={displayName}
      detail={vehicle ?? undefined}
      leading={<Avatar name={displayName} size={sizes.tile} greyed />}
      trailing={<Button tone="plain" label="Unblock" busy={unblock.busy} onPress={unblock.run} />}
    />
  );
}

export function BlockedRidersScreen(): ReactElement {
  const { value: riders, ...load } = useFetched(useSession().community.blockedRiders);
  const empty = (
    <EmptyState
      icon="ban"
      title="Nobody is blocked"
      detail="To block a rider, open their card in the community."
    />
  );
  return (
    <Screen title="Blocked riders" scrolls={false}>
      <FlatList
        data={load.error ? [] : riders}
        renderItem={({ item }) => <BlockedRow rider={item} onUnblocked={load.retry} />}
        contentContainerStyle={pageContent}
        ListEmptyComponent={riders && !load.error ? empty : <Awaited {...load} />}
      />
    </Screen>
  );
}
