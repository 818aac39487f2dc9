import { useEffect } from 'react';
import { isRiding } from '@dustline/core/live/standstill';
import { useNow } from '../../hooks/useNow';
import { ownSighting } from '../../services/live/ownPosition.service';
import { setSharing, startSharing } from '../../services/live/sharing.service';
import { showDialog } from '../../stores/dialogStore';
import { useLocationStore } from '../../stores/locationStore';
import { useUnansweredEvent } from '../../stores/sharingStore';
import { Button } from '../kit/Button';
import { Dialog } from '../kit/Dialog';
import { Row } from '../kit/Layout';

/** Asks when an event goes live, wherever the rider is in the app, but never while they ride. */
export function LiveOverlay(): null {
  const { id, name } = useUnansweredEvent() ?? {};
  const now = useNow();
  const moving = useLocationStore(() => isRiding(ownSighting(), now));
  useEffect(() => {
    if (!id || moving) return;
    let withdraw: (() => void) | undefined;
    void showDialog<'share' | 'withdrawn'>((close) => {
      withdraw = () => close('withdrawn');
      return (
        <Dialog
          title={`${name} is live`}
          message="Share your position with its riders until it ends? You can stop at any time."
        >
          <Row gap="sm">
            <Button grow tone="secondary" label="Not now" onPress={() => close()} />
            <Button grow label="Share" onPress={() => close('share')} />
          </Row>
        </Dialog>
      );
    }).then((answer) => {
      if (answer === 'share') startSharing(id);
      else if (!answer) setSharing([id], false);
    });
    return withdraw;
  }, [id, name, moving]);
  return null;
}
