import { defineConfig } from '@playwright/test';
import baseConfig from './playwright.config';

const VIEWPORTS = [
  { width: 360, height: 640 },
  { width: 430, height: 932 },
];

export default defineConfig(baseConfig, {
  testMatch: '**/*.screens.ts',
  timeout: 300_000,
  projects: ['en', 'es'].flatMap(language =>
    VIEWPORTS.map(viewport => ({
      name: `${language}-${viewport.width}`,
      use: { viewport, locale: `${language}-US` },
    })),
  ),
});
