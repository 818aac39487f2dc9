import type { ReactElement } from 'react';
import { isActive } from '@dustline/core/live/scopes';
import type { Scope } from '@dustline/core/schemas/scope';
import { askForLocation } from '../../services/location.service';
import { useLocationStore } from '../../stores/locationStore';
import { useSessionStore } from '../../stores/sessionStore';
import { useIsSharing } from '../../stores/sharingStore';
import { SessionBanner } from '../account/SessionBanner';
import { Banner } from '../kit/Banner';

const UNREACHABLE = 'An SOS cannot reach you with the screen off';

/** There is no push service, so only the location task keeps the app listening in a pocket. */
export function SosReachNotice({ scope }: { scope: Scope }): ReactElement | null {
  const tracking = useLocationStore((state) => state.tracking);
  const sharing = useIsSharing(scope.id);
  const expired = useSessionStore((state) => state.expired);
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
