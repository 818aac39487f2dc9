import { useEffect } from 'react';
import { isRiding } from '@dustline/core/live/standstill';
import { useNow } from '../../hooks/useNow';
import { useUnansweredEvent } from '../../hooks/useScopes';
import { useFeature, useSession } from '../../hooks/useSession';
import { Button } from '../kit/Button';
import { Dialog } from '../kit/Dialog';
import { Row } from '../kit/Layout';

/** Asks when an event goes live, wherever the rider is in the app, but never while they ride. */
export function LiveOverlay(): null {
  const session = useSession();
  const { id, name } = useUnansweredEvent() ?? {};
  const now = useNow();
  const moving = useFeature('position', () => isRiding(session.position.ownSighting(), now));
  useEffect(() => {
    if (!id || moving) return;
    let withdraw: (() => void) | undefined;
    void session.dialogs
      .showDialog<'share' | 'withdrawn'>((close) => {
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
      })
      .then((answer) => {
        if (answer === 'share') session.sharing.startSharing(id);
        else if (!answer) session.sharing.setSharing([id], false);
      });
    return withdraw;
  }, [id, name, moving, session]);
  return null;
}
