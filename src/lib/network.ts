import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";

/** Feeds the connection state and the app's foreground state into react-query. */
export function configureNetwork(apiUrl: string): void {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    // A 503 comes from our server, so the device is online and the screen can report "busy".
    reachabilityTest: async (response) => response.status === 200 || response.status === 503,
  });

  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener((state) => {
      // Both fields are null until the first check ends; requests must not wait for it.
      setOnline(state.isConnected !== false && state.isInternetReachable !== false);
    }),
  );

  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener("change", (status) => {
      // iOS delivers no network events to a suspended app.
      if (status === "active") recheckConnection();
      setFocused(status === "active");
    });
    return () => subscription.remove();
  });
}

export function recheckConnection(): void {
  void NetInfo.refresh();
}
