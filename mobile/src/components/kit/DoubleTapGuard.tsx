import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { create } from 'zustand';
import { motion, sizes } from '../../config/theme';

const useTapStore = create(() => ({ pageX: 0, pageY: 0 }));

/** A press by keyboard or screen reader has no place, and no second tap follows it by accident. */
export function guardAgainstSecondTap({
  nativeEvent: { pageX, pageY },
}: GestureResponderEvent): void {
  if (pageX || pageY) useTapStore.setState({ pageX, pageY });
}

/**
 * Covers the place of a tap for a moment, so that the second half of a double tap cannot press
 * whatever the first half brought there: the next screen's button, a dialog's answer or the map.
 */
export function DoubleTapGuard(): ReactElement {
  const screen = useRef<View>(null);
  const [place, setPlace] = useState<{ left: number; top: number }>();
  useEffect(
    () =>
      useTapStore.subscribe(({ pageX, pageY }) => {
        const corner = screen.current?.getBoundingClientRect();
        setPlace(corner && { left: pageX - corner.x, top: pageY - corner.y });
      }),
    [],
  );
  useEffect(() => {
    const timer = place && setTimeout(() => setPlace(undefined), motion.doubleTapMs);
    return () => clearTimeout(timer);
  }, [place]);
  return (
    <View ref={screen} style={[StyleSheet.absoluteFill, styles.screen]}>
      {place && (
        <View testID="double-tap-guard" collapsable={false} style={[styles.cover, place]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { pointerEvents: 'box-none', overflow: 'hidden' },
  cover: {
    position: 'absolute',
    width: sizes.control,
    height: sizes.control,
    margin: -sizes.control / 2,
  },
});
