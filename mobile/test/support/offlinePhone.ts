import { readStamp, stampTile } from '@dustline/core/map/tileStamp';
import type { Route } from '@dustline/core/schemas/route';
import type { Stack } from '@dustline/dev/server/stack';
import type { TestRider } from '@dustline/dev/server/testLogins';
import { planAlong, subjectOf } from '../../src/services/offline/packSubjects.service';
import type { Pack, PackPlan } from '../../src/stores/packStore';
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
  versionAt = (path: string) => readStamp(this.disk.get(path)!.bytes)?.version;

  /** Says whether the pack got through. */
  async download(what: Route | PackPlan, wifiOnly = false) {
    const plan = 'shape' in what ? what : planAlong(subjectOf(what), [what]);
    await this.session.packs.startPack({ ...plan, layers: ['street'], bytes: 1e6, wifiOnly });
    return this.resume();
  }

  /** From now on, calls back before each tile is asked for. Gives the list of their keys. */
  watchTiles(onRequest?: (count: number) => void) {
    const keys: string[] = [];
    this.spoilLink(({ url, data }) => {
      for (const { key } of url.endsWith('/pack/tiles') ? JSON.parse(data).tiles : []) {
        keys.push(key);
        onRequest?.(keys.length);
      }
      return 'none';
    });
    return keys;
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
