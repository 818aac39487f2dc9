import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useStage } from '../../navigation/useStage';
import { phone } from '../../platform/phone';
import type { IncomingFile } from '../../platform/storage';
import { holdFile, takeHeldFiles } from '../../services/library/openedFiles.service';
import { useImportStore } from '../../stores/importStore';
import { showFailure } from '../../utils/errors';
import { Dialog, DialogLayer } from '../kit/Dialog';
import { ProgressBar } from '../kit/ProgressBar';
import { useGpxImport } from './useGpxImport';

/** Takes the files that other apps open in Dustline, and shows the progress of a long import. */
export function GpxOverlay(): ReactElement | null {
  const riding = useStage() === 'riding';
  const importGpx = useGpxImport();
  const take = useEffectEvent((file: IncomingFile) =>
    riding ? importGpx(file) : holdFile(file).catch(showFailure),
  );
  useEffect(() => phone().exchange.onFileOpened((file) => void take(file)), []);
  useEffect(() => {
    if (riding) takeHeldFiles((file) => take(file)).catch(showFailure);
  }, [riding]);

  const progress = useImportStore((state) => state.progress);
  if (!progress) return null;
  return (
    <DialogLayer>
      <Dialog title="Importing" message={progress.fileName}>
        <ProgressBar label="Importing" fraction={progress.fraction} />
      </Dialog>
    </DialogLayer>
  );
}
