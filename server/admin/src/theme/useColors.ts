import { useTheme } from "@mui/material";
import { type Colors, colorsByScheme } from "./tokens.ts";

export function useColors(): Colors {
  return colorsByScheme[useTheme().palette.mode];
}
