import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { motion, opacity } from '../../config/theme';
import { phone } from '../../platform/phone';
import { useOverlayStore } from '../../hooks/useOverlays';

const SpringingPressable = Animated.createAnimatedComponent(Pressable);

interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress' | 'onPressIn' | 'onPressOut'
> {
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Under the touch lock it takes a hold, since rain makes taps of its own. */
export function Touchable({ label, onPress, style, ...props }: TouchableProps): ReactElement {
  const scale = useSharedValue(1);
  const pressed = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const locked = useOverlayStore((state) => state.locked);
  const press = (): void => {
    phone().signals.haptic('tap');
    onPress();
  };
  return (
    <SpringingPressable
      role="button"
      aria-label={label}
      onPressIn={() => scale.set(withSpring(motion.pressedScale, motion.spring))}
      onPressOut={() => scale.set(withSpring(1, motion.spring))}
      {...(locked
        ? { onLongPress: press, delayLongPress: 2 * motion.longPressMs }
        : { onPress: press })}
      style={[style, props.disabled && styles.disabled, pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ disabled: { opacity: opacity.disabled } });
