import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import ListCard from "@/components/ListCard";
import Section from "@/components/Section";
import SwitchRow from "@/components/SwitchRow";
import type { OpenOrder } from "@/lib/api/generated/types.gen";
import { formatKzt } from "@/lib/formatNumber";
import OpenOrderRow from "./OpenOrderRow";

type Props = {
  orders: OpenOrder[];
  refundableKzt: number;
  isRefundChosen: boolean;
  onRefundChange: (isRefundChosen: boolean) => void;
};

export default function OpenOrders({
  orders,
  refundableKzt,
  isRefundChosen,
  onRefundChange,
}: Props): ReactElement {
  const { t } = useTranslation("settings");
  return (
    <Section title={t("deletion.ticketsTitle")}>
      <ListCard>
        {refundableKzt > 0 && (
          <SwitchRow
            icon="rotate-ccw"
            label={t("deletion.refund", { amount: formatKzt(refundableKzt) })}
            description={t("deletion.refundHint")}
            value={isRefundChosen}
            onValueChange={onRefundChange}
          />
        )}
        {orders.map((order) => (
          <OpenOrderRow key={order.id} order={order} isRefundChosen={isRefundChosen} />
        ))}
      </ListCard>
    </Section>
  );
}
