import { defineConfig } from '@playwright/test'

import { getLaunchOptions } from './test/setup/chromium.mjs'

// Differs from the port of `npm run dev`, so that both can run at once.
const PORT = 5392
const BASE_URL = `http://127.0.0.1:${PORT}`

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.js',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: BASE_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    screenshot: 'only-on-failure',
    launchOptions: getLaunchOptions(),
  },
  webServer: { command: `npx vite --port ${PORT}`, url: BASE_URL, timeout: 120_000 },
})
