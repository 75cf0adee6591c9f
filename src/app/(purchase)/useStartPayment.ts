import { StackActions, useNavigation } from "@react-navigation/native";
import { useCreateOrder } from "@/lib/api/orders";
import { useAppDispatch } from "@/store/hooks";
import { recordPaymentStart } from "@/store/purchaseSlice";

type PaymentStart = {
  startPayment: (holdId: string) => void;
  isPending: boolean;
  error: Error | null;
};

/**
 * Asks for the hold's pending order, which makes the server check the hold and the performance
 * again before any money is taken, and opens its payment page.
 */
export function useStartPayment(): PaymentStart {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { mutate: createOrder, isPending, error } = useCreateOrder();

  function startPayment(holdId: string): void {
    createOrder(holdId, {
      onSuccess(order) {
        // A link or a notification opened another screen meanwhile, which must not be replaced.
        if (!navigation.isFocused()) return;
        dispatch(recordPaymentStart({ holdId, order }));
        // The result replaces this screen under the payment page, so however that page is left,
        // the poll starts and Pay cannot be reached again.
        navigation.dispatch(StackActions.replace("PaymentResult", { orderId: order.id }));
        navigation.navigate("Payment", { orderId: order.id });
      },
    });
  }

  return { startPayment, isPending, error };
}
