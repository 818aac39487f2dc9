import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { isStillOut } from '@dustline/core/crew/board';
import { listNames } from '@dustline/core/live/scopes';
import type { RideEvent } from '@dustline/core/schemas/scope';
import { AppText } from '../../../components/kit/AppText';
import { Banner } from '../../../components/kit/Banner';
import { Button } from '../../../components/kit/Button';
import { Dialog } from '../../../components/kit/Dialog';
import { Column, Row } from '../../../components/kit/Layout';
import { OpenAlerts } from '../../../components/live/OpenAlerts';
import { countRiders } from '../../../components/riders/wording';
import { useAction } from '../../../hooks/useAction';
import { useSession, type Session } from '../../../hooks/useSession';
import { FoldedList } from '../shared/FoldedList';
import { EntryRow } from './boardRows';
import { useCrewBoard } from './useCrewBoard';

const VERBS = { finish: 'End', cancel: 'Cancel' };

function LastRollCall({ event }: { event: RideEvent }): ReactElement {
  const { entries, alerts, now } = useCrewBoard(event);
  const others = entries.filter(({ member }) => member.role !== 'organizer');
  const out = others.filter(isStillOut);
  const unseen = others.flatMap(({ status, member }) =>
    status === 'unseen' ? member.displayName : [],
  );
  // However many are out, the dialog's buttons stay in view.
  const maxHeight = useWindowDimensions().height * 0.4;
  return (
    <ScrollView tabIndex={0} nestedScrollEnabled style={{ maxHeight }}>
      <Column>
        <OpenAlerts alerts={alerts} now={now} />
        {out.length > 0 && (
          <AppText role="heading" variant="section">
            {countRiders(out.length)} still out
          </AppText>
        )}
        <FoldedList>
          {out.map((entry) => (
            <EntryRow key={entry.member.userId} entry={entry} now={now} />
          ))}
        </FoldedList>
        {unseen.length > 0 && (
          <Banner icon="eye-off" text={`There is no position for ${listNames(unseen)}.`} />
        )}
        {out.length + unseen.length === 0 && <Banner tone="success" text="Nobody is still out." />}
      </Column>
    </ScrollView>
  );
}

interface EndEventDialogProps {
  event: RideEvent;
  ending: keyof typeof VERBS;
  close: () => void;
}

function EndEventDialog({ event, ending, close }: EndEventDialogProps): ReactElement {
  const { moveEvent, cancelEvent } = useSession().scopeCalls;
  const verb = VERBS[ending];
  const isLive = event.state === 'live';
  const confirm = useAction(async () => {
    await (ending === 'finish' ? moveEvent(event.id, 'ended') : cancelEvent(event.id));
    close();
  });
  return (
    <Dialog
      busy={confirm.busy}
      title={`${verb} ${event.name}?`}
      message={`${isLive ? 'Its riders stop seeing each other at once' : 'Its riders are told'}. This cannot be undone.`}
    >
      {isLive && <LastRollCall event={event} />}
      {confirm.error && <Banner tone="error" text={confirm.error} />}
      <Row gap="sm">
        <Button grow tone="secondary" label="Not now" onPress={close} />
        <Button
          grow
          tone="danger"
          label={`${verb} event`}
          busy={confirm.busy}
          onPress={confirm.run}
        />
      </Row>
    </Dialog>
  );
}

/** For a live event, it first lists who is still out and any open SOS. */
export const askToEnd = (
  session: Session,
  event: RideEvent,
  ending: keyof typeof VERBS,
): Promise<unknown> =>
  session.dialogs.showDialog((close) => (
    <EndEventDialog event={event} ending={ending} close={close} />
  ));
