import { useNavigation } from "@react-navigation/native";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Icon from "@/components/Icon";
import Poster from "@/components/Poster";
import Text from "@/components/Text";
import Touchable from "@/components/Touchable";
import { CARD_PADDING, radii, spacing } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";
import type { Show } from "@/lib/api/generated/types.gen";

type Props = {
  label: string;
  title: string;
  /** Undefined for a winner that is no longer published. */
  show: Show | undefined;
};

export default function FeaturedShow({ label, title, show }: Props): ReactElement {
  const { colors } = useTheme();
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={`${label}, ${title}`}
      disabled={!show}
      onPress={() => show && navigation.navigate("Show", { showId: show.id })}
      style={styles.card}
    >
      <Poster url={show?.posterUrl} style={styles.poster} />
      <LinearGradient
        colors={["transparent", colors.overlay, colors.overlay]}
        locations={[0, 0.55, 1]}
        style={styles.caption}
      >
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
