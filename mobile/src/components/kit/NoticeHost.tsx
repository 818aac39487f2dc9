import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { motion, radius, space, surfaces } from '../../config/theme';
import { useNoticeStore, type Notice } from '../../stores/noticeStore';
import { TightText } from './AppText';
import { Banner } from './Banner';
import { Column } from './Layout';
import { useNoticePlaceStore } from './useNoticePlace';

function NoticeCard({ text, tone, action }: Notice): ReactElement {
  const { left = space.gutter, right = space.gutter, minHeight } = useNoticePlaceStore();
  const onPress = (): void => {
    Toast.hide();
    action?.onPress();
  };
  return (
    <View style={[styles.notice, { marginLeft: left, marginRight: right }]}>
      <TightText>
        <Banner
          minHeight={minHeight}
          text={text}
          tone={tone}
          action={action && { label: action.label, onPress }}
        />
      </TightText>
    </View>
  );
}

const CONFIG: ToastConfig = {
  notice: ({ isVisible, props }) => isVisible && <NoticeCard {...props} />,
};

export function NoticeHost(): ReactElement {
  const bottom = useNoticePlaceStore((place) => place.bottom);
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
  // The library fixes its offset as a toast appears, and a notice may outlast its screen.
  return (
    <Column style={[StyleSheet.absoluteFill, { bottom }]}>
      <Toast type="notice" config={CONFIG} position="bottom" bottomOffset={0} keyboardOffset={0} />
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { ...surfaces.floating, borderRadius: radius.field, alignSelf: 'stretch' },
});
