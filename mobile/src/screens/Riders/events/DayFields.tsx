import { useState, type ReactElement } from 'react';
import { MAX_OPTIONS } from '@dustline/core/api/events';
import { routeSummary } from '@dustline/core/library/summary';
import { formatHemispheres } from '@dustline/core/live/whereabouts';
import type { Route } from '@dustline/core/schemas/route';
import { formatDistance } from '@dustline/core/text/units';
import { Button } from '../../../components/kit/Button';
import { Field } from '../../../components/kit/Field';
import { Labelled } from '../../../components/kit/Labelled';
import { Card, Column, Row } from '../../../components/kit/Layout';
import { ListRow } from '../../../components/kit/ListRow';
import { RoundButton } from '../../../components/kit/RoundButton';
import { LineThumbnail } from '../../../components/route/LineThumbnail';
import { useSession, useUnits } from '../../../hooks/useSession';
import { RoutePicker } from '../shared/RoutePicker';
import { routeStartOf, type DayForm, type OptionForm, type Problems } from './eventForm';
import { describeMeeting } from './MeetingPicker';

interface DayFieldsProps {
  day: DayForm;
  problems: Problems;
  /** Also offers further options and a name for the meeting place. */
  unfolded: boolean;
  onChange: (changes: Partial<DayForm>) => void;
  onPickMeeting: () => void;
}

export function DayFields({
  day,
  problems,
  unfolded,
  onChange,
  onPickMeeting,
}: DayFieldsProps): ReactElement {
  const { phone, runtime } = useSession();
  const units = useUnits();
  const [pickingId, setPickingId] = useState<string>();
  const { options } = day;
  const start = routeStartOf(day);
  const meeting = day.meeting ?? start;

  const editOption = (id: string, changes: Partial<OptionForm>): void =>
    onChange({ options: options.map((one) => (one.id === id ? { ...one, ...changes } : one)) });
  function takeRoute(id: string, route: Route): void {
    const known = options.find((option) => option.id === id);
    const isNamed = known && options.length > 1 && known.name !== known.summary?.name;
    const picked = {
      id,
      route,
      summary: routeSummary(route),
      name: isNamed ? known.name : route.name,
    };
    if (known) editOption(id, picked);
    else onChange({ options: [...options, picked] });
  }
  function removeOption(removed: OptionForm): void {
    const rest = options.filter((option) => option !== removed);
    // The last has no field for its name.
    onChange({
      options:
        rest.length > 1
          ? rest
          : rest.map((one) => ({ ...one, name: one.summary?.name ?? one.name })),
    });
  }
  const routeRow = ({ id, summary }: Partial<OptionForm> = {}): ReactElement => (
    <ListRow
      title={summary?.name ?? 'Choose a route'}
      detail={summary ? formatDistance(summary.distanceM, units) : undefined}
      icon={summary ? undefined : 'trail-sign'}
      leading={summary && <LineThumbnail polyline={summary.thumbnail} color={summary.color} />}
      onPress={() => setPickingId(id ?? runtime.newId())}
    />
  );

  return (
    <>
      <Labelled
        label={options.length > 1 ? 'Route options' : 'Route'}
        error={problems[`${day.id} route`]}
      >
        {options.length > 1
          ? options.map((option, index) => (
              <Card key={option.id}>
                <Row gap="sm">
                  <Column grow>{routeRow(option)}</Column>
                  <RoundButton
                    small
                    icon="trash"
                    label={`Remove option ${index + 1}`}
                    onPress={() => removeOption(option)}
                  />
                </Row>
                <Field
                  label={`Name of option ${index + 1}`}
                  value={option.name}
                  selectTextOnFocus
                  onChangeText={(name) => editOption(option.id, { name })}
                  error={problems[`${option.id} name`]}
                />
              </Card>
            ))
          : routeRow(options[0])}
        {unfolded && options.length > 0 && options.length < MAX_OPTIONS && (
          <Button
            tone="plain"
            icon="git-branch"
            label="Add a route option"
            onPress={() => setPickingId(runtime.newId())}
          />
        )}
      </Labelled>
      <Labelled label="Start time" error={problems[`${day.id} startAt`]}>
        <phone.DateTimeInput
          label="Start time"
          value={day.startAt}
          onChange={(startAt) => onChange({ startAt })}
          renderOpener={(opener) => <Button grow tone="secondary" {...opener} />}
        />
      </Labelled>
      <Labelled label="Meeting point">
        <ListRow
          icon="location"
          title={describeMeeting(meeting, start, units)}
          detail={meeting && formatHemispheres(meeting).join(', ')}
          onPress={onPickMeeting}
        />
      </Labelled>
      {unfolded && (
        <Field
          label="Name of the meeting place"
          placeholder="Such as the café by the bridge"
          value={day.meetName}
          onChangeText={(meetName) => onChange({ meetName })}
          error={problems[`${day.id} meetName`]}
        />
      )}
      {pickingId && (
        <RoutePicker
          onPick={(route) => takeRoute(pickingId, route)}
          onClose={() => setPickingId(undefined)}
        />
      )}
    </>
  );
}
