import * as L from 'leaflet';
import { decodeLine } from '@dustline/core/geo/polyline';
import type { WatchState } from '@dustline/core/schemas/watch';
import type { MapSettings } from '../src/pages/watchPage';
import { element } from './element';
import type { Tone } from './panel';

const RIDER_ZOOM = 14;
const FRAMING: L.FitBoundsOptions = { padding: [48, 48] };

/** Sets the map up, and returns what draws on it. It follows the rider until it is moved by hand. */
export function openMap(): (state: WatchState, tone: Tone) => void {
  const frame = element('map');
  const [riderButton, routeButton] = [element('show-rider'), element('show-route')];
  const { version, bounds, layer, maxZoom }: MapSettings = JSON.parse(frame.dataset.settings!);
  const map = L.map(frame, { attributionControl: false, minZoom: 3, maxZoom });
  L.tileLayer(`../tiles/${layer}/{z}/{x}/{y}?v=${version}`).addTo(map);
  const outline = L.polyline([], { className: 'outline', weight: 10, interactive: false });
  const line = L.polyline([], { weight: 6, interactive: false });
  const badge = document.createElement('div');
  const icon = L.divIcon({ html: badge, className: '', iconSize: [44, 44] });
  const marker = L.marker([0, 0], { icon, interactive: false, keyboard: false });
  let isFollowing = true;
  let isFramed = false;

  const letGo = (): void => {
    isFollowing = false;
    riderButton.hidden = !map.hasLayer(marker);
  };
  map.on('dragstart keydown', letGo);
  routeButton.onclick = () => {
    letGo();
    map.fitBounds(line.getBounds(), FRAMING);
  };
  riderButton.onclick = () => {
    isFollowing = riderButton.hidden = true;
    map.setView(marker.getLatLng(), Math.max(map.getZoom(), RIDER_ZOOM));
  };

  return ({ lat, lon, name, route }, tone) => {
    if (!route || route.polyline) {
      const points = decodeLine(route?.polyline ?? '').map(([y, x]) => L.latLng(y, x));
      for (const part of [outline, line]) part.setLatLngs(points).addTo(map);
    }
    line.setStyle({ color: route?.color });
    routeButton.hidden = !route;

    if (lat === null || lon === null) {
      const region = L.latLngBounds([bounds.south, bounds.west], [bounds.north, bounds.east]);
      if (!isFramed) map.fitBounds(route ? line.getBounds() : region, FRAMING);
      marker.remove();
    } else {
      if (!map.hasLayer(marker)) map.setView([lat, lon], RIDER_ZOOM);
      else if (isFollowing && !marker.getLatLng().equals([lat, lon])) map.panTo([lat, lon]);
      marker.setLatLng([lat, lon]).addTo(map);
      badge.className = `rider ${tone}`;
      badge.textContent = tone === 'sos' ? 'SOS' : ([...name][0]?.toUpperCase() ?? '');
    }
    riderButton.hidden = isFollowing || !map.hasLayer(marker);
    isFramed = true;
  };
}
