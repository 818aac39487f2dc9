import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useSession, type Session } from '../../hooks/useSession';
import { ask } from './prompts';

const askToDiscard = (session: Session): Promise<boolean> =>
  ask(session, {
    title: 'Discard your changes?',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    danger: true,
  });

/** Asks before a changed form is left. Pass the form's save through what it returns. */
export function useDiscardGuard(
  changed: boolean,
): <Result>(save: Promise<Result>) => Promise<Result> {
  const session = useSession();
  const navigation = useNavigation();
  const stage = useRef<'editing' | 'saving' | 'saved'>('editing');
  usePreventRemove(changed, async ({ data }) => {
    // A save under way cannot be called back, so Discard would be untrue.
    if (stage.current === 'saving') session.notices.showNotice('Still saving. One moment.');
    else if (stage.current === 'saved' || (await askToDiscard(session)))
      navigation.dispatch(data.action);
  });
  return async (save) => {
    stage.current = 'saving';
    try {
      const result = await save;
      stage.current = 'saved';
      return result;
    } catch (error) {
      stage.current = 'editing';
      throw error;
    }
  };
}
