import { useState, type ReactElement } from 'react';
import { distanceM, type LatLon } from '@dustline/core/geo/point';
import { ON_LINE_M } from '@dustline/core/navigation/placement';
import type { Route } from '@dustline/core/schemas/route';
import type { Units } from '@dustline/core/schemas/user';
import { formatWayTo } from '@dustline/core/live/whereabouts';
import { AppText } from '../../../components/kit/AppText';
import { Button } from '../../../components/kit/Button';
import { Column, Panel, Row } from '../../../components/kit/Layout';
import { closeUp } from '../../../components/map/cameras';
import { LayerButton } from '../../../components/map/LayerButton';
import { MapHeader } from '../../../components/map/MapHeader';
import { MapOverlay } from '../../../components/map/MapOverlay';
import { RideMap } from '../../../components/map/RideMap';
import { useRouteScene } from '../../../components/map/useRouteScene';
import { SosButton } from '../../../components/live/SosButton';
import { useBackButton } from '../../../hooks/useBackButton';
import { meetingMarker } from './meetingMarker';

export function describeMeeting(
  meeting: LatLon | undefined,
  start: LatLon | undefined,
  units: Units,
): string {
  if (!meeting) return 'Pick on the map';
  if (!start) return 'Picked on the map';
  return distanceM(start, meeting) <= ON_LINE_M
    ? 'At the start of the route'
    : `${formatWayTo(start, meeting, units)} of the start`;
}

interface MeetingPickerProps {
  route?: Route;
  initial?: LatLon;
  onPick: (meeting: LatLon) => void;
  onClose: () => void;
}

export function MeetingPicker({
  route,
  initial,
  onPick,
  onClose,
}: MeetingPickerProps): ReactElement {
  const [meeting, setMeeting] = useState(initial);
  const [camera] = useState(initial && closeUp(initial));
  const { lines, markers } = useRouteScene(route);
  useBackButton(onClose);
  const confirm = (): void => {
    if (meeting) onPick(meeting);
    onClose();
  };
  return (
    <>
      <RideMap
        lines={lines}
        markers={meeting ? [...markers, meetingMarker(meeting)] : markers}
        camera={camera}
        onPress={setMeeting}
      />
      <MapOverlay
        header={<MapHeader title="Meeting point" onBack={onClose} />}
        controls={<LayerButton />}
      >
        <Row>
          <Column grow />
          <SosButton />
        </Row>
        <Panel>
          <AppText variant="ride" color="secondary" centred>
            Tap the map where riders should gather.
          </AppText>
          <Button icon="checkmark" label="Meet here" disabled={!meeting} onPress={confirm} />
        </Panel>
      </MapOverlay>
    </>
  );
}
