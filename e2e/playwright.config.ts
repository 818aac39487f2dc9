import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { findProgram } from '@dustline/dev/checks/requirements';

const port = Number(process.env.E2E_PORT || 4011);
// The headless shell opens a page in a fraction of the time, since it builds no window around it.
const executablePath =
  process.env.CHROMIUM_PATH ||
  findProgram('chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome');
if (!executablePath) throw new Error('Chromium is not on the PATH. Set CHROMIUM_PATH to it.');

// A whole Chromium would draw each window's unseen address bar in processes of its own.
const unseenParts = [
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'PreloadTopChromeWebUI',
  'InitialWebUI',
  'PaintHolding',
];

export default defineConfig({
  testDir: '.',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  workers: availableParallelism() < 4 ? 2 : 4,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: { executablePath, args: ['--disable-gpu', `--disable-features=${unseenParts}`] },
  },
  webServer: {
    command: `tsx ../dev/server/serveApp.ts ${port}`,
    url: `http://localhost:${port}`,
    // With E2E_PORT the tests can use a bundler that is already running, and skip the export.
    reuseExistingServer: !!process.env.E2E_PORT,
    timeout: 600_000,
  },
});
