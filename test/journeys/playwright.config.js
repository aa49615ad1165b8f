import {availableParallelism} from 'node:os';
import {defineConfig} from '@playwright/test';
import {findChromium} from '../support/chromium.js';

const LONG_TEST_FILES = ['accessibility.test.js', 'mobileNetwork.test.js'];

const launchOptions = {executablePath: findChromium()};

export default defineConfig({
  globalSetup: './support/globalSetup.js',
  outputDir: '../../build/journeys',
  reporter: 'list',
  // Node runs the server's code as it is, and compiling it slows each worker's start.
  build: {external: ['**/{dev,domain,server}/**']},
  // Each has a server with its own pool, and PostgreSQL allows 100 connections by default.
  workers: Math.min(availableParallelism(), 6),
  // Projects start in order. These files take minutes, and would otherwise run last and alone.
  projects: [
    {name: 'long', testMatch: LONG_TEST_FILES, timeout: 600_000},
    {
      name: 'short',
      testIgnore: LONG_TEST_FILES,
      use: {
        launchOptions: {
          ...launchOptions,
          // These pages close before V8's optimising compilers repay their cost.
          args: ['--js-flags=--no-maglev --no-turbofan'],
        },
      },
    },
  ],
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: {timeout: 15_000},
  use: {
    launchOptions,
    contextOptions: {reducedMotion: 'reduce'},
    viewport: {width: 390, height: 844},
    hasTouch: true,
    // Far from India, so that a use of the device's zone shows up as a wrong date.
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
