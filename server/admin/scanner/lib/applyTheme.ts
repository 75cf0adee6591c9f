import { colorsByScheme, fontFamilies } from "../../src/theme/tokens.ts";

/** Publishes the design tokens as CSS variables, following the system's colour scheme. */
export function applyTheme(): void {
  const darkSchemeQuery = matchMedia("(prefers-color-scheme: dark)");
  function setVariables(): void {
    const variables = {
      ...colorsByScheme[darkSchemeQuery.matches ? "dark" : "light"],
      bodyFont: fontFamilies.body,
      showTitleFont: fontFamilies.showTitle,
    };
    for (const [name, value] of Object.entries(variables)) {
      document.documentElement.style.setProperty(`--${name}`, value);
    }
  }
  darkSchemeQuery.addEventListener("change", setVariables);
  setVariables();
}
