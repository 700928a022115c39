import { defineConfig } from '@playwright/test';
import browserTests from '../playwright.config';
import type { TourOptions } from './support/fixtures';

export default defineConfig<TourOptions>({
  ...browserTests,
  globalSetup: '../e2e/support/global-setup.ts',
  timeout: 600_000,
  projects: (['en', 'ru'] as const).map((language) => ({
    name: language,
    use: { language, takesPictures: true },
  })),
});
