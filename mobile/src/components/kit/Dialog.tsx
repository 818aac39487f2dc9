import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { colors, radius, sizes, space } from '../../config/theme';
import { useApp } from '../../hooks/useApp';
import { useBackButton } from '../../hooks/useBackButton';
import { useHeight } from '../../hooks/useHeight';
import { useOpenOverlay, useOverlayStore } from '../../hooks/useOverlays';
import { useAppFrame } from './AppFrame';
import { AppText } from './AppText';
import { Entrance } from './Entrance';
import { Card } from './Layout';
import { ButtonsOff } from './Touchable';

interface DialogProps {
  title: string;
  message?: string;
  /** A deed is under way that cannot be called back, so neither Cancel nor Back may pretend to. */
  busy?: boolean;
  children: ReactNode;
}

/** The height that a dialog has, and whether the next turn or landscape leaves it little. */
const Room = createContext({ height: 0, isCramped: false });

/** The frame of whatever is passed to `showDialog`. */
export function Dialog({ title, message, busy = false, children }: DialogProps): ReactElement {
  useBackButton(busy ? () => {} : undefined);
  const { height, isCramped } = use(Room);
  const [padding, gap] = isCramped ? [space.md, space.sm] : [space.gutter, space.lg];
  // The words scroll before they push what answers them out of sight.
  const maxHeight = height
    ? Math.max(2 * sizes.control, height - 2 * padding - gap - sizes.control - space.hair)
    : undefined;
  return (
    <Card role="dialog" aria-modal aria-label={title} style={[styles.card, { padding, gap }]}>
      <ScrollView
        tabIndex={0}
        nestedScrollEnabled
        style={{ maxHeight }}
        contentContainerStyle={{ gap }}
      >
        <AppText role="heading" variant={isCramped ? 'section' : 'heading'} tight>
          {title}
        </AppText>
        {message ? (
          <AppText variant="ride" color="secondary" tight={isCramped}>
            {message}
          </AppText>
        ) : null}
      </ScrollView>
      <ButtonsOff value={busy}>{children}</ButtonsOff>
    </Card>
  );
}

/** Keeps to the roomiest side of the screen's SOS button, which stays where it is. */
function useRoomBesideSos(): ViewStyle {
  const { width, height } = useAppFrame();
  const { top, sosFrame: sos } = useOverlayStore();
  if (!sos) return {};
  const sosBottom = sos.y + sos.height;
  const [above, below] = [sos.y - top, height - sosBottom];
  if (width > height || Math.max(above, below) < sizes.shortDialog)
    return { marginRight: width - sos.x };
  return above >= below ? { maxHeight: above } : { marginTop: sosBottom - top };
}

/** Holds a dialog over the screen. It covers neither SOS nor the next turn. */
export function DialogLayer({
  hidden,
  children,
}: {
  hidden?: boolean;
  children: ReactNode;
}): ReactElement {
  useOpenOverlay('dialogs');
  const { top, left, sosFrame } = useOverlayStore();
  const room = useRoomBesideSos();
  const [height, measure] = useHeight();
  const frame = useAppFrame();
  const isCramped = top > 0 || frame.width > frame.height;
  const edges = {
    paddingHorizontal: isCramped ? space.sm : space.gutter,
    paddingTop: isCramped ? space.sm : sizes.control,
    paddingBottom: sosFrame && !room.marginTop ? space.sm : sizes.control,
  };
  const inner = height && height - edges.paddingTop - space.sm;
  return (
    <KeyboardAvoidingView behavior="padding" aria-hidden={hidden} style={StyleSheet.absoluteFill}>
      <View style={[styles.scrim, { marginTop: top, marginLeft: left }]}>
        <ScrollView
          style={room}
          onLayout={measure}
          contentContainerStyle={[styles.centre, edges]}
          keyboardShouldPersistTaps="handled"
        >
          <Entrance style={styles.frame}>
            <Room value={{ height: inner, isCramped }}>{children}</Room>
          </Entrance>
        </ScrollView>
      </View>
    </KeyboardAvoidingView>
  );
}

export function DialogHost(): ReactElement[] {
  const { dialogs } = useStore(useApp().dialogs.store);
  useBackButton(dialogs.at(-1)?.dismiss);
  return dialogs.map(({ id, view }, position) => (
    <DialogLayer key={id} hidden={position < dialogs.length - 1}>
      {view}
    </DialogLayer>
  ));
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  centre: {
    flexGrow: 1,
    justifyContent: 'center',
    alignItems: 'center',
  },
  frame: { width: '100%', maxWidth: sizes.dialog },
  card: { borderRadius: radius.panel },
});
