import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';

import { findChromium } from '../../scripts/findChromium';

const port = Number(process.env.PREVIEW_PORT ?? 8090);
const repositoryRoot = path.resolve(__dirname, '../..');

/** Shared by the browser tests, the screenshots and the benchmark: all drive the exported preview. */
export const previewConfig: PlaywrightTestConfig = {
  outputDir: path.join(repositoryRoot, 'test-results'),
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'dot',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Europe/London',
    hasTouch: true,
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `tsx e2e/support/servePreview.ts ${port}`,
    cwd: repositoryRoot,
    url: `http://127.0.0.1:${port}`,
  },
};
