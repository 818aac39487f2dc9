import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, opacity, radius, sizes, space } from '../../config/theme';
import { useBackButton } from '../../hooks/useBackButton';
import { useOpenOverlay, useOverlayStore } from '../../hooks/useOverlays';
import { SOS_SIZE, SosHoldButton } from '../live/sos/SosHoldButton';
import { AppText } from './AppText';
import { Column, Row } from './Layout';
import { RoundButton } from './RoundButton';

interface SheetProps {
  title: string;
  count?: number;
  /** A fixed height such as '70%', for content that changes size. Otherwise it fits. */
  height?: `${number}%`;
  onClose: () => void;
  /** Drawn through a portal, so a text field must keep its state in a child component. */
  children: ReactNode;
}

const SOS_ROOM = SOS_SIZE + space.sm;

/** How far down the screen a sheet's room begins. */
function useTopInset(): number {
  const { top, sosFrame } = useOverlayStore();
  return Math.max(top, useSafeAreaInsets().top) + (sosFrame ? SOS_ROOM + space.xs : space.section);
}

/** It leaves the next turn undimmed, and carries a map's SOS button on the sheet's top edge. */
function Backdrop({ style, ...props }: BottomSheetBackdropProps): ReactElement {
  const { top, left, sosFrame, sheets, dialogs, sosPages } = useOverlayStore();
  const { animatedPosition } = props;
  const topInset = useTopInset();
  const restingY = sosFrame?.y ?? 0;
  const lift = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.min(restingY, topInset + animatedPosition.get() - SOS_ROOM) }],
  }));
  return (
    <>
      <BottomSheetBackdrop
        {...props}
        style={[style, { top, left }]}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={opacity.disabled}
      />
      {sheets > 0 && (
        <View
          style={[styles.corner, left ? { width: left, bottom: 0 } : { height: top, right: 0 }]}
        />
      )}
      {sosFrame && (
        <Animated.View style={[styles.corner, styles.sos, { left: sosFrame.x }, lift]}>
          <SosHoldButton hidden={sheets === 0 || dialogs + sosPages > 0} />
        </Animated.View>
      )}
    </>
  );
}

const Background = ({ style }: BottomSheetBackgroundProps): ReactElement => (
  <View style={[style, styles.background]} />
);
const Handle = (): ReactElement => <View style={styles.handle} />;

/** Open for as long as it is mounted. */
export function Sheet({ title, count, height, onClose, children }: SheetProps): ReactElement {
  const sheet = useRef<BottomSheetModal>(null);
  const insets = useSafeAreaInsets();
  useEffect(() => sheet.current?.present(), []);
  useBackButton(onClose);
  // It lies above every screen, so it would hide the one that a button inside it opens.
  const screen = use(NavigationContext);
  useEffect(() => screen?.addListener('blur', () => onClose()), [screen, onClose]);
  useOpenOverlay('sheets');
  const left = useOverlayStore((state) => state.left);
  const topInset = useTopInset();
  const edges = {
    paddingRight: insets.right + space.gutter,
    paddingBottom: insets.bottom + space.gutter,
    paddingLeft: (left ? 0 : insets.left) + space.gutter,
  };
  return (
    <BottomSheetModal
      ref={sheet}
      // An unmounted sheet reports once it has slid away, which must not close its successor.
      onDismiss={() => sheet.current && onClose()}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      snapPoints={height && [height]}
      enableDynamicSizing={!height}
      topInset={topInset}
      style={{ marginLeft: left }}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Column role="dialog" aria-label={title} style={edges}>
          <Row>
            <AppText role="heading" variant="heading" style={styles.title}>
              {title}
              {count !== undefined && (
                <AppText variant="heading" color="highlight">{`  ${count}`}</AppText>
              )}
            </AppText>
            <RoundButton small icon="close" label="Close" onPress={onClose} />
          </Row>
          {children}
        </Column>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: 0, left: 0 },
  sos: { pointerEvents: 'box-none' },
  background: {
    backgroundColor: colors.ink,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderTopWidth: 1,
    borderColor: colors.edge,
  },
  handle: {
    ...sizes.sheetHandle,
    alignSelf: 'center',
    margin: space.md,
    borderRadius: radius.round,
    backgroundColor: colors.handle,
  },
  title: { flex: 1 },
});
