import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Badge from "@/components/Badge";
import Card from "@/components/Card";
import IconRow from "@/components/IconRow";
import Text from "@/components/Text";
import VoteBar from "@/components/VoteBar";
import { spacing } from "@/constants/layout";
import type { Show } from "@/lib/api/generated/types.gen";
import { formatDuration } from "@/lib/formatDuration";
import Description from "./Description";

type Props = { show: Show };

export default function ShowSummary({ show }: Props): ReactElement {
  const { t } = useTranslation("show");
  return (
    <Card>
      <View style={styles.heading}>
        <Text variant="showTitleLarge" role="heading">
          {show.title}
        </Text>
        <View style={styles.facts}>
          <Badge label={show.ageRating} />
          <Badge label={formatDuration(show.durationMin)} />
          <Badge label={t(`languages.${show.language}`)} />
        </View>
      </View>
      {show.description ? <Description text={show.description} /> : null}
      {show.castLine ? <IconRow icon="users" text={show.castLine} /> : null}
      <VoteBar showId={show.id} />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm },
  facts: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
});
