import type { ReactElement } from "react";
import { View } from "react-native";
import type { PaymentViewProps } from "@/services/paymentView";

/** Jest's payment view. A test drives it with `fireEvent(view, "navigate" | "load" | "error")`. */
export default function FakePaymentView({ url }: PaymentViewProps): ReactElement {
  return <View testID="payment-view" aria-label={url} />;
}
