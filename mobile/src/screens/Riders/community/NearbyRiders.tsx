import type { ReactElement } from 'react';
import { Avatar } from '../../../components/kit/Avatar';
import { ListRow } from '../../../components/kit/ListRow';
import { Section } from '../../../components/kit/Screen';
import { Awaited, EmptyState } from '../../../components/kit/States';
import { countRiders } from '../../../components/riders/wording';
import { sizes } from '../../../config/theme';
import { useFeature, useSession } from '../../../hooks/useSession';
import { FoldedList } from '../shared/FoldedList';
import { useFetched } from '../shared/useFetched';
import { showCommunityRider, SightingBadges } from './CommunityRider';

export function NearbyRiders(): ReactElement {
  const session = useSession();
  // Asking also lists the rider, but only once the server knows that they opted in.
  const unsentSwitch = useFeature('profile', (state) => state.unsyncedProfile.communityVisible);
  const { value: riders, ...load } = useFetched(
    useSession().community.nearbyRiders,
    String(unsentSwitch),
  );
  if (!riders || load.error) return <Awaited {...load} />;
  if (riders.length === 0) {
    return (
      <EmptyState
        icon="compass"
        title="Nobody nearby"
        detail="No visible rider has been around here in the last two days."
      />
    );
  }
  return (
    <Section title={`${countRiders(riders.length)} nearby`}>
      <FoldedList>
        {riders.map((rider) => (
          <ListRow
            key={rider.id}
            title={rider.displayName}
            detail={rider.vehicle ?? undefined}
            leading={<Avatar name={rider.displayName} size={sizes.tile} />}
            onPress={() => showCommunityRider(session, rider, load.retry)}
          >
            <SightingBadges rider={rider} />
          </ListRow>
        ))}
      </FoldedList>
    </Section>
  );
}
