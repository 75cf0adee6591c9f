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
import type { Show } from "@/lib/api/generated/types.gen";

type Props = { shows: Show[]; winnerShowId: string | null };

export default function Finalists({ shows, winnerShowId }: Props): ReactElement | null {
  const { t } = useTranslation("award");
  const navigation = useNavigation();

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
            style={styles.finalist}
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
  // Narrow enough that the next poster shows at the screen's edge.
  finalist: { width: 108, gap: 6 },
  poster: { aspectRatio: 4 / 3, borderRadius: radii.md },
  medal: { position: "absolute", top: spacing.xs, left: spacing.xs },
});
