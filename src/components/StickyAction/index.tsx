import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { spacing } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

type Props = { children: ReactNode };

/** The bar under a screen's content; pass it as the `footer` of `Screen`. */
export default function StickyAction({ children }: Props): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const paddingBottom = spacing.md + (isKeyboardVisible ? 0 : insets.bottom);

  return (
    <View
      style={[
        styles.bar,
        { paddingBottom, backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
  },
});
