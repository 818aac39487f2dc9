import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useApp } from '../../hooks/useApp';
import { useFeature } from '../../hooks/useSession';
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

  const { progress } = useFeature('gpx');
  if (!progress) return null;
  return (
    <DialogLayer>
      <Dialog title="Importing" message={progress.fileName}>
        <ProgressBar label="Importing" fraction={progress.fraction} />
      </Dialog>
    </DialogLayer>
  );
}
