import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Card from "@/components/Card";
import IconRow from "@/components/IconRow";
import LegalLinks from "@/components/LegalLinks";
import Text from "@/components/Text";
import RefundDeadlineRow from "../../components/RefundDeadlineRow";

type Props = {
  /** Null once it has passed. */
  refundDeadline: string | null;
};

export default function PurchaseTerms({ refundDeadline }: Props): ReactElement {
  const { t } = useTranslation("checkout");

  return (
    <>
      <Card>
        {refundDeadline && <RefundDeadlineRow refundDeadline={refundDeadline} />}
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
