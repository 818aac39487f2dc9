import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../config/theme';
import { phone } from '../../platform/phone';
import { useImportStore } from '../../stores/importStore';
import { Dialog } from '../kit/Dialog';
import { useGpxImport } from './useGpxImport';

/** Takes the files that other apps open in Dustline, and shows the progress of a long import. */
export function GpxOverlay(): ReactElement | null {
  const importGpx = useEffectEvent(useGpxImport());
  useEffect(() => phone().exchange.onFileOpened((file) => void importGpx(file)), []);

  const progress = useImportStore((state) => state.progress);
  if (!progress) return null;
  const percent = Math.round(progress.fraction * 100);
  return (
    <View style={[StyleSheet.absoluteFill, styles.scrim]}>
      <Dialog title="Importing" message={progress.fileName}>
        <View role="progressbar" aria-label="Importing" aria-valuenow={percent} style={styles.bar}>
          <View style={[styles.done, { width: `${percent}%` }]} />
        </View>
      </Dialog>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim, justifyContent: 'center', padding: space.gutter },
  bar: { borderRadius: radius.round, backgroundColor: colors.raised, overflow: 'hidden' },
  done: { height: space.sm, backgroundColor: colors.accent },
});
