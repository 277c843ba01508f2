import { execSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';
import {
  API_PORT,
  API_URL,
  PREVIEW_PORT,
  PREVIEW_URL,
} from './e2e/support/addresses';

const VITE_CONFIG = '--config dev/preview/vite.config.mts';

function findChromium() {
  return (
    process.env.CHROMIUM_PATH ??
    execSync(
      'command -v chromium-headless-shell || command -v chromium || command -v chromium-browser || command -v google-chrome',
    )
      .toString()
      .trim()
  );
}

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    // Unlike any demo center's zone, so that a time shown in the phone's zone fails a test.
    timezoneId: 'Asia/Kathmandu',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'],
    },
  },
  projects: [
    { name: 'benchmark', testMatch: '**/*.benchmark.ts' },
    { name: 'e2e', testMatch: '**/*.spec.ts' },
    { name: 'screenshots', testMatch: '**/*.screenshots.ts', timeout: 300_000 },
  ],
  webServer: [
    {
      command: 'poetry -C server run python -m dev --temporary-database',
      url: `${API_URL}/health`,
      env: { API_PORT, PUBLIC_URL: PREVIEW_URL, DEV_LOG_LEVEL: 'WARNING' },
      gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
      timeout: 180_000,
    },
    {
      command: `vite build ${VITE_CONFIG} --logLevel error && vite preview ${VITE_CONFIG}`,
      url: PREVIEW_URL,
      // React's development build prints the warnings that the tests fail on.
      env: {
        API_PORT,
        PREVIEW_PORT,
        NODE_ENV: process.env.NODE_ENV ?? 'development',
      },
      timeout: 180_000,
    },
  ],
});
