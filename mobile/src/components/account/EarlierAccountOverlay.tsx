import { useEffect, type ReactElement } from 'react';
import { useAction } from '../../hooks/useAction';
import { phone } from '../../platform/phone';
import {
  adoptEarlierAccount,
  findEarlierAccount,
  removeEarlierAccount,
} from '../../services/account/earlierAccount.service';
import { showDialog } from '../../stores/dialogStore';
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
        <Button
          grow
          tone="danger"
          label="Remove"
          onPress={() => settle.run(removeEarlierAccount)}
        />
        <Button grow label="Keep" onPress={() => settle.run(adoptEarlierAccount)} />
      </Row>
    </Dialog>
  );
}

async function askAboutEarlierAccount(): Promise<void> {
  const riderId = await findEarlierAccount();
  if (riderId)
    await showDialog((close) => <EarlierAccountDialog riderId={riderId} close={close} />);
}

export function EarlierAccountOverlay(): null {
  useEffect(() => void askAboutEarlierAccount().catch(phone().reportError), []);
  return null;
}
