import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from "expo-brightness";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Platform } from "react-native";

export type DisplayService = {
  /** Scan mode keeps the screen awake at full brightness. Turning it off restores both. */
  setScanMode: (isEnabled: boolean) => Promise<void>;
};

const KEEP_AWAKE_TAG = "scanMode";

export function createSystemDisplay(): DisplayService {
  let previousBrightness: number | null = null;
  let lastChange: Promise<unknown> = Promise.resolve();

  async function enableScanMode(): Promise<void> {
    previousBrightness ??= await getBrightnessAsync();
    await Promise.all([setBrightnessAsync(1), activateKeepAwakeAsync(KEEP_AWAKE_TAG)]);
  }

  async function disableScanMode(): Promise<void> {
    if (previousBrightness === null) return;
    // Android overrides the app's window only; iOS changes the device's brightness.
    const restoration =
      Platform.OS === "android"
        ? restoreSystemBrightnessAsync()
        : setBrightnessAsync(previousBrightness);
    previousBrightness = null;
    await Promise.all([restoration, deactivateKeepAwake(KEEP_AWAKE_TAG)]);
  }

  return {
    async setScanMode(isEnabled) {
      // Changes run in order, so a quick exit restores after the brightness was raised.
      // A failure is ignored: the QR code also scans at normal brightness.
      lastChange = lastChange.then(isEnabled ? enableScanMode : disableScanMode).catch(() => {});
      await lastChange;
    },
  };
}
