import { defineConfig } from '@playwright/test';
import {
  API_PORT,
  API_URL,
  PREVIEW_PORT,
  PREVIEW_URL,
  findChromium,
} from './e2e/support/environment';

const VITE_ARGUMENTS = '--config dev/preview/vite.config.mts --logLevel warn';

export default defineConfig({
  testDir: 'e2e',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    viewport: { width: 1194, height: 834 },
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: '*.screens.ts', timeout: 900_000 },
  ],
  webServer: [
    {
      command: `.venv/bin/python -m dev serve-temporary --port ${API_PORT}`,
      cwd: 'server',
      url: `${API_URL}/health`,
      timeout: 180_000,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
    },
    {
      command: `vite build --config portal/vite.config.mts --logLevel warn && vite build ${VITE_ARGUMENTS} && vite preview ${VITE_ARGUMENTS} --host 127.0.0.1 --port ${PREVIEW_PORT}`,
      env: { VITE_SERVER_URL: API_URL },
      url: PREVIEW_URL,
      timeout: 180_000,
    },
  ],
});
