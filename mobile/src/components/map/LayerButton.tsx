import { useState, type ReactElement } from 'react';
import { RoundButton } from '../kit/RoundButton';
import { LayerSheet } from './LayerSheet';

export function LayerButton(): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <RoundButton icon="layers" label="Map layers" active={open} onPress={() => setOpen(true)} />
      {open && <LayerSheet onClose={() => setOpen(false)} />}
    </>
  );
}
