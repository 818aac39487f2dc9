import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { colors, radius, sizes, space } from '../../config/theme';
import { useApp } from '../../hooks/useApp';
import { useBackButton } from '../../hooks/useBackButton';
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

/** The frame of whatever is passed to `showDialog`. */
export function Dialog({ title, message, busy = false, children }: DialogProps): ReactElement {
  useBackButton(busy ? () => {} : undefined);
  return (
    <Card role="dialog" aria-modal aria-label={title} gap="lg" style={styles.card}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {message ? (
        <AppText variant="ride" color="secondary">
          {message}
        </AppText>
      ) : null}
      <ButtonsOff value={busy}>{children}</ButtonsOff>
    </Card>
  );
}

/** Keeps to the roomiest side of the screen's SOS button, which stays where it is. */
function useRoomBesideSos(): ViewStyle {
  const { width, height } = useAppFrame();
  const { top, sosFrame: sos } = useOverlayStore();
  if (!sos) return {};
  if (width > height) return { marginRight: width - sos.x };
  const sosBottom = sos.y + sos.height;
  return sos.y - top >= height - sosBottom
    ? { maxHeight: sos.y - top }
    : { marginTop: sosBottom - top };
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
  const edges = {
    paddingTop: top || left ? space.sm : sizes.control,
    paddingBottom: sosFrame && !room.marginTop ? space.sm : sizes.control,
  };
  return (
    <KeyboardAvoidingView behavior="padding" aria-hidden={hidden} style={StyleSheet.absoluteFill}>
      <View style={[styles.scrim, { marginTop: top, marginLeft: left }]}>
        <ScrollView
          style={room}
          contentContainerStyle={[styles.centre, edges]}
          keyboardShouldPersistTaps="handled"
        >
          <Entrance style={styles.frame}>{children}</Entrance>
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
    paddingHorizontal: space.gutter,
  },
  frame: { width: '100%', maxWidth: sizes.dialog },
  card: { padding: space.gutter, borderRadius: radius.panel },
});
