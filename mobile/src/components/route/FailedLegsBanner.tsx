import type { ReactElement } from 'react';
import type { LegShape } from '@dustline/core/planner/plan';
import { FailureBanner } from '../kit/States';

interface FailedLegsBannerProps {
  legs: readonly Pick<LegShape, 'dashed' | 'noWay' | 'failure'>[];
  onRetry: () => void;
}

export function FailedLegsBanner({ legs, onRetry }: FailedLegsBannerProps): ReactElement | null {
  const failed = legs.filter(({ dashed }) => dashed === 'failed');
  if (failed.length === 0) return null;
  const retriable = failed.find(({ noWay }) => !noWay);
  const sentences = [
    `${failed.length === 1 ? 'A Smart leg is' : `${failed.length} Smart legs are`} drawn straight.`,
    retriable ? retriable.failure : (failed[0].failure ?? 'The map has no way there.'),
    !retriable && 'Move a waypoint, or choose Manual.',
  ];
  return (
    <FailureBanner
      tone="warning"
      error={sentences.filter(Boolean).join(' ')}
      // That is Retry, for as long as the session holds.
      remedy={retriable ? 'signIn' : 'none'}
      retry={onRetry}
    />
  );
}
