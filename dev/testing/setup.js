/* global jest, afterEach, beforeEach */
import "react-native-gesture-handler/jestSetup";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { timeoutManager } from "@tanstack/react-query";
import { configure } from "@testing-library/react-native";
import { setUpTests as setUpReanimated } from "react-native-reanimated";
import { setFontScale } from "./setFontScale";

jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));
jest.mock("expo-linking", () => ({ getLinkingURL: jest.fn(() => null) }));
jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageCode: "en" }],
  useLocales: jest.fn(() => [{ languageCode: "en" }]),
}));
jest.mock("expo-font", () => ({
  ...jest.requireActual("expo-font"),
  useFonts: () => [true, null],
  isLoaded: () => true,
}));

setUpReanimated();
configure({ asyncUtilTimeout: 10_000 });

// Real HTTP responses and navigation timers update the tree at any moment, so no act() can wrap
// them; tests await the result with findBy and waitFor. An explicit act() still works.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// React Native's preset reports a fontScale of 2.
beforeEach(() => setFontScale(1));

// Otherwise react-query's five-minute cache timers keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

afterEach(() => AsyncStorage.clear());
