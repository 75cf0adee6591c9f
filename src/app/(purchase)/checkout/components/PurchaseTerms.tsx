import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Card from "@/components/Card";
import IconRow from "@/components/IconRow";
import LegalLinks from "@/components/LegalLinks";
import Text from "@/components/Text";
import { useLanguage } from "@/hooks/useLanguage";
import { formatVenueDate } from "@/lib/formatDate";

type Props = {
  /** Null once it has passed. */
  refundDeadline: string | null;
};

export default function PurchaseTerms({ refundDeadline }: Props): ReactElement {
  const { t } = useTranslation("checkout");
  const language = useLanguage();

  return (
    <>
      <Card>
        {refundDeadline && (
          <IconRow
            icon="rotate-ccw"
            iconColor="success"
            text={t("refund.until", { date: formatVenueDate(refundDeadline, language) })}
            description={t("refund.untilHint")}
          />
        )}
        <IconRow
          icon="shield"
          iconColor="success"
          text={t("secure")}
          description={t("secureHint")}
        />
      </Card>
      <View>
        <Text variant="caption" color="textSecondary" align="center">
          {t("consent")}
        </Text>
        <LegalLinks />
      </View>
    </>
  );
}
