import type { ReactElement } from 'react';
import { useApp, usePhone } from '../../hooks/useApp';
import { Button } from '../kit/Button';
import { RoundButton } from '../kit/RoundButton';
import { useGpxImport } from './useGpxImport';

export function ImportButton({ wide }: { wide?: boolean }): ReactElement {
  const phone = usePhone();
  const { showFailure } = useApp().notices;
  const importGpx = useGpxImport({ inRoutesList: true });
  const onPress = (): Promise<void> =>
    phone.exchange.pickFile().then((file) => file && importGpx(file), showFailure);
  const props = { icon: 'download-outline', label: 'Import GPX', onPress } as const;
  return wide ? <Button tone="secondary" {...props} /> : <RoundButton small {...props} />;
}
