import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    globalSetup: "./test/globalSetup.ts",
    env: { TZ: "UTC" },
    // Tests mock no modules, and loading the server again for each file would double the run time.
    isolate: false,
    // Each worker opens up to 20 connections, and MySQL allows 151 by default.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
