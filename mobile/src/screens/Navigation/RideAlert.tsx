import type { ReactElement } from 'react';
import { AlertBanner } from '../../components/alerts/AlertBanner';
import { useFeature } from '../../hooks/useSession';
import type { AlertKind } from '../../stores/alertStore';

const SHOWN_APART: AlertKind[] = ['off-route', 'turn', 'gps'];

/** The most urgent alert that the cue card does not show already. */
export function RideAlert({ fills }: { fills?: boolean }): ReactElement {
  const arrived = useFeature('guidance', ({ journey }) => journey?.arrived);
  return (
    <AlertBanner fills={fills} except={arrived ? [...SHOWN_APART, 'progress'] : SHOWN_APART} />
  );
}
