import type { ReactElement } from 'react';
import { SessionBanner } from '../../components/account/SessionBanner';
import { EmptyState, Skeleton } from '../../components/kit/States';
import { useOnline } from '../../hooks/useApp';
import { useFeature } from '../../hooks/useSession';

/** For a phone that has yet to hear what the server holds. */
export function NotLoaded(): ReactElement {
  const online = useOnline();
  if (useFeature('net', (state) => state.expired)) return <SessionBanner />;
  if (online) return <Skeleton rows={2} />;
  return (
    <EmptyState
      icon="cloud-offline"
      title="No signal"
      detail="This shows once the server is in reach."
    />
  );
}
