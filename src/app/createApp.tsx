import { QueryClientProvider, type QueryClient } from "@tanstack/react-query";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactElement, ComponentType } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { Provider as StoreProvider } from "react-redux";
import { configureApiClient } from "@/lib/api/configureApiClient";
import { createQueryClient } from "@/lib/api/queryClient";
import { configureNetwork } from "@/lib/network";
import { ServicesContext } from "@/services/ServicesContext";
import type { AppServices } from "@/services/appServices";
import { createStore, type AppStore } from "@/store/createStore";
import { restoreState } from "@/store/restoreState";
import { expireSession } from "@/store/sessionSlice";
import Root from "./Root";

export type AppInstance = {
  App: ComponentType;
  store: AppStore;
  queryClient: QueryClient;
  /** Resolves once the stored state is loaded. A background task awaits it before calling the API. */
  restoration: Promise<void>;
};

export function createApp(services: AppServices): AppInstance {
  void preventAutoHideAsync();

  const queryClient = createQueryClient();
  const store = createStore({ services, queryClient });

  configureNetwork(services.apiUrl);
  configureApiClient({
    apiUrl: services.apiUrl,
    getToken: () => store.getState().session.token,
    onUnauthorized: () => store.dispatch(expireSession()),
  });

  const restoration = store.dispatch(restoreState());

  function App(): ReactElement {
    return (
      <ServicesContext value={services}>
        <StoreProvider store={store}>
          <QueryClientProvider client={queryClient}>
            <GestureHandlerRootView>
              <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <KeyboardProvider>
                  <Root restoration={restoration} />
                </KeyboardProvider>
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </QueryClientProvider>
        </StoreProvider>
      </ServicesContext>
    );
  }

  return { App, store, queryClient, restoration };
}
