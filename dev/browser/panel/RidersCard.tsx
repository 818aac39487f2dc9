import { useState, type ReactElement } from 'react';
import { LineIndex } from '@dustline/core/geo/lineIndex';
import { toLinePoint, travel, type LatLon, type LinePoint } from '@dustline/core/geo/point';
import { AppText } from '@dustline/mobile/src/components/kit/AppText';
import { Button } from '@dustline/mobile/src/components/kit/Button';
import { Chips } from '@dustline/mobile/src/components/kit/Chips';
import { Card, Row } from '@dustline/mobile/src/components/kit/Layout';
import { useActiveRoute } from '@dustline/mobile/src/hooks/useRoutes';
import { useFeature } from '@dustline/mobile/src/hooks/useSession';
import type { CrewOrder, Ride } from '../../riders/crewControls';
import { TOOLS_URL, useDeviceStore } from '../deviceStore';

const ORDER_LABELS: Record<CrewOrder, string> = {
  join: 'Add 8 riders',
  oncoming: 'Add one oncoming',
  lag: 'Lag',
  stray: 'Stray',
  silent: 'Go silent',
  puncture: 'Get a puncture',
  sos: 'Raise an SOS',
  acknowledge: 'Answer an SOS',
  leave: 'Remove all',
};

const ringAround = (centre: LatLon): LinePoint[] =>
  Array.from({ length: 73 }, (_, step) => toLinePoint(travel(centre, step * 5, 600)));

export function RidersCard(): ReactElement {
  const activeRoute = useActiveRoute();
  const { viewport } = useFeature('map');
  const scopes = Object.values(useFeature('scopes').scopes).filter(
    (scope) => scope.type === 'group' || scope.state !== 'ended',
  );
  const [chosenId, setChosenId] = useState<string>();
  const [status, setStatus] = useState('They ride the route on the map, or a ring round you.');
  const scope = scopes.find(({ id }) => id === chosenId) ?? scopes.at(-1);

  async function give(order: string): Promise<void> {
    const here = useDeviceStore.getState().position ?? viewport?.centre;
    if (!scope || !here) return;
    const line = activeRoute?.geometry ?? ringAround(here);
    const atM = activeRoute ? new LineIndex(line).nearest(here).atM : 0;
    const ride: Ride = { invitation: { type: scope.type, code: scope.code }, line, atM };
    const response = await fetch(`${TOOLS_URL}/riders/${order}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(ride),
    });
    setStatus(await response.json());
  }

  return (
    <Card>
      <AppText variant="section">Simulated riders</AppText>
      <AppText color="quiet">
        {scope ? status : 'Create a group or an event for them to join.'}
      </AppText>
      {scope && (
        <>
          <Chips
            label="Group or event"
            options={scopes.map(({ id, name }) => ({ value: id, label: name }))}
            value={scope.id}
            onChange={setChosenId}
          />
          <Row gap="sm" wrap>
            {Object.entries(ORDER_LABELS).map(([order, label]) => (
              <Button
                key={order}
                tone="secondary"
                label={label}
                onPress={() => give(order).catch(() => setStatus('The dev server did not answer.'))}
              />
            ))}
          </Row>
        </>
      )}
    </Card>
  );
}
