import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import BottomSheet from "@/components/BottomSheet";
import ListCard from "@/components/ListCard";
import ListRow from "@/components/ListRow";
import QueryContent from "@/components/QueryContent";
import RowListSkeleton from "@/components/RowListSkeleton";
import Text from "@/components/Text";
import { useLanguage } from "@/hooks/useLanguage";
import type { Order } from "@/lib/api/generated/types.gen";
import { useLinkableOrders } from "@/lib/api/support";
import { capitalize } from "@/lib/capitalize";
import { formatVenueDate } from "@/lib/formatDate";
import { formatKzt } from "@/lib/formatNumber";

type Props = { orderId: string | null; onChange: (orderId: string | null) => void };

export default function OrderField({ orderId, onChange }: Props): ReactElement {
  const { t } = useTranslation(["support", "tickets"]);
  const language = useLanguage();
  const query = useLinkableOrders();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const selectedOrder = query.data?.find((order) => order.id === orderId);
  const fallbackLabel = orderId ? t("form.attachedOrder") : t("form.chooseOrder");

  function describeOrder({ number, status, totalKzt, performance }: Order): string {
    const startTime = capitalize(formatVenueDate(performance.startsAt, language));
    const payment = `${t(`orderStatuses.${status}`)} · ${formatKzt(totalKzt)}`;
    return [startTime, payment, t("tickets:orderNumber", { number })].join("\n");
  }

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  function selectOrder(selectedId: string | null): void {
    onChange(selectedId);
    setIsSheetVisible(false);
  }

  return (
    <View style={styles.field}>
      <Text variant="captionStrong" color="textSecondary">
        {t("form.order")}
      </Text>
      <ListCard>
        <ListRow
          icon="paperclip"
          label={selectedOrder?.performance.showTitle ?? fallbackLabel}
          description={selectedOrder && describeOrder(selectedOrder)}
          onPress={openSheet}
        />
      </ListCard>
      <BottomSheet
        isVisible={isSheetVisible}
        title={t("form.chooseOrder")}
        onClose={() => setIsSheetVisible(false)}
      >
        <QueryContent query={query} skeleton={<RowListSkeleton rowCount={2} />}>
          {(orders) => (
            <ListCard>
              <ListRow
                label={t("form.noOrder")}
                description={orders.length === 0 ? t("form.noOrders") : undefined}
                isSelected={orderId === null}
                onPress={() => selectOrder(null)}
              />
              {orders.map((order) => (
                <ListRow
                  key={order.id}
                  label={order.performance.showTitle}
                  description={describeOrder(order)}
                  isSelected={order.id === orderId}
                  onPress={() => selectOrder(order.id)}
                />
              ))}
            </ListCard>
          )}
        </QueryContent>
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
