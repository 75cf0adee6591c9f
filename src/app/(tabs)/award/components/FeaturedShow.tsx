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
const SCRIM_COLOR = "rgba(14, 17, 24, 0.76)";
const FADE_COLORS = ["rgba(14, 17, 24, 0)", SCRIM_COLOR] as const;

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
      <LinearGradient colors={FADE_COLORS} style={styles.fade} />
      <View style={styles.caption}>
        <View style={styles.labelRow}>
          <Icon name="award" size={15} color="brandLight" />
          <Text variant="captionStrong" color="brandLight" style={styles.label}>
            {label}
          </Text>
        </View>
        <Text variant="showTitleLarge" color="onOverlay" numberOfLines={3}>
          {title}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 184, justifyContent: "flex-end", borderRadius: radii.lg, overflow: "hidden" },
  poster: { position: "absolute", inset: 0, height: "100%", aspectRatio: undefined },
  fade: { height: 64 },
  caption: {
    paddingHorizontal: CARD_PADDING,
    paddingBottom: spacing.md,
    backgroundColor: SCRIM_COLOR,
  },
  labelRow: { flexDirection: "row", alignItems: "center", gap: 6 },
  label: { flexShrink: 1, minWidth: 0 },
});
