import type { ReactElement } from 'react';
import { blockOnOffer, untoldBlock } from '@dustline/core/navigation/bypasses';
import { Button } from '../../components/kit/Button';
import { Row } from '../../components/kit/Layout';
import { useApp } from '../../hooks/useApp';
import { useActiveScopes } from '../../hooks/useScopes';
import { useFeature, useSession } from '../../hooks/useSession';
import { type GuidanceState } from '../../stores/guidanceStore';
import { NextRouteButton } from './NextRouteButton';

// After this far the offer leaves the map, and stays in Ride options.
const SKIP_OFFERED_M = 1000;

const OFFERS = {
  arrived: { Done: 'endNavigation' },
  'off-route': { 'Way back to the route': 'detourToRoute' },
  approaching: { 'To the start': 'detourToStart', 'Nearest point': 'detourToRoute' },
  blocked: { 'Avoid the block': 'acceptWayRound', 'Ride on': 'declineWayRound' },
  skipped: { 'Back to the skipped part': 'detourToSkipped' },
} as const;

function situationOf({ journey, outlook }: GuidanceState): keyof typeof OFFERS | undefined {
  const kind = outlook?.instruction.kind;
  if (kind === 'arrived') return kind;
  if (journey && blockOnOffer(journey)) return 'blocked';
  if (!journey?.route || journey.detour) return undefined;
  if (kind === 'off-route' || kind === 'approaching') return kind;
  const { skip, progressM } = journey.route.state;
  return skip && progressM - skip.toM < SKIP_OFFERED_M ? 'skipped' : undefined;
}

export function useOffers(): { label: string; act: () => Promise<void> }[] {
  const { guidance } = useSession();
  const situation = useFeature('guidance', situationOf);
  return situation
    ? Object.entries(OFFERS[situation]).map(([label, act]) => ({ label, act: guidance[act] }))
    : [];
}

function TellOfBlock(): ReactElement | null {
  const { guidance, notices, sharing } = useSession();
  const scope = sharing.currentScope(useActiveScopes());
  if (!scope) return null;
  return (
    <Button
      icon="chatbubble-ellipses"
      label={`Tell ${scope.name}`}
      onPress={() => guidance.tellOfBlock(scope.id).catch(notices.showFailure)}
    />
  );
}

/** What the rider can do about where they are. It floats, so that its coming moves no control. */
export function RideOffers(): ReactElement | null {
  const { showFailure } = useApp().notices;
  const offers = useOffers();
  const situation = useFeature('guidance', situationOf);
  const isUntold = useFeature('guidance', ({ journey }) => !!journey && !!untoldBlock(journey));
  if (!situation) return isUntold ? <TellOfBlock /> : null;
  return (
    <>
      {situation === 'arrived' && <NextRouteButton />}
      <Row gap="sm">
        {offers.map(({ label, act }) => (
          <Button key={label} grow label={label} onPress={() => act().catch(showFailure)} />
        ))}
      </Row>
    </>
  );
}
