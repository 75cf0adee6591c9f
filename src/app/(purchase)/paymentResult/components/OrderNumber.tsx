import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Text from "@/components/Text";
import type { Order } from "@/lib/api/generated/types.gen";

export default function OrderNumber({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation("tickets");
  return (
    <Text variant="caption" color="textSecondary" align="center" selectable>
      {t("orderNumber", { number: order.number })}
    </Text>
  );
}
