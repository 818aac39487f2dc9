import { useState, type ReactElement } from 'react';
import type { Route } from '@dustline/core/schemas/route';
import { Button } from '../../components/kit/Button';
import { Card } from '../../components/kit/Layout';
import { SwitchRow } from '../../components/kit/SwitchRow';
import { useActiveRoute, useFollowedRoute } from '../../hooks/useRoutes';
import { RoutePicker } from '../Riders/shared/RoutePicker';

export function useRouteInUse(): Route | undefined {
  const [followed, active] = [useFollowedRoute(), useActiveRoute()];
  return followed ?? active;
}

interface RouteChoiceProps {
  title: string;
  routeName: string | null | undefined;
  onChange: (route: Route | null) => unknown;
}

/** Switching it on takes the route that is being ridden or is on the map, or else asks for one. */
export function RouteChoice({ title, routeName, onChange }: RouteChoiceProps): ReactElement {
  const inUse = useRouteInUse();
  const [picking, setPicking] = useState(false);
  const pick = (): void => setPicking(true);
  return (
    <Card gap="xs">
      <SwitchRow
        icon="trail-sign"
        title={title}
        detail={routeName ?? 'No route is given'}
        value={!!routeName}
        onChange={(on) => (on && !inUse ? pick() : onChange(on && inUse ? inUse : null))}
      />
      {routeName ? <Button tone="plain" label="Choose another route" onPress={pick} /> : null}
      {picking && <RoutePicker onPick={onChange} onClose={() => setPicking(false)} />}
    </Card>
  );
}
