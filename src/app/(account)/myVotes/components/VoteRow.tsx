import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Card from "@/components/Card";
import Icon from "@/components/Icon";
import Poster from "@/components/Poster";
import Text from "@/components/Text";
import Touchable from "@/components/Touchable";
import { spacing } from "@/constants/layout";
import { useFontScale } from "@/hooks/useFontScale";
import { useLanguage } from "@/hooks/useLanguage";
import type { City, Show, Vote } from "@/lib/api/generated/types.gen";
import { formatLocalDate } from "@/lib/formatDate";
import VoteLevelBadge from "./VoteLevelBadge";

type Props = { vote: Vote; show: Show; city: City | undefined };

export default function VoteRow({ vote, show, city }: Props): ReactElement {
  const navigation = useNavigation();
  const language = useLanguage();
  const { isLargeText } = useFontScale();
  const date = formatLocalDate(vote.updatedAt, language, "dateWithYear");

  return (
    <Touchable onPress={() => navigation.navigate("Show", { showId: show.id })}>
      <Card style={styles.card}>
        {!isLargeText && <Poster url={show.posterThumbnailUrl} size={72} />}
        <View style={styles.details}>
          <Text variant="showTitleSmall" numberOfLines={3}>
            {show.title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {city ? `${city.name}\n${date}` : date}
          </Text>
          <VoteLevelBadge vote={vote} />
        </View>
        <Icon name="chevron-right" color="textSecondary" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", padding: spacing.md },
  details: { flex: 1, gap: spacing.xs },
});
