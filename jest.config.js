const untranspiledPackages = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "immer",
  "react-redux",
  "@reduxjs",
  "@shopify/flash-list",
  "react-error-boundary",
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/src", "<rootDir>/dev"],
    testMatch: ["**/*.test.ts?(x)"],
    setupFilesAfterEnv: ["<rootDir>/dev/testing/setup.js"],
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/src/$1",
      "^@dev/(.*)$": "<rootDir>/dev/$1",
      // The React Native build of axios needs XMLHttpRequest, which Node lacks.
      "^axios$": require.resolve("axios"),
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${untranspiledPackages.join("|")})`,
      "/node_modules/react-native-reanimated/plugin/",
    ],
  };
}

module.exports = { projects: ["ios", "android"].map(createProject), testTimeout: 60_000 };
