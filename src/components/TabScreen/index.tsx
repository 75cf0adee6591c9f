import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import GradientBackground from "@/components/GradientBackground";
import Icon from "@/components/Icon";
import KeyboardAvoider from "@/components/KeyboardAvoider";
import ScreenBody, { type ScreenBodyProps } from "@/components/ScreenBody";
import Text from "@/components/Text";
import Touchable from "@/components/Touchable";
import { spacing } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

/** The header does not scroll, so large text must leave room for the content. */
const MAX_HEADER_FONT_SCALE = 1.4;

type Props = ScreenBodyProps & {
  title: string;
  eyebrow?: string;
  /** Turns the title into a button with a chevron. */
  titleAction?: { accessibilityLabel: string; onPress: () => void };
  rightAction?: ReactNode;
};

/** The layout of a screen without a native header: gradient, large title and body. */
export default function TabScreen({
  title,
  eyebrow,
  titleAction,
  rightAction,
  ...bodyProps
}: Props): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const titleText = (
    <Text
      variant="title"
      role="heading"
      numberOfLines={2}
      maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
      style={styles.title}
    >
      {title}
    </Text>
  );

  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <GradientBackground />
      <View style={[styles.header, { paddingTop: insets.top + spacing.md }]}>
        <View style={styles.titles}>
          {eyebrow ? (
            <Text
              variant="caption"
              color="textSecondary"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            >
              {eyebrow}
            </Text>
          ) : null}
          {titleAction ? (
            <Touchable
              aria-label={titleAction.accessibilityLabel}
              hitSlop={spacing.sm}
              onPress={() => titleAction.onPress()}
              style={styles.titleButton}
            >
              {titleText}
              <Icon name="chevron-down" size={22} />
            </Touchable>
          ) : (
            titleText
          )}
        </View>
        {rightAction}
      </View>
      <KeyboardAvoider>
        <ScreenBody {...bodyProps} />
      </KeyboardAvoider>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  titles: { flex: 1, alignItems: "flex-start" },
  titleButton: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: spacing.xs },
  title: { flexShrink: 1, minWidth: 0 },
});
