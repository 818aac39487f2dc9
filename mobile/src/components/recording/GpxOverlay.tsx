import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useApp } from '../../hooks/useApp';
import { useBackButton } from '../../hooks/useBackButton';
import { useFeature, useSession } from '../../hooks/useSession';
import { Button } from '../kit/Button';
import { Dialog, DialogLayer } from '../kit/Dialog';
import { ProgressBar } from '../kit/ProgressBar';
import { useGpxImport } from './useGpxImport';

/** Keeps the files that other apps open in Dustline until there is a rider to import them for. */
export function GpxHolder(): null {
  const { phone, notices, holdFile } = useApp();
  useEffect(
    () => phone.exchange.onFileOpened((file) => void holdFile(file).catch(notices.showFailure)),
    [phone, notices, holdFile],
  );
  return null;
}

/** Imports the files that other apps open in Dustline, and shows the progress of a long import. */
export function GpxOverlay(): ReactElement | null {
  const { phone, notices, takeHeldFiles } = useApp();
  const take = useEffectEvent(useGpxImport());
  useEffect(() => {
    takeHeldFiles((file) => take(file)).catch(notices.showFailure);
    return phone.exchange.onFileOpened((file) => void take(file));
  }, [phone, notices, takeHeldFiles]);

  const navigation = useNavigation();
  const { cancelImport } = useSession().imports;
  const { progress, offer } = useFeature('imports');
  useEffect(() => {
    if (offer) navigation.navigate('ImportTracks');
  }, [offer, navigation]);
  useBackButton(progress && cancelImport);
  if (!progress) return null;

  const { fileName, fraction, track } = progress;
  const title = track ? 'Importing' : 'Reading the file';
  const part = track && track.count > 1 ? `\nTrack ${track.number} of ${track.count}` : '';
  return (
    <DialogLayer>
      <Dialog title={title} message={fileName + part}>
        <ProgressBar label={title} fraction={fraction} />
        <Button tone="secondary" label="Cancel" onPress={cancelImport} />
      </Dialog>
    </DialogLayer>
  );
}
