import type { ReactElement } from 'react';
import type { LinePoint } from '@dustline/core/geo/point';
import { RoundButton } from '../kit/RoundButton';
import { PoiSheet } from './PoiSheet';
import { usePlaceSheet, type PlaceActions } from './usePlaceSheet';

interface PoiButtonProps extends PlaceActions {
  /** The route to look along. */
  line?: readonly LinePoint[];
}

export function PoiButton({ line = [], ...actions }: PoiButtonProps): ReactElement {
  const { open, sheet } = usePlaceSheet(actions);
  return (
    <>
      <RoundButton icon="fuel" label="Fuel and food" active={!!sheet} onPress={open} />
      {sheet && <PoiSheet line={line.length > 1 ? line : undefined} {...sheet} />}
    </>
  );
}
