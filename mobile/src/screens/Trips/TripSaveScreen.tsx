import { useState, type ReactElement } from 'react';
import { routeNameSchema } from '@dustline/core/schemas/route';
import type { Trip } from '@dustline/core/schemas/trip';
import { Banner } from '../../components/kit/Banner';
import { Button } from '../../components/kit/Button';
import { Field } from '../../components/kit/Field';
import { Row } from '../../components/kit/Layout';
import { ask } from '../../components/kit/prompts';
import { Screen } from '../../components/kit/Screen';
import { AwaitedScreen, EmptyState } from '../../components/kit/States';
import { useAction } from '../../hooks/useAction';
import { useLoaded } from '../../hooks/useLoaded';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/screenParams';
import { TripOverview } from './TripOverview';

export function TripSaveScreen(screen: ScreenProps<'TripSave'>): ReactElement {
  const { recordedTrip } = useSession().recording;
  const { value: trip, ...load } = useLoaded('', recordedTrip);
  if (trip || (!load.loading && !load.error)) return <TripForm {...screen} trip={trip} />;
  return <AwaitedScreen title="Save trip" {...load} />;
}

function TripForm({ navigation, trip }: ScreenProps<'TripSave'> & { trip?: Trip }): ReactElement {
  const session = useSession();
  const [name, setName] = useState(trip?.name ?? '');
  const checkedName = routeNameSchema.safeParse(name);
  const save = useAction(async (tripId: string) => {
    if (!checkedName.success) return;
    await session.recording.saveRecording(checkedName.data);
    navigation.replace('TripDetail', { tripId });
  });
  const resume = (): Promise<void> =>
    session.recording.resumeRecording().then(navigation.goBack, session.notices.showFailure);
  const discard = async (): Promise<void> => {
    const discarded = await ask(session, {
      title: 'Discard this trip?',
      message: 'Its track will be gone for good.',
      confirmLabel: 'Discard trip',
      cancelLabel: 'Keep',
      danger: true,
      onConfirm: session.recording.discardRecording,
    });
    if (discarded) navigation.goBack();
  };

  const hasTrack = !!trip && trip.points.length > 0;
  return (
    <Screen
      title="Save trip"
      actions={<Button tone="plainDanger" label="Discard" disabled={save.busy} onPress={discard} />}
      footer={
        <Row gap="sm">
          <Button
            grow
            tone="secondary"
            icon="play"
            label="Resume"
            disabled={save.busy}
            onPress={resume}
          />
          {hasTrack && (
            <Button
              grow
              icon="checkmark"
              label="Save"
              busy={save.busy}
              disabled={!checkedName.success}
              onPress={() => save.run(trip.id)}
            />
          )}
        </Row>
      }
    >
      {hasTrack ? (
        <>
          <Field
            label="Trip name"
            value={name}
            onChangeText={setName}
            onSubmitEditing={() => save.run(trip.id)}
            selectTextOnFocus
            error={checkedName.error?.issues[0].message}
          />
          {save.error ? <Banner tone="error" text={save.error} /> : null}
          <TripOverview trip={trip} />
        </>
      ) : (
        <EmptyState
          icon="locate"
          title="Nothing was recorded"
          detail="No precise position came in. Resume under open sky, or discard this trip."
        />
      )}
    </Screen>
  );
}
