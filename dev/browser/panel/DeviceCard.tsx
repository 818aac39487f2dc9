import type { ReactElement } from 'react';
import { AppText } from '@dustline/mobile/src/components/kit/AppText';
import { Card } from '@dustline/mobile/src/components/kit/Layout';
import { SwitchRow } from '@dustline/mobile/src/components/kit/SwitchRow';
import { useDeviceStore } from '../deviceStore';
import { useSignalLog } from '../signals';

interface DeviceCardProps {
  sideways: boolean;
  onTurn: (sideways: boolean) => void;
}

export function DeviceCard({ sideways, onTurn }: DeviceCardProps): ReactElement {
  const connected = useDeviceStore((state) => state.connected);
  const wifi = useDeviceStore((state) => state.wifi);
  const signals = useSignalLog((state) => state.entries);
  return (
    <Card gap="xs">
      <AppText variant="section">Phone</AppText>
      <SwitchRow
        bare
        title="Network"
        value={connected}
        onChange={(next) => useDeviceStore.setState({ connected: next })}
      />
      <SwitchRow
        bare
        title="Wi-Fi"
        value={wifi}
        onChange={(next) => useDeviceStore.setState({ wifi: next })}
      />
      <SwitchRow bare title="Landscape" value={sideways} onChange={onTurn} />
      {signals.slice(-4).map(({ kind, text }, position) => (
        <AppText key={position} variant="caption" color="quiet">{`${kind}: ${text}`}</AppText>
      ))}
    </Card>
  );
}
