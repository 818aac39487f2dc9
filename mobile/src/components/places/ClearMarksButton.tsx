import type { ReactElement } from 'react';
import { useFeature, useSession } from '../../hooks/useSession';
import { Button } from '../kit/Button';

export function ClearMarksButton(): ReactElement | null {
  const { clearPlaceMarks } = useSession().places;
  const hasMarks = useFeature('places', (state) => state.marked.length > 0);
  if (!hasMarks) return null;
  return <Button tone="plain" label="Clear places from the map" onPress={clearPlaceMarks} />;
}
