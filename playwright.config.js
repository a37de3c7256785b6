const fs = require('node:fs');
const path = require('node:path');
const {defineConfig} = require('@playwright/test');

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const port = process.env.PORT ?? '8091';
const baseURL = `http://127.0.0.1:${port}`;

const findChromium = () => {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    process.env.PATH.split(path.delimiter)
      .flatMap(directory =>
        CHROMIUM_NAMES.map(name => path.join(directory, name)),
      )
      .find(candidate => fs.existsSync(candidate));
  if (!executablePath) {
    throw new Error('Chromium is not on PATH, and CHROMIUM_PATH is not set');
  }
  return executablePath;
};

module.exports = defineConfig({
  testDir: 'e2e',
  forbidOnly: true,
  fullyParallel: true,
  reporter: 'list',
  timeout: 90000,
  expect: {timeout: 15000},
  projects: [
    {name: 'flows', testMatch: '*.spec.js'},
    {name: 'screenshots', testMatch: 'screenshots.js'},
    {name: 'timings', testMatch: 'screenTimings.js'},
  ],
  use: {
    baseURL,
    actionTimeout: 20000,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    viewport: {width: 390, height: 844},
    launchOptions: {
      executablePath: findChromium(),
      args: ['--font-render-hinting=none'],
    },
  },
  webServer: {
    command: 'npm run dev',
    env: {PORT: port},
    url: `${baseURL}/dev/index.bundle?platform=web`,
    reuseExistingServer: !process.env.CI,
    timeout: 600000,
  },
});
