import type { ReactElement } from 'react';
import { RoundButton } from '../../components/kit/RoundButton';
import { useIsNavigating, useSession } from '../../hooks/useSession';
import { holdToAct } from './holdToAct';

/** Ends guidance, or else the ride with no route. */
export function EndRideButton({ captioned }: { captioned?: boolean }): ReactElement {
  const session = useSession();
  const [what, end] = useIsNavigating()
    ? ['navigation', session.guidance.endNavigation]
    : ['the ride', session.freeRide.endRide];
  return (
    <RoundButton
      captioned={captioned}
      icon="close"
      label={`End ${what}`}
      onPress={() => session.notices.showNotice(`Hold the button to end ${what}`)}
      {...holdToAct(session, end)}
    />
  );
}
