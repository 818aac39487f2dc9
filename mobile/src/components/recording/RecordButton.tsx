import type { ReactElement } from 'react';
import { useApp } from '../../hooks/useApp';
import { useFeature, useSession } from '../../hooks/useSession';
import { RoundButton } from '../kit/RoundButton';

export function RecordButton(): ReactElement | null {
  const { startRecording } = useSession().recording;
  const { showFailure } = useApp().notices;
  const idle = useFeature('recording', ({ recording }) => !recording);
  if (!idle) return null;
  return (
    <RoundButton
      captioned
      icon="radio-button-on"
      label="Record"
      onPress={() => startRecording().catch(showFailure)}
    />
  );
}
