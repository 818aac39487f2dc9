import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { ask } from '../components/kit/prompts';

const askToDiscard = (): Promise<boolean> =>
  ask({
    title: 'Discard your changes?',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    danger: true,
  });

/** Asks before a changed form is left. Call what it returns once the form is saved. */
export function useDiscardGuard(changed: boolean): () => void {
  const navigation = useNavigation();
  const saved = useRef(false);
  usePreventRemove(changed, async ({ data }) => {
    if (saved.current || (await askToDiscard())) navigation.dispatch(data.action);
  });
  return () => {
    saved.current = true;
  };
}
