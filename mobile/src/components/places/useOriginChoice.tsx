import { useState, type ReactElement } from 'react';
import { distanceM } from '@dustline/core/geo/point';
import { useSession } from '../../hooks/useSession';
import { Chips } from '../kit/Chips';
import type { PlaceSheetProps } from './usePlaceSheet';

type Origin = PlaceSheetProps['origin'];

const ELSEWHERE_M = 500;
const OPTIONS = [
  { value: 'rider', label: 'Around me', icon: 'navigate' },
  { value: 'map', label: 'Around the map', icon: 'map' },
] as const;

/** Lets a rider who has moved the map away look round its middle in place of themselves. */
export function useOriginChoice(given: Origin): { origin: Origin; chips?: ReactElement } {
  const session = useSession();
  const [middle] = useState(() => session.map.store.getState().viewport?.centre);
  const [choice, setChoice] = useState<'rider' | 'map'>('rider');
  if (!given?.isRider || !middle || distanceM(given, middle) < ELSEWHERE_M)
    return { origin: given };
  return {
    origin: choice === 'rider' ? given : { ...middle, isRider: false },
    chips: <Chips label="Look around" options={OPTIONS} value={choice} onChange={setChoice} />,
  };
}
