import type { ReactElement } from 'react';
import { maySeeCards } from '@dustline/core/crew/cards';
import { memberOf } from '@dustline/core/live/scopes';
import type { RiderCard } from '@dustline/core/schemas/riderCard';
import { AppText } from '../../../components/kit/AppText';
import { Labelled } from '../../../components/kit/Labelled';
import { Card } from '../../../components/kit/Layout';
import { ListRow } from '../../../components/kit/ListRow';
import { useFeature, useRider, useSession } from '../../../hooks/useSession';
import { StatusControls } from './StatusControls';
import { useEvent } from './useEvent';

function CardView({ card, name }: { card: RiderCard; name: string }): ReactElement {
  const { outsideHelp, notices } = useSession();
  const call = (number: string): Promise<void> =>
    outsideHelp.dial(number).catch(notices.showFailure);
  const contact = card.contactName || 'their contact';
  return (
    <Card gap="sm">
      {!!card.phone && (
        <ListRow
          icon="call"
          title={`Call ${name}`}
          detail={card.phone}
          onPress={() => call(card.phone)}
        />
      )}
      {!!card.contactPhone && (
        <ListRow
          icon="home"
          title={`Call ${contact}`}
          detail={`Emergency contact · ${card.contactPhone}`}
          onPress={() => call(card.contactPhone)}
        />
      )}
      {!card.contactPhone && !!card.contactName && (
        <ListRow icon="home" title={contact} detail="Emergency contact, with no number" />
      )}
      {!!card.medicalNote && (
        <Labelled label="Medical note">
          <AppText variant="ride">{card.medicalNote}</AppText>
        </Labelled>
      )}
    </Card>
  );
}

/** What the crew, and nobody else, can see of a rider and do for them. */
export function CrewTools({
  eventId,
  userId,
}: {
  eventId: string;
  userId: string;
}): ReactElement | null {
  const event = useEvent(eventId);
  const riderId = useRider().id;
  const cards = useFeature('riderCards', ({ held }) => held[eventId]?.byRider);
  const member = memberOf(event, userId);
  if (!member || userId === riderId || !maySeeCards(event, riderId)) return null;
  const card = cards?.[userId];
  return (
    <>
      {card ? (
        <CardView card={card} name={member.displayName} />
      ) : (
        <AppText color="secondary">
          {cards ? 'They have given no rider card.' : 'Rider cards have yet to reach this phone.'}
        </AppText>
      )}
      <StatusControls event={event} member={member} />
    </>
  );
}
