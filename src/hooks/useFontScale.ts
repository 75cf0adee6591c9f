import { useWindowDimensions } from "react-native";
import { MAX_FONT_SCALE } from "@/constants/typography";

const MAX_REGULAR_FONT_SCALE = 1.5;

type FontScale = {
  /** The factor by which `Text` scales. */
  fontScale: number;
  /** Rows then omit their decorative icon or thumbnail, to keep long words whole. */
  isLargeText: boolean;
};

export function useFontScale(): FontScale {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return { fontScale, isLargeText: fontScale > MAX_REGULAR_FONT_SCALE };
}
