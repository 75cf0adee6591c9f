export type ColorScheme = "light" | "dark";

const lightColors = {
  background: "#F7F8FB",
  gradientStart: "#FFE3B3",
  surface: "#FFFFFF",
  mutedSurface: "#EEF0F5",
  border: "#E4E7EC",
  inputBorder: "#8A93A3",
  text: "#111827",
  secondaryText: "#5B6577",
  action: "#0B66D0",
  onAction: "#FFFFFF",
  link: "#0B66D0",
  linkTint: "#E8F1FC",
  brand: "#F59E0B",
  onBrand: "#4A2505",
  brandTint: "#FFF3DF",
  price: "#B45309",
  success: "#15803D",
  successTint: "#E9F9EF",
  danger: "#C62828",
  dangerTint: "#FDECEC",
};

export type Colors = typeof lightColors;

const darkColors: Colors = {
  background: "#0E1118",
  gradientStart: "#33260F",
  surface: "#191E29",
  mutedSurface: "#242B39",
  border: "#2A3140",
  inputBorder: "#667085",
  text: "#F3F5F9",
  secondaryText: "#A3ADBF",
  action: "#0B66D0",
  onAction: "#FFFFFF",
  link: "#6DB0FF",
  linkTint: "#14283F",
  brand: "#F59E0B",
  onBrand: "#4A2505",
  brandTint: "#33260F",
  price: "#FFBE5C",
  success: "#5BD68A",
  successTint: "#12301F",
  danger: "#FF8A80",
  dangerTint: "#3A1A1A",
};

export const colorsByScheme: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

export const fontFamilies = {
  body: '"Onest Variable", system-ui, sans-serif',
  showTitle: '"Lora Variable", Georgia, serif',
};

export const radii = { small: 8, medium: 12, large: 16, extraLarge: 20 };

export const floatingShadow = "0 4px 24px rgb(0 0 0 / 12%)";
