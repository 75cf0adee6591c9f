import type { ComponentProps, ReactElement } from "react";
import { View } from "react-native";
import Icon from "@/components/Icon";
import { textVariants } from "@/constants/typography";
import { useFontScale } from "@/hooks/useFontScale";

/** An icon centred on the first line of the body text beside it, at any text size. */
export default function LineIcon(iconProps: ComponentProps<typeof Icon>): ReactElement {
  const { fontScale } = useFontScale();
  return (
    <View style={{ height: textVariants.body.lineHeight * fontScale, justifyContent: "center" }}>
      <Icon {...iconProps} />
    </View>
  );
}
