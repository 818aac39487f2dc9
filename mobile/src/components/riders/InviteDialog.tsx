import { createURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Scope } from '@dustline/core/schemas/scope';
import { invitationPath, type Invitation } from '@dustline/core/text/invitation';
import { space } from '../../config/theme';
import type { Session } from '../../hooks/useSession';
import { AppText } from '../kit/AppText';
import { Button } from '../kit/Button';
import { Dialog } from '../kit/Dialog';
import { Column } from '../kit/Layout';
import { QrCode } from './QrCode';
import { CopyOrShare, ShareBox } from './ShareBox';

interface InviteDialogProps extends Invitation {
  name: string;
  entriesClosed: boolean;
  close: () => void;
}

function InviteDialog({ type, code, name, entriesClosed, close }: InviteDialogProps): ReactElement {
  const link = createURL(invitationPath({ type, code }));
  return (
    <Dialog
      title="Invite riders"
      message={
        entriesClosed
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
  code: { letterSpacing: space.sm, paddingLeft: space.sm },
});
