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

export function Touchable({ label, onPress, style, ...props }: TouchableProps): ReactElement {
  const scale = useSharedValue(1);
  const pressed = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <SpringingPressable
      role="button"
      aria-label={label}
      onPressIn={() => scale.set(withSpring(motion.pressedScale, motion.spring))}
      onPressOut={() => scale.set(withSpring(1, motion.spring))}
      onPress={() => {
        phone().signals.haptic('tap');
        onPress();
      }}
      style={[style, props.disabled && styles.disabled, pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ disabled: { opacity: opacity.disabled } });
