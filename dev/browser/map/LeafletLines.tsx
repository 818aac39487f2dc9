import { polyline, type Map as LeafletMap, type Polyline } from 'leaflet';
import { useEffect, useState } from 'react';
import type { SceneLine } from '@dustline/mobile/src/platform/mapScene';

function draw(map: LeafletMap, { id, points, color, width, dash }: SceneLine): Polyline {
  const stroke = polyline(
    points.map(([lat, lon]): [number, number] => [lat, lon]),
    {
      color,
      weight: width,
      dashArray: dash?.join(' '),
      lineCap: dash ? 'butt' : 'round',
      interactive: false,
    },
  ).addTo(map);
  stroke.getElement()?.setAttribute('data-line', id);
  return stroke;
}

export function LeafletLines({
  map,
  lines,
}: {
  map: LeafletMap;
  lines: readonly SceneLine[];
}): null {
  const [drawn] = useState(() => new Map<SceneLine, Polyline>());
  useEffect(() => {
    const wanted = new Set(lines);
    for (const [line, stroke] of drawn) {
      if (wanted.has(line)) continue;
      stroke.remove();
      drawn.delete(line);
    }
    let restacking = false;
    for (const line of lines) {
      const stroke = drawn.get(line);
      if (!stroke) drawn.set(line, draw(map, line));
      else if (restacking) stroke.bringToFront();
      restacking ||= !stroke;
    }
  }, [map, lines, drawn]);
  return null;
}
