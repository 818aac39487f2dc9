import type { ReactElement } from 'react';
import { phone } from '../../platform/phone';
import { showFailure } from '../../utils/errors';
import { Button } from '../kit/Button';
import { RoundButton } from '../kit/RoundButton';
import { useGpxImport } from './useGpxImport';

export function ImportButton({ wide }: { wide?: boolean }): ReactElement {
  const importGpx = useGpxImport({ inRoutesList: true });
  const onPress = (): Promise<void> =>
    phone()
      .exchange.pickFile()
      .then((file) => file && importGpx(file), showFailure);
  const props = { icon: 'download-outline', label: 'Import GPX', onPress } as const;
  return wide ? <Button tone="secondary" {...props} /> : <RoundButton small {...props} />;
}
