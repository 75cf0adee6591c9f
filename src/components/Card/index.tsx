import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { CARD_PADDING, CARD_SHADOW, radii, spacing } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

type Props = ViewProps & { isPadded?: boolean };

export default function Card({ isPadded = true, style, ...viewProps }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.card,
        isPadded && styles.padded,
        { backgroundColor: colors.surface, borderColor: colors.border },
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.lg, borderWidth: 1, overflow: "hidden", boxShadow: CARD_SHADOW },
  padded: { padding: CARD_PADDING, gap: spacing.md },
});
