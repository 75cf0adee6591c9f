import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import FieldError from "@/components/FieldError";
import Text from "@/components/Text";
import { spacing } from "@/constants/layout";
import { useFontScale } from "@/hooks/useFontScale";

export type FieldFooterProps = {
  hint?: string;
  /** Replaces the hint. */
  error?: string;
  counter?: { count: number; limit: number };
};

/** The line under a text input. */
export default function FieldFooter({ hint, error, counter }: FieldFooterProps): ReactElement {
  const { isLargeText } = useFontScale();
  return (
    <View style={isLargeText && error ? styles.stack : styles.footer}>
      {error ? (
        <FieldError message={error} />
      ) : (
        <Text variant="caption" color="textSecondary" style={styles.hint}>
          {hint}
        </Text>
      )}
      {counter && (
        <Text
          variant="caption"
          align="right"
          color={counter.count > counter.limit ? "danger" : "textSecondary"}
        >
          {`${counter.count}/${counter.limit}`}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: "row", justifyContent: "space-between", gap: spacing.md },
  // Beside the counter, a large error would have one word a line.
  stack: { flexDirection: "column-reverse" },
  hint: { flexShrink: 1 },
});
