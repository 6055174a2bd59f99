import { defineConfig } from '@playwright/test';

import { previewConfig } from '../../e2e/support/previewConfig';

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 640 };
const TABLET = { width: 820, height: 1180 };

export default defineConfig(previewConfig, {
  testMatch: 'captureScreenshots.ts',
  use: { deviceScaleFactor: 2 },
  projects: [
    { name: 'en-390', use: { viewport: PHONE }, metadata: { language: 'en' } },
    { name: 'ar-390', use: { viewport: PHONE }, metadata: { language: 'ar' } },
    { name: 'en-320', use: { viewport: SMALL_PHONE }, metadata: { language: 'en' } },
    { name: 'ar-320', use: { viewport: SMALL_PHONE }, metadata: { language: 'ar' } },
    {
      name: 'en-large-text',
      use: { viewport: PHONE },
      metadata: { language: 'en', parameters: { fontScale: '2' } },
    },
    { name: 'en-tablet', use: { viewport: TABLET }, metadata: { language: 'en' } },
  ],
});
