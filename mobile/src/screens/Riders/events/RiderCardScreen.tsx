import { useNavigation } from '@react-navigation/native';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { Refusal } from '@dustline/core/api/errors';
import { riderCardSchema, type RiderCard } from '@dustline/core/schemas/riderCard';
import type { RideEvent } from '@dustline/core/schemas/scope';
import { ActionButton } from '../../../components/kit/ActionButton';
import { AppText } from '../../../components/kit/AppText';
import { Button } from '../../../components/kit/Button';
import { Field } from '../../../components/kit/Field';
import { Column } from '../../../components/kit/Layout';
import { ask } from '../../../components/kit/prompts';
import { Screen } from '../../../components/kit/Screen';
import { AwaitedScreen } from '../../../components/kit/States';
import { useDiscardGuard } from '../../../components/kit/useDiscardGuard';
import { useAction } from '../../../hooks/useAction';
import { useLoaded } from '../../../hooks/useLoaded';
import { useSession } from '../../../hooks/useSession';
import type { ScreenProps } from '../../../navigation/screenParams';
import { GoneScreen } from '../shared/states';
import { useEvent } from './useEvent';

const TITLE = 'Your rider card';
const BLANK: RiderCard = { phone: '', contactName: '', contactPhone: '', medicalNote: '' };

const FIELDS: Record<keyof RiderCard, ComponentProps<typeof Field>> = {
  phone: {
    label: 'Your phone number',
    keyboardType: 'phone-pad',
    autoComplete: 'tel',
    placeholder: 'With its country code',
  },
  contactName: { label: 'Emergency contact', autoCapitalize: 'words', placeholder: 'Their name' },
  contactPhone: {
    label: 'Their phone number',
    keyboardType: 'phone-pad',
    placeholder: 'With its country code',
  },
  medicalNote: {
    label: 'Medical note',
    multiline: true,
    autoCorrect: false,
    placeholder: 'Allergies, medicines, conditions',
  },
};

function CardForm({ event, given }: { event: RideEvent; given: RiderCard | null }): ReactElement {
  const session = useSession();
  const navigation = useNavigation();
  const [edits, setEdits] = useState<Partial<RiderCard>>({});
  const [submitted, setSubmitted] = useState(false);
  const whileSaving = useDiscardGuard(Object.keys(edits).length > 0);
  const card = { ...BLANK, ...given, ...edits };
  const checked = riderCardSchema.safeParse(card);

  const give = useAction(async () => {
    setSubmitted(true);
    if (!checked.success) {
      // The field and its error may be scrolled out of view.
      const { label } = FIELDS[checked.error.issues[0].path[0] as keyof RiderCard];
      throw new Refusal('invalid_input', `Check “${label}”.`);
    }
    await whileSaving(session.riderCards.giveCard(event.id, checked.data));
    session.notices.showNotice('Your card is saved for the crew.', { tone: 'success' });
    navigation.goBack();
  });
  const askToWithdraw = (): Promise<unknown> =>
    ask(session, {
      title: 'Take your card back?',
      message: 'It is deleted, and leaves each of the crew’s phones as soon as that has signal.',
      confirmLabel: 'Take back',
      danger: true,
      onConfirm: () => whileSaving(session.riderCards.withdrawCard(event.id)),
    }).then((gone) => gone && navigation.goBack());

  return (
    <Screen
      title={TITLE}
      footer={
        <ActionButton
          label={given ? 'Save' : 'Give to the crew'}
          disabled={!Object.values(card).join('').trim()}
          action={give}
        />
      }
    >
      <Column gap="gutter">
        <AppText color="secondary">
          Fill in only what you want to. The organizer and sweepers of {event.name} see it, also
          with no signal, and no other rider does. It is deleted when the event ends.
        </AppText>
        {(Object.keys(FIELDS) as (keyof RiderCard)[]).map((key) => (
          <Field
            key={key}
            {...FIELDS[key]}
            value={card[key]}
            onChangeText={(text) => {
              give.clearError();
              setEdits((before) => ({ ...before, [key]: text }));
            }}
            error={checked.error?.issues.find(({ path }) => submitted && path[0] === key)?.message}
          />
        ))}
        {given && (
          <Button
            tone="plainDanger"
            icon="trash"
            label="Take my card back"
            onPress={askToWithdraw}
          />
        )}
      </Column>
    </Screen>
  );
}

export function RiderCardScreen({ route: { params } }: ScreenProps<'RiderCard'>): ReactElement {
  const { readOwnCard } = useSession().riderCards;
  const event = useEvent(params.eventId);
  const { value: given, ...load } = useLoaded(params.eventId, () => readOwnCard(params.eventId));
  if (!event) return <GoneScreen title={TITLE} why="You are no longer in this event" />;
  if (event.state === 'ended')
    return <GoneScreen title={TITLE} why="This event has ended, and its cards are deleted" />;
  if (given !== undefined) return <CardForm event={event} given={given} />;
  return <AwaitedScreen title={TITLE} {...load} />;
}
