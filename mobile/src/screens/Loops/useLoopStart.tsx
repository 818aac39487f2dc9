import { useEffect, useState, type ReactElement } from 'react';
import { distanceM, type LatLon } from '@dustline/core/geo/point';
import { Chips } from '../../components/kit/Chips';
import { useFeature, useSession } from '../../hooks/useSession';

const ELSEWHERE_M = 1000;

interface LoopStart {
  place(): LatLon | undefined;
  moveTo(at: LatLon): LatLon;
  chips?: ReactElement;
}

/** A loop starts where the rider is, or else in the middle of the map or where they tap it. */
export function useLoopStart(): LoopStart {
  const { map, position, runtime } = useSession();
  const [middle] = useState(() => map.store.getState().viewport?.centre);
  const [tapped, setTapped] = useState<LatLon>();
  const [choice, setChoice] = useState<'rider' | 'map'>('rider');
  const onMap = tapped ?? middle;
  const hasChoice = useFeature(
    'position',
    ({ fix }) => !!fix && !!onMap && (!!tapped || distanceM(fix, onMap) > ELSEWHERE_M),
  );
  useEffect(() => void runtime.attempt(position.askForLocation), [position, runtime]);
  const options = [
    { value: 'rider', label: 'From me', icon: 'navigate' },
    { value: 'map', label: tapped ? 'From the flag' : 'From map centre', icon: 'map' },
  ] as const;
  return {
    place: () => (choice === 'rider' && position.store.getState().fix) || onMap,
    moveTo(at) {
      setTapped(at);
      setChoice('map');
      return at;
    },
    chips: hasChoice ? (
      <Chips label="Start" options={options} value={choice} onChange={setChoice} />
    ) : undefined,
  };
}
