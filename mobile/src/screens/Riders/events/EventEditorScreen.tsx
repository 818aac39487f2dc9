import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_DAYS } from '@dustline/core/api/events';
import { AppText } from '../../../components/kit/AppText';
import { Banner } from '../../../components/kit/Banner';
import { Button } from '../../../components/kit/Button';
import { Field } from '../../../components/kit/Field';
import { Labelled } from '../../../components/kit/Labelled';
import { Column, Row } from '../../../components/kit/Layout';
import { ListRow } from '../../../components/kit/ListRow';
import { RoundButton } from '../../../components/kit/RoundButton';
import { Screen } from '../../../components/kit/Screen';
import { SwitchRow } from '../../../components/kit/SwitchRow';
import { useDiscardGuard } from '../../../components/kit/useDiscardGuard';
import { useAction } from '../../../hooks/useAction';
import { useSession } from '../../../hooks/useSession';
import type { ScreenProps } from '../../../navigation/screenParams';
import { GoneScreen } from '../shared/states';
import { useSharedRoute } from '../shared/useSharedRoute';
import { DayFields } from './DayFields';
import {
  formOf,
  hasExtras,
  newDay,
  problemsIn,
  routeStartOf,
  saveDraft,
  saveEdits,
  type DayForm,
  type EventForm,
} from './eventForm';
import { MeetingPicker } from './MeetingPicker';
import { SweeperSwitches } from './SweeperSwitches';
import { useEvent } from './useEvent';

export function EventEditorScreen({
  route: { params },
  navigation,
}: ScreenProps<'EventEditor'>): ReactElement {
  const session = useSession();
  const { now, newId } = session.runtime;
  const { eventId = '' } = params;
  const event = useEvent(eventId);
  const [edits, setEdits] = useState<Partial<EventForm>>({});
  const [draftId] = useState(newId);
  const form = { ...formOf(event, draftId), ...edits };
  const { days } = form;
  const [unfolded, setUnfolded] = useState(hasExtras(form));
  const [submitted, setSubmitted] = useState(false);
  const [meetingDay, setMeetingDay] = useState<DayForm>();
  const storedDay = event?.days.find(({ id }) => id === meetingDay?.id);
  const storedRoute = useSharedRoute(eventId, storedDay?.options[0].route?.id ?? null).value;
  const whileSaving = useDiscardGuard(Object.keys(edits).length > 0);

  const edit = (changes: Partial<EventForm>): void =>
    setEdits((before) => ({ ...before, ...changes }));
  const editDay = (id: string, changes: Partial<DayForm>): void =>
    edit({ days: days.map((day) => (day.id === id ? { ...day, ...changes } : day)) });
  const found = problemsIn(form, event, now());
  const isSound = !Object.values(found).some(Boolean);
  const problems = submitted ? found : {};
  const firstOpen = event?.dayIndex ?? 0;

  const save = useAction(async () => {
    setSubmitted(true);
    if (!isSound) return;
    await whileSaving(event ? saveEdits(session, event, edits) : saveDraft(session, draftId, form));
    if (event) navigation.goBack();
    else navigation.replace('EventDetail', { eventId: draftId });
  });

  if (eventId && !event) return <GoneScreen title="Edit event" why="This event was deleted" />;
  const error =
    submitted && unfolded && !isSound ? 'Some fields above need another look.' : save.error;
  return (
    <>
      {/* It stays mounted under the map, so that a long form keeps its place. */}
      <View aria-hidden={!!meetingDay} style={[styles.form, meetingDay && styles.covered]}>
        <Screen
          title={event ? 'Edit event' : 'New event'}
          footer={
            <>
              {error && <Banner tone="error" text={error} />}
              <Button label={event ? 'Save' : 'Save draft'} busy={save.busy} onPress={save.run} />
            </>
          }
        >
          <Column gap="gutter">
            <Field
              label="Event name"
              value={form.name}
              onChangeText={(name) => edit({ name })}
              error={problems.name}
            />
            {days.slice(firstOpen).map((day, place, open) => {
              const title = `Day ${firstOpen + place + 1}`;
              return (
                <Column key={day.id} gap="gutter" role="group" aria-label={title}>
                  {days.length > 1 && (
                    <Row>
                      <Column grow>
                        <AppText role="heading" variant="heading" color="highlight">
                          {title}
                        </AppText>
                      </Column>
                      {open.length > 1 && (place > 0 || event?.state !== 'live') && (
                        <RoundButton
                          small
                          icon="trash"
                          label={`Remove ${title.toLowerCase()}`}
                          onPress={() => edit({ days: days.filter((other) => other !== day) })}
                        />
                      )}
                    </Row>
                  )}
                  <DayFields
                    day={day}
                    problems={problems}
                    unfolded={unfolded}
                    onChange={(changes) => editDay(day.id, changes)}
                    onPickMeeting={() => setMeetingDay(day)}
                  />
                </Column>
              );
            })}
            {unfolded ? (
              <>
                {days.length < MAX_DAYS && (
                  <Button
                    tone="secondary"
                    icon="add"
                    label="Add a day"
                    onPress={() => edit({ days: [...days, newDay(newId(), days.at(-1))] })}
                  />
                )}
                <Field
                  label="Description"
                  placeholder="The ground, what to bring, where to sleep"
                  multiline
                  value={form.description}
                  onChangeText={(description) => edit({ description })}
                  error={problems.description}
                />
                <Field
                  label="Most riders, crew included"
                  placeholder="No cap"
                  keyboardType="number-pad"
                  value={form.maxRiders}
                  onChangeText={(maxRiders) => edit({ maxRiders })}
                  error={problems.maxRiders}
                />
              </>
            ) : (
              <ListRow
                icon="options"
                title="More for a rally"
                detail="Days, route options, a description and a cap on riders"
                onPress={() => setUnfolded(true)}
              />
            )}
            <SwitchRow
              icon="eye-off"
              title="Unlisted"
              detail="Only riders with its code can find it."
              value={!form.listed}
              onChange={(unlisted) => edit({ listed: !unlisted })}
            />
            <Labelled label="Sweepers">
              <SweeperSwitches
                members={event?.members ?? []}
                sweeps={form.sweeps}
                onChange={(sweeps) => edit({ sweeps })}
              />
            </Labelled>
          </Column>
        </Screen>
      </View>
      {meetingDay && (
        <View style={StyleSheet.absoluteFill}>
          <MeetingPicker
            route={meetingDay.options[0]?.route ?? storedRoute}
            initial={meetingDay.meeting ?? routeStartOf(meetingDay)}
            onPick={(meeting) => editDay(meetingDay.id, { meeting })}
            onClose={() => setMeetingDay(undefined)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  form: { flex: 1 },
  covered: { opacity: 0, pointerEvents: 'none' },
});
