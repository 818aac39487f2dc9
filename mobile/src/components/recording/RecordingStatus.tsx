import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, type ColorName } from '../../config/theme';
import { useFeature } from '../../hooks/useSession';
import type { LocationAccess } from '../../platform/location';
import type { RecordingView } from '../../stores/recordingStore';
import { AppText } from '../kit/AppText';
import { Icon, type IconName } from '../kit/Icon';
import { Row } from '../kit/Layout';
import { useRecordingView } from './useRecordingView';

interface Status {
  label: string;
  icon: IconName;
  color: ColorName;
}

const ALL_WELL: Status = { label: 'Recording', icon: 'ellipse', color: 'live' };

const trouble = (label: string, icon: IconName = 'warning'): Status => ({
  label,
  icon,
  color: 'warning',
});

function statusOf(
  { state, signal, storageTrouble }: RecordingView,
  access: LocationAccess = 'precise',
): Status {
  if (state === 'stopped') return trouble('Trip not saved');
  if (state === 'paused') return trouble('Paused', 'pause-circle');
  if (access === 'approximate') return trouble('Needs precise location');
  if (access !== 'precise') return trouble('Location is off');
  if (storageTrouble)
    return trouble(storageTrouble === 'storageFull' ? 'Storage full' : 'Not saving');
  if (signal === 'none') return trouble('Waiting for GPS');
  return signal === 'weak' ? trouble('Weak GPS') : ALL_WELL;
}

export function RecordingStatus(): ReactElement | null {
  const access = useFeature('position', (state) => state.access);
  const status = useRecordingView((view) => statusOf(view, access));
  if (!status) return null;
  return (
    <Row gap="xs">
      <Icon name={status.icon} color={status.color} size={sizes.smallIcon} />
      <AppText role="status" variant="row" color={status.color} style={styles.label}>
        {status.label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ label: { flexShrink: 1 } });
