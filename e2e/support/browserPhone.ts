import { hash } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';
import type { LatLon, LinePoint } from '@dustline/core/geo/point';
import type {} from '@dustline/dev/phone/devControls';
import type { RideOptions } from '@dustline/dev/phone/rideFixes';
import type { Stack } from '@dustline/dev/server/stack';

// Screens under the one in front stay in the page, hidden from assistive technology.
const IN_FRONT = ':not([aria-hidden=true], [aria-hidden=true] *)';

/** Workers share what they have seen as folders, which each run starts without. */
function isFirstSight(screen: string) {
  const folder = join(test.info().project.outputDir, 'seen', hash('sha1', screen));
  return mkdirSync(folder, { recursive: true }) !== undefined;
}

/** One browser, driven the way that a rider uses a phone. */
export class BrowserPhone {
  constructor(
    readonly page: Page,
    private readonly server: Stack,
  ) {}

  button = (name: string | RegExp) => this.page.getByRole('button', { name, exact: true });
  text = (text: string | RegExp) => this.page.getByText(text).and(this.page.locator(IN_FRONT));
  field = (name: string) => this.page.getByRole('textbox', { name, exact: true });
  map = () => this.page.locator(`[data-testid=map]${IN_FRONT}`);
  /** The strokes whose id starts with `id`, without their outlines. */
  lines = (id: string) => this.map().locator(`[data-line^="${id}"]:not([data-line$=outline])`);

  choose = (name: string) => this.page.getByRole('radio', { name, exact: true }).click();
  openTab = (name: string) => this.page.getByRole('tab', { name }).click();
  hold = (name: string | RegExp, ms: number) => this.button(name).click({ delay: ms });

  place = (at: LatLon) => this.page.evaluate((to) => dustline.place(to), at);
  showArea = (points: LatLon[]) => this.page.evaluate((area) => dustline.showArea(area), points);
  pixelOf = (at: LatLon) => this.page.evaluate((place) => dustline.pixelOf(place), at);
  setConnected = (on: boolean) => this.page.evaluate((next) => dustline.setConnected(next), on);
  ride = (line: LinePoint[], options: RideOptions) =>
    this.page.evaluate((ride) => dustline.ride(ride.line, ride.options), { line, options });
  fastForward = (line: LinePoint[], options: RideOptions) =>
    this.page.evaluate((ride) => dustline.fastForward(ride.line, ride.options), { line, options });

  async signals(kind: string) {
    const entries = await this.page.evaluate(() => dustline.signals());
    return entries.filter((entry) => entry.kind === kind).map(({ text }) => text);
  }

  /** A card that is still loading can move the button between the press and the release. */
  async tap(name: string | RegExp) {
    await this.button(name).waitFor();
    const skeleton = this.page.locator(`[aria-label=Loading]${IN_FRONT}`).first();
    await skeleton.waitFor({ state: 'hidden', timeout: 3000 }).catch(() => {});
    await this.button(name).click();
  }

  async tapMap(at: LatLon) {
    const { x, y } = await this.pixelOf(at);
    await this.page.getByTestId('double-tap-guard').waitFor({ state: 'detached' });
    await this.page.mouse.click(x, y);
  }

  async signIn(email: string) {
    await this.field('Email').fill(email);
    await this.tap('Send code');
    await this.field('6-digit code').waitFor();
    await this.field('6-digit code').fill(this.server.inbox.latestCode(email));
  }

  /** The buttons, alerts and indicators over the map that lie on one another. */
  collisions() {
    const parts = `:is([role=button], [role=alert], [role=status], [role=region])${IN_FRONT}`;
    return this.page.locator(`${parts}:not([data-testid=map] *)`).evaluateAll((elements) =>
      elements.flatMap((one, index) =>
        elements.slice(index + 1).flatMap((other) => {
          const [a, b] = [one, other].map((element) => element.getBoundingClientRect());
          const meet = a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
          const names = [one, other].map((element) => element.ariaLabel ?? element.textContent);
          return meet && !one.contains(other) ? names.join(' and ') : [];
        }),
      ),
    );
  }

  /** How much of the map, or of a part of it, no control covers. A passing alert is no control. */
  async clearShare(part?: { x: number; y: number; width: number; height: number }) {
    await this.page.getByTestId('double-tap-guard').waitFor({ state: 'detached' });
    return this.map().evaluate((map, box = map.getBoundingClientRect()) => {
      const clear: boolean[] = [];
      for (let y = box.y + 4; y < box.y + box.height; y += 8) {
        for (let x = box.x + 4; x < box.x + box.width; x += 8) {
          const onTop = document.elementFromPoint(x, y);
          clear.push(map.contains(onTop) || !!onTop?.closest('[role=alert]'));
        }
      }
      return clear.filter(Boolean).length / clear.length;
    }, part);
  }

  /** The dialog or sheet in front, or else the screen's title or tab. */
  private screenName() {
    const marks = `:is([role=dialog], [role=alertdialog], [role=heading], [role=tab][aria-selected=true], [role=region])${IN_FRONT}`;
    return this.page.locator(marks).evaluateAll((elements) => {
      const mark = elements.findLast(({ role }) => role?.endsWith('dialog')) ?? elements[0];
      return mark?.ariaLabel ?? mark?.textContent ?? '';
    });
  }

  /** Checks a screen's accessibility at first sight, and saves its picture when SCREENSHOT_DIR is set. */
  async inspect(name: string) {
    const folder = process.env.SCREENSHOT_DIR;
    if (folder) {
      await expect(this.map().locator('.leaflet-tile:not(.leaflet-tile-loaded)'))
        .toHaveCount(0)
        .catch(() => {});
      await this.page.waitForTimeout(600);
      await this.page.screenshot({ path: join(folder, `${name}.png`) });
    }
    if (!isFirstSight(await this.screenName())) return;
    const { violations } = await new AxeBuilder({ page: this.page })
      .options({ resultTypes: ['violations'] })
      .setLegacyMode()
      .withTags(['wcag2a', 'wcag2aa'])
      .exclude('[aria-hidden=true]')
      .analyze();
    expect
      .soft(
        violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
        name,
      )
      .toEqual([]);
  }
}
