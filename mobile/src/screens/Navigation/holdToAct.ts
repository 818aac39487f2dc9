import type { PressableProps } from 'react-native';
import { motion } from '../../config/theme';
import type { Session } from '../../hooks/useSession';

type HoldProps = Pick<
  PressableProps,
  'onLongPress' | 'delayLongPress' | 'accessibilityActions' | 'onAccessibilityAction'
>;

/** Makes a button take a hold, since rain and gloves make taps of their own. */
export function holdToAct(session: Session, act: () => unknown): HoldProps {
  const held = (): void => {
    session.phone.signals.haptic('success');
    act();
  };
  return {
    onLongPress: held,
    delayLongPress: 2 * motion.longPressMs,
    accessibilityActions: [{ name: 'activate' }],
    onAccessibilityAction: held,
  };
}
