import { Dimensions } from "react-native";

/** Sets the system's text size. Call it before rendering; each test starts at 1. */
export function setFontScale(fontScale: number): void {
  Dimensions.set({ window: { ...Dimensions.get("window"), fontScale } });
}
