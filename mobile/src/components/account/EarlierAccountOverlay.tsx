import { useEffect, type ReactElement } from 'react';
import { useAction } from '../../hooks/useAction';
import { useSession, type Session } from '../../hooks/useSession';
import { Banner } from '../kit/Banner';
import { Button } from '../kit/Button';
import { Dialog } from '../kit/Dialog';
import { Row } from '../kit/Layout';

function EarlierAccountDialog({
  riderId,
  close,
}: {
  riderId: string;
  close: () => void;
}): ReactElement {
  const { eraseFromPhone, adoptEarlierAccount } = useSession().account;
  const settle = useAction((choice: (riderId: string) => Promise<void>) =>
    choice(riderId).then(close),
  );
  return (
    <Dialog
      busy={settle.busy}
      title="Keep your earlier rides?"
      message="This phone still holds the routes and trips of an account with your address, which the server no longer has."
    >
      {settle.error && <Banner tone="error" text={settle.error} />}
      <Row gap="sm">
        <Button grow tone="danger" label="Remove" onPress={() => settle.run(eraseFromPhone)} />
        <Button grow label="Keep" onPress={() => settle.run(adoptEarlierAccount)} />
      </Row>
    </Dialog>
  );
}

async function askAboutEarlierAccount(session: Session): Promise<void> {
  const riderId = await session.account.findEarlierAccount();
  if (riderId)
    await session.dialogs.showDialog((close) => (
      <EarlierAccountDialog riderId={riderId} close={close} />
    ));
}

export function EarlierAccountOverlay(): null {
  const session = useSession();
  useEffect(() => void askAboutEarlierAccount(session).catch(session.phone.reportError), [session]);
  return null;
}
