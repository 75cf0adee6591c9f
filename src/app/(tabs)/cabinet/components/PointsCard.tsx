import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import BottomSheet from "@/components/BottomSheet";
import Button from "@/components/Button";
import Card from "@/components/Card";
import Divider from "@/components/Divider";
import Medallion from "@/components/Medallion";
import ScoreBar from "@/components/ScoreBar";
import Text from "@/components/Text";
import Touchable from "@/components/Touchable";
import { CARD_PADDING, spacing } from "@/constants/layout";
import { useFontScale } from "@/hooks/useFontScale";
import type { BadgeProgress } from "@/lib/api/generated/types.gen";
import { formatNumber } from "@/lib/formatNumber";
import { badgeIcons } from "../badgeIcons";

/** At the default text size; with larger text the badges wrap onto a second row. */
const MIN_BADGE_WIDTH = 80;
const MAX_TOTAL_FONT_SCALE = 1.4;

type Props = { points: number; badges: BadgeProgress[] };

export default function PointsCard({ points, badges }: Props): ReactElement {
  const { t } = useTranslation("cabinet");
  const navigation = useNavigation();
  const { fontScale } = useFontScale();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function describeProgress({ id, progress, goal, isEarned }: BadgeProgress): string {
    return isEarned ? t("badges.earned") : t(`badges.${id}.progress`, { progress, goal });
  }

  return (
    <Card>
      <View style={styles.header}>
        <Text
          color="textSecondary"
          maxFontSizeMultiplier={MAX_TOTAL_FONT_SCALE}
          style={styles.total}
        >
          <Text
            variant="title"
            color="price"
            maxFontSizeMultiplier={MAX_TOTAL_FONT_SCALE}
            style={styles.points}
          >
            {formatNumber(points)}
          </Text>{" "}
          {t("pointsUnit", { count: points })}
        </Text>
        <Button
          variant="link"
          label={t("history")}
          onPress={() => navigation.navigate("PointsHistory")}
        />
      </View>
      <Divider />
      <View style={styles.badges}>
        {badges.map((badge) => (
          <Touchable
            key={badge.id}
            aria-label={`${t(`badges.${badge.id}.title`)}, ${describeProgress(badge)}`}
            onPress={() => setIsSheetVisible(true)}
            style={[styles.badge, { flexBasis: MIN_BADGE_WIDTH * fontScale }]}
          >
            <Medallion icon={badgeIcons[badge.id]} size={54} isMuted={!badge.isEarned} />
            <Text variant="captionStrong" align="center" style={styles.badgeTitle}>
              {t(`badges.${badge.id}.title`)}
            </Text>
            <Text variant="caption" color="textSecondary" align="center">
              {describeProgress(badge)}
            </Text>
          </Touchable>
        ))}
      </View>
      <BottomSheet
        isVisible={isSheetVisible}
        title={t("badges.title")}
        onClose={() => setIsSheetVisible(false)}
      >
        {badges.map((badge) => (
          <View key={badge.id} accessible style={styles.rule}>
            <Medallion icon={badgeIcons[badge.id]} size={54} isMuted={!badge.isEarned} />
            <View style={styles.ruleDetails}>
              <Text variant="bodyStrong">{t(`badges.${badge.id}.title`)}</Text>
              <Text variant="caption" color="textSecondary">
                {t(`badges.${badge.id}.rule`)}
              </Text>
              <ScoreBar score={badge.progress} maxScore={badge.goal} />
            </View>
          </View>
        ))}
      </BottomSheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", marginRight: -CARD_PADDING },
  total: { flex: 1, lineHeight: 42 },
  points: { fontSize: 34, lineHeight: 42 },
  badges: {
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: spacing.md,
    marginHorizontal: -spacing.md,
  },
  badge: { flexGrow: 1, alignItems: "center", paddingHorizontal: spacing.xs },
  badgeTitle: { marginTop: 6 },
  rule: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  ruleDetails: { flex: 1, gap: spacing.xs },
});
