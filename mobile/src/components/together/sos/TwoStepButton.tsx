import { useState, type ReactElement } from 'react';
import { Button } from '../../kit/Button';
import type { IconName } from '../../kit/Icon';
import { Row } from '../../kit/Layout';

interface TwoStepButtonProps {
  icon: IconName;
  label: string;
  confirmLabel: string;
  onConfirm: () => void;
}

/** Asks in place, because dialogs open underneath an SOS page. */
export function TwoStepButton({
  confirmLabel,
  onConfirm,
  ...first
}: TwoStepButtonProps): ReactElement {
  const [asking, setAsking] = useState(false);
  if (!asking) return <Button tone="secondary" {...first} onPress={() => setAsking(true)} />;
  return (
    <Row gap="sm">
      <Button grow tone="secondary" label="Not yet" onPress={() => setAsking(false)} />
      <Button grow label={confirmLabel} onPress={onConfirm} />
    </Row>
  );
}
