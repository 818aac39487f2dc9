import { inRidingOrder } from '@dustline/core/crew/gaps';
import { rollCall, type PlacedRider } from '@dustline/core/live/roster';
import type { Scope } from '@dustline/core/schemas/scope';
import { useFeature } from '../../hooks/useSession';

/** A scope's roll call, with its riders from the leader to the tail as far as that is known. */
export function useRoster(scope: Scope, now: number): ReturnType<typeof rollCall> {
  const positions = useFeature('live', (state) => state.positions);
  const order = useFeature('gaps', (state) => state.order);
  const { live, silent, unseen } = rollCall(scope, positions, now);
  const placeOf = ({ member }: PlacedRider): { aheadM?: number } => ({
    aheadM: order[member.userId],
  });
  const sorted = (riders: PlacedRider[]): PlacedRider[] =>
    riders.sort((a, b) => inRidingOrder(placeOf(a), placeOf(b)));
  return { live: sorted(live), silent: sorted(silent), unseen };
}
