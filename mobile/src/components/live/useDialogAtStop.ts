import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { isRiding } from '@dustline/core/live/standstill';
import { useNow } from '../../hooks/useNow';
import { useFeature, useSession } from '../../hooks/useSession';

interface Question {
  /** Another key makes it another question. */
  key: string;
  draw(close: (accepted?: true) => void): ReactElement;
  onClosed(accepted: boolean): void;
}

/** Asks wherever the rider is in the app, but never while they ride: it waits for their next stop. */
export function useDialogAtStop(question: Question | false | undefined): void {
  const { dialogs, position } = useSession();
  const now = useNow();
  const moving = useFeature('position', () => isRiding(position.ownSighting(), now));
  const ask = useEffectEvent(() => {
    if (!question) return undefined;
    let withdraw: (() => void) | undefined;
    void dialogs
      .showDialog<true | 'withdrawn'>((close) => {
        withdraw = () => close('withdrawn');
        return question.draw(close);
      })
      .then((answer) => answer !== 'withdrawn' && question.onClosed(!!answer));
    return withdraw;
  });
  const key = question && !moving && question.key;
  useEffect(() => (key ? ask() : undefined), [key]);
}
