import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useNow } from '../../hooks/useNow';
import { useFeature, useSession } from '../../hooks/useSession';
import { formatTimeOfDay } from '../../utils/timeOfDay';
import { Button } from '../kit/Button';
import { Dialog } from '../kit/Dialog';
import { Row } from '../kit/Layout';
import { useDialogAtStop } from '../live/useDialogAtStop';
import { BackByAnswers } from './BackByAnswers';
import { backByTitle } from './wording';

/** It stays until the server has heard the answer, so that the rider sees if it has not. */
function ReminderDialog({ close }: { close: () => void }): ReactElement | null {
  const plan = useFeature('safety', (state) => state.backBy);
  const now = useNow();
  if (!plan) return null;
  return (
    <Dialog title={backByTitle(plan, now)}>
      <BackByAnswers plan={plan} />
      <Button tone="plain" label="Close" onPress={() => close()} />
    </Dialog>
  );
}

export function SafetyOverlay(): null {
  const { backBy, safety, runtime } = useSession();
  const navigation = useNavigation();
  const isReminding = useFeature('safety', (state) => !!state.reminding && !!state.backBy);
  const late = useFeature('safety', (state) => state.overdueRiders.find(({ noticed }) => !noticed));

  useDialogAtStop(
    isReminding && {
      key: 'reminder',
      draw: (close) => <ReminderDialog close={close} />,
      onClosed: backBy.putReminderAside,
    },
  );
  useDialogAtStop(
    late && {
      key: late.userId + late.overdueAt,
      draw: (close) => (
        <Dialog
          title={`${late.name} is overdue`}
          message={`They meant to be back by ${formatTimeOfDay(late.dueAt, runtime.now())}, and have not checked in.`}
        >
          <Row gap="sm">
            <Button grow tone="secondary" label="Not now" onPress={() => close()} />
            <Button grow label="Show" onPress={() => close(true)} />
          </Row>
        </Dialog>
      ),
      onClosed(accepted) {
        safety.noticeOverdue(late.userId);
        if (accepted) navigation.navigate('OverdueRider', { userId: late.userId });
      },
    },
  );
  return null;
}
