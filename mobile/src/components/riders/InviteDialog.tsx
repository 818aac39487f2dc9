import { createURL } from 'expo-linking';
import { StyleSheet } from 'react-native';
import type { Scope } from '@dustline/core/schemas/scope';
import { invitationPath } from '@dustline/core/text/invitation';
import { space } from '../../config/theme';
import type { Session } from '../../hooks/useSession';
import { AppText } from '../kit/AppText';
import { Button } from '../kit/Button';
import { Dialog } from '../kit/Dialog';
import { Column } from '../kit/Layout';
import { QrCode } from './QrCode';
import { CopyOrShare, ShareBox } from './ShareBox';

export function showInvite(session: Session, scope: Scope): void {
  const { type, code, name } = scope;
  if (!code) return;
  const link = createURL(invitationPath({ type, code }));
  void session.dialogs.showDialog((close) => (
    <Dialog
      title="Invite riders"
      message={
        type === 'event' && scope.entriesClosed
          ? 'Entries are closed. This code works once they are open again.'
          : 'Anyone with this code can join.'
      }
    >
      <ShareBox label="Invite code">
        <AppText variant="rideFigure" color="highlight" centred selectable style={styles.code}>
          {code}
        </AppText>
      </ShareBox>
      <QrCode text={link} label={`QR code to join ${name}`} />
      <Column gap="xs">
        <CopyOrShare
          copied={code}
          shared={`Join “${name}” on Dustline with the code ${code}, or open ${link}`}
        />
        <Button tone="plain" label="Done" onPress={close} />
      </Column>
    </Dialog>
  ));
}

const styles = StyleSheet.create({
  code: { letterSpacing: space.sm, paddingLeft: space.sm },
});
