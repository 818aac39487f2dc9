import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, opacity, radius, sizes, space } from '../../config/theme';
import { useBackButton } from '../../hooks/useBackButton';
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

const Backdrop = (props: BottomSheetBackdropProps): ReactElement => (
  <BottomSheetBackdrop
    {...props}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    opacity={opacity.disabled}
  />
);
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
  const edges = {
    paddingRight: insets.right + space.gutter,
    paddingBottom: insets.bottom + space.gutter,
    paddingLeft: insets.left + space.gutter,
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
      topInset={insets.top + space.section}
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
