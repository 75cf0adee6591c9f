import * as Brightness from "expo-brightness";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Platform } from "react-native";
import { createSystemDisplay } from "./display";

jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock("expo-brightness", () => ({
  getBrightnessAsync: jest.fn(),
  setBrightnessAsync: jest.fn(),
  restoreSystemBrightnessAsync: jest.fn(),
}));

const SYSTEM_BRIGHTNESS = 0.3;
const restoredBrightness = Platform.select({ ios: SYSTEM_BRIGHTNESS, android: "system" });
let brightness;

beforeEach(() => {
  jest.clearAllMocks();
  brightness = SYSTEM_BRIGHTNESS;
  Brightness.getBrightnessAsync.mockImplementation(async () => brightness);
  Brightness.setBrightnessAsync.mockImplementation(async (value) => (brightness = value));
  Brightness.restoreSystemBrightnessAsync.mockImplementation(async () => (brightness = "system"));
});

it("keeps the screen awake at full brightness", async () => {
  await createSystemDisplay().setScanMode(true);

  expect(brightness).toBe(1);
  expect(activateKeepAwakeAsync).toHaveBeenCalled();
});

it("restores the screen when it is disabled before enabling has finished", async () => {
  const display = createSystemDisplay();

  await Promise.all([display.setScanMode(true), display.setScanMode(false)]);

  expect(brightness).toBe(restoredBrightness);
  expect(deactivateKeepAwake).toHaveBeenCalled();
});

it("restores the original brightness after being enabled twice", async () => {
  const display = createSystemDisplay();
  await display.setScanMode(true);
  await display.setScanMode(true);

  await display.setScanMode(false);

  expect(brightness).toBe(restoredBrightness);
});
