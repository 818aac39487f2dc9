import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { RoundButton } from '../kit/RoundButton';
import { MapTitle, TitleCapsule } from './MapOverlay';

interface MapHeaderProps {
  title?: string;
  onBack?: () => void;
  /** In the capsule, after the title. */
  children?: ReactNode;
}

/** The top row of a map that was opened from another screen. */
export function MapHeader({ title, onBack, children }: MapHeaderProps): ReactElement {
  const { goBack } = useNavigation();
  return (
    <>
      <RoundButton icon="arrow-back" label="Back" onPress={onBack ?? goBack} />
      <TitleCapsule>
        {title && <MapTitle>{title}</MapTitle>}
        {children}
      </TitleCapsule>
    </>
  );
}
