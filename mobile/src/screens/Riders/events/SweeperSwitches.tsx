import type { ReactElement } from 'react';
import type { Membership } from '@dustline/core/schemas/scope';
import { AppText } from '../../../components/kit/AppText';
import { Avatar } from '../../../components/kit/Avatar';
import { Card } from '../../../components/kit/Layout';
import { SwitchRow } from '../../../components/kit/SwitchRow';
import { sizes } from '../../../config/theme';
import { FoldedList } from '../shared/FoldedList';
import type { EventForm } from './eventForm';

interface SweeperSwitchesProps extends Pick<EventForm, 'sweeps'> {
  members: readonly Membership[];
  onChange: (sweeps: EventForm['sweeps']) => void;
}

export function SweeperSwitches({ members, sweeps, onChange }: SweeperSwitchesProps): ReactElement {
  const candidates = members
    .filter(({ role }) => role !== 'organizer')
    .sort((a, b) => a.displayName.localeCompare(b.displayName));
  if (candidates.length === 0) {
    return (
      <AppText color="secondary">
        Sweepers ride at the back and see who has fallen behind. Choose them here once riders have
        joined.
      </AppText>
    );
  }
  return (
    <Card gap="sm">
      <FoldedList>
        {candidates.map(({ userId, displayName, vehicle, role }) => (
          <SwitchRow
            key={userId}
            title={displayName}
            detail={vehicle ?? undefined}
            leading={<Avatar name={displayName} size={sizes.touch} />}
            value={sweeps[userId] ?? role === 'sweeper'}
            onChange={(on) => onChange({ ...sweeps, [userId]: on })}
          />
        ))}
      </FoldedList>
    </Card>
  );
}
