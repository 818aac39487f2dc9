import type { ReactElement } from 'react';
import { isActive } from '@dustline/core/live/scopes';
import type { Scope } from '@dustline/core/schemas/scope';
import { useIsSharing } from '../../hooks/useScopes';
import { useFeature, useSession } from '../../hooks/useSession';
import { SessionBanner } from '../account/SessionBanner';
import { Banner } from '../kit/Banner';

const UNREACHABLE = 'An SOS cannot reach you with the screen off';

/** There is no push service, so only the location task keeps the app listening in a pocket. */
export function SosReachNotice({ scope }: { scope: Scope }): ReactElement | null {
  const { askForLocation } = useSession().position;
  const tracking = useFeature('position', (state) => state.tracking);
  const sharing = useIsSharing(scope.id);
  const expired = useFeature('net', (state) => state.expired);
  if (expired) return <SessionBanner />;
  if (tracking || !isActive(scope)) return null;
  return sharing ? (
    <Banner
      tone="warning"
      text={`${UNREACHABLE}.`}
      action={{ label: 'Allow location', onPress: askForLocation }}
    />
  ) : (
    <Banner
      tone="warning"
      text={`${UNREACHABLE} unless you are sharing, recording or navigating.`}
    />
  );
}
