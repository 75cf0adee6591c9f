import type { DisplayService } from "@/services/display";

export type FakeDisplay = DisplayService & { isScanModeEnabled: boolean };

export function createFakeDisplay(): FakeDisplay {
  const display: FakeDisplay = {
    isScanModeEnabled: false,
    async setScanMode(isEnabled) {
      display.isScanModeEnabled = isEnabled;
    },
  };
  return display;
}
