import { useState, type ReactElement } from 'react';
import { Button } from '../../kit/Button';
import type { IconName } from '../../kit/Icon';
import { Column } from '../../kit/Layout';

interface TwoStepButtonProps {
  icon: IconName;
  label: string;
  confirmLabel: string;
  onConfirm: () => void;
}

/**
 * Asks in place, because dialogs open underneath an SOS page. "Not yet" takes the first button's
 * spot at the foot of the page, so that a shaken rider who keeps tapping confirms nothing.
 */
export function TwoStepButton({
  confirmLabel,
  onConfirm,
  ...first
}: TwoStepButtonProps): ReactElement {
  const [asking, setAsking] = useState(false);
  if (!asking) return <Button tone="secondary" {...first} onPress={() => setAsking(true)} />;
  return (
    <Column gap="sm">
      <Button label={confirmLabel} onPress={onConfirm} />
      <Button tone="secondary" label="Not yet" onPress={() => setAsking(false)} />
    </Column>
  );
}
