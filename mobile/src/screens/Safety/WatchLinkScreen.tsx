import { useState, type ReactElement } from 'react';
import type { Route } from '@dustline/core/schemas/route';
import { WATCH_HOURS } from '@dustline/core/schemas/watch';
import { ActionButton } from '../../components/kit/ActionButton';
import { AppText } from '../../components/kit/AppText';
import { Chips } from '../../components/kit/Chips';
import { Labelled } from '../../components/kit/Labelled';
import { Column } from '../../components/kit/Layout';
import { Screen } from '../../components/kit/Screen';
import { useAction } from '../../hooks/useAction';
import { useWatchLinks } from '../../hooks/useSafety';
import { useFeature, useSession } from '../../hooks/useSession';
import { NotLoaded } from './NotLoaded';
import { OpenLink } from './OpenLink';
import { RouteChoice } from './RouteChoice';
import { useScopeChoice } from './useScopeChoice';

const TITLE = 'Follow me';

const LIFETIMES = [
  { value: WATCH_HOURS.usual, label: '1 day' },
  { value: 3 * 24, label: '3 days' },
  { value: 7 * 24, label: '1 week' },
  { value: WATCH_HOURS.longest, label: '2 weeks' },
];

function NewLink(): ReactElement {
  const { safety, sharing } = useSession();
  const { scope, picker } = useScopeChoice();
  const [hours, setHours] = useState(WATCH_HOURS.usual);
  const [route, setRoute] = useState<Route | null>(null);
  const create = useAction(async () => {
    const { scopeId } = await safety.openLink({ scopeId: scope?.id, hours, route });
    sharing.startSharing(scopeId);
  });
  return (
    <Screen title={TITLE} footer={<ActionButton icon="link" label="Create link" action={create} />}>
      <Column gap="gutter">
        <AppText color="secondary">
          Whoever has the link sees your latest position, your battery, your “Back by” time and any
          SOS, and no other rider. They need no app or account.
        </AppText>
        <Labelled label="It works for">
          <Chips label="It works for" options={LIFETIMES} value={hours} onChange={setHours} />
        </Labelled>
        {picker}
        <RouteChoice title="Show my route" routeName={route?.name} onChange={setRoute} />
        <AppText color="quiet">
          This turns on sharing with {scope?.name ?? 'a group of your own'}. Stop, on the map, hides
          you from the link too.
        </AppText>
      </Column>
    </Screen>
  );
}

export function WatchLinkScreen(): ReactElement {
  const links = useWatchLinks();
  const loaded = useFeature('safety', (state) => state.loaded);
  if (loaded && links.length === 0) return <NewLink />;
  return (
    <Screen title={TITLE}>
      {!loaded && <NotLoaded />}
      {links.map((link) => (
        <OpenLink key={link.token} link={link} />
      ))}
    </Screen>
  );
}
