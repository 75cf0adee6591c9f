export const lightColors = {
  background: "#F7F8FB",
  gradientStart: "#FFE3B3",
  surface: "#FFFFFF",
  surfaceMuted: "#EEF0F5",
  border: "#E4E7EC",
  borderStrong: "#8A93A5",
  text: "#111827",
  textSecondary: "#5B6577",
  action: "#0B66D0",
  onAction: "#FFFFFF",
  link: "#0B66D0",
  linkTint: "#E8F1FD",
  /** A fill only: too light for text. */
  brand: "#F59E0B",
  brandLight: "#FFD68A",
  onBrand: "#5A2A05",
  price: "#B45309",
  brandTint: "#FFF3DF",
  success: "#15803D",
  successTint: "#E6F8EC",
  danger: "#C62828",
  dangerTint: "#FDECEC",
  dangerFill: "#C62828",
  overlay: "rgba(14, 17, 24, 0.72)",
  onOverlay: "#FFFFFF",
  backdrop: "rgba(14, 17, 24, 0.5)",
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  background: "#0E1118",
  gradientStart: "#33260F",
  surface: "#191E29",
  surfaceMuted: "#252C3A",
  border: "#2A3140",
  borderStrong: "#6B7588",
  text: "#F3F5F9",
  textSecondary: "#A3ADBF",
  link: "#6DB0FF",
  linkTint: "#14263F",
  price: "#FFBE5C",
  brandTint: "#33260F",
  success: "#5BD68A",
  successTint: "#14301F",
  danger: "#FF8A80",
  dangerTint: "#3A1A1A",
  backdrop: "rgba(0, 0, 0, 0.65)",
};

export type Tone = "neutral" | "info" | "warning" | "success" | "error" | "overlay";

export const toneColors: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: "textSecondary", background: "surfaceMuted" },
  info: { foreground: "link", background: "linkTint" },
  warning: { foreground: "price", background: "brandTint" },
  success: { foreground: "success", background: "successTint" },
  error: { foreground: "danger", background: "dangerTint" },
  overlay: { foreground: "onOverlay", background: "overlay" },
};
