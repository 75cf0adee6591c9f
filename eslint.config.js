const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");

module.exports = defineConfig([
  globalIgnores([
    "server",
    "**/dist",
    "**/.expo",
    "src/lib/api/generated",
    "playwright-report",
    "test-results",
    ".ci",
  ]),
  expoConfig,
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  { files: ["**/*.{ts,tsx}"], rules: { "@typescript-eslint/no-explicit-any": "error" } },
  {
    files: ["index.ts", "src/**/*.{ts,tsx}"],
    ignores: ["**/*.test.*"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              group: ["**/dev/*", "@dev/*"],
              message: "Production code must not import from dev/.",
            },
          ],
        },
      ],
    },
  },
]);
