import type { DevControls } from '../phone/devControls';
import { rideFixes } from '../phone/rideFixes';
import { useDeviceStore } from './deviceStore';
import { openFileInApp } from './exchange';
import { fastForward, follow, place, setLocationAccess } from './gps';
import { frontMap } from './map/frontMap';
import { useSignalLog } from './signals';
import { setHindrances } from './systemSettings';

const controls: DevControls = {
  place,
  ride: (line, options) => follow(rideFixes(line, options)),
  fastForward: (line, options) => fastForward([...rideFixes(line, options)]),
  setLocationAccess,
  setHindrances,
  setConnected: (connected) => void useDeviceStore.setState({ connected }),
  setWifi: (wifi) => void useDeviceStore.setState({ wifi }),
  setFreeBytes: (freeBytes) => void useDeviceStore.setState({ freeBytes }),
  openFile: (name, text) => openFileInApp(new File([text], name)),
  pixelOf({ lat, lon }) {
    const map = frontMap();
    const { left, top } = map.getContainer().getBoundingClientRect();
    const { x, y } = map.latLngToContainerPoint([lat, lon]);
    return { x: left + x, y: top + y };
  },
  showArea(points) {
    const map = frontMap().fire('dragstart');
    const { x, y } = map.getSize();
    map.fitBounds(
      points.map(({ lat, lon }) => [lat, lon]),
      {
        paddingTopLeft: [x * 0.12, y * 0.25],
        paddingBottomRight: [x * 0.3, y * 0.48],
        maxZoom: 16,
        animate: false,
      },
    );
  },
  signals: () => useSignalLog.getState().entries,
};

export function exposeControls(): void {
  globalThis.dustline = controls;
}
