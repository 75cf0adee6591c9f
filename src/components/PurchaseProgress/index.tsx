import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Card from "@/components/Card";
import Icon from "@/components/Icon";
import Text from "@/components/Text";
import { radii } from "@/constants/layout";
import { useIsNarrowScreen } from "@/hooks/useIsNarrowScreen";
import { useTheme } from "@/hooks/useTheme";

const STEPS = ["seats", "review", "payment"] as const;

type Props = { currentStep: (typeof STEPS)[number] };

export default function PurchaseProgress({ currentStep }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const currentIndex = STEPS.indexOf(currentStep);
  const showsAllLabels = !useIsNarrowScreen();

  return (
    <Card
      accessible
      aria-label={t("steps.progress", {
        step: currentIndex + 1,
        total: STEPS.length,
        name: t(`steps.${currentStep}`),
      })}
      isPadded={false}
      style={styles.card}
    >
      {STEPS.map((step, index) => {
        const isDone = index < currentIndex;
        const isCurrent = index === currentIndex;
        const pendingFill = isCurrent ? colors.action : colors.surfaceMuted;
        return (
          <Fragment key={step}>
            {index > 0 && <View style={[styles.connector, { backgroundColor: colors.border }]} />}
            <View
              style={[styles.circle, { backgroundColor: isDone ? colors.success : pendingFill }]}
            >
              {isDone ? (
                <Icon name="check" size={14} color="surface" />
              ) : (
                <Text
                  variant="captionStrong"
                  color={isCurrent ? "onAction" : "textSecondary"}
                  maxFontSizeMultiplier={1.2}
                >
                  {index + 1}
                </Text>
              )}
            </View>
            {(showsAllLabels || isCurrent) && (
              <Text variant="captionStrong" color={isDone || isCurrent ? "text" : "textSecondary"}>
                {t(`steps.${step}`)}
              </Text>
            )}
          </Fragment>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: radii.md,
  },
  connector: { flex: 1, height: 2, borderRadius: 1 },
  circle: {
    width: 24,
    height: 24,
    borderRadius: radii.pill,
    alignItems: "center",
    justifyContent: "center",
  },
});
