const {execSync} = require('node:child_process');

const {defineConfig} = require('@playwright/test');

const {API_PORT, PREVIEW_PORT} = require('./e2e/support/environment');

const findChromium = () =>
  process.env.CHROMIUM_PATH ??
  execSync('command -v chromium', {encoding: 'utf8'}).trim();

module.exports = defineConfig({
  testDir: 'e2e',
  // The tests share one server, its clock and its media worker.
  workers: 1,
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 240_000,
  expect: {timeout: 30_000},
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    viewport: {width: 390, height: 844},
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: findChromium()},
  },
  webServer: [
    {
      command: 'node e2e/support/startServer.js',
      port: Number(API_PORT),
      timeout: 180_000,
      reuseExistingServer: !process.env.CI,
    },
    {
      command: `sirv dev/dist --single --dev --quiet --port ${PREVIEW_PORT}`,
      port: Number(PREVIEW_PORT),
      reuseExistingServer: !process.env.CI,
    },
  ],
});
