import { defineConfig } from '@playwright/test';
import which from 'which';

const port = Number(process.env.PREVIEW_PORT ?? 5174);
const viteOptions = '--config dev/preview/vite.config.mts';

export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 30_000 },
  workers: 2,
  fullyParallel: true,
  forbidOnly: true,
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 430, height: 932 },
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    // A click on a sliding sheet can end outside its button.
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: [
        '--disable-gpu',
        '--disable-quic',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      ],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'tests/e2e' },
    {
      name: 'screenshots',
      testDir: 'tests/screenshots',
      timeout: 420_000,
      use: { deviceScaleFactor: 1.5 },
    },
  ],
  webServer: {
    command: `npx vite build ${viteOptions} && npx vite preview ${viteOptions} --port ${port}`,
    url: `http://127.0.0.1:${port}`,
    timeout: 180_000,
  },
});
