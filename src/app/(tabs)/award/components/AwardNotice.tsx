import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Card from "@/components/Card";
import Medallion from "@/components/Medallion";
import Text from "@/components/Text";

type Props = { kind: "noSeason" | "noLeader"; cityName?: string };

export default function AwardNotice({ kind, cityName }: Props): ReactElement {
  const { t } = useTranslation("award");
  return (
    <Card style={styles.card}>
      <Medallion icon={kind === "noSeason" ? "award" : "heart"} size={52} />
      <View style={styles.content}>
        <Text variant="button" role="heading">
          {cityName ? t("noLeader.titleInCity", { city: cityName }) : t(`${kind}.title`)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t(`${kind}.message`)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center" },
  content: { flex: 1, gap: 2 },
});
