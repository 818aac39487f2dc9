import { useState, type ReactElement } from 'react';
import { announcementTextSchema } from '@dustline/core/api/rally';
import { isCrew, memberOf } from '@dustline/core/live/scopes';
import type { Announcement, Membership, RideEvent } from '@dustline/core/schemas/scope';
import { AppText } from '../../../components/kit/AppText';
import { Avatar } from '../../../components/kit/Avatar';
import { Badge } from '../../../components/kit/Badge';
import { Button } from '../../../components/kit/Button';
import { Field } from '../../../components/kit/Field';
import { Card } from '../../../components/kit/Layout';
import { ListRow } from '../../../components/kit/ListRow';
import { Screen, Section } from '../../../components/kit/Screen';
import { Sheet } from '../../../components/kit/Sheet';
import { EmptyState } from '../../../components/kit/States';
import { useDiscardGuard } from '../../../components/kit/useDiscardGuard';
import { formatStart } from '../../../components/riders/wording';
import { useLoaded } from '../../../hooks/useLoaded';
import { useNow } from '../../../hooks/useNow';
import { useFeature, useRider, useSession } from '../../../hooks/useSession';
import type { ScreenProps } from '../../../navigation/screenParams';
import { FoldedList } from '../shared/FoldedList';
import { GoneScreen, LastSeenBanner } from '../shared/states';
import { useEvent } from './useEvent';

function Composer({ eventId }: { eventId: string }): ReactElement {
  const { announce } = useSession().announcements;
  const [text, setText] = useState('');
  const checked = announcementTextSchema.safeParse(text);
  useDiscardGuard(!!text.trim());
  return (
    <>
      <Field
        label="Say to every rider"
        placeholder="It is spoken on their phones"
        multiline
        value={text}
        onChangeText={setText}
        error={text.trim() && checked.error?.issues[0].message}
      />
      <Button
        icon="megaphone"
        label="Announce"
        disabled={!checked.success}
        onPress={() => {
          if (checked.success) announce(eventId, checked.data);
          setText('');
        }}
      />
    </>
  );
}

function AnnouncementList({ event }: { event: RideEvent }): ReactElement {
  const { readReceipts } = useSession().announcements;
  const leads = isCrew(memberOf(event, useRider().id)?.role) && event.state !== 'ended';
  const unsent = useFeature('announcements', (state) => state.unsent).filter(
    ({ eventId }) => eventId === event.id,
  );
  const receipts = useLoaded(`${useNow()} ${leads}`, async () =>
    leads ? readReceipts(event.id) : undefined,
  ).value;
  const [chosen, setChosen] = useState<Announcement>();

  function reachOf({
    serial,
    senderId,
  }: Announcement): Record<'Not yet' | 'On their phone', Membership[]> {
    const others = event.members.filter(({ userId }) => userId !== senderId);
    const hasIt = ({ userId }: Membership): boolean => (receipts?.get(userId) ?? 0) >= serial;
    return {
      'Not yet': others.filter((member) => !hasIt(member)),
      'On their phone': others.filter(hasIt),
    };
  }

  return (
    <Screen title="Announcements">
      <LastSeenBanner />
      {leads && <Composer eventId={event.id} />}
      {unsent.length + event.announcements.length === 0 && (
        <EmptyState
          icon="megaphone"
          title="Nothing yet"
          detail="A rider with no signal gets each announcement once it is back."
        />
      )}
      {unsent.reverse().map(({ id, text }) => (
        <Card key={id} gap="sm">
          <Badge icon="cloud-offline" color="warning" label="Not sent yet" />
          <AppText variant="ride">{text}</AppText>
        </Card>
      ))}
      <FoldedList>
        {[...event.announcements].reverse().map((made) => {
          const [lacking, reached] = Object.values(reachOf(made)).map(({ length }) => length);
          return (
            <Card key={made.id} gap="sm">
              <AppText variant="caption">{`${made.senderName} · ${formatStart(made.sentAt)}`}</AppText>
              <AppText variant="ride">{made.text}</AppText>
              {receipts && (
                <Button
                  tone="secondary"
                  icon={lacking > 0 ? 'time' : 'checkmark-done'}
                  label={`Reached ${reached} of ${reached + lacking}`}
                  onPress={() => setChosen(made)}
                />
              )}
            </Card>
          );
        })}
      </FoldedList>
      {chosen && receipts && (
        <Sheet title="Who has it" height="70%" onClose={() => setChosen(undefined)}>
          {Object.entries(reachOf(chosen)).map(
            ([title, members]) =>
              members.length > 0 && (
                <Section key={title} title={`${title} · ${members.length}`}>
                  <FoldedList>
                    {members.map(({ userId, displayName }) => (
                      <ListRow
                        key={userId}
                        bare
                        title={displayName}
                        leading={<Avatar name={displayName} />}
                      />
                    ))}
                  </FoldedList>
                </Section>
              ),
          )}
        </Sheet>
      )}
    </Screen>
  );
}

export function AnnouncementsScreen({
  route: { params },
}: ScreenProps<'Announcements'>): ReactElement {
  const event = useEvent(params.eventId);
  return event ? (
    <AnnouncementList event={event} />
  ) : (
    <GoneScreen title="Announcements" why="You are no longer in this event" />
  );
}
