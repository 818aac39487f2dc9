import { setStringAsync } from 'expo-clipboard';
import { createURL } from 'expo-linking';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Scope } from '@dustline/core/schemas/scope';
import { invitationPath, type Invitation } from '@dustline/core/text/invitation';
import { colors, radius, space } from '../../config/theme';
import { useApp, usePhone } from '../../hooks/useApp';
import type { Session } from '../../hooks/useSession';
import { AppText } from '../kit/AppText';
import { Button } from '../kit/Button';
import { Dialog } from '../kit/Dialog';
import { Column, Row } from '../kit/Layout';
import { QrCode } from './QrCode';

interface InviteDialogProps extends Invitation {
  name: string;
  entriesClosed: boolean;
  close: () => void;
}

function InviteDialog({ type, code, name, entriesClosed, close }: InviteDialogProps): ReactElement {
  const phone = usePhone();
  const { showFailure } = useApp().notices;
  const [copied, setCopied] = useState(false);
  const link = createURL(invitationPath({ type, code }));
  const copy = (): Promise<void> => setStringAsync(code).then(setCopied, showFailure);
  const share = (): Promise<void> =>
    phone.exchange
      .shareText(`Join “${name}” on Dustline with the code ${code}, or open ${link}`)
      .catch(showFailure);
  return (
    <Dialog
      title="Invite riders"
      message={
        entriesClosed
          ? 'Entries are closed. This code works once they are open again.'
          : 'Anyone with this code can join.'
      }
    >
      <Column gap="hair" style={styles.box}>
        <AppText variant="label" color="secondary" centred>
          Invite code
        </AppText>
        <AppText variant="rideFigure" color="highlight" centred selectable style={styles.code}>
          {code}
        </AppText>
      </Column>
      <QrCode text={link} label={`QR code to join ${name}`} />
      <Column gap="xs">
        <Row gap="sm">
          <Button
            grow
            tone="secondary"
            icon={copied ? 'checkmark' : 'copy'}
            label={copied ? 'Copied' : 'Copy'}
            onPress={copy}
          />
          <Button grow icon="share-outline" label="Share" onPress={share} />
        </Row>
        <Button tone="plain" label="Done" onPress={close} />
      </Column>
    </Dialog>
  );
}

export function showInvite(session: Session, scope: Scope): void {
  const { type, code, name } = scope;
  const entriesClosed = type === 'event' && scope.entriesClosed;
  if (!code) return;
  void session.dialogs.showDialog((close) => (
    <InviteDialog {...{ type, code, name, entriesClosed, close }} />
  ));
}

const styles = StyleSheet.create({
  box: {
    paddingVertical: space.md,
    borderRadius: radius.field,
    borderWidth: space.hair,
    borderStyle: 'dashed',
    borderColor: colors.edge,
    backgroundColor: colors.accentWash,
  },
  code: { letterSpacing: space.sm, paddingLeft: space.sm },
});
