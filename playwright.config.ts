import { randomUUID } from "node:crypto";
import { defineConfig } from "@playwright/test";
import { getLaunchOptions } from "./e2e/support/chromium";

// Workers load this file again and inherit the variable. It keeps concurrent runs apart.
process.env.E2E_RUN_ID ??= randomUUID().slice(0, 8);

export default defineConfig({
  globalSetup: "./e2e/support/globalSetup.ts",
  outputDir: `test-results/${process.env.E2E_RUN_ID}`,
  forbidOnly: Boolean(process.env.CI),
  // Each worker runs a server and a browser.
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    launchOptions: getLaunchOptions(),
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: "en",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
  projects: [
    { name: "e2e", testDir: "e2e", testMatch: "*.spec.ts" },
    { name: "screenshots", testDir: "e2e/screenshots", testMatch: "*.capture.ts" },
    { name: "bench", testDir: "e2e/bench", testMatch: "*.bench.ts", timeout: 600_000 },
  ],
});
