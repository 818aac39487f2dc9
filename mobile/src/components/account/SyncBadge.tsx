import type { ReactElement } from 'react';
import { useFeature } from '../../hooks/useSession';
import { AppText } from '../kit/AppText';
import { Badge } from '../kit/Badge';

/** Marks an item of the library that the server does not have yet. */
export function SyncBadge({ id }: { id: string }): ReactElement | null {
  const isIt = (item: { id: string }): boolean => item.id === id;
  const item = useFeature(
    'library',
    ({ routes, trips, collections }) =>
      routes.find(isIt) ?? trips.find(isIt) ?? collections.find(isIt),
  );
  if (!item || item.synced) return null;
  return item.refusal ? (
    <AppText variant="caption" color="error">
      Not synced. {item.refusal}
    </AppText>
  ) : (
    <Badge icon="cloud-upload-outline" label="Not synced yet" />
  );
}
