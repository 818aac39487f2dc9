import { useState, type ReactElement } from 'react';
import { LineIndex } from '@dustline/core/geo/lineIndex';
import { toLinePoint, travel } from '@dustline/core/geo/point';
import { AppText } from '@dustline/mobile/src/components/kit/AppText';
import { Button } from '@dustline/mobile/src/components/kit/Button';
import { Chips, type ChipOption } from '@dustline/mobile/src/components/kit/Chips';
import { Card, Row } from '@dustline/mobile/src/components/kit/Layout';
import { useActiveRoute } from '@dustline/mobile/src/hooks/useRoutes';
import { useFeature } from '@dustline/mobile/src/hooks/useSession';
import type { LocationAccess } from '@dustline/mobile/src/platform/location';
import { rideFixes } from '../../phone/rideFixes';
import { useDeviceStore } from '../deviceStore';
import { follow, place, setLocationAccess } from '../gps';
import { SampleTourButton } from './SampleTourButton';

const STRAY_M = 250;
const SPEEDS = [5, 30, 60, 100].map((value) => ({ value, label: `${value} km/h` }));
const PACES = [1, 4, 10].map((value) => ({
  value,
  label: value === 1 ? 'Real time' : `${value}× time`,
}));
const PERMISSIONS: ChipOption<LocationAccess>[] = [
  { value: 'precise', label: 'Precise' },
  { value: 'approximate', label: 'Approximate' },
  { value: 'askable', label: 'Deny permission' },
];

export function GpsCard(): ReactElement {
  const { access, position } = useDeviceStore();
  const activeRoute = useActiveRoute();
  const { viewport } = useFeature('map');
  const [speedKmh, setSpeedKmh] = useState(60);
  const [pace, setPace] = useState(1);

  const ride = (): void => {
    if (!activeRoute) return;
    const index = new LineIndex(activeRoute.geometry);
    const here = position && index.nearest(position);
    const underWay = here && here.offsetM < 2 * STRAY_M && here.atM < index.lengthM - 1;
    follow(rideFixes(index.line, { speedKmh, fromM: underWay ? here.atM : 0 }), pace);
  };
  const stray = (): void => {
    if (!position) return;
    const aside = travel(position, (position.headingDeg ?? 0) + 90, STRAY_M);
    follow(rideFixes([position, aside].map(toLinePoint), { speedKmh }), pace);
  };

  return (
    <Card>
      <AppText variant="section">GPS</AppText>
      <AppText color="quiet">
        {position
          ? `${position.lat.toFixed(5)}, ${position.lon.toFixed(5)} at ${position.speedKmh} km/h`
          : 'No fix yet. “Place me” uses the centre of the map.'}
        {!activeRoute &&
          '\nNavigate a route of your own or the sample tour, then ride it from here.'}
      </AppText>
      <SampleTourButton />
      <Row gap="sm">
        <Button
          grow
          tone="secondary"
          label="Place me"
          disabled={!viewport}
          onPress={() => viewport && place(viewport.centre)}
        />
        <Button grow label="Ride the route" disabled={!activeRoute} onPress={ride} />
      </Row>
      <Row gap="sm">
        <Button
          grow
          tone="secondary"
          label="Leave the route"
          disabled={!position}
          onPress={stray}
        />
        <Button grow tone="secondary" label="Stand still" disabled={!position} onPress={follow} />
      </Row>
      <Chips label="Speed" options={SPEEDS} value={speedKmh} onChange={setSpeedKmh} />
      <Chips label="Pace" options={PACES} value={pace} onChange={setPace} />
      <Chips label="Permission" options={PERMISSIONS} value={access} onChange={setLocationAccess} />
    </Card>
  );
}
