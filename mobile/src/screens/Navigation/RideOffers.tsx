import type { ReactElement } from 'react';
import { Button } from '../../components/kit/Button';
import { Row } from '../../components/kit/Layout';
import { useApp } from '../../hooks/useApp';
import { useFeature, useSession } from '../../hooks/useSession';
import { type GuidanceState } from '../../stores/guidanceStore';
import { NextRouteButton } from './NextRouteButton';

// After this far the offer leaves the map, and stays in Ride options.
const SKIP_OFFERED_M = 1000;

const OFFERS = {
  arrived: { Done: 'endNavigation' },
  'off-route': { 'Way back to the route': 'detourToRoute' },
  approaching: { 'To the start': 'detourToStart', 'Nearest point': 'detourToRoute' },
  skipped: { 'Back to the skipped part': 'detourToSkipped' },
} as const;

function situationOf({ journey, outlook }: GuidanceState): keyof typeof OFFERS | undefined {
  const kind = outlook?.instruction.kind;
  if (kind === 'arrived') return kind;
  if (!journey?.route || journey.detour) return undefined;
  if (kind === 'off-route' || kind === 'approaching') return kind;
  const { skip, progressM } = journey.route.state;
  return skip && progressM - skip.toM < SKIP_OFFERED_M ? 'skipped' : undefined;
}

/** What the rider can do about where they are. It floats, so that its coming moves no control. */
export function RideOffers(): ReactElement | null {
  const { showFailure } = useApp().notices;
  const { guidance } = useSession();
  const situation = useFeature('guidance', situationOf);
  if (!situation) return null;
  return (
    <>
      {situation === 'arrived' && <NextRouteButton />}
      <Row gap="sm">
        {Object.entries(OFFERS[situation]).map(([label, act]) => (
          <Button
            key={label}
            grow
            label={label}
            onPress={() => guidance[act]().catch(showFailure)}
          />
        ))}
      </Row>
    </>
  );
}
