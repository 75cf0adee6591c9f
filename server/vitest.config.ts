import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    globalSetup: "./test/globalSetup.ts",
    env: { TZ: "UTC" },
    // Tests mock no modules, and loading the server again for each file would double the run time.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
