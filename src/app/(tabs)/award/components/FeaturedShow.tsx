import { useNavigation } from "@react-navigation/native";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Icon from "@/components/Icon";
import Poster from "@/components/Poster";
import Text from "@/components/Text";
import Touchable from "@/components/Touchable";
import { CARD_PADDING, radii, spacing } from "@/constants/layout";
import type { Show } from "@/lib/api/generated/types.gen";

/** Dark enough behind the caption for a contrast of 4.5:1 on a white poster. */
const SCRIM_COLORS = [
  "rgba(14, 17, 24, 0)",
  "rgba(14, 17, 24, 0.74)",
  "rgba(14, 17, 24, 0.9)",
] as const;

type Props = {
  label: string;
  title: string;
  /** Undefined for a winner that is no longer published. */
  show: Show | undefined;
};

export default function FeaturedShow({ label, title, show }: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={`${label}, ${title}`}
      disabled={!show}
      onPress={() => show && navigation.navigate("Show", { showId: show.id })}
      style={styles.card}
    >
      <Poster url={show?.posterUrl} style={styles.poster} />
      <LinearGradient colors={SCRIM_COLORS} locations={[0, 0.45, 1]} style={styles.caption}>
        <View style={styles.labelRow}>
          <Icon name="award" size={15} color="brandLight" />
          <Text variant="captionStrong" color="brandLight" style={styles.label}>
            {label}
          </Text>
        </View>
        <Text variant="showTitleLarge" color="onOverlay">
          {title}
        </Text>
      </LinearGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 184, justifyContent: "flex-end", borderRadius: radii.lg, overflow: "hidden" },
  poster: { position: "absolute", inset: 0, height: "100%", aspectRatio: undefined },
  caption: { padding: CARD_PADDING, paddingTop: 56, paddingBottom: spacing.md },
  labelRow: { flexDirection: "row", alignItems: "center", gap: 6 },
  label: { flexShrink: 1 },
});
