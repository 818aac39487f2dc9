import { stampTile, tileVersion } from '@dustline/core/map/tileStamp';
import type { Route } from '@dustline/core/schemas/route';
import type { Stack } from '@dustline/dev/server/stack';
import type { TestRider } from '@dustline/dev/server/testLogins';
import type { Pack } from '../../src/stores/packStore';
import { LibraryPhone } from './libraryPhone';

/** A headless phone with short ways to its packs and tiles. */
export class OfflinePhone extends LibraryPhone {
  rider!: TestRider;

  static async ofNewRider(server: Stack) {
    const phone = await new OfflinePhone(server.url).launch();
    await phone.changeRider(server);
    return phone;
  }

  async changeRider(server: Stack, rider?: TestRider) {
    this.rider = rider ?? (await server.signUp('Marta'));
    await this.signIn(server, this.rider.user.email);
    await this.session.map.refreshRegion();
  }

  cache = () => this.session.tileCache;
  packs = (): Pack[] => this.state('packs').packs;
  progress = () => this.state('packs').progress[this.packs()[0].id];
  resume = (): Promise<boolean> => this.session.packs.resumePacks();
  sweep = () => this.cache().tendTiles();
  tilePaths = () => [...this.disk.keys()].filter((path) => path.startsWith('tiles/')).sort();
  versionAt = (path: string) => tileVersion(this.disk.get(path)!.bytes);

  /** Says whether the pack got through. */
  async download(route: Route, layers = ['street']) {
    await this.session.packs.startPack(route, layers, 1e6);
    return this.resume();
  }

  /** From now on, calls back before each request for a tile. Gives the list of their addresses. */
  watchTiles(onRequest?: (count: number) => void) {
    const urls: string[] = [];
    this.spoilLink(({ url }) => {
      if (url.includes('/tiles/')) {
        urls.push(url);
        onRequest?.(urls.length);
      }
      return 'none';
    });
    return urls;
  }
}

/** Makes the server answer as if its region had been built anew, until mocks are restored. */
export function rebuildRegion(
  { context: { region } }: Stack,
  version: string,
  image = region.tiles.image,
) {
  jest.replaceProperty(region, 'info', { ...region.info, version });
  jest
    .spyOn(region.tiles, 'image')
    .mockImplementation(async (tile) => Buffer.from(stampTile(await image(tile), version)));
}
