import type { WatchState } from '@dustline/core/schemas/watch';
import { SECOND_MS } from '@dustline/core/time';
import { write } from './element';
import { drawPanel } from './panel';
import { openMap } from './riderMap';

const REFRESH_MS = 5 * SECOND_MS;
const PATIENCE_MS = 15 * SECOND_MS;
const OUT_OF_TOUCH = 'This page cannot reach Dustline, so it may be out of date. It keeps trying.';

const drawMap = openMap();
let latest: { state: WatchState; cameAt: number } | undefined;
let isAsking = false;

function draw(): void {
  if (!latest) return;
  const { state, cameAt } = latest;
  drawMap(state, drawPanel(state, Math.abs(Date.now() - cameAt)));
  // The map keeps the line from here on.
  delete state.route?.polyline;
}

async function fetchState(signal: AbortSignal): Promise<void> {
  const known = latest?.state.route?.id ?? '';
  const response = await fetch(`${location.pathname}/state?knownRouteId=${known}`, { signal });
  // The server has a page that says why, and nothing of the rider stays on the screen.
  if (response.status === 404) return location.reload();
  if (!response.ok) throw new Error(response.statusText);
  latest = { state: (await response.json()).data, cameAt: Date.now() };
}

async function refresh(): Promise<void> {
  // First, so that a page which has slept does not call an old position live.
  draw();
  if (isAsking) return;
  isAsking = true;
  const patience = new AbortController();
  const timer = setTimeout(() => patience.abort(), PATIENCE_MS);
  const trouble = await fetchState(patience.signal).catch(() => OUT_OF_TOUCH);
  clearTimeout(timer);
  isAsking = false;
  write('stale', trouble ?? false);
  draw();
}

void refresh();
setInterval(refresh, REFRESH_MS);
document.addEventListener('visibilitychange', refresh);
addEventListener('online', refresh);
