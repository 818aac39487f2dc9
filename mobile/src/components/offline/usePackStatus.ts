import { formatBytes } from '@dustline/core/text/bytes';
import { useOnline } from '../../hooks/useApp';
import { useFeature } from '../../hooks/useSession';
import { type Pack, type PackProgress } from '../../stores/packStore';
import type { Tag } from '../live/looks';
import { LAYERS } from '../map/LayerSheet';

interface PackStatus extends PackProgress, Required<Tag> {
  waitsForWifi?: boolean;
}

export const describeContents = ({ layers, bytes, complete }: Pack): string =>
  `${layers.map((layer) => LAYERS[layer].name).join(', ')} · ${complete ? '' : 'about '}${formatBytes(bytes)}`;

export function usePackStatus(pack: Pack): PackStatus {
  const { fraction, failure, remedy } =
    useFeature('packs', ({ progress }) => progress[pack.id]) ?? {};
  const hasWifi = useFeature('packs', (state) => state.hasWifi);
  const online = useOnline();
  if (pack.complete) {
    return pack.routeChanged
      ? { label: 'Pack out of date', icon: 'warning', color: 'warning' }
      : { label: 'Ready offline', icon: 'checkmark-circle', color: 'live' };
  }
  const share = fraction === undefined ? '' : ` · ${Math.floor(fraction * 100)}%`;
  if (pack.wifiOnly && !hasWifi) {
    return {
      label: `Waiting for Wi-Fi${share}`,
      icon: 'wifi',
      color: 'warning',
      fraction,
      waitsForWifi: true,
    };
  }
  if (failure) {
    const why = online ? failure : 'No signal. It will resume by itself.';
    return {
      label: `Paused${share}`,
      icon: 'pause-circle',
      color: 'warning',
      fraction,
      failure: why,
      remedy,
    };
  }
  const label = fraction === 1 ? 'Checking the pack' : `Downloading${share}`;
  return { label, icon: 'cloud-download', color: 'highlight', fraction };
}
