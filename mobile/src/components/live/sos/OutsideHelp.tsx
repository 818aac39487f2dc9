import type { ReactElement } from 'react';
import { emergencyNumberAt } from '@dustline/core/live/emergencyNumber';
import type { SosCase, SosPlace } from '@dustline/core/live/sos';
import { useAction } from '../../../hooks/useAction';
import { useFeature, useSession } from '../../../hooks/useSession';
import { Banner } from '../../kit/Banner';
import { Button } from '../../kit/Button';
import { Row } from '../../kit/Layout';

/** Opens the phone's dialler or a text, for when nobody answers or data cannot get out. */
export function OutsideHelp({ sos, place }: { sos?: SosCase; place?: SosPlace }): ReactElement {
  const { outsideHelp, runtime, notices } = useSession();
  const hasNumbers = useFeature('safety', ({ contacts }) => contacts.some(({ phone }) => phone));
  const number = emergencyNumberAt(place);
  const call = useAction(() => outsideHelp.dial(number));
  // Android may never say that the text was closed, so a second tap must not wait for that.
  const text = (): Promise<void> =>
    outsideHelp
      .textContacts(sos ?? { heldAt: runtime.now(), reason: null, place })
      .catch(notices.showFailure);
  return (
    <>
      <Row gap="sm">
        <Button grow tone="secondary" icon="call" label={`Call ${number}`} onPress={call.run} />
        <Button
          grow
          tone="secondary"
          icon="chatbubble"
          label={hasNumbers ? 'Text contacts' : 'Write a text'}
          onPress={text}
        />
      </Row>
      {call.error && <Banner tone="warning" text={call.error} />}
    </>
  );
}
