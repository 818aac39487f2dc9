import {
  BottomSheetBackdrop,
  BottomSheetFooter,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import {
  use,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  type ComponentProps,
  useState,
  type FC,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore, useStore } from 'zustand';
import { colors, motion, opacity, radius, sizes, space } from '../../config/theme';
import { useBackButton } from '../../hooks/useBackButton';
import { useOpenOverlay, useOverlayStore } from '../../hooks/useOverlays';
import { SOS_SIZE, SosHoldButton } from '../live/sos/SosHoldButton';
import { AppText } from './AppText';
import { Button } from './Button';
import { Column, Row } from './Layout';
import { RoundButton } from './RoundButton';

type SheetAction = Pick<
  ComponentProps<typeof Button>,
  'label' | 'icon' | 'busy' | 'disabled' | 'onPress'
>;

interface SheetProps {
  title: string;
  count?: number;
  /** A fixed height such as '70%', for content that changes size. Otherwise it fits. */
  height?: `${number}%`;
  /** The main button, which stays in view under content that scrolls. */
  action?: SheetAction;
  onClose: () => void;
  /** Drawn through a portal, so a text field must keep its state in a child component. */
  children: ReactNode;
}

const SOS_ROOM = SOS_SIZE + space.sm;

/** Where a sheet's room begins. It always allows for SOS, since a change would shift an open sheet. */
function useTopInset(): number {
  const top = useOverlayStore((state) => state.top);
  return Math.max(top, useSafeAreaInsets().top) + SOS_ROOM + space.xs;
}

/** It leaves the next turn undimmed, and carries a map's SOS button on the sheet's top edge. */
function Backdrop({
  style,
  topInset,
  ...props
}: BottomSheetBackdropProps & { topInset: number }): ReactElement {
  const { top, left, sosFrame, sheets, dialogs, sosPages } = useOverlayStore();
  const { animatedPosition } = props;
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

/** One component for as long as it looks the same, since a new one would drop a press under way. */
function useFooter(action?: SheetAction): FC<BottomSheetFooterProps> | undefined {
  const latest = useRef(action);
  useEffect(() => {
    latest.current = action;
  });
  const { label, icon, busy, disabled } = action ?? {};
  const paddingBottom = useSafeAreaInsets().bottom + space.md;
  return useMemo(() => {
    if (!label) return undefined;
    return function Footer(props) {
      return (
        <BottomSheetFooter {...props}>
          <View style={[styles.footer, { paddingBottom }]}>
            <Button
              {...{ label, icon, busy, disabled }}
              onPress={() => latest.current?.onPress()}
            />
          </View>
        </BottomSheetFooter>
      );
    };
  }, [label, icon, busy, disabled, paddingBottom]);
}

/** The library never removes a sheet that was closed before it settled, so this empties it. */
function useContainer(): FC<PropsWithChildren> {
  const [gone] = useState(() => createStore(() => false));
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => {
    clearTimeout(timer.current);
    return () => {
      timer.current = setTimeout(() => gone.setState(true), motion.sheetExitMs);
    };
  }, [gone]);
  return useMemo(
    () =>
      function Container({ children }) {
        return !useStore(gone) && children;
      },
    [gone],
  );
}

/** Open for as long as it is mounted. */
export function Sheet(props: SheetProps): ReactElement {
  const wanted = useTopInset();
  const [topInset, setTopInset] = useState(wanted);
  // The cockpit gains and loses a line in mid-ride, which must not reopen a sheet under a thumb.
  if (Math.abs(wanted - topInset) > SOS_ROOM) setTopInset(wanted);
  // The library keeps its old place when its room changes, as on turning the phone.
  return <PlacedSheet key={topInset} topInset={topInset} {...props} />;
}

function PlacedSheet({
  title,
  count,
  height,
  action,
  onClose,
  children,
  topInset,
}: SheetProps & { topInset: number }): ReactElement {
  const sheet = useRef<BottomSheetModal>(null);
  const insets = useSafeAreaInsets();
  useEffect(() => sheet.current?.present(), []);
  useBackButton(onClose);
  // It lies above every screen, so it would hide the one that a button inside it opens.
  const screen = use(NavigationContext);
  useEffect(() => screen?.addListener('blur', () => onClose()), [screen, onClose]);
  useOpenOverlay('sheets');
  const left = useOverlayStore((state) => state.left);
  const backdrop = useCallback(
    (props: BottomSheetBackdropProps) => <Backdrop {...props} topInset={topInset} />,
    [topInset],
  );
  const footer = useFooter(action);
  const container = useContainer();
  const edges = {
    paddingRight: insets.right + space.gutter,
    paddingBottom: insets.bottom + space.gutter + (action ? sizes.control + space.xs : 0),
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
      containerComponent={container}
      backdropComponent={backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      footerComponent={footer}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Column role="dialog" aria-label={title} style={edges}>
          <Row>
            <AppText
              role="heading"
              variant="heading"
              numberOfLines={left ? 1 : undefined}
              style={styles.title}
            >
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
  footer: { paddingHorizontal: space.gutter, paddingTop: space.sm, backgroundColor: colors.ink },
});
