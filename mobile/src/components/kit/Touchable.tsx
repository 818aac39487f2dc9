import { createContext, use, type ReactElement, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { motion, opacity } from '../../config/theme';
import { usePhone } from '../../hooks/useApp';
import { useOverlayStore } from '../../hooks/useOverlays';
import { guardAgainstSecondTap } from './DoubleTapGuard';

/** Turns off every button inside it. */
export const ButtonsOff = createContext(false);

const SpringingPressable = Animated.createAnimatedComponent(Pressable);

interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress' | 'onPressIn' | 'onPressOut'
> {
  label: string;
  onPress: () => void;
  /** Meant to be tapped several times running, like Undo. Others count a double tap as one. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Under the touch lock it takes a hold, since rain makes taps of its own. */
export function Touchable({
  label,
  onPress,
  repeats,
  style,
  ...props
}: TouchableProps): ReactElement {
  const phone = usePhone();
  const scale = useSharedValue(1);
  const pressed = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const locked = useOverlayStore((state) => state.locked);
  const disabled = use(ButtonsOff) || props.disabled;
  const press = (event: GestureResponderEvent): void => {
    if (!repeats) guardAgainstSecondTap(event);
    phone.signals.haptic('tap');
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
      style={[style, disabled && styles.disabled, pressed]}
      {...props}
      disabled={disabled}
    />
  );
}

const styles = StyleSheet.create({ disabled: { opacity: opacity.disabled } });
