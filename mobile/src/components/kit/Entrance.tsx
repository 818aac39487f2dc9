import { MotiView } from 'moti';
import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { motion } from '../../config/theme';

interface EntranceProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const ARRIVED = { opacity: 1, translateY: 0 };

/** Fades and slides its content in. */
export function Entrance(props: EntranceProps): ReactElement {
  const from = useReducedMotion() ? ARRIVED : { opacity: 0, translateY: motion.enterOffset };
  return (
    <MotiView
      from={from}
      animate={ARRIVED}
      transition={{ type: 'timing', duration: motion.enterMs }}
      {...props}
    />
  );
}
