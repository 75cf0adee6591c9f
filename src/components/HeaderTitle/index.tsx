import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import Text from "@/components/Text";

/** The left and right buttons, with their margins. */
const HEADER_BUTTONS_WIDTH = 128;
const MAX_TITLE_FONT_SCALE = 1.15;

type Props = { title: string; subtitle?: string };

/** A stack header's title that stays clear of its buttons, also with large text. */
export default function HeaderTitle({ title, subtitle }: Props): ReactElement {
  const { width } = useWindowDimensions();
  const textProps = {
    align: "center",
    // The header is two lines high.
    numberOfLines: subtitle ? 1 : 2,
    maxFontSizeMultiplier: MAX_TITLE_FONT_SCALE,
  } as const;

  return (
    <View accessible role="heading" style={{ maxWidth: width - HEADER_BUTTONS_WIDTH }}>
      <Text variant="button" {...textProps}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="caption" color="textSecondary" {...textProps}>
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}
