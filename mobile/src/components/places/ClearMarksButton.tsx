import type { ReactElement } from 'react';
import { clearPlaceMarks, usePlaceStore } from '../../stores/placeStore';
import { Button } from '../kit/Button';

export function ClearMarksButton(): ReactElement | null {
  const hasMarks = usePlaceStore((state) => state.marked.length > 0);
  if (!hasMarks) return null;
  return <Button tone="plain" label="Clear places from the map" onPress={clearPlaceMarks} />;
}
