import type { ComponentProps, ReactElement } from 'react';
import { SwitchRow } from '../kit/SwitchRow';

export function CommunitySwitch(
  props: Omit<ComponentProps<typeof SwitchRow>, 'title' | 'detail'>,
): ReactElement {
  return (
    <SwitchRow
      title="Visible to nearby riders"
      detail="Riders within 25 km see your name, vehicle and rough distance, never your position. While you ride, GPS stays on to warn of oncoming riders."
      {...props}
    />
  );
}
