import type { ReactElement } from 'react';
import { Screen } from '../../components/kit/Screen';
import type { Loaded } from '../../hooks/useLoaded';
import { Awaited } from '../Riders/shared/states';

/** Stands in for a screen until the routes that it works on are read. */
export function AwaitedSource({
  title,
  ...loaded
}: Loaded<unknown> & { title: string }): ReactElement {
  return (
    <Screen title={title}>
      <Awaited {...loaded} />
    </Screen>
  );
}
