import type { RegionInfo } from '@dustline/core/schemas/region';
import { MAX_TILE_ZOOM } from '@dustline/core/schemas/region';
import type { Site } from '../config/site';
import { html, type Html } from './html';
import { page, pageFileUrl, wordmark } from './layout';

/** What the page's script is told of the server's map. */
export interface MapSettings extends Pick<RegionInfo, 'version' | 'bounds'> {
  layer: 'street' | 'topo';
  maxZoom: number;
}

/** It names nobody, so the preview that a chat app makes of the link gives nothing away. */
export function watchPage(
  site: Site,
  { version, bounds, credits, hasElevation }: RegionInfo,
): Html {
  const layer = hasElevation ? 'topo' : 'street';
  const settings: MapSettings = { version, bounds, layer, maxZoom: MAX_TILE_ZOOM };
  return page(
    site,
    'Follow a ride',
    html`<main class="watch">
        <div class="map-frame">
          <section id="map" aria-label="Map" data-settings="${JSON.stringify(settings)}"></section>
          <div class="map-buttons">
            <button id="show-rider" class="pill" hidden>Show rider</button>
            <button id="show-route" class="pill" hidden>Whole route</button>
          </div>
        </div>
        <div class="panel">
          ${wordmark}
          <header>
            <h1 id="name">Finding the rider…</h1>
            <p id="vehicle" hidden></p>
            <p id="status" class="status" hidden></p>
          </header>
          <noscript><p class="banner warning">This page needs JavaScript.</p></noscript>
          <p id="stale" class="banner warning" role="status" hidden></p>
          <div id="sos" class="banner sos" hidden>
            <strong id="sos-title" role="alert"></strong> <span id="sos-detail"></span>
          </div>
          <div id="overdue" class="banner warning" hidden>
            <strong role="alert">Overdue</strong> <span id="overdue-detail"></span>
          </div>
          <p id="note" hidden></p>
          <dl id="figures" class="figures" hidden>
            <div>
              <dt>Last seen</dt>
              <dd id="age"></dd>
            </div>
            <div>
              <dt>Battery</dt>
              <dd id="battery"></dd>
            </div>
          </dl>
          <dl class="facts">
            <div hidden>
              <dt>Position</dt>
              <dd id="coordinates"></dd>
            </div>
            <div hidden>
              <dt>Back by</dt>
              <dd id="back-by"></dd>
            </div>
            <div hidden>
              <dt>Planned route</dt>
              <dd id="route"></dd>
            </div>
          </dl>
          <a id="elsewhere" class="button secondary" target="_blank" rel="noreferrer" hidden>
            Open in OpenStreetMap
          </a>
          <footer class="small">
            <p>
              Dustline does not contact emergency services. If you fear for this rider and cannot
              reach them, call the emergency number yourself.
            </p>
            <p>${[credits.map, credits.elevation].filter(Boolean).join(' · ')}</p>
          </footer>
        </div>
      </main>
      <script src="${pageFileUrl(site, '.js')}"></script>`,
  );
}
