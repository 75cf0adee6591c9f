import { registerRootComponent } from "expo";
import { Platform } from "react-native";
import { createApp } from "@/app/createApp";
import { navigationRef } from "@/app/navigation";
import PaymentWebView from "@/services/PaymentWebView";
import { reloadApp } from "@/services/restartApp";
import { secureTokenStorage } from "@/services/tokenStorage";
import { createFakeCrashReporter } from "./fakes/fakeCrashReporter";
import { fakeTokenStorage } from "./fakes/fakeTokenStorage";
import PaymentIframe from "./fakes/PaymentIframe";
import { getDevApiUrl } from "./getDevApiUrl";

const isBrowser = Platform.OS === "web";

const services = {
  apiUrl: getDevApiUrl(),
  crashReporter: createFakeCrashReporter(),
  PaymentView: isBrowser ? PaymentIframe : PaymentWebView,
  restartApp: reloadApp,
  tokenStorage: isBrowser ? fakeTokenStorage : secureTokenStorage,
};

declare global {
  interface Window {
    /** Set by a browser test before the bundle loads. */
    SAHNA_API_URL?: string;
    sahnaFakes: typeof services;
    sahnaNavigation: typeof navigationRef;
  }
}

if (isBrowser) {
  window.sahnaFakes = services;
  window.sahnaNavigation = navigationRef;
}

registerRootComponent(createApp(services).App);
