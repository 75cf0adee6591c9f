import { CommonActions } from "@react-navigation/native";
import { act, render, userEvent, waitFor } from "@testing-library/react-native";
import type { AppStateStatus } from "react-native";
import { createApp, type AppInstance } from "@/app/createApp";
import { navigationRef, type StackParamList, type TabParamList } from "@/app/navigation";
import type { Language } from "@/lib/language";
import { storageKeys, writeJson } from "@/lib/storage/storage";
import { createToken } from "../apiServer/fixtures/auth";
import { startApiServer, type ApiServer } from "../apiServer/startApiServer";
import { createTestServices, type TestServices } from "./createTestServices";
import { installFakeDevice } from "./fakeDevice";
import { waitForQueryPersistence } from "./waitForQueryPersistence";

type RouteName = keyof StackParamList | keyof TabParamList;

type LaunchOptions = {
  route?: RouteName;
  params?: object;
  offline?: boolean;
  /** The path of the festival link that launches the app, such as "/playbill/abai". */
  link?: string;
};

type RenderOptions = LaunchOptions & {
  signedIn?: boolean;
  /** "almaty" by default; null is a first launch. */
  cityId?: string | null;
  language?: Language;
  /** Runs before the app starts: edit `server.state`, call `server.override` or set up a fake. */
  prepare?: (server: ApiServer, services: TestServices) => unknown;
};

export type TestApp = Pick<AppInstance, "store" | "queryClient"> & {
  server: ApiServer;
  services: TestServices;
  user: ReturnType<typeof userEvent.setup>;
  navigate: (route: RouteName, params?: object) => Promise<void>;
  goBack: () => Promise<void>;
  getRoute: () => { name?: string; params?: object };
  setOnline: (isOnline: boolean) => Promise<void>;
  setAppState: (status: AppStateStatus) => Promise<void>;
  openLink: (path: string) => Promise<void>;
  /** A cold start with the same storage, server and fakes. */
  restart: (options?: LaunchOptions) => Promise<TestApp>;
};

const TAB_NAMES: RouteName[] = ["Playbill", "Tickets", "Award", "Cabinet"];

const cleanups: (() => unknown)[] = [];

afterEach(async () => {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
});

/** Starts the whole app, in English, against its own in-memory API server. */
export async function renderApp({
  signedIn = false,
  cityId = "almaty",
  language,
  prepare,
  ...launchOptions
}: RenderOptions = {}): Promise<TestApp> {
  const server = await startApiServer();
  cleanups.push(server.close);
  const services = createTestServices(server.url);

  await writeJson(storageKeys.settings, { cityId, language: language ?? null });
  if (signedIn) {
    await writeJson(storageKeys.userId, server.state.profile.userId);
    await services.tokenStorage.setToken(createToken(server.state.profile.userId));
  }
  await prepare?.(server, services);

  return launchApp(server, services, launchOptions);
}

async function launchApp(
  server: ApiServer,
  services: TestServices,
  { route, params, offline = false, link }: LaunchOptions,
): Promise<TestApp> {
  const device = installFakeDevice({
    isConnected: !offline,
    initialUrl: link && server.url + link,
  });
  server.setReachable(!offline);

  const { App, store, queryClient, restoration } = createApp(services);
  await restoration;
  const { unmount } = render(<App />);

  function stopApp(): void {
    unmount();
    queryClient.clear();
  }
  cleanups.push(stopApp);

  await waitFor(() => expect(navigationRef.isReady()).toBe(true), { interval: 5 });
  if (route) await navigate(route, params);

  return {
    server,
    services,
    store,
    queryClient,
    user: userEvent.setup(),
    navigate,
    goBack: () => act(async () => navigationRef.goBack()),
    getRoute: () => {
      const currentRoute = navigationRef.getCurrentRoute();
      return { name: currentRoute?.name, params: currentRoute?.params };
    },
    setOnline: (isOnline) =>
      act(async () => {
        server.setReachable(isOnline);
        device.setConnected(isOnline);
      }),
    setAppState: (status) => act(async () => device.setAppState(status)),
    openLink: (path) => act(async () => device.openLink(server.url + path)),
    restart: async (options = {}) => {
      await waitForQueryPersistence(queryClient);
      stopApp();
      return launchApp(server, services, options);
    },
  };
}

function navigate(route: RouteName, params?: object): Promise<void> {
  const action = TAB_NAMES.includes(route)
    ? CommonActions.navigate("Tabs", { screen: route }, { pop: true })
    : CommonActions.navigate(route, params);
  return act(async () => navigationRef.dispatch(action));
}
