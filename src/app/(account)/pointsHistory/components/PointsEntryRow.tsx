import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Card from "@/components/Card";
import type { IconName } from "@/components/Icon";
import Medallion from "@/components/Medallion";
import Text from "@/components/Text";
import { spacing } from "@/constants/layout";
import { useFontScale } from "@/hooks/useFontScale";
import { useLanguage } from "@/hooks/useLanguage";
import type { PointsEntry, PointsReason } from "@/lib/api/generated/types.gen";
import { formatLocalDate } from "@/lib/formatDate";

type Props = { entry: PointsEntry };

const reasonIcons: Record<PointsReason, IconName> = {
  vote: "heart",
  ticket: "tag",
  ticket_refund: "rotate-ccw",
  attendance: "star",
  first_post: "edit-3",
};

export default function PointsEntryRow({ entry }: Props): ReactElement {
  const { t } = useTranslation("cabinet");
  const language = useLanguage();
  const { isLargeText } = useFontScale();
  const isReversal = entry.points < 0;
  const date = formatLocalDate(entry.createdAt, language, "dateWithYear");

  return (
    <Card accessible style={styles.card}>
      {!isLargeText && (
        <Medallion icon={reasonIcons[entry.reason]} size={44} isMuted={isReversal} />
      )}
      <View style={styles.details}>
        <Text variant="bodyStrong">{t(`points.reasons.${entry.reason}`)}</Text>
        {entry.showTitle ? <Text variant="caption">{entry.showTitle}</Text> : null}
        <Text variant="caption" color="textSecondary">
          {date}
        </Text>
      </View>
      <Text variant="section" color={isReversal ? "textSecondary" : "success"}>
        {`${isReversal ? "−" : "+"}${Math.abs(entry.points)}`}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", paddingVertical: spacing.md },
  details: { flex: 1 },
});
