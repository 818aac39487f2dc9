import { useMemo, type ReactElement } from 'react';
import type { Route } from '@dustline/core/schemas/route';
import { useFeature } from '../../hooks/useSession';
import { coversLine } from '../../services/offline/packList.service';
import { subjectOf } from '../../services/offline/packSubjects.service';
import { PackOffer } from './PackOffer';

/** The pack of any route, the rider's own or a shared one. */
export function RidePackCard({ route }: { route: Route }): ReactElement {
  const packs = useFeature('packs', (state) => state.packs);
  const isCovered = useMemo(() => coversLine(packs, route.geometry), [packs, route.geometry]);
  return <PackOffer subject={subjectOf(route)} isCovered={isCovered} />;
}
