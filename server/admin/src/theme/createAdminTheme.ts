import type { RaThemeOptions } from "react-admin";
import { createComponentOverrides } from "./createComponentOverrides.ts";
import { type ColorScheme, colorsByScheme, fontFamilies, radii } from "./tokens.ts";

export function createAdminTheme(scheme: ColorScheme): RaThemeOptions {
  const colors = colorsByScheme[scheme];
  return {
    palette: {
      mode: scheme,
      primary: { main: colors.link },
      secondary: { main: colors.brand, contrastText: colors.onBrand },
      success: { main: colors.success },
      warning: { main: colors.price },
      error: { main: colors.danger },
      info: { main: colors.link },
      background: { default: colors.background, paper: colors.surface },
      // A disabled input still shows a value that staff need to read.
      text: {
        primary: colors.text,
        secondary: colors.secondaryText,
        disabled: colors.secondaryText,
      },
      action: { disabled: colors.inputBorder, disabledBackground: colors.border },
      divider: colors.border,
    },
    shape: { borderRadius: radii.small },
    typography: {
      fontFamily: fontFamilies.body,
      h1: { fontSize: "1.75rem", fontWeight: 800, lineHeight: 1.2, letterSpacing: "-0.01em" },
      h2: { fontSize: "1.125rem", fontWeight: 700, lineHeight: 1.3 },
      h3: { fontSize: "0.9375rem", fontWeight: 700, lineHeight: 1.4 },
      h6: { fontSize: "1.125rem", fontWeight: 700 },
      body1: { fontSize: "0.9375rem" },
      body2: { fontSize: "0.875rem" },
      caption: { fontSize: "0.8125rem", lineHeight: 1.4 },
      button: { fontSize: "0.875rem", fontWeight: 600, textTransform: "none" },
    },
    components: createComponentOverrides(colors),
  };
}
