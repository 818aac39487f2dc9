import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon } from '../../components/kit/Icon';
import { ListRow } from '../../components/kit/ListRow';
import { colors, sizes } from '../../config/theme';
import { useAction } from '../../hooks/useAction';
import { useOnline } from '../../hooks/useApp';
import { useFeature, useSession } from '../../hooks/useSession';

function syncTitle(waiting: number, troubled: boolean): string {
  if (waiting > 0) return `${waiting} ${waiting === 1 ? 'change' : 'changes'} to sync`;
  return troubled ? 'Sync is paused' : 'Everything is synced';
}

export function SyncRow(): ReactElement {
  const { retryRefused } = useSession().library;
  const { syncAccount } = useSession().account;
  const items = useFeature('library', (state) => state.unsyncedCount);
  const failure = useFeature('library', (state) => state.syncFailure);
  const settings = useFeature('profile', (state) => Object.keys(state.unsyncedProfile).length);
  const sync = useAction(() => retryRefused().then(syncAccount));
  const trouble = useOnline() ? (sync.error ?? failure) : 'Offline. It resumes by itself.';
  const settled = items + settings === 0 ? 'cloud-done' : 'cloud-upload';
  return (
    <ListRow
      icon={trouble ? 'cloud-offline' : settled}
      title={syncTitle(items + settings, trouble !== undefined)}
      detail={trouble ?? 'Routes, trips and settings'}
      onPress={sync.run}
      trailing={
        sync.busy ? (
          <ActivityIndicator aria-hidden color={colors.highlight} />
        ) : (
          <Icon name="refresh" size={sizes.smallIcon} color="quiet" />
        )
      }
    />
  );
}
