import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Text from "@/components/Text";
import { useLanguage } from "@/hooks/useLanguage";
import type { OrderPerformance } from "@/lib/api/generated/types.gen";
import { capitalize } from "@/lib/capitalize";
import { formatVenueDate } from "@/lib/formatDate";

type Props = { performance: OrderPerformance };

/** The start in venue time and, after a reschedule, the previous one struck through. */
export default function PerformanceTime({ performance }: Props): ReactElement {
  const { t } = useTranslation("tickets");
  const language = useLanguage();
  const { startsAt, previousStartsAt, status } = performance;
  const previousDate = previousStartsAt && formatVenueDate(previousStartsAt, language);

  return (
    <View>
      <Text
        variant="bodyStrong"
        color={status === "rescheduled" ? "price" : "text"}
        style={status === "cancelled" && styles.void}
      >
        {capitalize(formatVenueDate(startsAt, language))}
      </Text>
      {status === "rescheduled" && previousDate && (
        <Text variant="caption" color="textSecondary">
          {t("previousTime")}{" "}
          <Text variant="caption" color="textSecondary" style={styles.void}>
            {previousDate}
          </Text>
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ void: { textDecorationLine: "line-through" } });
