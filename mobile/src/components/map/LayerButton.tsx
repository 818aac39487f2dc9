import { useState, type ReactElement, type ReactNode } from 'react';
import { RoundButton } from '../kit/RoundButton';
import { LayerSheet } from './LayerSheet';

/** Its children stand in its sheet. */
export function LayerButton({ children }: { children?: ReactNode }): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <RoundButton icon="layers" label="Map layers" active={open} onPress={() => setOpen(true)} />
      {open && <LayerSheet onClose={() => setOpen(false)}>{children}</LayerSheet>}
    </>
  );
}
