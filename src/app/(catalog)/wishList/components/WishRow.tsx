import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Card from "@/components/Card";
import Medallion from "@/components/Medallion";
import Poster from "@/components/Poster";
import ScoreBar from "@/components/ScoreBar";
import Text from "@/components/Text";
import Touchable from "@/components/Touchable";
import { MIN_TOUCH_SIZE, spacing } from "@/constants/layout";
import { voteLevelIcons } from "@/constants/voteLevels";
import { useFontScale } from "@/hooks/useFontScale";
import { useCities } from "@/lib/api/catalog";
import type { Show, Vote } from "@/lib/api/generated/types.gen";
import WishButton from "./WishButton";

type Props = {
  show: Show;
  cityId: string;
  wishCount: number;
  maxWishCount: number;
  vote: Vote | undefined;
};

export default function WishRow({
  show,
  cityId,
  wishCount,
  maxWishCount,
  vote,
}: Props): ReactElement {
  const { t } = useTranslation("votes");
  const navigation = useNavigation();
  const { isLargeText } = useFontScale();
  const { data: cities } = useCities();
  const isVotedElsewhere = vote !== undefined && vote.cityId !== cityId;
  const voteCity = cities?.find(({ id }) => id === vote?.cityId);

  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate("Show", { showId: show.id })}
        style={styles.show}
      >
        {!isLargeText && <Poster url={show.posterThumbnailUrl} size={56} />}
        <View style={styles.details}>
          <Text variant="showTitleSmall" numberOfLines={3}>
            {show.title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {wishCount > 0 ? t("wishList.wishCount", { count: wishCount }) : t("wishList.noWishes")}
          </Text>
          <ScoreBar score={wishCount} maxScore={maxWishCount} />
          {isVotedElsewhere && voteCity && (
            <Text variant="caption" color="price">
              {t("wishList.votedElsewhere", { city: voteCity.name })}
            </Text>
          )}
        </View>
      </Touchable>
      <View style={styles.action}>
        {vote && vote.level !== "want" ? (
          <>
            <Medallion icon={voteLevelIcons[vote.level]} size={MIN_TOUCH_SIZE} isMuted />
            <Text
              variant="captionStrong"
              color="textSecondary"
              align="center"
              maxFontSizeMultiplier={1.3}
            >
              {t(`levels.${vote.level}`)}
            </Text>
          </>
        ) : (
          // The key stops a recycled row from carrying another show's pending request.
          <WishButton
            key={show.id}
            show={show}
            state={!vote ? "none" : isVotedElsewhere ? "elsewhere" : "here"}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", padding: spacing.md, gap: spacing.sm },
  show: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.md },
  details: { flex: 1, gap: spacing.xs },
  action: { minWidth: 76, alignItems: "center", gap: 2 },
});
