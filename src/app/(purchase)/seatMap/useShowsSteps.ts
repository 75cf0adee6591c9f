import { useWindowDimensions } from "react-native";

const MIN_HEIGHT_FOR_STEPS = 660;

/** False on a short screen or with large text, where the map needs the step indicator's space. */
export function useShowsSteps(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale >= MIN_HEIGHT_FOR_STEPS;
}
