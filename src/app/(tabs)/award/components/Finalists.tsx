import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import Banner from "@/components/Banner";
import Medallion from "@/components/Medallion";
import Poster from "@/components/Poster";
import Section from "@/components/Section";
import Text from "@/components/Text";
import Touchable from "@/components/Touchable";
import { radii, SCREEN_PADDING, spacing } from "@/constants/layout";
import { useFontScale } from "@/hooks/useFontScale";
import type { Show } from "@/lib/api/generated/types.gen";

/** Narrow enough that the next poster shows at the screen's edge. */
const FINALIST_WIDTH = 108;
const MAX_WIDTH_SCALE = 1.5;

type Props = { shows: Show[]; winnerShowId: string | null };

export default function Finalists({ shows, winnerShowId }: Props): ReactElement | null {
  const { t } = useTranslation("award");
  const navigation = useNavigation();
  const { fontScale } = useFontScale();
  const width = FINALIST_WIDTH * Math.min(fontScale, MAX_WIDTH_SCALE);

  if (shows.length === 0) {
    return winnerShowId ? null : <Banner icon="clock" message={t("finalistsPending")} />;
  }
  return (
    <Section title={t("finalists")}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.listContent}
      >
        {shows.map((show) => (
          <Touchable
            key={show.id}
            aria-label={t("finalistLabel", { title: show.title })}
            onPress={() => navigation.navigate("Show", { showId: show.id })}
            style={[styles.finalist, { width }]}
          >
            <Poster url={show.posterThumbnailUrl} style={styles.poster}>
              {show.id === winnerShowId && (
                <View style={styles.medal}>
                  <Medallion icon="award" size={30} />
                </View>
              )}
            </Poster>
            <Text variant="captionStrong" numberOfLines={2}>
              {show.title}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -SCREEN_PADDING },
  listContent: { gap: 10, paddingHorizontal: SCREEN_PADDING },
  finalist: { gap: 6 },
  poster: { aspectRatio: 4 / 3, borderRadius: radii.md },
  medal: { position: "absolute", top: spacing.xs, left: spacing.xs },
});
