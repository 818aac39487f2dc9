import type { ReactElement } from 'react';
import { useOnline } from '../../hooks/useApp';
import { Badge } from '../kit/Badge';

export function OfflineIndicator(): ReactElement | null {
  return useOnline() ? null : <Badge icon="cloud-offline" label="Offline" />;
}
