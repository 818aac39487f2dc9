import type { ReactElement } from 'react';
import type { SosCase } from '@dustline/core/live/sos';
import type { Scope } from '@dustline/core/schemas/scope';
import { sosTitle } from '@dustline/core/live/sosWording';
import { formatAge } from '@dustline/core/live/whereabouts';
import { useNow } from '../../hooks/useNow';
import { useCasesIn } from '../../hooks/useScopes';
import { useSession } from '../../hooks/useSession';
import { Banner } from '../kit/Banner';
import { OverdueBanners } from '../safety/OverdueBanners';

export function OpenAlerts({ alerts, now }: { alerts: SosCase[]; now: number }): ReactElement[] {
  const { showCase } = useSession().sos;
  return alerts.map((sos) => (
    <Banner
      key={sos.id}
      tone="error"
      text={`${sosTitle(sos)} is open, raised ${formatAge(now - sos.heldAt)}.`}
      action={{ label: 'Show', onPress: () => showCase(sos.id) }}
    />
  ));
}

/** The way back to an SOS or an overdue rider that the rider has put away. */
export function PutAwayAlerts({ scope }: { scope: Scope }): ReactElement {
  return (
    <>
      <OpenAlerts alerts={useCasesIn(scope).filter(({ putAway }) => putAway)} now={useNow()} />
      <OverdueBanners scopeId={scope.id} />
    </>
  );
}
