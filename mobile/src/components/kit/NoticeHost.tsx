import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { motion, radius, sizes, space, surfaces } from '../../config/theme';
import { useNoticeStore, type Notice } from '../../stores/noticeStore';
import { Banner } from './Banner';

function renderNotice({
  props: { text, tone, action },
  isVisible,
  hide,
}: ToastConfigParams<Notice>): ReactElement | null {
  if (!isVisible) return null;
  const onPress = (): void => {
    hide();
    action?.onPress();
  };
  return (
    <View style={styles.notice}>
      <Banner text={text} tone={tone} action={action && { label: action.label, onPress }} />
    </View>
  );
}

export function NoticeHost(): ReactElement {
  const { top } = useSafeAreaInsets();
  useEffect(
    () =>
      useNoticeStore.subscribe(({ latest }) =>
        Toast.show({
          props: latest,
          visibilityTime: latest?.action ? motion.undoMs : motion.noticeMs,
        }),
      ),
    [],
  );
  // Below the header, so that Back and the title's actions stay in reach.
  return (
    <Toast
      type="notice"
      config={{ notice: renderNotice }}
      topOffset={top + sizes.control + space.gutter}
    />
  );
}

const styles = StyleSheet.create({
  notice: {
    ...surfaces.floating,
    borderRadius: radius.field,
    alignSelf: 'stretch',
    marginHorizontal: space.gutter,
  },
});
