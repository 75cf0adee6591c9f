import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { AppState } from "react-native";
import { useServices } from "@/services/ServicesContext";

/** Keeps the screen awake and bright while `isEnabled`, focused and in the foreground. */
export function useScanMode(isEnabled: boolean): void {
  const { display } = useServices();
  const isActive = useIsFocused() && isEnabled;

  useEffect(() => {
    if (!isActive) return;
    void display.setScanMode(true);
    const subscription = AppState.addEventListener(
      "change",
      (status) => void display.setScanMode(status === "active"),
    );
    return () => {
      subscription.remove();
      void display.setScanMode(false);
    };
  }, [display, isActive]);
}
