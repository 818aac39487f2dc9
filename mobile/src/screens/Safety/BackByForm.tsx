import { useEffect, useState, type ReactElement } from 'react';
import type { BackByPlan } from '@dustline/core/live/backBy';
import type { Route } from '@dustline/core/schemas/route';
import { formatDuration } from '@dustline/core/text/units';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@dustline/core/time';
import { AppText } from '../../components/kit/AppText';
import { Banner } from '../../components/kit/Banner';
import { Button } from '../../components/kit/Button';
import { Chips } from '../../components/kit/Chips';
import { Labelled } from '../../components/kit/Labelled';
import { Column, Row } from '../../components/kit/Layout';
import { Screen } from '../../components/kit/Screen';
import { useAction } from '../../hooks/useAction';
import { useNow } from '../../hooks/useNow';
import { useSession } from '../../hooks/useSession';
import { formatTimeOfDay } from '../../utils/timeOfDay';
import { RouteChoice, useRouteInUse } from './RouteChoice';
import { useScopeChoice } from './useScopeChoice';
import { WhoIsTold } from './WhoIsTold';

const STEP_MS = 15 * MINUTE_MS;
const USUAL_HOURS = 4;
const WAITS = [1, 2, USUAL_HOURS, 6, 10].map((value) => ({ value, label: `${value} h` }));

interface BackByFormProps {
  /** The one that is being changed. */
  plan?: BackByPlan;
  onDone: () => void;
}

export function BackByForm({ plan, onDone }: BackByFormProps): ReactElement {
  const { backBy, safety, phone } = useSession();
  const now = useNow();
  const inHours = (hours: number): number => Math.ceil((now + hours * HOUR_MS) / STEP_MS) * STEP_MS;
  const [dueAt, setDueAt] = useState(plan && plan.dueAt > now ? plan.dueAt : inHours(USUAL_HOURS));
  const { scope, picker } = useScopeChoice(plan?.scopeId);
  const inUse = useRouteInUse();
  const [route, setRoute] = useState<Route | null | undefined>(plan ? undefined : (inUse ?? null));
  useEffect(() => {
    if (route) void safety.thinRoute(route);
  }, [safety, route]);
  const set = useAction(async () => {
    backBy.setBackBy({ dueAt, scopeId: scope?.id, route });
    onDone();
  });
  const choose = (moment: number): void => {
    set.clearError();
    setDueAt(moment);
  };
  return (
    <Screen
      title="Back by"
      footer={
        <Column gap="sm">
          {set.error && <Banner tone="error" text={set.error} />}
          <Row gap="sm">
            {plan && <Button tone="secondary" label="Cancel" onPress={onDone} />}
            <Button grow label={`Set ${formatTimeOfDay(dueAt, now)}`} onPress={set.run} />
          </Row>
        </Column>
      }
    >
      <Column gap="gutter">
        <Labelled
          label={
            dueAt > now ? `In ${formatDuration((dueAt - now) / SECOND_MS)}` : 'That time has passed'
          }
        >
          <phone.DateTimeInput
            label="Back by"
            value={new Date(dueAt)}
            onChange={(date) => choose(date.getTime())}
            renderOpener={(opener) => <Button grow tone="secondary" {...opener} />}
          />
          <Chips
            label="Hours from now"
            options={WAITS}
            value={WAITS.find(({ value }) => inHours(value) === dueAt)?.value}
            onChange={(hours) => choose(inHours(hours))}
          />
        </Labelled>
        {picker}
        <RouteChoice
          title="Give my planned route"
          routeName={route === undefined ? plan?.routeName : route?.name}
          onChange={setRoute}
        />
        <WhoIsTold scope={scope} />
        <AppText color="quiet">
          This turns on sharing with {scope?.name ?? 'a group of your own'}. Your phone reminds you
          beforehand.
        </AppText>
      </Column>
    </Screen>
  );
}
