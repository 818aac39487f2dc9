import type { ReactElement, ReactNode } from 'react';
import { Banner } from '../../../components/kit/Banner';
import { Screen } from '../../../components/kit/Screen';
import { EmptyState } from '../../../components/kit/States';
import { useOnline } from '../../../hooks/useApp';

export function LastSeenBanner(): ReactElement | null {
  return useOnline() ? null : (
    <Banner icon="cloud-offline" text="You are offline, so this may be out of date." />
  );
}

export const OUT_OF_GROUP = 'You are no longer in this group';

interface GoneScreenProps {
  title: string;
  why: string;
  /** Where to go instead. */
  children?: ReactNode;
}

/** For a screen whose subject went away while it was open. */
export function GoneScreen({ title, why, children }: GoneScreenProps): ReactElement {
  return (
    <Screen title={title}>
      <EmptyState icon="exit" title={why}>
        {children}
      </EmptyState>
    </Screen>
  );
}
