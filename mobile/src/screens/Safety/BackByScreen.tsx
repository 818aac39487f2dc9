import { useState, type ReactElement } from 'react';
import { formatDuration } from '@dustline/core/text/units';
import { SECOND_MS } from '@dustline/core/time';
import { SessionBanner } from '../../components/account/SessionBanner';
import { AppText } from '../../components/kit/AppText';
import { Banner } from '../../components/kit/Banner';
import { Button } from '../../components/kit/Button';
import { Card } from '../../components/kit/Layout';
import { ListRow } from '../../components/kit/ListRow';
import { Screen } from '../../components/kit/Screen';
import { LocationBanner } from '../../components/map/LocationBanner';
import { BackByAnswers } from '../../components/safety/BackByAnswers';
import { backByTitle } from '../../components/safety/wording';
import { useNow } from '../../hooks/useNow';
import { useScope, useSharedScopes } from '../../hooks/useScopes';
import { useFeature, useSession } from '../../hooks/useSession';
import { BackByForm } from './BackByForm';
import { WhoIsTold } from './WhoIsTold';

export function BackByScreen(): ReactElement {
  const { shareAgain } = useSession().backBy;
  const plan = useFeature('safety', (state) => state.backBy);
  const scope = useScope(plan?.scopeId ?? '');
  const isSharing = useSharedScopes().length > 0;
  const now = useNow();
  const [changing, setChanging] = useState(false);
  const openPlan = plan?.checkedIn ? undefined : plan;
  if (!plan || changing) return <BackByForm plan={openPlan} onDone={() => setChanging(false)} />;

  const gap = formatDuration(Math.abs(plan.dueAt - now) / SECOND_MS);
  return (
    <Screen title="Back by">
      <SessionBanner />
      <Card>
        <AppText variant="title">{backByTitle(plan, now)}</AppText>
        {openPlan && (
          <AppText color="secondary">{now < plan.dueAt ? `${gap} to go` : `${gap} late`}</AppText>
        )}
        <BackByAnswers plan={plan} />
      </Card>
      {openPlan && (
        <>
          {!isSharing && !plan.wantsOwnGroup && (
            <Banner
              tone="warning"
              text="Sharing is off, so the alarm could not say where you are."
              action={{ label: 'Share', onPress: shareAgain }}
            />
          )}
          <LocationBanner />
          <WhoIsTold scope={scope} />
          {plan.routeName ? (
            <ListRow icon="trail-sign" title="Planned route" detail={plan.routeName} />
          ) : null}
        </>
      )}
      <Button
        tone="plain"
        label={openPlan ? 'Change time or route' : 'Set a new time'}
        onPress={() => setChanging(true)}
      />
    </Screen>
  );
}
