import { defineConfig } from '@playwright/test';

import { findChromium } from './test/e2e/support/findChromium';
import type { SceneOptions } from './test/screenshots/support/scene';

const SCENES = {
  testDir: 'test/screenshots',
  testMatch: '*.ts',
  testIgnore: '**/support/**',
};

export default defineConfig<SceneOptions>({
  globalSetup: './test/e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    {
      name: 'layout',
      ...SCENES,
      use: {
        captureMode: 'audit',
        contextOptions: { reducedMotion: 'reduce' },
      },
    },
    {
      name: 'screenshots',
      ...SCENES,
      use: {
        captureMode: 'screenshot',
        contextOptions: { reducedMotion: 'reduce' },
      },
    },
    {
      name: 'bench',
      testDir: 'test/bench',
      testMatch: '*.ts',
      testIgnore: '**/support/**',
      timeout: 600_000,
    },
  ],
});
