import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { radii } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

type Props = { score: number; maxScore: number };

/** Decorative: the row beside it states the number. */
export default function ScoreBar({ score, maxScore }: Props): ReactElement {
  const { colors } = useTheme();
  const percentage = maxScore > 0 ? (100 * score) / maxScore : 0;
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.surfaceMuted }]}>
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: colors.brand }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: "stretch", height: 6, borderRadius: radii.pill, overflow: "hidden" },
  fill: { height: "100%", borderRadius: radii.pill },
});
