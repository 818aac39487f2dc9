import type { ComponentProps, ReactElement } from 'react';
import { useUnits } from '../../hooks/useSession';
import { AppText } from '../kit/AppText';
import { Card, Column } from '../kit/Layout';
import { SwitchRow } from '../kit/SwitchRow';

const REACH = { km: '25 km', mi: '16 mi' };

export function CommunitySwitch(
  props: Omit<ComponentProps<typeof SwitchRow>, 'title' | 'detail'>,
): ReactElement {
  const reach = REACH[useUnits()];
  const Frame = props.bare ? Column : Card;
  return (
    <Frame gap="xs">
      <SwitchRow title="Visible to nearby riders" {...props} bare />
      <AppText variant="caption" color="secondary">
        Riders within {reach}, even those who stay hidden, see your name, vehicle and rough
        distance. While you ride, GPS stays on for oncoming warnings. They name nobody, but someone
        who rides towards you, or pretends to, can tell from one where you are on the road.
      </AppText>
    </Frame>
  );
}
