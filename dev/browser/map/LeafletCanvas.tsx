import './map.css';
import { map as createMap, type LeafletMouseEvent, type Map as LeafletMap } from 'leaflet';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type CSSProperties,
  type ReactElement,
} from 'react';
import { MAX_TILE_ZOOM } from '@dustline/core/schemas/region';
import {
  CLOSEST_FIT_ZOOM,
  type MapCanvasProps,
  type SceneCamera,
} from '@dustline/mobile/src/platform/mapScene';
import { openMaps } from './frontMap';
import { LeafletLines } from './LeafletLines';
import { LeafletMarker } from './LeafletMarker';
import { sceneTileLayer } from './tileLayer';
import { motion } from '@dustline/mobile/src/config/theme';

function aim(map: LeafletMap, camera: SceneCamera): void {
  if ('centre' in camera) {
    // The cockpit places the rider for an exact zoom. Elsewhere whole zooms keep tiles sharp.
    map.options.zoomSnap = 0;
    map.setView([camera.centre.lat, camera.centre.lon], camera.zoom ?? map.getZoom(), {
      animate: false,
    });
    map.options.zoomSnap = 1;
    return;
  }
  const { bounds, padding } = camera;
  map.fitBounds(
    [
      [bounds.south, bounds.west],
      [bounds.north, bounds.east],
    ],
    {
      paddingTopLeft: [padding.left, padding.top],
      paddingBottomRight: [padding.right, padding.bottom],
      maxZoom: CLOSEST_FIT_ZOOM,
      animate: false,
    },
  );
}

/** Draws a scene with Leaflet, in place of react-native-maps. */
export function LeafletCanvas(props: MapCanvasProps): ReactElement {
  const { tiles, lines, markers, camera } = props.scene;
  const container = useRef<HTMLDivElement>(null);
  const aimedAt = useRef<SceneCamera>(undefined);
  const [map, setMap] = useState<LeafletMap>();
  const current = useEffectEvent(() => props);

  // A hidden map has no size to fit anything into, so its camera waits until it is shown.
  const settle = useEffectEvent((target: LeafletMap) => {
    if (!target.getContainer().clientHeight) return;
    target.invalidateSize();
    if (aimedAt.current !== camera) aim(target, camera);
    aimedAt.current = camera;
  });

  useEffect(() => {
    if (!container.current) return;
    const created = createMap(container.current, {
      zoomControl: false,
      attributionControl: false,
      doubleClickZoom: false,
      keyboard: false,
      minZoom: 2,
      maxZoom: MAX_TILE_ZOOM + 2,
      center: [0, 0],
      zoom: 14,
    });
    let hold: ReturnType<typeof setTimeout> | undefined;
    const held = ({ latlng }: LeafletMouseEvent): void =>
      current().onLongPress?.({ lat: latlng.lat, lon: latlng.wrap().lng });
    created
      // A finger's hold arrives as a context menu, and a mouse's must be timed.
      .on('contextmenu', held)
      .on('mousedown', (event) => (hold = setTimeout(() => held(event), motion.longPressMs)))
      .on('mouseup mouseout dragstart contextmenu', () => clearTimeout(hold))
      .on('click', ({ latlng }) => current().onPress?.({ lat: latlng.lat, lon: latlng.wrap().lng }))
      .on('dragstart', () => current().onPan?.())
      .on('moveend', () => {
        const { lat, lng } = created.getCenter().wrap();
        current().onViewportChange?.({ centre: { lat, lon: lng }, zoom: created.getZoom() });
      });
    const resizes = new ResizeObserver(() => {
      settle(created);
      setMap(created);
    });
    resizes.observe(container.current);
    openMaps.add(created);
    return () => {
      resizes.disconnect();
      openMaps.delete(created);
      // A move that is under way would end on a map that is gone.
      clearTimeout(hold);
      created.off('moveend').remove();
    };
  }, []);

  useEffect(() => map && settle(map), [map, camera]);

  useEffect(() => {
    const layer = map && sceneTileLayer(tiles).addTo(map);
    return () => void layer?.remove();
  }, [map, tiles]);

  // Leaflet cannot rotate, so heading-up turns a map large enough to cover the corners.
  const headingDeg = ('centre' in camera && camera.headingDeg) || 0;
  const turned = {
    inset: headingDeg ? 'calc(50% - hypot(50cqw, 50cqh))' : 0,
    rotate: `${-headingDeg}deg`,
    '--map-heading': `${headingDeg}deg`,
  };
  return (
    <div
      data-testid="map"
      data-layer={tiles.layer}
      data-heading={headingDeg}
      data-dimmed={props.dimmed}
      style={frame}
    >
      <div style={{ position: 'absolute', ...turned }}>
        <div ref={container} style={canvas} />
      </div>
      {map && <LeafletLines map={map} lines={lines} />}
      {map && markers.map((marker) => <LeafletMarker key={marker.id} map={map} marker={marker} />)}
    </div>
  );
}

const frame: CSSProperties = {
  position: 'absolute',
  inset: 0,
  overflow: 'clip',
  zIndex: 0,
  containerType: 'size',
};
const canvas: CSSProperties = { width: '100%', height: '100%', background: 'none' };
