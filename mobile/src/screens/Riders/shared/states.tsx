import type { ReactElement } from 'react';
import { Banner } from '../../../components/kit/Banner';
import { Screen } from '../../../components/kit/Screen';
import { EmptyState, ErrorState, Skeleton } from '../../../components/kit/States';
import { useOnline } from '../../../hooks/useApp';
import type { Loaded } from '../../../hooks/useLoaded';

/** Stands in for a value that is on its way, or that failed to come. */
export function Awaited({
  error,
  remedy,
  retry,
}: Pick<Loaded<unknown>, 'error' | 'remedy' | 'retry'>): ReactElement {
  return error ? <ErrorState error={error} remedy={remedy} onRetry={retry} /> : <Skeleton />;
}

export function LastSeenBanner(): ReactElement | null {
  return useOnline() ? null : (
    <Banner icon="cloud-offline" text="You are offline, so this may be out of date." />
  );
}

/** For a screen whose subject went away while it was open. */
export function GoneScreen({ title, why }: { title: string; why: string }): ReactElement {
  return (
    <Screen title={title}>
      <EmptyState icon="exit" title={why} />
    </Screen>
  );
}
