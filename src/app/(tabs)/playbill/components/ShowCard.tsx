import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Badge from "@/components/Badge";
import Card from "@/components/Card";
import Divider from "@/components/Divider";
import Icon from "@/components/Icon";
import IconRow from "@/components/IconRow";
import Poster from "@/components/Poster";
import Text from "@/components/Text";
import Touchable from "@/components/Touchable";
import { CARD_PADDING, MIN_TOUCH_SIZE, radii, spacing } from "@/constants/layout";
import { useLanguage } from "@/hooks/useLanguage";
import { useTheme } from "@/hooks/useTheme";
import { capitalize } from "@/lib/capitalize";
import { formatVenueDate } from "@/lib/formatDate";
import { formatKzt } from "@/lib/formatNumber";
import type { ShowGroup } from "@/lib/groupShows";

type Props = { group: ShowGroup; cityName: string | undefined; onPress: () => void };

export default function ShowCard({ group, cityName, onPress }: Props): ReactElement {
  const { t } = useTranslation(["playbill", "show"]);
  const { colors } = useTheme();
  const language = useLanguage();
  const { show, nearestPerformance, cityCount, lowestPriceKzt } = group;

  const date = capitalize(formatVenueDate(nearestPerformance.startsAt, language));
  const dateAndCity = [date, cityName].filter(Boolean).join(" · ");
  const cityCountLabel = t("cityCount", { count: cityCount });
  const price = lowestPriceKzt === null ? null : formatKzt(lowestPriceKzt);
  const priceLabel = price ? t("show:priceFrom", { price }) : t("show:soldOut");

  return (
    <Touchable
      aria-label={[show.title, dateAndCity, cityCountLabel, show.ageRating, priceLabel].join(", ")}
      onPress={onPress}
      style={styles.container}
    >
      <Card isPadded={false}>
        <Poster url={show.posterUrl}>
          <View style={styles.badges}>
            <Badge tone="overlay" label={cityCountLabel} />
            <Badge tone="overlay" label={show.ageRating} />
          </View>
        </Poster>
        <View style={styles.content}>
          <Text variant="showTitle">{show.title}</Text>
          <IconRow icon="calendar" text={dateAndCity} />
          <View style={styles.divider}>
            <Divider />
          </View>
          <View style={styles.footer}>
            <View>
              {price && (
                <Text variant="caption" color="textSecondary">
                  {t("priceCaption")}
                </Text>
              )}
              <Text variant="price" color={price ? "price" : "textSecondary"}>
                {price ?? t("show:soldOut")}
              </Text>
            </View>
            {/* Not a button of its own: the whole card opens the show. */}
            <View style={[styles.action, { backgroundColor: colors.action }]}>
              <Icon name={price ? "tag" : "info"} size={17} color="onAction" />
              <Text variant="bodyStrong" color="onAction">
                {t(price ? "tickets" : "details")}
              </Text>
            </View>
          </View>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: spacing.md },
  badges: { flexDirection: "row", justifyContent: "space-between", padding: spacing.md },
  content: { gap: spacing.xs, padding: CARD_PADDING, paddingVertical: 14 },
  divider: { marginVertical: spacing.sm },
  footer: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
});
