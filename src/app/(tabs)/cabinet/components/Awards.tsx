import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Card from "@/components/Card";
import Medallion from "@/components/Medallion";
import Text from "@/components/Text";
import { spacing } from "@/constants/layout";
import type { ViewerAward } from "@/lib/api/generated/types.gen";

type Props = { awards: ViewerAward[] };

export default function Awards({ awards }: Props): ReactElement | null {
  const { t } = useTranslation("cabinet");
  if (awards.length === 0) return null;
  return (
    <Card>
      <Text variant="section" role="heading">
        {t("awards.title")}
      </Text>
      {awards.map(({ seasonId, seasonTitle, showTitle }) => (
        <View key={seasonId} accessible style={styles.award}>
          <Medallion icon="award" size={52} />
          <View style={styles.details}>
            <Text variant="bodyStrong">{showTitle}</Text>
            <Text variant="caption" color="textSecondary">
              {t("awards.description", { season: seasonTitle })}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  award: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  details: { flex: 1 },
});
