import type { PressableProps } from 'react-native';
import { motion } from '../../config/theme';
import { phone } from '../../platform/phone';

type HoldProps = Pick<
  PressableProps,
  'onLongPress' | 'delayLongPress' | 'accessibilityActions' | 'onAccessibilityAction'
>;

/** Makes a button take a hold, since rain and gloves make taps of their own. */
export function holdToAct(act: () => unknown): HoldProps {
  const held = (): void => {
    phone().signals.haptic('success');
    act();
  };
  return {
    onLongPress: held,
    delayLongPress: 2 * motion.longPressMs,
    accessibilityActions: [{ name: 'activate' }],
    onAccessibilityAction: held,
  };
}
