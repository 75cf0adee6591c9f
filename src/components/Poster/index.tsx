import { Image, type ImageContentFit } from "expo-image";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import Icon from "@/components/Icon";
import { POSTER_ASPECT_RATIO, radii } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

type Props = {
  url: string | null | undefined;
  /** Draws a square thumbnail; without it the poster fills the width at 16:10. */
  size?: number;
  contentFit?: ImageContentFit;
  /** Omit when the show's title is next to the poster. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  /** Drawn over the image, such as badges. */
  children?: ReactNode;
};

export default function Poster({
  url,
  size,
  contentFit = "cover",
  accessibilityLabel,
  style,
  children,
}: Props): ReactElement {
  const { colors } = useTheme();
  const frameStyle = size ? { width: size, height: size, borderRadius: radii.md } : styles.wide;

  return (
    <View style={[styles.frame, frameStyle, { backgroundColor: colors.surfaceMuted }, style]}>
      <View style={styles.placeholder}>
        <Icon name="image" size={size ? size / 2.5 : 40} color="borderStrong" />
      </View>
      {url ? (
        <Image
          source={{ uri: url }}
          recyclingKey={url}
          cachePolicy="memory-disk"
          contentFit={contentFit}
          transition={150}
          accessible={accessibilityLabel !== undefined}
          accessibilityLabel={accessibilityLabel ?? ""}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden" },
  wide: { width: "100%", aspectRatio: POSTER_ASPECT_RATIO },
  placeholder: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
});
