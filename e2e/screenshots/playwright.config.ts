import { defineConfig } from '@playwright/test';

import endToEndConfig from '../../playwright.config';

export default defineConfig(endToEndConfig, {
  testDir: '.',
  testMatch: '*.capture.ts',
  outputDir: `../../${endToEndConfig.outputDir}`,
  globalSetup: ['../support/globalSetup.ts', './globalSetup.ts'],
  reporter: 'dot',
  use: { contextOptions: { reducedMotion: 'reduce' } },
});
