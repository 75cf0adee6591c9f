import { defineConfig } from "@hey-api/openapi-ts";

export default defineConfig({
  input: "./server/openapi.json",
  output: "src/lib/api/generated",
  parser: { filters: { operations: { exclude: ["/^[A-Z]+ /staff(/|$)/"] }, orphans: false } },
  plugins: [
    { name: "@hey-api/client-axios", throwOnError: true },
    "@hey-api/typescript",
    "@hey-api/sdk",
    { name: "@tanstack/react-query", mutationOptions: false },
  ],
});
