import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import Icon, { type IconName } from "@/components/Icon";
import Text from "@/components/Text";
import Touchable from "@/components/Touchable";
import type { ColorName } from "@/constants/colors";
import { DISABLED_OPACITY, MIN_TOUCH_SIZE, spacing } from "@/constants/layout";
import { voteLevelIcons } from "@/constants/voteLevels";
import { useFontScale } from "@/hooks/useFontScale";
import { useIsNarrowScreen } from "@/hooks/useIsNarrowScreen";
import { useTheme } from "@/hooks/useTheme";
import type { VoteLevel } from "@/lib/api/generated/types.gen";

export type LevelState = "available" | "current" | "passed" | "locked";

type Props = {
  level: VoteLevel;
  state: LevelState;
  isBusy: boolean;
  isDisabled: boolean;
  onPress: () => void;
};

const stateStyles: Record<
  LevelState,
  { content: ColorName; icon?: IconName; frame?: { fill: ColorName; outline: ColorName } }
> = {
  available: { content: "link", frame: { fill: "surface", outline: "link" } },
  current: { content: "price", frame: { fill: "brandTint", outline: "brand" } },
  passed: { content: "textSecondary", icon: "check" },
  locked: { content: "textSecondary", icon: "lock" },
};

export default function LevelSegment({
  level,
  state,
  isBusy,
  isDisabled,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation("votes");
  const { colors } = useTheme();
  const { isLargeText } = useFontScale();
  const isIconAbove = useIsNarrowScreen() && !isLargeText;
  const { content, icon = voteLevelIcons[level], frame } = stateStyles[state];

  return (
    <Touchable
      aria-label={t(`levels.${level}`)}
      accessibilityHint={state === "locked" ? t(`requirements.${level}`) : undefined}
      aria-selected={state === "current"}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.segment,
        isIconAbove && styles.stacked,
        frame && { backgroundColor: colors[frame.fill], borderColor: colors[frame.outline] },
        isDisabled && state === "available" && styles.disabled,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[content]} style={styles.spinner} aria-hidden />
      ) : (
        <Icon name={icon} size={14} color={content} />
      )}
      <Text variant="captionStrong" color={content}>
        {t(`levels.${level}`)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  segment: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: 2,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: "transparent",
  },
  stacked: { flexDirection: "column", gap: 1, paddingVertical: spacing.xs },
  spinner: { width: 14, height: 14, transform: [{ scale: 0.7 }] },
  disabled: { opacity: DISABLED_OPACITY },
});
