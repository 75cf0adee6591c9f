import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Card from "@/components/Card";
import Text from "@/components/Text";
import { spacing } from "@/constants/layout";

const rules = [
  { reason: "vote", points: 5 },
  { reason: "first_post", points: 10 },
  { reason: "ticket", points: 20 },
  { reason: "attendance", points: 30 },
] as const;

export default function PointsRules(): ReactElement {
  const { t } = useTranslation("cabinet");
  return (
    <Card style={styles.card}>
      <Text variant="section" role="heading">
        {t("points.rulesTitle")}
      </Text>
      {rules.map(({ reason, points }) => (
        <View key={reason} accessible style={styles.rule}>
          <Text color="textSecondary" style={styles.description}>
            {t(`points.rules.${reason}`)}
          </Text>
          <Text variant="bodyStrong" color="price">{`+${points}`}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  rule: { flexDirection: "row", gap: spacing.md },
  description: { flex: 1 },
});
