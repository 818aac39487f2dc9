import { divIcon, marker as createMarker, type Map as LeafletMap } from 'leaflet';
import {
  memo,
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { createPortal } from 'react-dom';
import { MarkerView } from '@dustline/mobile/src/platform/MarkerView';
import { motion } from '@dustline/mobile/src/config/theme';
import type { SceneMarker } from '@dustline/mobile/src/platform/mapScene';

interface LeafletMarkerProps {
  map: LeafletMap;
  marker: SceneMarker;
}

export const LeafletMarker = memo(function LeafletMarker({
  map,
  marker,
}: LeafletMarkerProps): ReactElement {
  const { at, width, height, zIndex = 0, headingDeg } = marker;
  const draggable = !!marker.onDragEnd;
  const interactive = draggable || !!marker.onPress;
  const [host] = useState(() => document.createElement('div'));
  // React 19.2 never renews a `useEffectEvent` inside `memo`, so that would keep the first handlers.
  const latest = useRef(marker);
  useLayoutEffect(() => {
    latest.current = marker;
  });

  const pin = useMemo(() => {
    const icon = divIcon({ html: host, className: '', iconSize: [width, height] });
    return createMarker([0, 0], {
      icon,
      draggable,
      interactive,
      keyboard: false,
      zIndexOffset: zIndex * 1000,
    });
  }, [host, width, height, zIndex, draggable, interactive]);

  useEffect(() => void pin.setLatLng([at.lat, at.lon]), [pin, at]);

  useEffect(() => {
    let pressedAt = 0;
    const notePress = ({ timeStamp }: Event): void => {
      pressedAt = timeStamp;
    };
    host.addEventListener('pointerdown', notePress);
    pin
      .on('click', ({ originalEvent }) => {
        const { onPress, onLongPress = onPress } = latest.current;
        (originalEvent.timeStamp - pressedAt >= motion.longPressMs ? onLongPress : onPress)?.();
      })
      .on('dragend', () => {
        const { lat, lng } = pin.getLatLng().wrap();
        latest.current.onDragEnd?.({ lat, lon: lng });
      })
      .addTo(map);
    return () => {
      host.removeEventListener('pointerdown', notePress);
      pin.remove().off('click dragend');
    };
  }, [map, pin, host]);

  // The whole map turns, so a marker without a heading turns back to stay upright.
  const rotate = headingDeg === undefined ? 'var(--map-heading)' : `${headingDeg}deg`;
  return createPortal(
    <div
      role={interactive ? 'button' : 'img'}
      aria-label={marker.label}
      data-marker={marker.id}
      style={{ width, height, rotate, display: 'flex' }}
    >
      <MarkerView marker={marker} />
    </div>,
    host,
  );
});
