import { defineConfig } from '@playwright/test';

import { previewConfig } from './e2e/support/previewConfig';

export default defineConfig(previewConfig, { testDir: 'e2e', workers: '75%' });
