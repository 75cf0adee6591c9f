import { useWindowDimensions } from "react-native";

const MIN_HEIGHT_FOR_PROGRESS = 660;

/** False on a short screen or with large text, where the map needs the space of `PurchaseProgress`. */
export function useIsProgressVisible(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale >= MIN_HEIGHT_FOR_PROGRESS;
}
