import NetInfo, { type NetInfoState } from "@react-native-community/netinfo";
import { getLinkingURL } from "expo-linking";
import { AppState, Linking, type AppStateStatus } from "react-native";

export type FakeDevice = {
  setConnected: (isConnected: boolean) => void;
  setAppState: (status: AppStateStatus) => void;
  openLink: (url: string) => void;
};

/** Drives the Jest mocks of NetInfo, AppState and Linking. */
export function installFakeDevice({
  isConnected,
  initialUrl,
}: {
  isConnected: boolean;
  initialUrl?: string;
}): FakeDevice {
  const networkListeners = new Set<(state: NetInfoState) => void>();
  const appStateListeners = new Set<(status: AppStateStatus) => void>();
  const linkListeners = new Set<(event: { url: string }) => void>();
  let networkState = createNetworkState(isConnected);

  jest.mocked(NetInfo.addEventListener).mockImplementation((listener) => {
    listener(networkState);
    return addListener(networkListeners, listener).remove;
  });
  jest
    .spyOn(AppState, "addEventListener")
    .mockImplementation((_type, listener) => addListener(appStateListeners, listener));
  jest
    .spyOn(Linking, "addEventListener")
    .mockImplementation(
      (_type, listener) =>
        addListener(linkListeners, listener) as ReturnType<typeof Linking.addEventListener>,
    );
  jest.mocked(getLinkingURL).mockReturnValue(initialUrl ?? null);
  jest.spyOn(Linking, "openURL").mockClear().mockResolvedValue(true);

  return {
    setConnected: (value) => {
      networkState = createNetworkState(value);
      networkListeners.forEach((listener) => listener(networkState));
    },
    setAppState: (status) => appStateListeners.forEach((listener) => listener(status)),
    openLink: (url) => linkListeners.forEach((listener) => listener({ url })),
  };
}

function createNetworkState(isConnected: boolean): NetInfoState {
  return { isConnected, isInternetReachable: isConnected } as NetInfoState;
}

function addListener<Listener>(
  listeners: Set<Listener>,
  listener: Listener,
): { remove: () => void } {
  listeners.add(listener);
  return { remove: () => void listeners.delete(listener) };
}
