import type { ReactElement } from 'react';
import { isActive } from '@dustline/core/live/scopes';
import type { Scope } from '@dustline/core/schemas/scope';
import { useIsSharing } from '../../hooks/useScopes';
import { useFeature, useSession } from '../../hooks/useSession';
import { canLocate } from '../../platform/location';
import { SwitchRow } from '../kit/SwitchRow';

export function SharingSwitch({ scope }: { scope: Scope }): ReactElement | null {
  const { startSharing, setSharing } = useSession().sharing;
  const sharing = useIsSharing(scope.id);
  const unsent = useFeature('sharing', (state) => scope.id in state.unsent);
  const linked = useFeature('net', (state) => state.linked);
  const located = useFeature('position', ({ access }) => canLocate(access));
  if (!isActive(scope)) return null;
  const wait = located
    ? (unsent || !linked) && 'the server is in reach'
    : 'Dustline has your location';
  const whenOn = `Everyone in this ${scope.type} sees where you are${wait ? `, once ${wait}` : ''}.`;
  const whenOff = unsent
    ? 'Your last position is removed once the server is in reach.'
    : 'They cannot see you. Your SOS still reaches them.';
  return (
    <SwitchRow
      icon="radio"
      title="Share my position"
      detail={sharing ? whenOn : whenOff}
      value={sharing}
      onChange={(on) => (on ? startSharing(scope.id) : setSharing([scope.id], false))}
    />
  );
}
