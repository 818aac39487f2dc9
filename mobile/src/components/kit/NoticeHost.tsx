import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useStore } from 'zustand';
import { motion, radius, space, surfaces } from '../../config/theme';
import { useApp } from '../../hooks/useApp';
import { useHeight } from '../../hooks/useHeight';
import { useOverlayStore } from '../../hooks/useOverlays';
import type { Notice, UndoOffer } from '../../stores/noticeStore';
import { useAppFrame } from './AppFrame';
import { TightText } from './AppText';
import { Banner } from './Banner';
import { Column } from './Layout';
import { useNoticePlaceStore } from './useNoticePlace';

/** Earlier offers wait their turn, so that a run of deletions does not cover the list. */
const UNDOS_AT_ONCE = 3;

interface Stacking {
  /** It stands on another. */
  stacked: boolean;
}

/** The room that a notice must leave on its right, should it reach as high as the SOS button. */
function useRoomForSos(height: number): number {
  const screen = useAppFrame();
  const sos = useOverlayStore((state) => state.sosFrame);
  const { bottom, left = 0 } = useNoticePlaceStore();
  const foot = screen.height - bottom;
  const isLevel = sos && sos.x > left && foot > sos.y && foot - height < sos.y + sos.height;
  return isLevel ? screen.width - sos.x + space.sm : 0;
}

function NoticeCard({ stacked, ...notice }: Notice & Stacking): ReactElement {
  const { left = space.gutter, right = space.gutter, minHeight } = useNoticePlaceStore();
  const [height, measure] = useHeight();
  const marginRight = Math.max(right, useRoomForSos(stacked ? Infinity : height));
  return (
    <View onLayout={measure} style={[styles.notice, { marginLeft: left, marginRight }]}>
      <TightText>
        <Banner minHeight={minHeight} {...notice} />
      </TightText>
    </View>
  );
}

function UndoCard({ id, text, undo, stacked }: UndoOffer & Stacking): ReactElement {
  const { withdrawUndo } = useApp().notices;
  useEffect(() => {
    const timer = setTimeout(() => withdrawUndo(id), motion.undoMs);
    return () => clearTimeout(timer);
  }, [id, withdrawUndo]);
  const onPress = (): void => {
    withdrawUndo(id);
    undo();
  };
  return <NoticeCard stacked={stacked} text={text} action={{ label: 'Undo', onPress }} />;
}

function ToastCard({ action, ...notice }: Notice): ReactElement {
  const stacked = useStore(useApp().notices.store, ({ offers }) => offers.length > 0);
  const onPress = (): void => {
    Toast.hide();
    action?.onPress();
  };
  return <NoticeCard {...notice} stacked={stacked} action={action && { ...action, onPress }} />;
}

const CONFIG: ToastConfig = {
  notice: ({ isVisible, props }) => isVisible && <ToastCard {...props} />,
};

export function NoticeHost(): ReactElement {
  const bottom = useNoticePlaceStore((place) => place.bottom);
  const { notices, dialogs } = useApp();
  const offers = useStore(notices.store, (state) => state.offers);
  // They wait for a dialog too, whose buttons they would cover.
  const underDialog = useStore(dialogs.store).dialogs.length > 0;
  useEffect(
    () =>
      notices.store.subscribe(({ latest }, before) => {
        if (latest === before.latest) return;
        if (!latest) return Toast.hide();
        Toast.show({
          props: latest,
          visibilityTime: latest.action ? motion.undoMs : motion.noticeMs,
        });
      }),
    [notices],
  );
  // The library fixes its offset as a toast appears, and a notice may outlast its screen.
  return (
    <Column gap="sm" style={[StyleSheet.absoluteFill, { bottom }]}>
      <Column grow>
        <Toast
          type="notice"
          config={CONFIG}
          position="bottom"
          bottomOffset={0}
          keyboardOffset={0}
        />
      </Column>
      {!underDialog &&
        offers
          .slice(-UNDOS_AT_ONCE)
          .map((offer) => <UndoCard key={offer.id} {...offer} stacked={offer !== offers.at(-1)} />)}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { ...surfaces.floating, borderRadius: radius.field, alignSelf: 'stretch' },
});
