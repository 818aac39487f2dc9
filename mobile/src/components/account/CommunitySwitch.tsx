import type { ComponentProps, ReactElement } from 'react';
import { useUnits } from '../../hooks/useSession';
import { SwitchRow } from '../kit/SwitchRow';

const REACH = { km: '25 km', mi: '16 mi' };

export function CommunitySwitch(
  props: Omit<ComponentProps<typeof SwitchRow>, 'title' | 'detail'>,
): ReactElement {
  const reach = REACH[useUnits()];
  return (
    <SwitchRow
      title="Visible to nearby riders"
      detail={`Riders within ${reach}, even those who stay hidden, see your name, vehicle and rough distance, never your position. While you ride, GPS stays on to warn of oncoming riders.`}
      {...props}
    />
  );
}
