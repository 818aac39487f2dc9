import type { ReactElement } from 'react';
import { useFeature, useSession } from '../../hooks/useSession';
import { Banner } from '../kit/Banner';

const PROBLEMS = {
  askable: { text: 'Dustline cannot see where you are.', label: 'Allow location' },
  blocked: { text: 'Location is blocked in the phone’s settings.', label: 'Allow location' },
  off: { text: 'The phone’s location is switched off.', label: 'Switch on' },
  approximate: {
    text: 'Approximate location is too rough to record or navigate.',
    label: 'Allow precise',
  },
};

export function LocationBanner(): ReactElement | null {
  const { askForLocation } = useSession().position;
  const access = useFeature('position', (state) => state.access);
  if (!access || access === 'precise') return null;
  const { text, label } = PROBLEMS[access];
  return <Banner text={text} action={{ label, onPress: askForLocation }} />;
}
