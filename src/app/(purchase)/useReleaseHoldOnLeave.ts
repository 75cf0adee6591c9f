import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useStore } from "react-redux";
import { useReleaseHold } from "@/lib/api/seats";
import type { RootState } from "@/store/createStore";

/** Releases the hold when the screen is removed, unless a payment on it may be in flight. */
export function useReleaseHoldOnLeave(holdId: string | undefined): void {
  const navigation = useNavigation();
  const store = useStore<RootState>();
  const { mutate: releaseHold } = useReleaseHold();

  useEffect(
    () =>
      navigation.addListener("beforeRemove", () => {
        const { holds, ordersBeingChecked } = store.getState().purchase;
        const hold = holds.find(({ id }) => id === holdId);
        if (hold && !ordersBeingChecked.some(({ id }) => id === hold.orderId)) releaseHold(hold.id);
      }),
    [navigation, store, releaseHold, holdId],
  );
}
