import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Card from "@/components/Card";
import Icon from "@/components/Icon";
import Poster from "@/components/Poster";
import Text from "@/components/Text";
import Touchable from "@/components/Touchable";
import { spacing } from "@/constants/layout";
import { useLanguage } from "@/hooks/useLanguage";
import type { City, Show, Vote } from "@/lib/api/generated/types.gen";
import { formatLocalDate } from "@/lib/formatDate";
import VoteLevelBadge from "./VoteLevelBadge";

type Props = { vote: Vote; show: Show; city: City | undefined };

export default function VoteRow({ vote, show, city }: Props): ReactElement {
  const navigation = useNavigation();
  const language = useLanguage();
  const date = formatLocalDate(vote.updatedAt, language, "dateWithYear");

  return (
    <Touchable onPress={() => navigation.navigate("Show", { showId: show.id })}>
      <Card style={styles.card}>
        <Poster url={show.posterThumbnailUrl} size={72} />
        <View style={styles.details}>
          <Text variant="showTitle" numberOfLines={3} style={styles.title}>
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
  title: { fontSize: 17, lineHeight: 22 },
});
