import { useUnansweredEvent } from '../../hooks/useScopes';
import { useSession } from '../../hooks/useSession';
import { Button } from '../kit/Button';
import { Dialog } from '../kit/Dialog';
import { Row } from '../kit/Layout';
import { useDialogAtStop } from './useDialogAtStop';

/** Asks whether to share when an event goes live. */
export function LiveOverlay(): null {
  const { startSharing, setSharing } = useSession().sharing;
  const event = useUnansweredEvent();
  useDialogAtStop(
    event && {
      key: event.id,
      draw: (close) => (
        <Dialog
          title={`${event.name} is live`}
          message={`Share your position with its riders until ${event.type === 'event' && event.days.length > 1 ? 'the day' : 'it'} ends? You can stop at any time.`}
        >
          <Row gap="sm">
            <Button grow tone="secondary" label="Not now" onPress={() => close()} />
            <Button grow label="Share" onPress={() => close(true)} />
          </Row>
        </Dialog>
      ),
      onClosed: (shares) => (shares ? startSharing(event.id) : setSharing([event.id], false)),
    },
  );
  return null;
}
