import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../config/theme';
import { useApp } from '../../hooks/useApp';
import { AppText } from '../kit/AppText';
import { Button } from '../kit/Button';
import { Column, Row } from '../kit/Layout';

/** Frames a code or a link that is to be passed on. */
export function ShareBox({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Column gap="hair" style={styles.box}>
      <AppText variant="label" color="secondary" centred>
        {label}
      </AppText>
      {children}
    </Column>
  );
}

export function CopyOrShare({ copied, shared }: { copied: string; shared: string }): ReactElement {
  const { phone, notices } = useApp();
  const [isCopied, setIsCopied] = useState(false);
  return (
    <Row gap="sm">
      <Button
        grow
        tone="secondary"
        icon={isCopied ? 'checkmark' : 'copy'}
        label={isCopied ? 'Copied' : 'Copy'}
        onPress={() => setStringAsync(copied).then(setIsCopied, notices.showFailure)}
      />
      <Button
        grow
        icon="share-outline"
        label="Share"
        onPress={() => phone.exchange.shareText(shared).catch(notices.showFailure)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  box: {
    padding: space.md,
    borderRadius: radius.field,
    borderWidth: space.hair,
    borderStyle: 'dashed',
    borderColor: colors.edge,
    backgroundColor: colors.accentWash,
  },
});
