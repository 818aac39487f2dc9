import type { Route } from '@dustline/core/schemas/route';
import { sampleRoute } from '@dustline/dev/phone/sampleItems';
import type { Stack } from '@dustline/dev/server/stack';
import { HeadlessPhone } from './headlessPhone';

let edits = 0;

/** An edit as the screens make it, with a new `updatedAt`. */
export const edited = <Item>(item: Item, changes: Partial<Item>): Item => ({
  ...item,
  ...changes,
  updatedAt: new Date(Date.UTC(2026, 6) + ++edits * 1000).toISOString(),
});

/** An edit that gives a route a line that it has not had lately. */
export function redrawn(route: Route, name = route.name): Route {
  const { id: _id, ownerId: _ownerId, ...changes } = sampleRoute(name, 6 + (edits % 50));
  return edited(route, changes);
}

export type LinkFault = 'none' | 'request lost' | 'answer lost';

/** A headless phone with short ways to its library and session. */
export class LibraryPhone extends HeadlessPhone {
  static async signedIn(server: Stack, email: string) {
    const phone = await new LibraryPhone(server.url).launch();
    await phone.signIn(server, email);
    await phone.sync();
    return phone;
  }

  get library() {
    return this.session.library;
  }

  routeNames = (): string[] =>
    this.state('library')
      .routes.map(({ name }: any) => name)
      .sort();
  goOffline = () => this.network.setConnected(false);

  /** Until the returned function is called, no small value can be written. */
  fillDisk() {
    const writes = jest.spyOn(this.values, 'set').mockImplementation(() => {
      throw new Error('No space left on device');
    });
    return () => writes.mockRestore();
  }

  /** Comes online for a round. */
  sync() {
    this.network.setConnected(true);
    return this.session.account.syncAccount();
  }

  /** Until the returned function is called, each call meets the fault chosen for it. */
  spoilLink(faultFor: (request: any) => LinkFault | Promise<LinkFault>) {
    const { network } = this;
    const sound = network.httpAdapter;
    network.httpAdapter = async (request) => {
      const fault = await faultFor(request);
      if (fault === 'request lost') throw new Error(fault);
      const response = await sound(request);
      if (fault === 'answer lost') throw new Error(fault);
      return response;
    };
    return () => void (network.httpAdapter = sound);
  }
}

export async function phonesOfOneRider(server: Stack, count: number) {
  const { user } = await server.signUp('Marta');
  const phones: LibraryPhone[] = [];
  while (phones.length < count) phones.push(await LibraryPhone.signedIn(server, user.email));
  return phones;
}
