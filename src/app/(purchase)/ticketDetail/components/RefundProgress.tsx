import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Text from "@/components/Text";
import { radii, spacing } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

const STEPS = ["requested", "processing", "completed"] as const;

type Props = { isComplete: boolean };

export default function RefundProgress({ isComplete }: Props): ReactElement {
  const { t } = useTranslation(["tickets", "common"]);
  const { colors } = useTheme();
  const currentStep = isComplete ? "completed" : "processing";
  const currentIndex = STEPS.indexOf(currentStep);
  const fillColor = isComplete ? colors.success : colors.brand;

  return (
    <View
      accessible
      aria-label={t("common:steps.progress", {
        step: currentIndex + 1,
        total: STEPS.length,
        name: t(`refund.steps.${currentStep}`),
      })}
      style={styles.row}
    >
      {STEPS.map((step, index) => (
        <View key={step} style={styles.step}>
          <View
            style={[
              styles.bar,
              { backgroundColor: index <= currentIndex ? fillColor : colors.border },
            ]}
          />
          <Text
            variant={step === currentStep ? "captionStrong" : "caption"}
            color={step === currentStep ? "text" : "textSecondary"}
            align="center"
            maxFontSizeMultiplier={1.2}
          >
            {t(`refund.steps.${step}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignSelf: "stretch", flexDirection: "row", gap: spacing.xs, marginTop: spacing.md },
  step: { flex: 1, gap: 6 },
  bar: { height: 6, borderRadius: radii.pill },
});
