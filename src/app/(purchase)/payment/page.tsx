import { useEffect, useState, type ReactElement } from "react";
import type { StackPageProps } from "@/app/navigation";
import { useOrdersBeingChecked } from "@/lib/api/orders";
import HostedPage from "./components/HostedPage";

/** Always opens over the payment result, so every way back, Android's too, starts that screen's poll. */
export default function PaymentPage({
  route,
  navigation,
}: StackPageProps<"Payment">): ReactElement | null {
  const ordersBeingChecked = useOrdersBeingChecked();
  // Kept in state: the order leaves that list when it resolves, while its page may still be open.
  const [order] = useState(() => ordersBeingChecked.find(({ id }) => id === route.params.orderId));

  function closePage(): void {
    // The web view can report the return URL more than once.
    if (navigation.isFocused()) navigation.goBack();
  }

  useEffect(() => {
    if (!order) navigation.goBack();
  }, [order, navigation]);

  return order ? <HostedPage order={order} onClose={closePage} /> : null;
}
