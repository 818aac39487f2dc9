import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { toLatLon } from '@dustline/core/geo/point';
import { decodeLine } from '@dustline/core/geo/polyline';
import { routeSummary } from '@dustline/core/library/summary';
import type { Route } from '@dustline/core/schemas/route';
import type { SharedRoute } from '@dustline/core/schemas/scope';
import { formatDistance } from '@dustline/core/text/units';
import { formatHemispheres } from '@dustline/core/live/whereabouts';
import { AppText } from '../../../components/kit/AppText';
import { Banner } from '../../../components/kit/Banner';
import { Button } from '../../../components/kit/Button';
import { Field } from '../../../components/kit/Field';
import { Column } from '../../../components/kit/Layout';
import { ListRow } from '../../../components/kit/ListRow';
import { Screen } from '../../../components/kit/Screen';
import { SwitchRow } from '../../../components/kit/SwitchRow';
import { LineThumbnail } from '../../../components/route/LineThumbnail';
import { useAction } from '../../../hooks/useAction';
import { useDiscardGuard } from '../../../components/kit/useDiscardGuard';
import { useScope } from '../../../hooks/useScopes';
import { useSession, useUnits } from '../../../hooks/useSession';
import type { ScreenProps } from '../../../navigation/screenParams';
import { RoutePicker } from '../shared/RoutePicker';
import { GoneScreen } from '../shared/states';
import { useSharedRoute } from '../shared/useSharedRoute';
import { formOf, problemsIn, saveEdits, type EventForm } from './eventForm';
import { describeMeeting, MeetingPicker } from './MeetingPicker';
import { SweeperSwitches } from './SweeperSwitches';

function Labelled({
  label,
  error,
  children,
}: {
  label: string;
  error?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Column gap="sm">
      <AppText variant="label" color="quiet">
        {label}
      </AppText>
      {children}
      {error && (
        <AppText role="alert" color="error">
          {error}
        </AppText>
      )}
    </Column>
  );
}

const useSummary = (route?: Route): (Route & Pick<SharedRoute, 'thumbnail'>) | undefined =>
  useMemo(() => route && { ...route, thumbnail: routeSummary(route).thumbnail }, [route]);

export function EventEditorScreen({
  route: { params },
  navigation,
}: ScreenProps<'EventEditor'>): ReactElement {
  const session = useSession();
  const { DateTimeInput } = session.phone;
  const units = useUnits();
  const { eventId = '' } = params;
  const scope = useScope(eventId);
  const event = scope?.type === 'event' ? scope : undefined;
  const eventRoute = useSharedRoute(eventId, event?.routeId ?? null).value;
  const [edits, setEdits] = useState<Partial<EventForm>>({});
  const [draftId] = useState(session.runtime.newId);
  const [submitted, setSubmitted] = useState(false);
  const [picking, setPicking] = useState<'route' | 'meeting'>();
  const picked = useSummary(edits.route);
  const whileSaving = useDiscardGuard(Object.keys(edits).length > 0);

  const edit = (changes: Partial<EventForm>): void =>
    setEdits((before) => ({ ...before, ...changes }));
  const stopPicking = (): void => setPicking(undefined);
  const form = { ...formOf(event), ...edits };
  const summary = picked ?? event?.route;
  const start = summary ? toLatLon(decodeLine(summary.thumbnail)[0]) : undefined;
  const meeting = form.meeting ?? start;
  const problems = submitted ? problemsIn(form, event) : {};

  const save = useAction(async () => {
    setSubmitted(true);
    if (Object.values(problemsIn(form, event)).some(Boolean)) return;
    const { name, startAt, listed } = form;
    // A route that was just imported may have gained its heights and turns since it was picked.
    const route = form.route && ((await session.routes.loadRoute(form.route.id)) ?? form.route);
    if (event) {
      await whileSaving(saveEdits(session, event, { ...edits, route }));
      navigation.goBack();
    } else if (route && meeting) {
      const where = { meetLat: meeting.lat, meetLon: meeting.lon };
      const { id } = await whileSaving(
        session.scopeCalls.createEvent({
          id: draftId,
          name,
          route,
          listed,
          startAt: startAt.toISOString(),
          ...where,
        }),
      );
      navigation.replace('EventDetail', { eventId: id });
    }
  });

  if (eventId && !event) return <GoneScreen title="Edit event" why="This event was deleted" />;
  if (picking === 'meeting') {
    return (
      <MeetingPicker
        route={form.route ?? eventRoute}
        initial={meeting}
        onPick={(place) => edit({ meeting: place })}
        onClose={stopPicking}
      />
    );
  }
  return (
    <Screen
      title={event ? 'Edit event' : 'New event'}
      footer={
        <>
          {save.error && <Banner tone="error" text={save.error} />}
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
        <Labelled label="Route" error={problems.route}>
          <ListRow
            title={summary?.name ?? 'Choose a route'}
            detail={summary ? formatDistance(summary.distanceM, units) : undefined}
            icon={summary ? undefined : 'trail-sign'}
            leading={
              summary && <LineThumbnail polyline={summary.thumbnail} color={summary.color} />
            }
            onPress={() => setPicking('route')}
          />
        </Labelled>
        <Labelled label="Start time" error={problems.startAt}>
          <DateTimeInput
            label="Start time"
            value={form.startAt}
            onChange={(startAt) => edit({ startAt })}
            renderOpener={(opener) => <Button grow tone="secondary" {...opener} />}
          />
        </Labelled>
        <Labelled label="Meeting point">
          <ListRow
            icon="location"
            title={describeMeeting(meeting, start, units)}
            detail={meeting && formatHemispheres(meeting).join(', ')}
            onPress={() => setPicking('meeting')}
          />
        </Labelled>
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
      {picking === 'route' && (
        <RoutePicker onPick={(route) => edit({ route })} onClose={stopPicking} />
      )}
    </Screen>
  );
}
