import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { colors } from '../../config/theme';
import { useAction } from '../../hooks/useAction';
import { useApp } from '../../hooks/useApp';
import { useSession } from '../../hooks/useSession';
import { FailureBanner } from '../kit/States';
import { ListRow } from '../kit/ListRow';

export function ExportDataRow(): ReactElement {
  const { exportAllData } = useSession().account;
  const { showNotice } = useApp().notices;
  const { run, busy, error, remedy } = useAction(async () => {
    if ((await exportAllData()) === 'phone only') {
      showNotice('The server could not add its part, so this holds only what is on this phone.');
    }
  });
  return (
    <>
      <ListRow
        icon="download"
        title="Export all my data"
        detail={busy ? 'Packing your data…' : 'A zip of GPX and JSON files'}
        trailing={busy ? <ActivityIndicator aria-hidden color={colors.highlight} /> : undefined}
        onPress={run}
      />
      <FailureBanner tone="error" error={error} remedy={remedy} retry={run} />
    </>
  );
}
