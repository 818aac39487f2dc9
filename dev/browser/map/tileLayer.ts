import { GridLayer, type Coords, type DoneCallback, type TileEvent, Util } from 'leaflet';
import type { TileAddress } from '@dustline/core/map/mercator';
import { PARENT_ZOOMS } from '@dustline/core/offline/packShape';
import { MAX_TILE_ZOOM } from '@dustline/core/schemas/region';
import type { SceneTiles } from '@dustline/mobile/src/platform/mapScene';
import { useDeviceStore } from '../deviceStore';
import { browserFiles, readAndTouch } from '../files';

/** Where a tile's picture came from. It is shown to tests as `data-source`. */
type Source = 'stored' | 'fetched' | 'enlarged' | 'none';

/** Draws a tile, or its share of one that is `zoomsUp` above it. */
async function draw(
  frame: HTMLElement,
  bytes: Uint8Array,
  { x, y }: TileAddress,
  zoomsUp = 0,
): Promise<void> {
  const scale = 2 ** zoomsUp;
  const [left, top] = [x, y].map((index) => `${-(index % scale) * 100}%`);
  const image = frame.appendChild(new Image());
  Object.assign(image.style, { position: 'absolute', left, top, width: `${scale * 100}%` });
  image.alt = '';
  image.src = URL.createObjectURL(new Blob([bytes as BlobPart]));
  await new Promise((onload, onerror) => Object.assign(image, { onload, onerror })).finally(() =>
    URL.revokeObjectURL(image.src),
  );
}

/** Behaves as react-native-maps' UrlTile does, on the same folder of the file store. */
class StoredTileLayer extends GridLayer {
  private readonly loads = new WeakMap<HTMLElement, AbortController>();

  constructor(private readonly scene: SceneTiles) {
    super({
      maxNativeZoom: MAX_TILE_ZOOM,
      maxZoom: MAX_TILE_ZOOM + 2,
      className: `tiles-${scene.layer}`,
    });
    this.on('tileunload', ({ tile }: TileEvent) => this.loads.get(tile)?.abort());
  }

  protected override createTile({ z, x, y }: Coords, done: DoneCallback): HTMLElement {
    const frame = document.createElement('div');
    frame.style.overflow = 'clip';
    // Leaflet does this for images only. It hides the seams of a turned map.
    frame.style.mixBlendMode = 'plus-lighter';
    const load = new AbortController();
    this.loads.set(frame, load);
    void this.fill(frame, { z, x, y }, load.signal)
      .catch((): Source => 'none')
      .then((source) => {
        frame.dataset.source = source;
        const failed = source === 'none' && !this.scene.offline;
        if (!load.signal.aborted) done(failed ? new Error('No tile') : undefined, frame);
      });
    return frame;
  }

  private async fill(frame: HTMLElement, tile: TileAddress, signal: AbortSignal): Promise<Source> {
    const { cacheFolder, urlTemplate, offline } = this.scene;
    const pathOf = (up: number): string =>
      `${cacheFolder}/${tile.z - up}/${tile.x >> up}/${tile.y >> up}`;
    for (let up = 0; up <= (offline ? PARENT_ZOOMS : 0); up++) {
      const stored = await readAndTouch(pathOf(up));
      signal.throwIfAborted();
      if (!stored) continue;
      await draw(frame, stored, tile, up);
      return up === 0 ? 'stored' : 'enlarged';
    }
    if (offline || !useDeviceStore.getState().connected) return 'none';

    // As on iOS, whatever comes is kept, even an error page. A full disk only loses the copy.
    const response = await fetch(Util.template(urlTemplate, tile), { signal });
    const bytes = new Uint8Array(await response.arrayBuffer());
    await browserFiles.write(pathOf(0), bytes).catch(() => {});
    await draw(frame, bytes, tile);
    return 'fetched';
  }
}

export const sceneTileLayer = (scene: SceneTiles): GridLayer => new StoredTileLayer(scene);
