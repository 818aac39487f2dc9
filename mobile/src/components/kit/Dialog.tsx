import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { colors, radius, sizes, space } from '../../config/theme';
import { useBackButton } from '../../hooks/useBackButton';
import { useDialogStore } from '../../stores/dialogStore';
import { AppText } from './AppText';
import { Entrance } from './Entrance';
import { Card } from './Layout';

interface DialogProps {
  title: string;
  message?: string;
  children: ReactNode;
}

/** The frame of whatever is passed to `showDialog`. */
export function Dialog({ title, message, children }: DialogProps): ReactElement {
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
      {children}
    </Card>
  );
}

export function DialogHost(): ReactElement[] {
  const dialogs = useDialogStore((state) => state.dialogs);
  useBackButton(dialogs.at(-1)?.dismiss);
  return dialogs.map(({ id, view }, position) => (
    <KeyboardAvoidingView
      key={id}
      behavior="padding"
      aria-hidden={position < dialogs.length - 1}
      style={[StyleSheet.absoluteFill, styles.scrim]}
    >
      <ScrollView contentContainerStyle={styles.centre} keyboardShouldPersistTaps="handled">
        <Entrance style={styles.frame}>{view}</Entrance>
      </ScrollView>
    </KeyboardAvoidingView>
  ));
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  centre: {
    flexGrow: 1,
    justifyContent: 'center',
    alignItems: 'center',
    paddingHorizontal: space.gutter,
    paddingVertical: sizes.control,
  },
  frame: { width: '100%', maxWidth: sizes.dialog },
  card: { padding: space.gutter, borderRadius: radius.panel },
});
