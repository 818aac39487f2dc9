import { test as base, expect, type BrowserContext } from '@playwright/test';
import type { Profile } from '@dustline/core/schemas/user';
import { sessionValues } from '@dustline/dev/phone/seededSession';
import { andorraPack, practicePack } from '@dustline/dev/region/packs';
import { startThrowAwayStack, type Stack } from '@dustline/dev/server/stack';
import type { TestRider } from '@dustline/dev/server/testLogins';
import { BrowserPhone } from './browserPhone';

export type RiderPhone = BrowserPhone & { rider: TestRider };

interface TestFixtures {
  /** A phone of its own, on the sign-in screen. */
  newPhone: (values?: [string, string][]) => Promise<BrowserPhone>;
  /** A phone of its own on the map, signed in as this rider or as a new one of this name. */
  riderPhone: (who: string | TestRider, profile?: Partial<Profile>) => Promise<RiderPhone>;
}

export const test = base.extend<TestFixtures, { region: 'practice' | 'andorra'; server: Stack }>({
  region: ['practice', { scope: 'worker', option: true }],
  server: [
    async ({ region }, use) => {
      const stack = await startThrowAwayStack(
        await (region === 'andorra' ? andorraPack() : practicePack()),
      );
      await use(stack);
      await stack.close();
    },
    { scope: 'worker', timeout: 300_000 },
  ],
  async newPhone({ browser, server, baseURL }, use) {
    const contexts: BrowserContext[] = [];
    const crashes: string[] = [];
    await use(async (values = []) => {
      const localStorage = [['dev-server-url', server.url], ...values].map(([name, value]) => ({
        name,
        value,
      }));
      const context = await browser.newContext({
        storageState: { cookies: [], origins: [{ origin: baseURL!, localStorage }] },
      });
      contexts.push(context);

      const page = await context.newPage();
      page.on('pageerror', (error) => crashes.push(error.stack ?? error.message));
      page.on('console', (message) => {
        if (/^Reported:(?!.*No space left)/.test(message.text())) crashes.push(message.text());
      });
      await page.goto('/');
      return new BrowserPhone(page, server);
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(crashes).toEqual([]);
  },
  async riderPhone({ newPhone, server }, use) {
    await use(async (who, profile) => {
      const rider = typeof who === 'string' ? await server.signUp(who, profile) : who;
      // A session of its own, so that signing out here leaves the rider's others alone.
      const { user, token } = await server.signIn(rider.user.email);
      const phone = await newPhone([...sessionValues(user), ['dev-token', token]]);
      await expect(phone.page.getByRole('tab', { name: 'Map' })).toBeVisible();
      return Object.assign(phone, { rider });
    });
  },
});

export { expect };
