import type { TextStyle } from "react-native";
import loraBold from "@/assets/fonts/Lora-Bold.ttf";
import onestBold from "@/assets/fonts/Onest-Bold.ttf";
import onestExtraBold from "@/assets/fonts/Onest-ExtraBold.ttf";
import onestMedium from "@/assets/fonts/Onest-Medium.ttf";
import onestRegular from "@/assets/fonts/Onest-Regular.ttf";
import onestSemiBold from "@/assets/fonts/Onest-SemiBold.ttf";

export const MAX_FONT_SCALE = 2;

/** One family per weight: Android ignores custom fonts when `fontWeight` is set. */
export const fonts = {
  regular: "Onest-Regular",
  medium: "Onest-Medium",
  semiBold: "Onest-SemiBold",
  bold: "Onest-Bold",
  extraBold: "Onest-ExtraBold",
  serif: "Lora-Bold",
} as const;

export const fontAssets = {
  [fonts.regular]: onestRegular,
  [fonts.medium]: onestMedium,
  [fonts.semiBold]: onestSemiBold,
  [fonts.bold]: onestBold,
  [fonts.extraBold]: onestExtraBold,
  [fonts.serif]: loraBold,
};

export const textVariants = {
  title: { fontFamily: fonts.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
  section: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  showTitleLarge: { fontFamily: fonts.serif, fontSize: 26, lineHeight: 33 },
  showTitle: { fontFamily: fonts.serif, fontSize: 20, lineHeight: 26 },
  showTitleSmall: { fontFamily: fonts.serif, fontSize: 17, lineHeight: 22 },
  price: { fontFamily: fonts.extraBold, fontSize: 20, lineHeight: 26 },
  button: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;
