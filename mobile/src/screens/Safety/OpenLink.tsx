import type { ReactElement } from 'react';
import { WATCH_HOURS } from '@dustline/core/schemas/watch';
import { HOUR_MS } from '@dustline/core/time';
import { AppText } from '../../components/kit/AppText';
import { Banner } from '../../components/kit/Banner';
import { Button } from '../../components/kit/Button';
import { Column } from '../../components/kit/Layout';
import { ask } from '../../components/kit/prompts';
import { SharingSwitch } from '../../components/live/SharingSwitch';
import { LocationBanner } from '../../components/map/LocationBanner';
import { CopyOrShare, ShareBox } from '../../components/riders/ShareBox';
import { useAction } from '../../hooks/useAction';
import { useNow } from '../../hooks/useNow';
import { useScope } from '../../hooks/useScopes';
import { useSession } from '../../hooks/useSession';
import type { HeldLink } from '../../stores/safetyStore';
import { formatTimeOfDay } from '../../utils/timeOfDay';
import { RouteChoice } from './RouteChoice';

export function OpenLink({ link }: { link: HeldLink }): ReactElement {
  const session = useSession();
  const { openLink, revokeLink, urlOf } = session.safety;
  const { scopeId, expiresAt, routeName } = link;
  const now = useNow();
  const scope = useScope(scopeId);
  const url = urlOf(link);
  const change = useAction(openLink);
  const longerHours = (expiresAt - now) / HOUR_MS + WATCH_HOURS.usual;
  const revoke = (): Promise<boolean> =>
    ask(session, {
      title: 'Revoke this link?',
      message:
        'It stops working at once, for everyone who has it. Your sharing switch stays as it is.',
      confirmLabel: 'Revoke',
      danger: true,
      onConfirm: () => revokeLink(scopeId),
    });
  return (
    <Column>
      <ShareBox label={`Works until ${formatTimeOfDay(expiresAt, now)}`}>
        <AppText variant="row" color="highlight" centred selectable>
          {url}
        </AppText>
      </ShareBox>
      <CopyOrShare copied={url} shared={`Follow my ride on Dustline: ${url}`} />
      <LocationBanner />
      {scope && (
        <>
          <AppText color="secondary">It shows what you share with {scope.name}.</AppText>
          <SharingSwitch scope={scope} />
        </>
      )}
      <RouteChoice
        title="Show my route"
        routeName={routeName}
        onChange={(route) => change.run({ scopeId, route })}
      />
      {change.error && <Banner tone="error" text={change.error} />}
      {longerHours <= WATCH_HOURS.longest && (
        <Button
          tone="secondary"
          icon="add"
          label="Add a day"
          busy={change.busy}
          onPress={() => change.run({ scopeId, hours: longerHours })}
        />
      )}
      <Button tone="plainDanger" label="Revoke link" onPress={revoke} />
    </Column>
  );
}
