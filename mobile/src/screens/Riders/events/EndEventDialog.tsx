import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { isStillOut, rollCallOf } from '@dustline/core/crew/board';
import { listNames } from '@dustline/core/live/scopes';
import { isLastDay, presentDay } from '@dustline/core/rally/days';
import type { RideEvent } from '@dustline/core/schemas/scope';
import { useAppFrame } from '../../../components/kit/AppFrame';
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
import { useEvent } from './useEvent';

type Ending = 'day' | 'finish' | 'cancel';

/** What the organizer ends once everyone is in. */
export const usualEnding = (event: RideEvent): Ending => (isLastDay(event) ? 'finish' : 'day');

export const endingLabel = ({ dayIndex }: RideEvent, ending: Ending): string =>
  ({ day: `End day ${dayIndex + 1}`, finish: 'End event', cancel: 'Cancel event' })[ending];

function LastRollCall({ event }: { event: RideEvent }): ReactElement {
  const { entries, alerts, now } = useCrewBoard(event);
  const others = entries.filter(({ member }) => member.role !== 'organizer');
  const out = others.filter(isStillOut);
  const unseen = others.flatMap((entry) =>
    entry.status === 'unseen' && !isStillOut(entry) ? entry.member.displayName : [],
  );
  // However many are out, the dialog's buttons stay in view.
  const maxHeight = useAppFrame().height * 0.3;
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
            <EntryRow
              key={entry.member.userId}
              entry={entry}
              showsOption={presentDay(event).options.length > 1}
              now={now}
            />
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
  ending: Ending;
  close: () => void;
}

function EndEventDialog({ event: asked, ending, close }: EndEventDialogProps): ReactElement {
  // Riders go on checking in while it is open.
  const event = useEvent(asked.id) ?? asked;
  const { scopeCalls, crew, runtime } = useSession();
  const label = endingLabel(asked, ending);
  const isLive = event.state === 'live';
  const confirm = useAction(async () => {
    if (isLive && ending !== 'cancel') {
      const rollCall = rollCallOf(crew.readCrewBoard(event, runtime.now()));
      await scopeCalls.endDay(event.id, presentDay(asked).id, rollCall);
    }
    if (ending === 'finish' && !(isLive && isLastDay(event)))
      await scopeCalls.moveEvent(event.id, 'ended');
    if (ending === 'cancel') await scopeCalls.cancelEvent(event.id);
    close();
  });
  return (
    <Dialog
      busy={confirm.busy}
      title={`${label.replace('event', () => event.name)}?`}
      message={
        ending === 'day'
          ? 'Sharing stops for the night. An SOS still goes to its riders.'
          : `${isLive ? 'Its riders stop seeing each other at once' : 'Its riders are told'}. This cannot be undone.`
      }
    >
      {isLive && <LastRollCall event={event} />}
      {confirm.error && <Banner tone="error" text={confirm.error} />}
      <Row gap="sm">
        <Button grow tone="secondary" label="Not now" onPress={close} />
        <Button grow tone="danger" label={label} busy={confirm.busy} onPress={confirm.run} />
      </Row>
    </Dialog>
  );
}

/** For a live event, it first lists who is still out and any open SOS. */
export const askToEnd = (session: Session, event: RideEvent, ending: Ending): Promise<unknown> =>
  session.dialogs.showDialog((close) => (
    <EndEventDialog event={event} ending={ending} close={close} />
  ));
