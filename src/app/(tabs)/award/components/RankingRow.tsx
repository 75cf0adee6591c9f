import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import ScoreBar from "@/components/ScoreBar";
import Text from "@/components/Text";
import Touchable from "@/components/Touchable";
import { MIN_TOUCH_SIZE, spacing } from "@/constants/layout";
import { useFontScale } from "@/hooks/useFontScale";
import { formatNumber } from "@/lib/formatNumber";

const RANK_WIDTH = 18;

type Props = {
  rank: number;
  name: string;
  score: number;
  maxScore: number;
  thumbnail: ReactNode;
  onPress?: () => void;
};

export default function RankingRow({
  rank,
  name,
  score,
  maxScore,
  thumbnail,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation("award");
  const { fontScale, isLargeText } = useFontScale();
  const label = t("rankings.rowLabel", { rank, name, score });
  const content = (
    <>
      <Text
        variant="bodyStrong"
        color={rank === 1 ? "price" : "textSecondary"}
        style={[styles.rank, { minWidth: RANK_WIDTH * fontScale }]}
      >
        {rank}
      </Text>
      {!isLargeText && thumbnail}
      <View style={styles.details}>
        <View style={styles.heading}>
          <Text variant="bodyStrong" style={styles.name}>
            {name}
          </Text>
          <Text variant="bodyStrong">{formatNumber(score)}</Text>
        </View>
        <ScoreBar score={score} maxScore={maxScore} />
      </View>
    </>
  );

  return onPress ? (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={label} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: "row", alignItems: "center", gap: 10 },
  rank: { fontVariant: ["tabular-nums"] },
  details: { flex: 1, gap: 6 },
  heading: { flexDirection: "row", alignItems: "flex-end", gap: spacing.sm },
  name: { flex: 1, minWidth: 0 },
});
