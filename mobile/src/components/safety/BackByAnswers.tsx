import type { ReactElement } from 'react';
import { describeHearing, isUnheard, type BackByPlan } from '@dustline/core/live/backBy';
import { useNow } from '../../hooks/useNow';
import { useSession } from '../../hooks/useSession';
import { REMINDER_BUTTONS } from '../../platform/safety';
import { formatTimeOfDay } from '../../utils/timeOfDay';
import { Banner } from '../kit/Banner';
import { Button } from '../kit/Button';
import { Column, Row } from '../kit/Layout';

/** The two things to do about a "Back by", and whether the server has heard. */
export function BackByAnswers({ plan }: { plan: BackByPlan }): ReactElement {
  const { checkIn, extend } = useSession().backBy;
  const now = useNow();
  return (
    <Column gap="sm">
      {!plan.checkedIn && (
        <Row gap="sm">
          <Button grow label={REMINDER_BUTTONS['check-in']} onPress={checkIn} />
          <Button tone="secondary" grow label={REMINDER_BUTTONS.extend} onPress={extend} />
        </Row>
      )}
      <Banner
        tone={isUnheard(plan) || now >= plan.dueAt || plan.heard?.overdue ? 'warning' : 'success'}
        text={describeHearing(plan, now, (moment) => formatTimeOfDay(moment, now))}
      />
    </Column>
  );
}
